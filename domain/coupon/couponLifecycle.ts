import { endOfDay } from 'date-fns/endOfDay';

import type { CalendarDate, Timestamp } from '@/types/calendar';
import type { Coupon, CouponFields, RedeemedCoupon } from '@/types/coupon';
import { getCalendarDate, getLocalTime } from '@/utils/calendarDate';

export function isRedeemed(coupon: Coupon): coupon is RedeemedCoupon {
  return coupon.status === 'redeemed';
}

/** The local day of the redemption, or the expiry date of a coupon that is not redeemed. */
export function getStatusDate(coupon: Coupon): CalendarDate {
  return isRedeemed(coupon) ? getCalendarDate(new Date(coupon.redeemedAt)) : coupon.expiryDate;
}

/** Returns the same object when the status is current. `updatedAt` is kept, because Merge compares it. */
export function refreshStatus(coupon: Coupon, today: CalendarDate): Coupon {
  if (coupon.status === 'redeemed') return coupon;
  // expiryDate is inclusive: the coupon is active until 23:59:59 local time.
  const status = coupon.expiryDate < today ? 'expired' : 'active';
  return status === coupon.status ? coupon : { ...coupon, status };
}

function recordUserChange(coupon: Omit<Coupon, 'updatedAt'>, now: Timestamp): Coupon {
  return refreshStatus({ ...coupon, updatedAt: now }, getCalendarDate(new Date(now)));
}

export function buildCoupon(id: string, fields: CouponFields, now: Timestamp): Coupon {
  return recordUserChange(
    { id, ...fields, status: 'active', redeemedAt: null, createdAt: now, notificationIds: [] },
    now,
  );
}

export function applyEdit(coupon: Coupon, fields: Partial<CouponFields>, now: Timestamp): Coupon {
  return recordUserChange({ ...coupon, ...fields }, now);
}

/** A coupon marked after its expiry was spent earlier, so `redeemedAt` is the end of its expiry day. */
export function applyRedemption(coupon: Coupon, now: Timestamp): Coupon {
  if (coupon.status === 'redeemed') return coupon;
  const isExpired = coupon.expiryDate < getCalendarDate(new Date(now));
  const redeemedAt = isExpired ? endOfDay(getLocalTime(coupon.expiryDate)).toISOString() : now;
  return recordUserChange({ ...coupon, status: 'redeemed', redeemedAt }, now);
}

export function revertRedemption(coupon: Coupon, now: Timestamp): Coupon {
  if (coupon.status !== 'redeemed') return coupon;
  return recordUserChange({ ...coupon, status: 'active', redeemedAt: null }, now);
}

/** Returns the same object when the ids are current. Scheduling is not a user change. */
export function applyNotificationIds(
  coupon: Coupon,
  reminders: readonly { id: string }[] = [],
): Coupon {
  const { notificationIds } = coupon;
  const isCurrent =
    reminders.length === notificationIds.length &&
    reminders.every(({ id }) => notificationIds.includes(id));
  return isCurrent ? coupon : { ...coupon, notificationIds: reminders.map(({ id }) => id) };
}
