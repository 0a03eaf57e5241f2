import { StackScreen } from '@/components/ui/layout/StackScreen';

export function AddCouponScreen() {
  return <StackScreen title="AddCoupon">{null}</StackScreen>;
}
