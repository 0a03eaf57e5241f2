import { StackScreen } from '@/components/ui/layout/StackScreen';

export function CouponDetailScreen() {
  return <StackScreen title="CouponDetail">{null}</StackScreen>;
}
