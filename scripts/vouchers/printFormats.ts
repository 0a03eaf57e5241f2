import type { VoucherValues } from '@/scripts/vouchers/voucherValues';
import type { CalendarDate } from '@/types/calendar';
import { computeCheckDigit } from '@/utils/checkDigit';
import { FORMATTERS } from '@/utils/formatters';

export const formatCommaAmount = FORMATTERS.pl.formatGrosze;
export const formatDotAmount = FORMATTERS.en.formatGrosze;

/** Formats 2026-10-17 as `17-PAŹ-2026`. */
export function formatMonthNameDate(date: CalendarDate): string {
  const monthName = FORMATTERS.pl.formatCalendarDate(date, 'monthShort').toUpperCase();
  return `${date.slice(8)}-${monthName}-${date.slice(0, 4)}`;
}

/** Formats 2026-10-17 as `17-10-26`. */
export function formatShortYearDate(date: CalendarDate): string {
  return date.slice(2).split('-').reverse().join('-');
}

/** Formats 2026-10-17 as `sob., 17.10.2026`. */
export function formatWeekdayDate(date: CalendarDate): string {
  return FORMATTERS.pl.formatCalendarDate(date, 'numericWithWeekday');
}

export function formatUnixSeconds({ issueDate, issueTime }: VoucherValues): string {
  return String(Date.parse(`${issueDate}T${issueTime}Z`) / 1000);
}

export function padDigits(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

export function appendCheckDigit(...fields: string[]): string {
  const digits = fields.join('');
  return digits + computeCheckDigit(digits);
}
