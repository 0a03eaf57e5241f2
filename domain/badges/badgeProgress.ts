import { BADGE_RULES, type BadgeRule } from '@/domain/badges/badgeRules';
import {
  addCalendarMonths,
  getCalendarMonth,
  type CalendarMonth,
} from '@/domain/stats/calendarMonth';
import { hasRedemptions, type MonthGroup } from '@/domain/stats/monthGroups';
import { BADGE_IDS, type BadgeId, type UnlockedBadge } from '@/types/badge';
import type { CalendarDate } from '@/types/calendar';
import { sumGrosze } from '@/utils/money';

interface BadgeProgress {
  /** In the unit of the rule's `metric`. */
  value: number;
  /** Why further redemptions alone do not unlock the badge this month. */
  blockedBy?: 'expiredCoupon' | 'activeCoupon';
}

export interface LockedBadge extends BadgeProgress {
  id: BadgeId;
  unlockedAt: null;
}

export type BadgeState = UnlockedBadge | LockedBadge;

/** A streak that reaches the previous month still counts: the current month can extend it. */
function countStreakMonths(groups: readonly MonthGroup[], currentMonth: CalendarMonth): number {
  const months = new Set(groups.filter(hasRedemptions).map((group) => group.month));
  let previousMonthCount = 0;
  while (months.has(addCalendarMonths(currentMonth, -previousMonthCount - 1))) {
    previousMonthCount += 1;
  }
  return previousMonthCount + (months.has(currentMonth) ? 1 : 0);
}

function measureNoLossProgress(group: MonthGroup | undefined, target: number): BadgeProgress {
  if (!group) return { value: 0 };
  if (group.expired.length > 0) return { value: 0, blockedBy: 'expiredCoupon' };
  const value = Math.min(group.redeemed.length, target);
  const isBlocked = value === target && group.active.length > 0;
  return isBlocked ? { value, blockedBy: 'activeCoupon' } : { value };
}

function measureProgress(
  groups: readonly MonthGroup[],
  { metric, target }: BadgeRule,
  currentMonth: CalendarMonth,
): BadgeProgress {
  switch (metric) {
    case 'redeemedCount':
      return { value: groups.reduce((sum, { redeemed }) => sum + redeemed.length, 0) };
    case 'recoveredGrosze':
      return { value: groups.reduce((sum, { redeemed }) => sum + sumGrosze(redeemed), 0) };
    case 'consecutiveMonths':
      return { value: countStreakMonths(groups, currentMonth) };
    case 'noLossRedemptions':
      return measureNoLossProgress(
        groups.find((group) => group.month === currentMonth),
        target,
      );
  }
}

/** Returns all badges: the unlocked ones, then the locked ones with their progress. */
export function listBadgeStates(
  groups: readonly MonthGroup[],
  unlockedBadges: readonly UnlockedBadge[],
  today: CalendarDate,
): BadgeState[] {
  const unlockedStates: UnlockedBadge[] = [];
  const lockedStates: LockedBadge[] = [];
  for (const id of BADGE_IDS) {
    const unlockedBadge = unlockedBadges.find((badge) => badge.id === id);
    if (unlockedBadge) {
      unlockedStates.push(unlockedBadge);
    } else {
      const progress = measureProgress(groups, BADGE_RULES[id], getCalendarMonth(today));
      lockedStates.push({ id, unlockedAt: null, ...progress });
    }
  }
  return [...unlockedStates, ...lockedStates];
}
