import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { MissingCouponScreen } from '@/components/couponDetail/MissingCouponScreen';
import { TillView } from '@/components/till/TillView';
import { ColorSchemeContext } from '@/hooks/ui/use-palette';
import { useAppSelector } from '@/hooks/use-store';
import { selectCouponById } from '@/store/coupons/couponSelectors';
import type { StackRouteProps } from '@/types/navigation';

/** Black on white in both colour schemes, because scanners need that contrast. */
export function TillScreen({ navigation, route }: StackRouteProps<'Till'>) {
  const isFocused = useIsFocused();
  const coupon = useAppSelector((state) => selectCouponById(state, route.params.couponId));
  if (!coupon) return <MissingCouponScreen />;

  function closeTill() {
    // The screen still receives taps while it animates out.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ColorSchemeContext value="light">
      {isFocused && <StatusBar style="dark" />}
      <TillView key={coupon.id} openedCoupon={coupon} onClose={closeTill} />
    </ColorSchemeContext>
  );
}
