import {
  addCalendarMonths,
  getCalendarMonth,
  getCalendarYear,
  type CalendarMonth,
} from '@/domain/stats/calendarMonth';
import { hasRedemptions, type MonthGroup } from '@/domain/stats/monthGroups';
import { sumSavings, type ContainerRates, type Savings } from '@/domain/stats/savings';
import type { CalendarDate } from '@/types/calendar';

export const CHART_MONTH_COUNT = 12;

export type Period = number | 'allTime';

export interface MonthlySavings extends Savings {
  month: CalendarMonth;
}

export interface PeriodSummary {
  groups: readonly MonthGroup[];
  savings: Savings;
  /** January to December for a year; the 12 months that end today for `allTime`. */
  monthlySavings: MonthlySavings[];
}

/** Returns the current year and each year with a redemption or an expiry, latest first. */
export function listYears(groups: readonly MonthGroup[], today: CalendarDate): number[] {
  const years = groups
    .filter((group) => hasRedemptions(group) || group.expired.length > 0)
    .map((group) => getCalendarYear(group.month));
  return [...new Set([getCalendarYear(today), ...years])].sort((left, right) => right - left);
}

export function summarizePeriod(
  allGroups: readonly MonthGroup[],
  period: Period,
  rates: ContainerRates,
  today: CalendarDate,
): PeriodSummary {
  const groups = allGroups.filter(
    (group) => period === 'allTime' || getCalendarYear(group.month) === period,
  );
  const lastMonth = period === 'allTime' ? getCalendarMonth(today) : `${period}-12`;
  const monthlySavings = Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = addCalendarMonths(lastMonth, index + 1 - CHART_MONTH_COUNT);
    const monthGroups = groups.filter((group) => group.month === month);
    return { month, ...sumSavings(monthGroups, rates) };
  });
  return { groups, savings: sumSavings(groups, rates), monthlySavings };
}
