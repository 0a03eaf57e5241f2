import { useState } from 'react';

import { findCouponByCode } from '@/domain/capture/captureResult';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectVisibleCoupons } from '@/store/coupons/couponSelectors';
import type { Coupon } from '@/types/coupon';
import type { VoucherCapture } from '@/types/voucherCapture';

/** `routeCapture` opens the form, or sets `duplicateCoupon` when the code is already stored. */
export function useCaptureRouting() {
  const navigation = useStackNavigation();
  const coupons = useAppSelector(selectVisibleCoupons);
  const [duplicateCoupon, setDuplicateCoupon] = useState<Coupon | null>(null);

  function routeCapture(capture: VoucherCapture) {
    const existingCoupon = findCouponByCode(coupons, capture.suggestion.code);
    if (existingCoupon) setDuplicateCoupon(existingCoupon);
    else navigation.replace('AddCoupon', { capture });
  }

  return { routeCapture, duplicateCoupon, dismissDuplicate: () => setDuplicateCoupon(null) };
}
