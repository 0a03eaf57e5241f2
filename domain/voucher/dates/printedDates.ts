import type { Chain } from '@/domain/voucher/chains';
import { findLabelRole, hasAdjacentTime, hasDateLabel } from '@/domain/voucher/dates/dateLabels';
import { findDateTokens } from '@/domain/voucher/dates/dateTokens';
import type { DateToken } from '@/domain/voucher/dates/dateTokens';
import { hasMisreadZeros, restoreZeros } from '@/domain/voucher/text/slashedZeros';
import type { CalendarDate } from '@/types/calendar';
import { getLocalTime } from '@/utils/calendarDate';

const MAX_DATE_COUNT = 12;
const WEEKDAY_NAMES = ['niedz', 'pon', 'wt', 'sr', 'czw', 'pt', 'sob'];
const WEEKDAY_PATTERN = new RegExp(`\\b(${WEEKDAY_NAMES.join('|')})[., ]{1,4}$`);
// As in "regulamin z dnia 01.10.2025" or "promocja od 01.12.2026 do 31.12.2026".
const TERMS_DATE_PATTERN = /(?<!wazny )\b(?:[o0]d|[o0]d dnia|z dnia)(?: \S+ do)? $/;
const COMPLETE_LABEL_PATTERN = /(?::|\bdo|dnia|waznosci)$/;

export interface PrintedDate {
  date: CalendarDate;
  /** An `unlabelled` date is taken for the issue date. An `ambiguous` one needs a second source. */
  role: 'issue' | 'expiry' | 'unlabelled' | 'ambiguous';
}

function contradictsWeekday(date: CalendarDate, lineStart: string): boolean {
  const [, weekdayName] = WEEKDAY_PATTERN.exec(lineStart) ?? [];
  return weekdayName !== undefined && weekdayName !== WEEKDAY_NAMES[getLocalTime(date).getDay()];
}

/** Where zeros are misread, day 18 can be day 10. The literal reading comes first. */
function listDateReadings(date: CalendarDate, text: string): CalendarDate[] {
  const canEndInZero = /[12][689]$/.test(date) && hasMisreadZeros([text]);
  return canEndInZero ? [date, date.replace(/.$/, restoreZeros)] : [date];
}

/** Without a label, 10.12.26 is a time as Aldi prints it. */
function canBeTime({ text, format }: DateToken, lineStart: string): boolean {
  const hasLabel = lineStart.includes('data') || findLabelRole(lineStart) !== null;
  return format === 'DD-MM-YY' && !/[-/]/.test(text) && !hasLabel;
}

function findRoleOnEarlierLines(
  textBefore: string,
  chain: Chain | null,
): PrintedDate['role'] | null {
  const label = textBefore
    .split('\n')
    .filter((line) => /[a-z]{4}/.test(line))
    .join(' ');
  const role = findLabelRole(label);
  // Where no expiry date is expected, the words more probably belong to the terms of use.
  const isUnexpected = role === 'expiry' && chain !== null && !chain.printsExpiryDate;
  return isUnexpected && !COMPLETE_LABEL_PATTERN.test(label) ? null : role;
}

/** For a date without a label or a time, from a chain that prints both dates. */
function canBeExpiryDate({ format }: DateToken, text: string): boolean {
  // No chain prints its expiry date as DD.MM.YYYY. Other coupons use that format and the ISO one.
  return format === 'YYYY-MM-DD' ? hasDateLabel(text) : format !== 'DD.MM.YYYY';
}

/** Returns the voucher's own dates in folded `text`, with the roles that their context implies. */
export function readPrintedDates(
  text: string,
  chain: Chain | null,
  today: CalendarDate,
): PrintedDate[] {
  function inferRole(token: DateToken): PrintedDate['role'] {
    if (!chain?.printsExpiryDate || !canBeExpiryDate(token, text)) return 'unlabelled';
    return token.date > today ? 'expiry' : 'ambiguous';
  }

  const tokens = findDateTokens(text).slice(0, MAX_DATE_COUNT);
  return tokens.flatMap((token, index) => {
    const textBefore = text.slice(tokens[index - 1]?.endIndex, token.startIndex);
    const lineStart = textBefore.slice(textBefore.lastIndexOf('\n') + 1);
    const isInTerms = TERMS_DATE_PATTERN.test(text.slice(0, token.startIndex));
    if (isInTerms || canBeTime(token, lineStart)) return [];

    const hasTime = hasAdjacentTime(textBefore, text.slice(token.endIndex));
    const role =
      findLabelRole(lineStart) ??
      (hasTime ? 'issue' : findRoleOnEarlierLines(textBefore, chain)) ??
      inferRole(token);
    const date = listDateReadings(token.date, text).find(
      (reading) =>
        !contradictsWeekday(reading, lineStart) && (role !== 'issue' || reading <= today),
    );
    return date ? [{ date, role }] : [];
  });
}
