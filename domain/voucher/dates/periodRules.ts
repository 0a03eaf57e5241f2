import { DEFAULT_VALIDITY_DAYS } from '@/constants/couponRules';
import type { Chain } from '@/domain/voucher/chains';
import { findChainPeriodDays } from '@/domain/voucher/validityPeriod';
import type { CalendarDate } from '@/types/calendar';
import type { ExpirySource } from '@/types/couponSuggestion';
import { addCalendarDays } from '@/utils/calendarDate';

/** What relates one voucher's issue date to its expiry date. */
export interface PeriodRules {
  printedPeriodDays: number | null;
  chain: Chain | null;
  today: CalendarDate;
}

export function deriveExpiry(
  issueDate: CalendarDate,
  { printedPeriodDays, chain }: PeriodRules,
): { expiryDate: CalendarDate; expirySource: ExpirySource } {
  if (printedPeriodDays)
    return {
      expiryDate: addCalendarDays(issueDate, printedPeriodDays),
      expirySource: 'printedPeriod',
    };
  const chainPeriodDays = findChainPeriodDays(chain, issueDate);
  return {
    expiryDate: addCalendarDays(issueDate, chainPeriodDays ?? DEFAULT_VALIDITY_DAYS),
    expirySource: chainPeriodDays ? 'chainPeriod' : 'defaultPeriod',
  };
}

/** Returns null when no known period leads to `expiryDate` from a day up to today. */
export function deriveIssueDate(expiryDate: CalendarDate, rules: PeriodRules): CalendarDate | null {
  const { printedPeriodDays, chain, today } = rules;
  const periods = printedPeriodDays
    ? [{ days: printedPeriodDays }]
    : (chain?.validityPeriods ?? []);
  const issueDate = periods
    .map(({ days }) => addCalendarDays(expiryDate, -days))
    .find((date) => date <= today && deriveExpiry(date, rules).expiryDate === expiryDate);
  return issueDate ?? null;
}
