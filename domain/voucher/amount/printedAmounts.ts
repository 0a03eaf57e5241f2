import { isValidAmount } from '@/domain/coupon/couponValidation';
import { findAmountTokens } from '@/domain/voucher/amount/amountTokens';
import type { AmountToken } from '@/domain/voucher/amount/amountTokens';
import { parseLineItem } from '@/domain/voucher/amount/lineItems';
import type { LineItem } from '@/domain/voucher/amount/lineItems';
import { repairAmountLines } from '@/domain/voucher/amount/repairAmountLines';
import { createPhraseMatcher } from '@/domain/voucher/text/fuzzyMatch';

const hasTotalLabel = createPhraseMatcher([
  'suma',
  'suna',
  'suha',
  'surna',
  'rabatu',
  'razem',
  'kwota',
  'wartosc',
  'do zwrotu',
  'do wyplaty',
]);
const hasTermsWord = createPhraseMatcher(['minimaln', 'minimum', 'zakup', 'powyzej', 'najmniej']);
// A sentence about a minimum purchase, whose amount is wrapped to the next line.
const UNFINISHED_TERMS_PATTERN = /(?:minim|\bmin\b|powyzej|najmniej)\D{0,30}$/;
const UNIT_PRICE_SUFFIX_PATTERN = /^ ?(?:za |\/ ?szt)/;
const CONTEXT_LENGTH = 30;
// Lines of noise, or a detached column of line totals, can separate the total from its label.
const MAX_LABEL_LINE_DISTANCE = 4;

/**
 * `total` has its label on the same line, and `belowLabel` on an earlier one. An `unlabelled`
 * amount has only a currency, and a `bare` one only a decimal separator. A `fragment` is too weak
 * to do more than confirm another source.
 */
type AmountRole = 'total' | 'belowLabel' | 'unlabelled' | 'bare' | 'fragment';

export interface PrintedAmount {
  grosze: number;
  role: AmountRole;
}

function isTotalHeading(line: string): boolean {
  return /\bpln\b/.test(line) || (hasTotalLabel(line) && !hasTermsWord(line));
}

/** Returns null for an amount in the terms of use. */
function findAmountRole(
  token: AmountToken,
  previousLine: string,
  followsHeading: boolean,
): AmountRole | null {
  const { hasSeparator, hasCurrencyPrefix, hasCurrencySuffix, textBefore, textAfter } = token;
  const label = textBefore.slice(-CONTEXT_LENGTH);
  if (hasCurrencyPrefix) return 'total';
  if (hasTermsWord(label) || UNIT_PRICE_SUFFIX_PATTERN.test(textAfter)) return null;

  if (!hasSeparator && !hasCurrencySuffix) return 'fragment';
  if (hasTotalLabel(label)) return 'total';

  const startsLine = !/[a-z]{4}/.test(label);
  if (startsLine && UNFINISHED_TERMS_PATTERN.test(previousLine)) return null;
  if (startsLine && followsHeading) return 'belowLabel';
  if (!hasSeparator) return 'fragment';
  return hasCurrencySuffix ? 'unlabelled' : 'bare';
}

/** Splits the folded `lines` into line items and the amounts outside them. */
export function readPrintedAmounts(lines: readonly string[]): {
  items: LineItem[];
  amounts: PrintedAmount[];
} {
  const items: LineItem[] = [];
  const amounts: PrintedAmount[] = [];
  let headingIndex = -Infinity;

  repairAmountLines(lines).forEach((line, index, allLines) => {
    const item = parseLineItem(line);
    if (item) items.push(item);
    const tokens = findAmountTokens(line).filter(({ grosze }) => isValidAmount(grosze));
    for (const token of tokens) {
      const role = findAmountRole(
        token,
        allLines[index - 1] ?? '',
        index - headingIndex <= MAX_LABEL_LINE_DISTANCE,
      );
      const belongsToItem = item !== null && role !== 'total';
      if (role && !belongsToItem) amounts.push({ grosze: token.grosze, role });
    }
    if (!tokens.some((token) => token.hasSeparator) && isTotalHeading(line)) headingIndex = index;
  });
  return { items, amounts };
}
