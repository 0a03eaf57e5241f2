import type { CalendarDate, Timestamp } from '@/types/calendar';
import { getCalendarDate } from '@/utils/calendarDate';

/** A local calendar month as `YYYY-MM`. String order equals chronological order. */
export type CalendarMonth = string;

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getCalendarYear(dateOrMonth: CalendarDate | CalendarMonth): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getFirstDay(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

/** Returns the local month that contains the UTC `timestamp`. */
export function getLocalMonth(timestamp: Timestamp): CalendarMonth {
  // Time zone conversion is slow, and it can change the month only on its first and last day.
  const utcDay = timestamp.slice(8, 10);
  const isMidMonth = utcDay > '01' && utcDay < '28';
  return getCalendarMonth(isMidMonth ? timestamp : getCalendarDate(new Date(timestamp)));
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const monthIndex = Number(month.slice(5)) - 1 + monthCount;
  return getCalendarMonth(getCalendarDate(new Date(getCalendarYear(month), monthIndex)));
}
