import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';

import type { CalendarDate } from '@/types/calendar';

const CALENDAR_DATE_PATTERN = /^(?:19|20|21)\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

function splitCalendarDate(date: CalendarDate): { year: number; monthIndex: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    monthIndex: Number(date.slice(5, 7)) - 1,
    day: Number(date.slice(8, 10)),
  };
}

/** Returns the local calendar day that contains `instant`. */
export function getCalendarDate(instant: Date): CalendarDate {
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${instant.getFullYear()}-${month}-${day}`;
}

/** Returns the instant at which the local clock shows `hour`:`minute` on `date`. */
export function getLocalTime(date: CalendarDate, hour = 0, minute = 0): Date {
  const { year, monthIndex, day } = splitCalendarDate(date);
  return new Date(year, monthIndex, day, hour, minute);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(addDays(getLocalTime(date), dayCount));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(getLocalTime(endDate), getLocalTime(startDate));
}

/** True when `text` has the form `YYYY-MM-DD` and names a day of the years 1900 to 2199. */
export function isCalendarDate(text: string): boolean {
  if (!CALENDAR_DATE_PATTERN.test(text)) return false;
  // Every month has these days, so most dates need no slow Date construction.
  if (text.slice(8) <= '28') return true;
  const { year, monthIndex, day } = splitCalendarDate(text);
  return isExists(year, monthIndex, day);
}
