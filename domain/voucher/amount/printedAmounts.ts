import { isValidAmount } from '@/domain/coupon/couponValidation';
import { findAmountTokens } from '@/domain/voucher/amount/amountTokens';
import type { AmountToken } from '@/domain/voucher/amount/amountTokens';
import { parseLineItem } from '@/domain/voucher/amount/lineItems';
import type { LineItem } from '@/domain/voucher/amount/lineItems';
import { containsPhrase } from '@/domain/voucher/text/fuzzyMatch';

const TOTAL_LABELS = [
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
];
const TERMS_WORDS = ['minimaln', 'minimum', 'zakup', 'powyzej', 'najmniej'];
const UNIT_PRICE_SUFFIX_PATTERN = /^ ?(?:za |\/ ?szt)/;
// A count or an "x" that recognition separated from the rest of its item.
const SPLIT_COUNT_PATTERN = /^(\d{1,3})\s?x\s(?=[a-z])/gm;
const CONTEXT_LENGTH = 30;

/**
 * `total` has its label on the same line, and `belowLabel` on an earlier one. An `unlabelled`
 * amount has only a currency. A `fragment` is too weak to do more than confirm another source.
 */
type AmountRole = 'total' | 'belowLabel' | 'unlabelled' | 'fragment';

export interface PrintedAmount {
  grosze: number;
  role: AmountRole;
}

/** Returns null for an amount in the terms of use. */
function findAmountRole(token: AmountToken, previousLines: string): AmountRole | null {
  const lineContext = token.textBefore.slice(-CONTEXT_LENGTH);
  const startsLine = !/[a-z]{4}/.test(lineContext);
  const context = startsLine ? (previousLines + lineContext).slice(-CONTEXT_LENGTH) : lineContext;
  const hasCurrency = token.hasCurrencyPrefix || token.hasCurrencySuffix;

  if (token.hasCurrencyPrefix && startsLine) return 'total';
  if (containsPhrase(context, TERMS_WORDS) || UNIT_PRICE_SUFFIX_PATTERN.test(token.textAfter))
    return null;
  if (containsPhrase(context, TOTAL_LABELS) && (token.hasSeparator || hasCurrency)) {
    return containsPhrase(lineContext, TOTAL_LABELS) ? 'total' : 'belowLabel';
  }
  if (token.hasCurrencyPrefix) return 'total';
  if (token.hasSeparator && /pln\W*$/.test(context)) return 'belowLabel';
  return token.hasSeparator && hasCurrency ? 'unlabelled' : 'fragment';
}

/** Splits the folded `lines` into line items and the amounts outside them. */
export function readPrintedAmounts(lines: readonly string[]): {
  items: LineItem[];
  amounts: PrintedAmount[];
} {
  const items: LineItem[] = [];
  const amounts: PrintedAmount[] = [];
  let previousLines = '';

  for (const line of lines.join('\n').replace(SPLIT_COUNT_PATTERN, '$1 x ').split('\n')) {
    const item = parseLineItem(line);
    if (item) items.push(item);
    for (const token of findAmountTokens(line)) {
      const role = findAmountRole(token, previousLines);
      const belongsToItem = item !== null && role !== 'total';
      if (role && !belongsToItem && isValidAmount(token.grosze))
        amounts.push({ grosze: token.grosze, role });
    }
    previousLines = `${previousLines}${line} `.slice(-CONTEXT_LENGTH);
  }
  return { items, amounts };
}
