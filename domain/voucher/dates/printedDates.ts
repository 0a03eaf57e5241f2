import type { Chain } from '@/domain/voucher/chains';
import { findDateTokens } from '@/domain/voucher/dates/dateTokens';
import type { DateToken } from '@/domain/voucher/dates/dateTokens';
import { DIGIT } from '@/domain/voucher/text/digits';
import { createPhraseMatcher } from '@/domain/voucher/text/fuzzyMatch';
import type { CalendarDate } from '@/types/calendar';
import { getLocalTime } from '@/utils/calendarDate';

const hasIssueLabel = createPhraseMatcher([
  'wydruku',
  'wystawienia',
  'wystawiono',
  'wydania',
  'wydano',
]);
const hasExpiryLabel = createPhraseMatcher([
  'do dnia',
  'waznosci',
  'wazny do',
  'wykorzystania',
  'zrealizuj do',
]);
const WEEKDAY_NAMES = ['niedz', 'pon', 'wt', 'sr', 'czw', 'pt', 'sob'];
const LABEL_LENGTH = 40;

const TIME = `${DIGIT}{2} ?[:.] ?${DIGIT}{2}`;
const TIME_BEFORE_PATTERN = new RegExp(`${TIME} ?[:.] ?${DIGIT}{2}\\W{0,3}$|\\d:\\d\\d\\W{0,3}$`);
const TIME_AFTER_PATTERN = new RegExp(`^[ ,-]{0,4}${TIME}`);
const WEEKDAY_PATTERN = new RegExp(`\\b(${WEEKDAY_NAMES.join('|')})[., ]{1,4}$`);
// In "ważny 30 dni od dnia" or "do wykorzystania w sklepie", a label's words introduce no date.
const LABEL_END_PATTERN = /\d.? ?d ?[nmh]|wazny \d|\bod d(?:nia|aty)|sklep|kasie/;
// As in "od 21.09.2026" or "regulamin z dnia 01.10.2025".
const TERMS_DATE_PATTERN = /\b(?:od|od dnia|z dnia)\s$/;

export interface PrintedDate {
  date: CalendarDate;
  /** An `unlabelled` date is taken for the issue date. An `ambiguous` one needs a second source. */
  role: 'issue' | 'expiry' | 'unlabelled' | 'ambiguous';
}

function findLabelRole(text: string): 'issue' | 'expiry' | null {
  const label = text.slice(-LABEL_LENGTH).split(LABEL_END_PATTERN).at(-1) ?? '';
  if (/\bdo:? $/.test(label) || hasExpiryLabel(label)) return 'expiry';
  return hasIssueLabel(label) ? 'issue' : null;
}

/** `linesBefore` is the text since the previous date. Its last element starts the date's own line. */
function findContextRole(
  linesBefore: readonly string[],
  textAfter: string,
): PrintedDate['role'] | null {
  const lineStart = linesBefore.at(-1) ?? '';
  const lineRole = findLabelRole(lineStart);
  if (lineRole) return lineRole;
  if (TIME_BEFORE_PATTERN.test(lineStart) || TIME_AFTER_PATTERN.test(textAfter)) return 'issue';
  if (TERMS_DATE_PATTERN.test(lineStart)) return 'ambiguous';
  return findLabelRole(linesBefore.filter((line) => /[a-z]{4}/.test(line)).join(' '));
}

function guessRole(
  token: DateToken,
  canBeExpiryDate: boolean,
  today: CalendarDate,
): PrintedDate['role'] {
  // No chain prints its expiry date as DD.MM.YYYY.
  if (!canBeExpiryDate || /^\d\d[.,]\d\d[.,]/.test(token.text)) return 'unlabelled';
  return token.date > today ? 'expiry' : 'ambiguous';
}

function contradictsWeekday({ date }: DateToken, lineStart: string): boolean {
  const [, weekdayName] = WEEKDAY_PATTERN.exec(lineStart) ?? [];
  return weekdayName !== undefined && weekdayName !== WEEKDAY_NAMES[getLocalTime(date).getDay()];
}

/** Without a label, 10.12.26 is a time as Aldi prints it. */
function canBeTime({ text, hasShortYear }: DateToken, lineStart: string): boolean {
  return (
    hasShortYear &&
    !/[-/]/.test(text) &&
    !lineStart.includes('data') &&
    findLabelRole(lineStart) === null
  );
}

/** Returns the dates in folded `text` with the roles that their labels and neighbours imply. */
export function readPrintedDates(
  text: string,
  chain: Chain | null,
  today: CalendarDate,
): PrintedDate[] {
  const hasDateLabel = hasExpiryLabel(text) || hasIssueLabel(text);

  return findDateTokens(text).flatMap((token, index, tokens) => {
    const linesBefore = text.slice(tokens[index - 1]?.endIndex, token.startIndex).split('\n');
    const lineStart = linesBefore.at(-1) ?? '';
    if (canBeTime(token, lineStart) || contradictsWeekday(token, lineStart)) return [];
    const canBeExpiryDate =
      chain?.printsExpiryDate === true && (hasDateLabel || token.hasShortYear);
    const role =
      findContextRole(linesBefore, text.slice(token.endIndex)) ??
      guessRole(token, canBeExpiryDate, today);
    return [{ date: token.date, role }];
  });
}
