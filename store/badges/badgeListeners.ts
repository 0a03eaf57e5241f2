import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { findNewBadges } from '@/domain/badges/badgeRules';
import { unlockBadges } from '@/store/badges/badgesSlice';
import { enqueueCelebrations } from '@/store/badges/celebrationsSlice';
import { commitDelete, editCoupon, redeemCoupon } from '@/store/coupons/couponActions';
import type { StartListening } from '@/store/storeTypes';
import type { UnlockedBadge } from '@/types/badge';

// A badge found after a load, an import or an undo was earned earlier.
const isCelebratedAction = isAnyOf(redeemCoupon, editCoupon, commitDelete);

/** The redemption of an expired coupon is backdated, so the history can name another coupon. */
function attributeToAction(badge: UnlockedBadge, action: UnknownAction): UnlockedBadge {
  if (!redeemCoupon.match(action)) return badge;
  return { ...badge, unlockedAt: action.payload.now, unlockingCouponId: action.payload.couponId };
}

export function registerBadgeListeners(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previousState) => state.coupons !== previousState.coupons,
    effect: (action, { dispatch, getState }) => {
      const { coupons, badges } = getState();
      const newBadges = findNewBadges(coupons, badges).map((badge) =>
        attributeToAction(badge, action),
      );
      if (newBadges.length === 0) return;

      dispatch(unlockBadges(newBadges));
      if (isCelebratedAction(action)) dispatch(enqueueCelebrations(newBadges));
    },
  });
}
