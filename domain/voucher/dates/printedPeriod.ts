import { DEFAULT_VALIDITY_DAYS } from '@/constants/couponRules';
import type { Chain } from '@/domain/voucher/chains';
import { MAX_PERIOD_DAYS } from '@/domain/voucher/depositSystem';
import { DIGIT, NUMBER_START, repairDigits } from '@/domain/voucher/text/digits';
import { createPhraseMatcher } from '@/domain/voucher/text/fuzzyMatch';
import { matchesWithMisreadZeros } from '@/domain/voucher/text/slashedZeros';

// Descending, so that 180 matches itself before it matches 100 with a misread zero.
const CUSTOMARY_PERIODS_DAYS = [365, 180, 120, 100, 90, 60, 45, 30, 21, 14, 7];
const PERIOD_PATTERN = new RegExp(
  `${NUMBER_START}(${DIGIT}(?: ?${DIGIT}){0,2}) ?d ?[nmhr] ?[il1|!t]?(?!(?!od)[a-z]{3})`,
  'g',
);
const hasValidityWord = createPhraseMatcher([
  'wazn',
  'azny',
  'jest wazny',
  'wazny jest',
  'bon wazny',
  'w ciagu',
  'termin',
  'realizacji',
  'wykorzystania',
]);
const hasPeriodStart = createPhraseMatcher(['od daty', 'od dnia', 'od momentu']);
const CONTEXT_LENGTH = 24;

/** Any other number of days is more probably a misreading than a chain's rule. */
export function isCustomaryPeriod(dayCount: number): boolean {
  return CUSTOMARY_PERIODS_DAYS.includes(dayCount);
}

/** Reads a phrase such as "ważny 30 dni" in folded `text`, and ignores days in advertisements. */
export function findPrintedPeriodDays(text: string, chain: Chain | null): number | null {
  const chainPeriods = chain?.validityPeriods?.map(({ days }) => days) ?? [];
  for (const match of text.matchAll(PERIOD_PATTERN)) {
    const [phrase, numberText = ''] = match;
    const textBefore = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const textAfter = text.slice(match.index + phrase.length).slice(0, CONTEXT_LENGTH);
    if (!hasValidityWord(textBefore) && !hasPeriodStart(textAfter)) continue;

    const digits = repairDigits(numberText.replaceAll(' ', ''));
    // The chain's period comes first: at Kaufland, 180 is a misread 100.
    const dayCount = [...chainPeriods, ...CUSTOMARY_PERIODS_DAYS].find((days) =>
      matchesWithMisreadZeros(days, Number(digits)),
    );
    if (dayCount) return dayCount;

    const isPlausible =
      Number(digits) >= DEFAULT_VALIDITY_DAYS && Number(digits) <= MAX_PERIOD_DAYS;
    if (isPlausible && digits === numberText && chainPeriods.length === 0) return Number(digits);
  }
  return null;
}
