import type { Payload } from '@/domain/voucher/barcodeLayouts';
import type { Chain } from '@/domain/voucher/chains';
import { deriveExpiry, deriveIssueDate } from '@/domain/voucher/dates/periodRules';
import type { PeriodRules } from '@/domain/voucher/dates/periodRules';
import { readPrintedDates } from '@/domain/voucher/dates/printedDates';
import type { PrintedDate } from '@/domain/voucher/dates/printedDates';
import { findPrintedPeriodDays, isCustomaryPeriod } from '@/domain/voucher/dates/printedPeriod';
import { MAX_PERIOD_DAYS } from '@/domain/voucher/depositSystem';
import { getMisreadCost } from '@/domain/voucher/text/digits';
import type { CalendarDate } from '@/types/calendar';
import type { CouponSuggestion } from '@/types/couponSuggestion';
import { addCalendarDays, countDaysBetween } from '@/utils/calendarDate';

type SuggestedDates = Pick<CouponSuggestion, 'issueDate' | 'expiryDate' | 'expirySource'>;

// The `getMisreadCost` of one arbitrary digit or two similar ones.
const MAX_MISREAD_COST = 2;

const NO_DATES: SuggestedDates = { issueDate: null, expiryDate: null, expirySource: null };

function suggestFromIssueDate(issueDate: CalendarDate, rules: PeriodRules): SuggestedDates {
  return { issueDate, ...deriveExpiry(issueDate, rules) };
}

function suggestPrintedExpiry(
  issueDate: CalendarDate | null,
  expiryDate: CalendarDate,
): SuggestedDates {
  return { issueDate, expiryDate, expirySource: 'printedDate' };
}

/** A date beyond the known period of a voucher issued today is a misreading. */
function suggestFromExpiryDate(expiryDate: CalendarDate, rules: PeriodRules): SuggestedDates {
  const isTooLate =
    rules.chain?.printsExpiryDate && expiryDate > deriveExpiry(rules.today, rules).expiryDate;
  return isTooLate
    ? NO_DATES
    : suggestPrintedExpiry(deriveIssueDate(expiryDate, rules), expiryDate);
}

/** The printed date is preferred: the timestamp's UTC date can be the day before. */
function findConfirmedIssueDate(
  pastDates: readonly PrintedDate[],
  payload: Payload | undefined,
): CalendarDate | undefined {
  const codeDate = payload?.issueDate;
  if (!codeDate) return undefined;
  const printedDate = pastDates.find(
    ({ date }) => date === codeDate || date === addCalendarDays(codeDate, 1),
  );
  return printedDate?.date ?? (payload.verifiedCode ? codeDate : undefined);
}

function listIssueCandidates(
  pastDates: readonly PrintedDate[],
  payload: Payload | undefined,
  confirmedIssueDate: CalendarDate | undefined,
): CalendarDate[] {
  // A font can cause the same misreading in both dates, which must not outvote the code.
  const printedDates = pastDates
    .map(({ date }) => date)
    .filter((date) => !confirmedIssueDate || getMisreadCost(confirmedIssueDate, date) !== 1);
  return payload?.issueDate ? [...printedDates, payload.issueDate] : printedDates;
}

/** Two dates that are a customary period apart confirm each other, even without their labels. */
function findDatePair(
  issueCandidates: readonly CalendarDate[],
  dates: readonly PrintedDate[],
): SuggestedDates | null {
  for (const issueDate of issueCandidates) {
    const expiry = dates.find(({ date }) => isCustomaryPeriod(countDaysBetween(issueDate, date)));
    if (expiry) return suggestPrintedExpiry(issueDate, expiry.date);
  }
  return null;
}

/** Decides which of two dates is misread when the known period does not connect them. */
function reconcileDates(
  issueDate: CalendarDate,
  expiryDate: CalendarDate,
  isIssueConfirmed: boolean,
  rules: PeriodRules,
): SuggestedDates {
  const expected = deriveExpiry(issueDate, rules);
  const expiryCost =
    expected.expirySource === 'defaultPeriod'
      ? Infinity
      : getMisreadCost(expected.expiryDate, expiryDate);
  const derivedIssueDate = isIssueConfirmed ? null : deriveIssueDate(expiryDate, rules);
  const issueCost = derivedIssueDate ? getMisreadCost(derivedIssueDate, issueDate) : Infinity;

  if (Math.min(expiryCost, issueCost) <= MAX_MISREAD_COST) {
    if (expiryCost === issueCost) return NO_DATES;
    return expiryCost < issueCost
      ? suggestFromIssueDate(issueDate, rules)
      : suggestPrintedExpiry(derivedIssueDate, expiryDate);
  }
  const periodDays = countDaysBetween(issueDate, expiryDate);
  if (periodDays > 0 && periodDays <= MAX_PERIOD_DAYS) {
    return suggestPrintedExpiry(issueDate, expiryDate);
  }
  return isIssueConfirmed ? suggestFromIssueDate(issueDate, rules) : NO_DATES;
}

/** Cross-checks the code's timestamp, the period and the dates in the folded `lines`. */
export function resolveDates(
  lines: readonly string[],
  chain: Chain | null,
  payload: Payload | undefined,
  today: CalendarDate,
): SuggestedDates {
  const text = lines.join('\n');
  const rules = { printedPeriodDays: findPrintedPeriodDays(text, chain), chain, today };
  const latestExpiryDate = addCalendarDays(today, MAX_PERIOD_DAYS);
  const dates = readPrintedDates(text, chain, today).filter(({ date }) => date <= latestExpiryDate);
  const pastDates = dates.filter(({ date }) => date <= today);
  const confirmedIssueDate = findConfirmedIssueDate(pastDates, payload);

  const issueCandidates = listIssueCandidates(pastDates, payload, confirmedIssueDate);
  const datePair = findDatePair(issueCandidates, dates);
  if (datePair) return datePair;

  const expiryDate = dates.find(({ role }) => role === 'expiry')?.date;
  const issueDate =
    confirmedIssueDate ??
    pastDates.find(({ role }) => role === 'issue')?.date ??
    pastDates.find(({ role }) => role === 'unlabelled')?.date;

  if (issueDate && expiryDate) {
    return reconcileDates(issueDate, expiryDate, confirmedIssueDate !== undefined, rules);
  }
  if (expiryDate) return suggestFromExpiryDate(expiryDate, rules);
  // A period counted from today would overstate the validity of an older voucher.
  return issueDate ? suggestFromIssueDate(issueDate, rules) : NO_DATES;
}
