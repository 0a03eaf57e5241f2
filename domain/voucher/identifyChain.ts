import { CHAINS } from '@/domain/voucher/chains';
import type { Chain } from '@/domain/voucher/chains';
import { repairDigits } from '@/domain/voucher/text/digits';
import {
  findSubstringErrorCount,
  getEditDistance,
  getSkeleton,
} from '@/domain/voucher/text/fuzzyMatch';
import { foldText } from '@/utils/text';

// A score counts the characters that support a chain, less this penalty for each misread one.
const ERROR_PENALTY = 3;
const STORE_CONTEXT_BONUS = 3;
const SCORE_OVERRIDING_LAYOUT = 6;
// A shorter name also occurs inside other words, so it must be a whole word.
const MIN_SUBSTRING_NAME_LENGTH = 8;
const MIN_MISREAD_NAME_LENGTH = 6;
const MAX_WORD_FRAGMENTS = 4;

const STORE_PREFIX_PATTERN = /^(?:sklep|sieci|www)/;
const STORE_SUFFIX_PATTERN = /^(?:[s5]p|spz|pl|polska|plus)$/;
// Bars are recognized as runs of these characters, which share the skeleton of "Lidl".
const BAR_NOISE_PATTERN = /^[i1|!]+d[i1|!]+$/;

interface Word {
  skeleton: string;
  /** The neighbouring words introduce a store or a company, as in "Aldi sp. z o.o.". */
  hasStoreContext: boolean;
}

/** Includes the concatenations of adjacent fragments, because recognition splits words. */
function listWords(line: string): Word[] {
  const fragments = line.match(/[a-z\d]+|[!|]/g) ?? [];
  return fragments.flatMap((_fragment, start) =>
    fragments.slice(start, start + MAX_WORD_FRAGMENTS).flatMap((_lastFragment, offset) => {
      const end = start + offset + 1;
      const word = fragments.slice(start, end).join('');
      if (word.length > MIN_SUBSTRING_NAME_LENGTH || BAR_NOISE_PATTERN.test(word)) return [];
      const hasStoreContext =
        STORE_PREFIX_PATTERN.test(fragments[start - 1] ?? '') ||
        STORE_SUFFIX_PATTERN.test(fragments[end] ?? '');
      // Fragments in the middle of a line of noise often spell a short name by chance.
      const isWholeLine = end - start === fragments.length;
      return offset === 0 || isWholeLine || hasStoreContext
        ? [{ skeleton: getSkeleton(word), hasStoreContext }]
        : [];
    }),
  );
}

function scoreWord({ skeleton, hasStoreContext }: Word, name: string): number {
  const maxErrorCount = hasStoreContext || name.length >= MIN_MISREAD_NAME_LENGTH ? 1 : 0;
  if (Math.abs(skeleton.length - name.length) > maxErrorCount) return 0;
  const errorCount = getEditDistance(skeleton, name);
  if (errorCount > maxErrorCount) return 0;
  return name.length - errorCount * ERROR_PENALTY + (hasStoreContext ? STORE_CONTEXT_BONUS : 0);
}

function scoreSubstring(text: string, pattern: string): number {
  const errorCount = findSubstringErrorCount(text, pattern);
  return errorCount === null ? 0 : pattern.length - errorCount * ERROR_PENALTY;
}

function scoreChains(lines: readonly string[]): { chain: Chain; score: number }[] {
  const text = lines.join('\n');
  const textSkeleton = getSkeleton(text);
  const allWords = lines.flatMap(listWords);
  const numbers =
    repairDigits(text)
      .replace(/[ -]/g, '')
      .match(/(?<!\d)\d{9,13}(?!\d)/g) ?? [];

  return CHAINS.map((chain) => {
    const { name, markers = [], taxId, homonymPattern } = chain;
    const words = homonymPattern?.test(text)
      ? allWords.filter((word) => word.hasStoreContext)
      : allWords;
    const phraseScores = [name, ...markers].map((phrase) => {
      const skeleton = getSkeleton(foldText(phrase));
      return skeleton.length >= MIN_SUBSTRING_NAME_LENGTH
        ? scoreSubstring(textSkeleton, skeleton)
        : words.reduce((score, word) => Math.max(score, scoreWord(word, skeleton)), 0);
    });
    const taxIdScore = taxId ? scoreSubstring(numbers.join(' '), taxId) : 0;
    return { chain, score: Math.max(...phraseScores) + taxIdScore };
  });
}

/**
 * Returns the chain that the folded `lines` name, or null for none or a tie. `layoutChain`, which
 * the barcode's layout identifies, wins unless the text clearly names only another chain.
 */
export function identifyChain(lines: readonly string[], layoutChain: Chain | null): Chain | null {
  const matches = scoreChains(lines)
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score);
  const [best, runnerUp] = matches;
  if (!best || best.score === runnerUp?.score) return layoutChain;
  if (matches.some(({ chain }) => chain === layoutChain)) return layoutChain;
  return layoutChain && best.score < SCORE_OVERRIDING_LAYOUT ? layoutChain : best.chain;
}
