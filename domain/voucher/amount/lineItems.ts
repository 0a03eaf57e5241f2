import { findAmountTokens } from '@/domain/voucher/amount/amountTokens';
import { UNIT_PRICES_GROSZE } from '@/domain/voucher/depositSystem';
import { DIGIT, repairDigits } from '@/domain/voucher/text/digits';
import { createPhraseMatcher } from '@/domain/voucher/text/fuzzyMatch';
import { matchesWithMisreadZeros } from '@/domain/voucher/text/slashedZeros';

const MAX_ITEM_COUNT = 8;
const MAX_ITEM_WORD_COUNT = 4;

// The "x" can be misread, or lost before a container name.
const COUNT_PATTERN = new RegExp(
  `(?<![a-z\\d©@]|\\d[.,])(${DIGIT}{1,3}|[|!]) ?(?:x|szt|[k*%«»] |(?<=\\d )(?=but|pusz|pet|alu|szk|opak))`,
);
// A legible count before any name, or before a deposit's unit price.
const EXACT_COUNT_PATTERN = /\b\d{1,3} ?(?:x|szt\.?) ?(?:[a-z]{3}|0[.,][15]0|1[.,]00)/;
const SHORT_CONTAINER_PATTERN = /(?<![a-wyz])(?:but|pet|alu|szklo)(?![a-z])/;
const hasNonDepositWord = createPhraseMatcher(['bez kaucji', 'bez']);
const hasGlassWord = createPhraseMatcher(['szkl', 'szkto']);
const hasContainerName = createPhraseMatcher(['butelka', 'puszka', 'plastikowa', 'bez kaucji']);
// Inflected container names, the name of the machine, and a volume limit such as "do 3,00 l".
const PROSE_PATTERN = /(?:butel|pusz)(?:ek|ki|ke|komat)|d[o0] ?\d[.,]/;
// These also occur in headings and terms, so they mark an item only after a count.
const hasItemWord = createPhraseMatcher(['opakowania', 'kaucja', 'plast', 'szkl', 'but', 'pus']);

export interface ItemSum {
  containerCount: number;
  grosze: number;
}

export interface LineItem {
  /** Empty for an illegible line. Two readings when the count and the line total disagree. */
  readings: ItemSum[];
  /** The count times the unit price equals the line total. */
  isVerified: boolean;
}

const EMPTY_SUM: ItemSum = { containerCount: 0, grosze: 0 };

function getUnitPrice(line: string): number {
  if (hasNonDepositWord(line)) return UNIT_PRICES_GROSZE.nonDeposit;
  return hasGlassWord(line) ? UNIT_PRICES_GROSZE.glass : UNIT_PRICES_GROSZE.plasticOrCan;
}

function reconcileItem(count: number | null, unitGrosze: number, amounts: number[]): LineItem {
  const countReadings =
    count === null ? [] : [{ containerCount: count, grosze: count * unitGrosze }];
  const isVerified = countReadings.some((reading) =>
    amounts.some((grosze) => matchesWithMisreadZeros(reading.grosze, grosze)),
  );

  // Carrefour prints "0 x SZKŁO 0.00", which still adds up when misread as "8 x SZKŁO 8.00".
  if (count && [count, ...amounts].every((value) => matchesWithMisreadZeros(0, value))) {
    if (amounts.length > 0 && !isVerified) return { readings: [EMPTY_SUM], isVerified: false };
    if (unitGrosze === UNIT_PRICES_GROSZE.glass)
      return { readings: [...countReadings, EMPTY_SUM], isVerified: false };
  }

  const lineTotal = amounts.at(-1);
  if (isVerified || lineTotal === undefined) return { readings: countReadings, isVerified };
  const isUnitPriceOnly = amounts.length === 1 && matchesWithMisreadZeros(unitGrosze, lineTotal);
  if (isUnitPriceOnly) return { readings: countReadings, isVerified };
  // The line total is a misreading, or else the item has a price that is not known.
  if (lineTotal % unitGrosze !== 0) return { readings: [], isVerified };
  const totalReading = { containerCount: lineTotal / unitGrosze, grosze: lineTotal };
  return { readings: [...countReadings, totalReading], isVerified };
}

/** Parses a folded line such as `4 x puszka 0.50zl 2,00zl`. Returns null for any other line. */
export function parseLineItem(line: string): LineItem | null {
  const countMatch = COUNT_PATTERN.exec(line);
  const description = countMatch ? line.slice(countMatch.index + countMatch[0].length) : line;
  const amounts = findAmountTokens(description)
    .filter((token) => token.hasSeparator || token.hasCurrencySuffix)
    .map((token) => token.grosze);
  const namesContainer = SHORT_CONTAINER_PATTERN.test(description) || hasContainerName(description);

  if (!countMatch) {
    const isProse =
      PROSE_PATTERN.test(line) || (line.match(/[a-z]{3,}/g) ?? []).length > MAX_ITEM_WORD_COUNT;
    return namesContainer && !isProse ? reconcileItem(null, getUnitPrice(line), amounts) : null;
  }

  const [, countText = ''] = countMatch;
  const count = Number(repairDigits(countText.replace(/[|!]/, '1')));
  const item = reconcileItem(count, getUnitPrice(line), amounts);
  if (namesContainer || hasItemWord(description)) return item;
  if (!EXACT_COUNT_PATTERN.test(line)) return null;
  // An unknown name is an item or noise, which only another source can decide.
  return amounts.length > 0 ? item : { ...item, readings: [...item.readings, EMPTY_SUM] };
}

/** Returns every total that the readings of `items` allow: none when an item is illegible. */
export function listItemSums(items: readonly LineItem[]): ItemSum[] {
  if (items.length === 0 || items.length > MAX_ITEM_COUNT) return [];
  return items.reduce<ItemSum[]>(
    (sums, { readings }) =>
      sums.flatMap((sum) =>
        readings.map(({ containerCount, grosze }) => ({
          containerCount: sum.containerCount + containerCount,
          grosze: sum.grosze + grosze,
        })),
      ),
    [EMPTY_SUM],
  );
}
