import { isRedeemed } from '@/domain/coupon/couponLifecycle';
import { getCalendarMonth, getLocalMonth, type CalendarMonth } from '@/domain/stats/calendarMonth';
import type { Coupon, RedeemedCoupon } from '@/types/coupon';
import { compareStrings } from '@/utils/text';

/** A redeemed coupon belongs to the month of its redemption, any other to that of its expiry. */
export interface MonthGroup {
  month: CalendarMonth;
  redeemed: RedeemedCoupon[];
  expired: Coupon[];
  active: Coupon[];
}

/** Returns the months that have a coupon, earliest first. Coupons within a month are unsorted. */
export function groupCouponsByMonth(coupons: readonly Coupon[]): MonthGroup[] {
  const groupsByMonth = new Map<CalendarMonth, MonthGroup>();

  function getGroup(month: CalendarMonth): MonthGroup {
    let group = groupsByMonth.get(month);
    if (!group) {
      group = { month, redeemed: [], expired: [], active: [] };
      groupsByMonth.set(month, group);
    }
    return group;
  }

  for (const coupon of coupons) {
    if (isRedeemed(coupon)) {
      getGroup(getLocalMonth(coupon.redeemedAt)).redeemed.push(coupon);
    } else if (coupon.status === 'expired') {
      getGroup(getCalendarMonth(coupon.expiryDate)).expired.push(coupon);
    } else {
      getGroup(getCalendarMonth(coupon.expiryDate)).active.push(coupon);
    }
  }
  return [...groupsByMonth.values()].sort((left, right) => compareStrings(left.month, right.month));
}

export function hasRedemptions(group: MonthGroup): boolean {
  return group.redeemed.length > 0;
}

/** Returns the month's redeemed coupons, earliest first. */
export function sortRedemptions({ redeemed }: MonthGroup): RedeemedCoupon[] {
  return [...redeemed].sort((left, right) => compareStrings(left.redeemedAt, right.redeemedAt));
}
