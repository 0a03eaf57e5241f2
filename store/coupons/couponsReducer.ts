import type { UnknownAction } from '@reduxjs/toolkit';

import {
  applyEdit,
  applyNotificationIds,
  applyRedemption,
  buildCoupon,
  refreshStatus,
  revertRedemption,
} from '@/domain/coupon/couponLifecycle';
import { applyBackup, resetState, restoreState, setToday } from '@/store/actions';
import {
  addCoupon,
  commitDelete,
  editCoupon,
  redeemCoupon,
  setNotificationIds,
  undoRedemption,
} from '@/store/coupons/couponActions';
import type { Coupon } from '@/types/coupon';
import { groupItems } from '@/utils/groupItems';

type Coupons = readonly Coupon[];
type CouponUpdater = (coupon: Coupon) => Coupon;

/** Returns the same array when no coupon changes, so that nothing is saved or rendered. */
function updateEachCoupon(coupons: Coupons, updateCoupon: CouponUpdater): Coupons {
  let updatedCoupons: Coupon[] | undefined;
  coupons.forEach((coupon, index) => {
    const updatedCoupon = updateCoupon(coupon);
    if (updatedCoupon === coupon) return;
    updatedCoupons ??= [...coupons];
    updatedCoupons[index] = updatedCoupon;
  });
  return updatedCoupons ?? coupons;
}

function updateCouponById(coupons: Coupons, id: string, updateCoupon: CouponUpdater): Coupons {
  return updateEachCoupon(coupons, (coupon) => (coupon.id === id ? updateCoupon(coupon) : coupon));
}

/** Not a `createSlice` reducer: Immer would create a proxy for, or freeze, every coupon. */
export function reduceCoupons(coupons: Coupons = [], action: UnknownAction): Coupons {
  if (restoreState.match(action) || applyBackup.match(action)) {
    return action.payload.coupons;
  }
  if (resetState.match(action)) {
    return [];
  }
  if (setToday.match(action)) {
    return updateEachCoupon(coupons, (coupon) => refreshStatus(coupon, action.payload));
  }
  if (addCoupon.match(action)) {
    const { couponId, fields, now } = action.payload;
    return [...coupons, buildCoupon(couponId, fields, now)];
  }
  if (editCoupon.match(action)) {
    const { couponId, fields, now } = action.payload;
    return updateCouponById(coupons, couponId, (coupon) => applyEdit(coupon, fields, now));
  }
  if (redeemCoupon.match(action)) {
    const { couponId, now } = action.payload;
    return updateCouponById(coupons, couponId, (coupon) => applyRedemption(coupon, now));
  }
  if (undoRedemption.match(action)) {
    const { couponId, now } = action.payload;
    return updateCouponById(coupons, couponId, (coupon) => revertRedemption(coupon, now));
  }
  if (setNotificationIds.match(action)) {
    const remindersByCouponId = groupItems(action.payload, (reminder) => reminder.couponId);
    return updateEachCoupon(coupons, (coupon) =>
      applyNotificationIds(coupon, remindersByCouponId.get(coupon.id)),
    );
  }
  if (commitDelete.match(action)) {
    return coupons.filter((coupon) => coupon.id !== action.payload);
  }
  return coupons;
}
