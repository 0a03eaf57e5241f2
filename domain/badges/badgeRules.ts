import { addCalendarMonths, getCalendarMonth } from '@/domain/stats/calendarMonth';
import {
  groupCouponsByMonth,
  hasRedemptions,
  sortRedemptions,
  type MonthGroup,
} from '@/domain/stats/monthGroups';
import { BADGE_IDS, type BadgeId, type UnlockedBadge } from '@/types/badge';
import type { Coupon, RedeemedCoupon } from '@/types/coupon';

export interface BadgeRule {
  metric: 'redeemedCount' | 'recoveredGrosze' | 'consecutiveMonths' | 'noLossRedemptions';
  target: number;
}

export const BADGE_RULES: Record<BadgeId, BadgeRule> = {
  firstCoupon: { metric: 'redeemedCount', target: 1 },
  tenCoupons: { metric: 'redeemedCount', target: 10 },
  fiftyCoupons: { metric: 'redeemedCount', target: 50 },
  hundredZloty: { metric: 'recoveredGrosze', target: 10_000 },
  threeMonthStreak: { metric: 'consecutiveMonths', target: 3 },
  noLossMonth: { metric: 'noLossRedemptions', target: 3 },
};

/** Finds the redemption at which the running sum of `getValue` reaches `target`. */
function findThresholdCoupon(
  groups: readonly MonthGroup[],
  target: number,
  getValue: (coupon: Coupon) => number,
): RedeemedCoupon | undefined {
  let runningSum = 0;
  for (const group of groups) {
    for (const coupon of sortRedemptions(group)) {
      runningSum += getValue(coupon);
      if (runningSum >= target) return coupon;
    }
  }
  return undefined;
}

/** Finds the first redemption in the last of `monthCount` consecutive months. */
function findStreakCoupon(
  groups: readonly MonthGroup[],
  monthCount: number,
): RedeemedCoupon | undefined {
  const redemptionGroups = groups.filter(hasRedemptions);
  const startOffset = 1 - monthCount;
  const lastGroup = redemptionGroups.find(
    ({ month }, index) =>
      redemptionGroups[index + startOffset]?.month === addCalendarMonths(month, startOffset),
  );
  return lastGroup && sortRedemptions(lastGroup)[0];
}

/** Finds the redemption after which a month had `minCount` of them and no coupon left to expire. */
function findNoLossCoupon(
  groups: readonly MonthGroup[],
  minCount: number,
): RedeemedCoupon | undefined {
  const group = groups.find(
    ({ redeemed, expired, active }) =>
      redeemed.length >= minCount && expired.length === 0 && active.length === 0,
  );
  if (!group) return undefined;

  const candidates = sortRedemptions(group).slice(minCount - 1);
  const lastExpiringCoupon = candidates.findLast(
    (coupon) => getCalendarMonth(coupon.expiryDate) === group.month,
  );
  return lastExpiringCoupon ?? candidates[0];
}

function findUnlockingCoupon(
  groups: readonly MonthGroup[],
  { metric, target }: BadgeRule,
): RedeemedCoupon | undefined {
  switch (metric) {
    case 'redeemedCount':
      return findThresholdCoupon(groups, target, () => 1);
    case 'recoveredGrosze':
      return findThresholdCoupon(groups, target, (coupon) => coupon.amountGrosze);
    case 'consecutiveMonths':
      return findStreakCoupon(groups, target);
    case 'noLossRedemptions':
      return findNoLossCoupon(groups, target);
  }
}

/** Returns the badges that `coupons` earn and `unlockedBadges` lacks, dated by the redemption history. */
export function findNewBadges(
  coupons: readonly Coupon[],
  unlockedBadges: readonly UnlockedBadge[],
): UnlockedBadge[] {
  const lockedIds = BADGE_IDS.filter((id) => !unlockedBadges.some((badge) => badge.id === id));
  if (lockedIds.length === 0) return [];

  const groups = groupCouponsByMonth(coupons);
  return lockedIds.flatMap((id) => {
    const coupon = findUnlockingCoupon(groups, BADGE_RULES[id]);
    return coupon ? [{ id, unlockedAt: coupon.redeemedAt, unlockingCouponId: coupon.id }] : [];
  });
}
