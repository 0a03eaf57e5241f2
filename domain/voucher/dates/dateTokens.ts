import { countDigits, DIGIT, NUMBER_START, repairDigits } from '@/domain/voucher/text/digits';
import { getEditDistance, getSkeleton } from '@/domain/voucher/text/fuzzyMatch';
import type { CalendarDate } from '@/types/calendar';
import { isCalendarDate } from '@/utils/calendarDate';

const MONTH_SKELETONS = 'sty lut mar kwi maj cze lip sie wrz paz lis gru'
  .split(' ')
  .map(getSkeleton);
const MIN_LEGIBLE_DIGIT_COUNT = 3;

const TWO_DIGITS = `(${DIGIT} ?${DIGIT})`;
const YEAR = `([2z] ?${DIGIT} ?[23z] ?${DIGIT})`;
const SEPARATOR = ' ?[-.,/_=]{0,2} ?';
const SHORT_SEPARATOR = '(?: ?[-./] ?| )';
// A time, such as 10.12.45, continues with a separator and a digit.
const START = `(?<!\\d[.,:])${NUMBER_START}`;

// Longest first: a match hides its text from the later formats.
const DATE_FORMATS = [
  {
    isYearFirst: false,
    source: `${START}${TWO_DIGITS}${SEPARATOR}${TWO_DIGITS}${SEPARATOR}${YEAR}(?!\\d{3}|-\\d\\d-)`,
  },
  {
    isYearFirst: true,
    source: `${START}${YEAR}${SEPARATOR}${TWO_DIGITS}${SEPARATOR}${TWO_DIGITS}(?!\\d{3}|\\d?:\\d)`,
  },
  {
    isYearFirst: false,
    source: `${TWO_DIGITS}${SEPARATOR}([a-z\\d|] ?[a-z\\d|] ?[a-z\\d|])${SEPARATOR}${YEAR}`,
  },
  {
    isYearFirst: false,
    source: `${START}(?<!\\d-)${TWO_DIGITS}${SHORT_SEPARATOR}${TWO_DIGITS}${SHORT_SEPARATOR}([23z]${DIGIT})(?!-?\\d)`,
  },
].map(({ isYearFirst, source }) => ({ isYearFirst, pattern: new RegExp(source, 'g') }));

export interface DateToken {
  date: CalendarDate;
  text: string;
  startIndex: number;
  endIndex: number;
  hasShortYear: boolean;
}

/** No day or month starts with 6 or 8, which are how a slashed zero is misread. */
function repairField(text: string): string {
  return repairDigits(text).replace(/^[68]/, '0');
}

/** Returns `MM`, or an empty string unless exactly one month name is the closest. */
function parseMonthName(text: string): string {
  if (!/[a-z]/.test(text)) return '';
  const distances = MONTH_SKELETONS.map((name) => getEditDistance(getSkeleton(text), name));
  const minDistance = Math.min(...distances);
  const monthIndex = distances.indexOf(minDistance);
  const isUnique = monthIndex === distances.lastIndexOf(minDistance);
  return minDistance <= 1 && isUnique ? String(monthIndex + 1).padStart(2, '0') : '';
}

function parseMatch(match: RegExpExecArray, isYearFirst: boolean): DateToken | null {
  const [text, ...groups] = match;
  // An unbroken run of digits is a serial number.
  if (countDigits(text) < MIN_LEGIBLE_DIGIT_COUNT || !/\D/.test(repairDigits(text))) return null;
  const fields = groups.map((group) => group.replaceAll(' ', ''));
  const [day = '', month = '', year = ''] = isYearFirst ? fields.reverse() : fields;
  const monthDigits = month.length === 2 ? repairField(month) : parseMonthName(month);
  const yearDigits = repairDigits(year)
    .replace(/^2[689](?=..)/, '20')
    .padStart(4, '20');
  const date = `${yearDigits}-${monthDigits}-${repairField(day)}`;
  if (!isCalendarDate(date)) return null;
  return {
    date,
    text,
    startIndex: match.index,
    endIndex: match.index + text.length,
    hasShortYear: year.length === 2,
  };
}

/** Returns the existing dates in folded `text`, in reading order. */
export function findDateTokens(text: string): DateToken[] {
  const tokens: DateToken[] = [];
  for (const { pattern, isYearFirst } of DATE_FORMATS) {
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const token = parseMatch(match, isYearFirst);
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
