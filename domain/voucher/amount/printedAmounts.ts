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
// A limit in the terms, as in "od 2,00 zł" or "do kwoty 50,00 zł".
const LIMIT_PREFIX_PATTERN = /[a-z]{3}\W+(?:o|od|do|min|do kwoty)\W+$/;
const SENTENCE_END_PATTERN = /^ ?(?:\.|kg|[a-z]{4})/;
// Abbreviated, because "paragon fiskalny" would also match "paragon niefiskalny".
const hasReceiptPhrase = createPhraseMatcher(['paragon fisk', 'opodatkowana', 'faktura vat']);
const CONTEXT_LENGTH = 30;
// Lines of noise, or a detached column of line totals, can separate the total from its label.
const MAX_LABEL_LINE_DISTANCE = 4;
// A long word or number ends that gap.
const OTHER_SECTION_PATTERN = /[a-z]{6}|\d{6}/;

type AmountRole =
  | 'total' // Its label is on the same line.
  | 'belowLabel' // Its label is on an earlier line.
  | 'code' // It is read from the unverified digits under the bars.
  | 'unlabelled' // It has only a currency.
  | 'bare' // It has only a decimal separator.
  | 'inSentence' // It counts when the text has no other amount.
  | 'fragment'; // It can only confirm another source.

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
  if (LIMIT_PREFIX_PATTERN.test(`${previousLine} ${label}`.slice(-CONTEXT_LENGTH)))
    return 'fragment';

  if (!hasSeparator && !hasCurrencySuffix) return 'fragment';
  if (hasTotalLabel(label)) return 'total';

  // The deposit mark of a bottle in the photo, or the unit price in the terms.
  if (token.grosze === UNIT_PRICES_GROSZE.plasticOrCan && hasDepositWord(label)) return null;

  const startsLine = !/[a-z]{4}/.test(label);
  if (startsLine && UNFINISHED_TERMS_PATTERN.test(previousLine)) return null;
  if (startsLine && followsHeading) return 'belowLabel';
  if (!hasSeparator) return 'fragment';
  if (!startsLine || SENTENCE_END_PATTERN.test(textAfter))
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
    else if (!item && OTHER_SECTION_PATTERN.test(line)) headingIndex = -Infinity;
  });
  return {
    amounts,
    items,
    itemSums: listItemSums(items).filter(({ grosze }) => isValidAmount(grosze)),
    hasMisreadZeros: hasMisreadZeros(lines),
    hasPurchaseReceipt: lines.some((line) => /\bptu\b/.test(line) || hasReceiptPhrase(line)),
  };
}
