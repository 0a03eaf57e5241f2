import { isValidAmount } from '@/domain/coupon/couponValidation';
import { findAmountTokens } from '@/domain/voucher/amount/amountTokens';
import type { AmountToken } from '@/domain/voucher/amount/amountTokens';
import { listItemSums, parseLineItem } from '@/domain/voucher/amount/lineItems';
import type { ItemSum, LineItem } from '@/domain/voucher/amount/lineItems';
import { repairAmountLines } from '@/domain/voucher/amount/repairAmountLines';
import { UNIT_PRICES_GROSZE } from '@/domain/voucher/depositSystem';
import { createPhraseMatcher } from '@/domain/voucher/text/fuzzyMatch';
import { hasMisreadZeros } from '@/domain/voucher/text/slashedZeros';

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
const hasDepositWord = createPhraseMatcher(['kaucja']);
// A sentence about a minimum purchase, whose amount is wrapped to the next line.
const UNFINISHED_TERMS_PATTERN = /(?:minim|\bmin\b|powyzej|najmniej)\D{0,30}$/;
const SENTENCE_START_PATTERN = /[a-z]{4}|\b(?:od|do|to|za|min)\W+$/;
const SENTENCE_END_PATTERN = /^ ?(?:\.|kg|[a-z]{4})/;
// Abbreviated, because "paragon fiskalny" would also match "paragon niefiskalny".
const hasReceiptPhrase = createPhraseMatcher(['paragon fisk', 'opodatkowana', 'faktura vat']);
const CONTEXT_LENGTH = 30;
// Lines of noise, or a detached column of line totals, can separate the total from its label.
const MAX_LABEL_LINE_DISTANCE = 4;

/**
 * `total` has its label on the same line, and `belowLabel` on an earlier one. An `unlabelled`
 * amount has only a currency, and a `bare` one only a decimal separator. An amount `inSentence`
 * counts when there is no other. A `fragment` can only confirm another source.
 */
type AmountRole = 'total' | 'belowLabel' | 'unlabelled' | 'bare' | 'inSentence' | 'fragment';

export interface PrintedAmount {
  grosze: number;
  role: AmountRole;
}

export interface AmountEvidence {
  /** The amounts outside `items`. */
  amounts: PrintedAmount[];
  items: LineItem[];
  itemSums: ItemSum[];
  hasMisreadZeros: boolean;
  hasPurchaseReceipt: boolean;
}

export function listGrosze(amounts: readonly PrintedAmount[], ...roles: AmountRole[]): number[] {
  return amounts.filter(({ role }) => roles.includes(role)).map(({ grosze }) => grosze);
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
  if (hasTermsWord(label)) return null;

  if (!hasSeparator && !hasCurrencySuffix) return 'fragment';
  if (hasTotalLabel(label)) return 'total';

  // The deposit mark of a bottle in the photo, or the unit price in the terms.
  if (token.grosze === UNIT_PRICES_GROSZE.plasticOrCan && hasDepositWord(label)) return null;

  const startsLine = !/[a-z]{4}/.test(label);
  if (startsLine && UNFINISHED_TERMS_PATTERN.test(previousLine)) return null;
  if (startsLine && followsHeading) return 'belowLabel';
  if (!hasSeparator) return 'fragment';
  if (SENTENCE_START_PATTERN.test(label) || SENTENCE_END_PATTERN.test(textAfter))
    return hasCurrencySuffix ? 'inSentence' : 'fragment';
  return hasCurrencySuffix ? 'unlabelled' : 'bare';
}

/** Splits the folded `lines` into line items and the amounts outside them. */
export function readPrintedAmounts(lines: readonly string[]): AmountEvidence {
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
  return {
    amounts,
    items,
    itemSums: listItemSums(items).filter(({ grosze }) => isValidAmount(grosze)),
    hasMisreadZeros: hasMisreadZeros(lines),
    hasPurchaseReceipt: lines.some((line) => /\bptu\b/.test(line) || hasReceiptPhrase(line)),
  };
}
