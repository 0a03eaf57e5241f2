// "4", "x" and "puszka" on separate lines.
const SPLIT_ITEM_PATTERN = /^(\d{1,3})\s?x\s(?=[a-z])/gm;
// "2 x puszka 1,00zl 3 x butelka" on one line.
const MERGED_ITEMS_PATTERN = / (?=\d{1,3} ?x [a-z]{3})/g;
// "pln 2 9.00"
const SPLIT_ZLOTY_PATTERN = /((?:pln|suma:?) ?\d) (?=\d[.,]\d)/g;
// "11.5 0" or "11.5 zl"
const DETACHED_ZERO_PATTERN = /(?<=(?:^|[^\d.,])\d{1,3}[.,]\d)(?: [0o](?![\d.,])|(?= ?zl))/g;
// "1,50" and "zl" on separate lines.
const DETACHED_CURRENCY_PATTERN = /\n(?=z[lt]$)/gm;

/** Undoes the splits and merges that recognition makes in the folded items and amounts. */
export function repairAmountLines(lines: readonly string[]): string[] {
  return lines
    .join('\n')
    .replace(SPLIT_ITEM_PATTERN, '$1 x ')
    .replace(MERGED_ITEMS_PATTERN, '\n')
    .replace(DETACHED_CURRENCY_PATTERN, ' ')
    .replace(SPLIT_ZLOTY_PATTERN, '$1')
    .replace(DETACHED_ZERO_PATTERN, '0')
    .split('\n');
}
