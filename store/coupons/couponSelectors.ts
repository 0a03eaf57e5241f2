import { createSelector } from '@reduxjs/toolkit';

import { isRedeemed } from '@/domain/coupon/couponLifecycle';
import type { RootState } from '@/store/storeTypes';
import type { Coupon } from '@/types/coupon';
import { compareStrings } from '@/utils/text';

/** All coupons except those whose delete is pending. */
export const selectVisibleCoupons = createSelector(
  [(state: RootState) => state.coupons, (state: RootState) => state.pendingDeleteIds],
  (coupons, pendingDeleteIds) => coupons.filter((coupon) => !pendingDeleteIds.includes(coupon.id)),
);

/** Sorted by expiry date, soonest first. */
export const selectActiveCoupons = createSelector([selectVisibleCoupons], (coupons) =>
  coupons
    .filter((coupon) => coupon.status === 'active')
    .sort((left, right) => compareStrings(left.expiryDate, right.expiryDate)),
);

/** Sorted by expiry date, latest first. */
export const selectExpiredCoupons = createSelector([selectVisibleCoupons], (coupons) =>
  coupons
    .filter((coupon) => coupon.status === 'expired')
    .sort((left, right) => compareStrings(right.expiryDate, left.expiryDate)),
);

/** Sorted by redemption time, latest first. */
export const selectRedeemedCoupons = createSelector([selectVisibleCoupons], (coupons) =>
  coupons
    .filter(isRedeemed)
    .sort((left, right) => compareStrings(right.redeemedAt, left.redeemedAt)),
);

/** Also finds a coupon whose delete is pending, so that its screen can animate out. */
export function selectCouponById(state: RootState, couponId: string): Coupon | undefined {
  return state.coupons.find((coupon) => coupon.id === couponId);
}
