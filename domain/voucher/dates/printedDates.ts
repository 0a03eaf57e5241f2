import type { Chain } from '@/domain/voucher/chains';
import { findDateTokens } from '@/domain/voucher/dates/dateTokens';
import type { DateToken } from '@/domain/voucher/dates/dateTokens';
import { EARLIEST_ISSUE_DATE } from '@/domain/voucher/depositSystem';
import { DIGIT } from '@/domain/voucher/text/digits';
import { containsPhrase } from '@/domain/voucher/text/fuzzyMatch';
import type { CalendarDate } from '@/types/calendar';
import { getLocalTime } from '@/utils/calendarDate';

const ISSUE_LABELS = ['wydruku', 'wystawienia', 'wystawiono', 'wydania', 'wydano'];
const EXPIRY_LABELS = ['do dnia', 'waznosci', 'wazny do', 'wykorzystania', 'zrealizuj do'];
const WEEKDAY_NAMES = ['niedz', 'pon', 'wt', 'sr', 'czw', 'pt', 'sob'];
const CONTEXT_LENGTH = 40;

const TIME = `${DIGIT}{2} ?[:.] ?${DIGIT}{2}`;
const TIME_BEFORE_PATTERN = new RegExp(`${TIME} ?[:.] ?${DIGIT}{2}\\W{0,3}$|\\d:\\d\\d\\W{0,3}$`);
const TIME_AFTER_PATTERN = new RegExp(`^[ ,-]{0,4}${TIME}`);
const WEEKDAY_PATTERN = new RegExp(`\\b(${WEEKDAY_NAMES.join('|')})[., ]{1,4}$`);
// In "ważny 30 dni od dnia…", the words of an expiry label describe a period instead.
const PERIOD_PHRASE_PATTERN = /\d.? ?dni\b|\bod dnia/;

export interface PrintedDate {
  date: CalendarDate;
  /** An `unlabelled` date is taken for the issue date. An `ambiguous` one needs a second source. */
  role: 'issue' | 'expiry' | 'unlabelled' | 'ambiguous';
}

interface DateContext {
  /** The text since the previous date, which can span lines. */
  textBefore: string;
  lineBefore: string;
  textAfter: string;
}

function findLabelRole(text: string): 'issue' | 'expiry' | null {
  const label = text.split(PERIOD_PHRASE_PATTERN).at(-1) ?? '';
  if (containsPhrase(label, EXPIRY_LABELS)) return 'expiry';
  return containsPhrase(label, ISSUE_LABELS) ? 'issue' : null;
}

function findContextRole({
  textBefore,
  lineBefore,
  textAfter,
}: DateContext): 'issue' | 'expiry' | null {
  const hasTime = TIME_BEFORE_PATTERN.test(lineBefore) || TIME_AFTER_PATTERN.test(textAfter);
  return findLabelRole(lineBefore) ?? (hasTime ? 'issue' : findLabelRole(textBefore));
}

function guessRole(
  token: DateToken,
  chain: Chain | null,
  today: CalendarDate,
): PrintedDate['role'] {
  // 10.12.26 can be a time. No chain prints its expiry date as DD.MM.YYYY.
  if (!token.text.includes('-')) return token.hasShortYear ? 'ambiguous' : 'unlabelled';
  if (!chain?.printsExpiryDate) return 'unlabelled';
  return token.date > today ? 'expiry' : 'ambiguous';
}

function contradictsWeekday(date: CalendarDate, lineBefore: string): boolean {
  const [, weekdayName] = WEEKDAY_PATTERN.exec(lineBefore) ?? [];
  return weekdayName !== undefined && weekdayName !== WEEKDAY_NAMES[getLocalTime(date).getDay()];
}

/** Returns the dates in folded `text` with the roles that their labels and neighbours imply. */
export function readPrintedDates(
  text: string,
  chain: Chain | null,
  today: CalendarDate,
): PrintedDate[] {
  return findDateTokens(text).flatMap((token, index, tokens) => {
    const { date, startIndex, endIndex } = token;
    const textBefore = text.slice(tokens[index - 1]?.endIndex, startIndex).slice(-CONTEXT_LENGTH);
    const lineBefore = textBefore.slice(textBefore.lastIndexOf('\n') + 1);
    if (date < EARLIEST_ISSUE_DATE || contradictsWeekday(date, lineBefore)) return [];
    const textAfter = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
    return [
      {
        date,
        role:
          findContextRole({ textBefore, lineBefore, textAfter }) ?? guessRole(token, chain, today),
      },
    ];
  });
}
