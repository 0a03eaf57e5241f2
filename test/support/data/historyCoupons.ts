import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';
import { addCalendarDays, getLocalTime } from '@/utils/calendarDate';

/** A coupon issued on `date`, valid into a later month, and redeemed at 10:00 that day. */
export function createRedemption(date, overrides = {}) {
  return createRedeemedCoupon({
    issueDate: date,
    expiryDate: addCalendarDays(date, 31),
    redeemedAt: getLocalTime(date, 10).toISOString(),
    ...overrides,
  });
}

/** Redemptions one minute apart, from 10:00 on `date`. */
export function createRedemptions(couponCount, date) {
  return Array.from({ length: couponCount }, (_, index) =>
    createRedemption(date, { redeemedAt: getLocalTime(date, 10, index).toISOString() }),
  );
}

export function createExpiredCoupon(expiryDate, overrides = {}) {
  const issueDate = addCalendarDays(expiryDate, -30);
  return createCoupon({ status: 'expired', issueDate, expiryDate, ...overrides });
}
