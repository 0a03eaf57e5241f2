import { CHAINS } from '@/domain/voucher/chains';
import type { Chain } from '@/domain/voucher/chains';
import { repairDigits } from '@/domain/voucher/text/digits';
import {
  findSubstringErrorCount,
  getEditDistance,
  getSkeleton,
} from '@/domain/voucher/text/fuzzyMatch';
import { listWords } from '@/domain/voucher/text/words';
import type { Word } from '@/domain/voucher/text/words';
import { foldText } from '@/utils/text';

// A score counts the characters that support a chain, less this penalty for each misread one.
const ERROR_PENALTY = 3;
const STORE_CONTEXT_BONUS = 3;
const SCORE_OVERRIDING_LAYOUT = 6;
// A shorter name also occurs inside other words, so it must be a whole word.
const MIN_SUBSTRING_NAME_LENGTH = 8;
const MIN_MISREAD_NAME_LENGTH = 6;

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
  const words = lines.flatMap(listWords);
  const numbers =
    repairDigits(text)
      .replace(/[ -]/g, '')
      .match(/(?<!\d)\d{9,13}(?!\d)/g) ?? [];

  function scorePhrase(phrase: string, requiresContext: boolean): number {
    const skeleton = getSkeleton(foldText(phrase));
    if (skeleton.length >= MIN_SUBSTRING_NAME_LENGTH && !requiresContext)
      return scoreSubstring(textSkeleton, skeleton);
    return words
      .filter((word) => word.hasStoreContext || !requiresContext)
      .reduce((score, word) => Math.max(score, scoreWord(word, skeleton)), 0);
  }

  return CHAINS.map((chain) => {
    const { name, markers = [], taxId, homonymPattern } = chain;
    const nameScore = scorePhrase(name, homonymPattern?.test(text) ?? false);
    const markerScores = markers.map((marker) => scorePhrase(marker, false));
    const taxIdScore = taxId ? scoreSubstring(numbers.join(' '), taxId) : 0;
    return { chain, score: Math.max(nameScore, ...markerScores) + taxIdScore };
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
