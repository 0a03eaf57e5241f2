import { EARLIEST_ISSUE_DATE } from '@/domain/voucher/depositSystem';
import { countDigits, DIGIT, NUMBER_START, repairDigits } from '@/domain/voucher/text/digits';
import { getEditDistance, getSkeleton } from '@/domain/voucher/text/fuzzyMatch';
import { restoreZeros } from '@/domain/voucher/text/slashedZeros';
import type { CalendarDate } from '@/types/calendar';
import { isCalendarDate } from '@/utils/calendarDate';

const MONTH_SKELETONS = 'sty lut mar kwi maj cze lip sie wrz paz lis gru'
  .split(' ')
  .map(getSkeleton);
const MIN_LEGIBLE_DIGIT_COUNT = 3;

const TWO_DIGITS = `(${DIGIT}{2}|(?<![a-z\\d])${DIGIT} ${DIGIT})`;
const YEAR = `([27z] ?${DIGIT} ?[23z] ?${DIGIT})`;
const SHORT_YEAR = `([23z]${DIGIT})`;
// A month name makes the date certain, so digits of the century can be missing.
const PARTIAL_YEAR = `((?:${DIGIT} ?){0,2}[23z] ?${DIGIT})`;
const SEPARATOR_CHARACTER = '[^a-z\\d\\n:]';
const SEPARATOR = `${SEPARATOR_CHARACTER}{0,3}`;
const REQUIRED_SEPARATOR = `${SEPARATOR_CHARACTER}{1,3}`;
const MONTH_NAME = '([a-z\\d|](?: ?[a-z\\d|]){1,2}|[a-z][a-z\\d|]{3})';
// A time, such as 10.12.45, continues with a separator and a digit.
const START = `(?<!\\d[.,:])${NUMBER_START}`;

type DateFormat = 'DD.MM.YYYY' | 'YYYY-MM-DD' | 'DD-MMM-YYYY' | 'DD-MM-YY';

// A match hides its text from the later formats.
const DATE_PATTERNS: readonly [DateFormat, RegExp][] = [
  [
    'DD.MM.YYYY',
    new RegExp(`${START}${[TWO_DIGITS, TWO_DIGITS, YEAR].join(SEPARATOR)}(?!\\d{3}|-\\d\\d-)`, 'g'),
  ],
  [
    'YYYY-MM-DD',
    new RegExp(`${START}${[YEAR, TWO_DIGITS, TWO_DIGITS].join(SEPARATOR)}(?!\\d{3}|\\d?:\\d)`, 'g'),
  ],
  [
    'DD-MMM-YYYY',
    new RegExp(`${[TWO_DIGITS, MONTH_NAME, PARTIAL_YEAR].join(SEPARATOR)}(?!\\d)`, 'g'),
  ],
  [
    'DD-MM-YY',
    new RegExp(
      `${START}(?<!\\d-)${[TWO_DIGITS, TWO_DIGITS, SHORT_YEAR].join(REQUIRED_SEPARATOR)}(?!-?\\d)`,
      'g',
    ),
  ],
];

export interface DateToken {
  date: CalendarDate;
  text: string;
  startIndex: number;
  endIndex: number;
  format: DateFormat;
}

/** Restores the misread zeros of a day or a month that would otherwise exceed `maxValue`. */
function repairField(text: string, maxValue: number): string {
  const digits = repairDigits(text).replace(/^./, restoreZeros);
  return Number(digits) > maxValue ? restoreZeros(digits) : digits;
}

/** Returns `MM`, or an empty string unless exactly one month name is the closest. */
function parseMonthName(text: string): string {
  const maxDistance = /[a-z].*[a-z]/.test(text) ? 1 : 0;
  const distances = MONTH_SKELETONS.map((name) => getEditDistance(getSkeleton(text), name));
  const minDistance = Math.min(...distances);
  const monthIndex = distances.indexOf(minDistance);
  const isUnique = monthIndex === distances.lastIndexOf(minDistance);
  return minDistance <= maxDistance && isUnique ? String(monthIndex + 1).padStart(2, '0') : '';
}

/** Two letters are the rest of a month name: "li" is not 11. */
function parseMonthNumber(text: string): string {
  return countDigits(text) > 0 ? repairField(text, 12) : '';
}

function parseMatch(match: RegExpExecArray, format: DateFormat): DateToken | null {
  const [text, ...groups] = match;
  // An unbroken run of digits is a serial number.
  if (countDigits(text) < MIN_LEGIBLE_DIGIT_COUNT || !/\D/.test(repairDigits(text))) return null;
  const fields = groups.map((group) => group.replaceAll(' ', ''));
  const [day = '', month = '', year = ''] = format === 'YYYY-MM-DD' ? fields.reverse() : fields;
  // Noise often spells a month name, so a hyphen or a whole year must support it.
  if (format === 'DD-MMM-YYYY' && year.length < 4 && !text.includes('-')) return null;
  const monthDigits = format === 'DD-MMM-YYYY' ? parseMonthName(month) : parseMonthNumber(month);

  const date = `20${repairDigits(year).slice(-2)}-${monthDigits}-${repairField(day, 31)}`;
  if (!isCalendarDate(date) || date < EARLIEST_ISSUE_DATE) return null;
  return {
    date,
    text,
    startIndex: match.index,
    endIndex: match.index + text.length,
    format,
  };
}

/** Returns the plausible dates in folded `text`, in reading order. */
export function findDateTokens(text: string): DateToken[] {
  const tokens: DateToken[] = [];
  for (const [format, pattern] of DATE_PATTERNS) {
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const token = parseMatch(match, format);
      if (
        token &&
        tokens.every(
          (other) => other.endIndex <= token.startIndex || token.endIndex <= other.startIndex,
        )
      )
        tokens.push(token);
      // A match that starts in noise can overlap a real date.
      pattern.lastIndex = match.index + 1;
    }
  }
  return tokens.sort((left, right) => left.startIndex - right.startIndex);
}
