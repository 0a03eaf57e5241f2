import { getSkeleton } from '@/domain/voucher/text/fuzzyMatch';

const MAX_FRAGMENT_COUNT = 4;
const MIN_WORD_LENGTH = 3;

const STORE_PREFIX_PATTERN = /^(?:sklep|sieci|www)/;
const STORE_SUFFIX_PATTERN = /^(?:[s5]p|spz|pl|polska|plus)$/;
const LOST_SPACE_PATTERN = /sklepie|sklepach|www|polska|spz?\b/g;
// Bars are recognized as runs of these characters, which share the skeleton of "Lidl".
const BAR_NOISE_PATTERN = /^[i1|!]+d[i1|!]+$/;

export interface Word {
  skeleton: string;
  /** The neighbouring words introduce a store or a company, as in "Aldi sp. z o.o.". */
  hasStoreContext: boolean;
}

/** Returns the words of a folded line that can be a store name, split ones included. */
export function listWords(line: string): Word[] {
  const fragments = line.replace(LOST_SPACE_PATTERN, ' $& ').match(/[a-z\d]+|[!|]/g) ?? [];
  const words: Word[] = [];

  for (let start = 0; start < fragments.length; start += 1) {
    const hasStorePrefix = STORE_PREFIX_PATTERN.test(fragments[start - 1] ?? '');
    const lastEnd = Math.min(start + MAX_FRAGMENT_COUNT, fragments.length);
    for (let end = start + 1; end <= lastEnd; end += 1) {
      const hasStoreContext = hasStorePrefix || STORE_SUFFIX_PATTERN.test(fragments[end] ?? '');
      // Fragments in the middle of a line of noise often spell a short name by chance.
      const isDelimited = end - start === 1 || end - start === fragments.length || hasStoreContext;
      const word = isDelimited ? fragments.slice(start, end).join('') : '';
      if (word.length >= MIN_WORD_LENGTH && !BAR_NOISE_PATTERN.test(word)) {
        words.push({ skeleton: getSkeleton(word), hasStoreContext });
      }
    }
  }
  return words;
}
