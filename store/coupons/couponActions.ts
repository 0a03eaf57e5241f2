import { createAction } from '@reduxjs/toolkit';

import type { CouponFields } from '@/types/coupon';
import type { PendingReminder } from '@/types/services/notifier';

/** Adds the current time to an action's payload, so that reducers stay pure. */
function addCurrentTime<Payload extends object>(payload: Payload) {
  return { payload: { ...payload, now: new Date().toISOString() } };
}

export const addCoupon = createAction(
  'coupons/addCoupon',
  (couponId: string, fields: CouponFields) => addCurrentTime({ couponId, fields }),
);

export const editCoupon = createAction(
  'coupons/editCoupon',
  (couponId: string, fields: Partial<CouponFields>) => addCurrentTime({ couponId, fields }),
);

export const redeemCoupon = createAction('coupons/redeemCoupon', (couponId: string) =>
  addCurrentTime({ couponId }),
);

export const undoRedemption = createAction('coupons/undoRedemption', (couponId: string) =>
  addCurrentTime({ couponId }),
);

/** Hides the coupon with this id. `commitDelete` follows unless `undoDelete` comes first. */
export const requestDelete = createAction<string>('coupons/requestDelete');
export const undoDelete = createAction<string>('coupons/undoDelete');
export const commitDelete = createAction<string>('coupons/commitDelete');

export const setNotificationIds = createAction(
  'coupons/setNotificationIds',
  (reminders: readonly PendingReminder[]) => ({
    payload: reminders.map(({ id, couponId }) => ({ id, couponId })),
  }),
);
