import { StackScreen } from '@/components/ui/layout/StackScreen';

export function EditCouponScreen() {
  return <StackScreen title="EditCoupon">{null}</StackScreen>;
}
