import { DIGIT, NUMBER_START, repairDigits } from '@/domain/voucher/text/digits';
import { containsPhrase } from '@/domain/voucher/text/fuzzyMatch';

const CUSTOMARY_PERIODS_DAYS = [7, 14, 21, 30, 45, 60, 90, 100, 120, 150, 180, 365];
const PERIOD_PATTERN = new RegExp(
  `${NUMBER_START}(${DIGIT}(?: ?${DIGIT}){0,2}) ?d ?[nmh] ?[il1|!t]?(?![a-z]{3})`,
  'g',
);
const VALIDITY_WORDS = [
  'wazn',
  'azny',
  'jest wazny',
  'wazny jest',
  'bon wazny',
  'w ciagu',
  'termin',
  'przez',
];
const PERIOD_START_PHRASES = ['od daty', 'od dnia', 'od momentu'];
const CONTEXT_LENGTH = 24;

/** Any other number of days is more probably a misreading than a chain's rule. */
export function isCustomaryPeriod(dayCount: number): boolean {
  return CUSTOMARY_PERIODS_DAYS.includes(dayCount);
}

/** Reads a phrase such as "ważny 30 dni" in folded `text`, and ignores days in advertisements. */
export function findPrintedPeriodDays(text: string): number | null {
  for (const match of text.matchAll(PERIOD_PATTERN)) {
    const [phrase, numberText = ''] = match;
    const textBefore = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const textAfter = text.slice(match.index + phrase.length).slice(0, CONTEXT_LENGTH);
    if (
      !containsPhrase(textBefore, VALIDITY_WORDS) &&
      !containsPhrase(textAfter, PERIOD_START_PHRASES)
    )
      continue;

    const digits = repairDigits(numberText.replaceAll(' ', ''));
    const digitsWithZeros = digits.replace(/(?!^)[68]/g, '0');
    const dayCount = [digits, digitsWithZeros].map(Number).find(isCustomaryPeriod);
    if (dayCount) return dayCount;
  }
  return null;
}
