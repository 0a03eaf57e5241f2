import { addDays } from 'date-fns/addDays';

import {
  MINUTES_PER_DAY,
  parseOpeningHours,
  type OpeningRule,
  type TimeRange,
} from '@/domain/map/hours/parseOpeningHours';
import { isNonTradingSunday, isPublicHoliday } from '@/domain/map/hours/polishCalendar';

type OpeningStatus = 'open' | 'closed' | 'unknown';

interface DaySchedule {
  timeRanges: readonly TimeRange[];
  /** An `off` rule closes the day, including the previous day's range past midnight. */
  isOff: boolean;
  /** A public holiday without a `PH` rule: most shops are closed by law, whatever the weekday. */
  isUncertain: boolean;
}

function getDaySchedule(rules: readonly OpeningRule[], date: Date): DaySchedule {
  const isHoliday = isPublicHoliday(date);
  let timeRanges: readonly TimeRange[] = [];
  let isOff = false;

  for (const rule of rules) {
    const selectsDate =
      rule.weekdays.includes(date.getDay()) || (rule.includesPublicHolidays && isHoliday);
    if (!selectsDate || (rule.excludesNonTradingSundays && isNonTradingSunday(date))) continue;

    isOff = rule.timeRanges.length === 0;
    timeRanges =
      rule.isAdditional && !isOff ? [...timeRanges, ...rule.timeRanges] : rule.timeRanges;
  }

  const isUncertain = isHoliday && !rules.some((rule) => rule.includesPublicHolidays);
  return { timeRanges, isOff, isUncertain };
}

function includesMinute({ timeRanges }: DaySchedule, minute: number): boolean {
  return timeRanges.some((range) => range.startMinute <= minute && minute < range.endMinute);
}

/** Evaluates an OpenStreetMap `opening_hours` value at `now`, in the device's time zone. */
export function getOpeningStatus(openingHours: string | null, now: Date): OpeningStatus {
  const rules = openingHours === null ? null : parseOpeningHours(openingHours);
  if (rules === null) return 'unknown';

  const minuteOfDay = now.getHours() * 60 + now.getMinutes();
  const today = getDaySchedule(rules, now);
  if (today.isUncertain) return 'unknown';
  if (today.isOff) return 'closed';
  if (includesMinute(today, minuteOfDay)) return 'open';

  const yesterday = getDaySchedule(rules, addDays(now, -1));
  if (!includesMinute(yesterday, minuteOfDay + MINUTES_PER_DAY)) return 'closed';
  return yesterday.isUncertain ? 'unknown' : 'open';
}
