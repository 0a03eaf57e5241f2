import { isValidAmount } from '@/domain/coupon/couponValidation';
import { listItemSums } from '@/domain/voucher/amount/lineItems';
import type { ItemSum, LineItem } from '@/domain/voucher/amount/lineItems';
import { readPrintedAmounts } from '@/domain/voucher/amount/printedAmounts';
import type { PrintedAmount } from '@/domain/voucher/amount/printedAmounts';
import type { Payload } from '@/domain/voucher/barcodeLayouts';
import { isSumOfUnitPrices, UNIT_PRICES_GROSZE } from '@/domain/voucher/depositSystem';
import { getEditDistance } from '@/domain/voucher/text/fuzzyMatch';
import type { CouponSuggestion } from '@/types/couponSuggestion';

const MISREAD_ZERO_PATTERN = /[68]$/;

interface AmountEvidence {
  payload: Payload | undefined;
  amounts: PrintedAmount[];
  items: LineItem[];
  itemSums: ItemSum[];
}

function listGrosze(amounts: PrintedAmount[], ...roles: PrintedAmount['role'][]): number[] {
  return amounts
    .filter(({ role }) => roles.includes(role))
    .map(({ grosze }) => grosze)
    .filter(isSumOfUnitPrices);
}

function findOnlyValue(values: readonly number[]): number | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

/** Returns an amount from a verified code, or one on which two sources agree. */
function findConfirmedAmount({ payload, amounts, itemSums }: AmountEvidence): number | undefined {
  const isItemSum = (grosze: number) => itemSums.some((sum) => sum.grosze === grosze);
  const countPrinted = (grosze: number) =>
    amounts.filter((amount) => amount.grosze === grosze).length;

  const totals = listGrosze(amounts, 'total');
  // No chain documents its barcode, so a total that the items confirm outranks it.
  const itemizedTotal = totals.find(isItemSum);
  if (itemizedTotal) return itemizedTotal;

  const codeGrosze = payload?.amountGrosze;
  if (
    codeGrosze &&
    (payload.verifiedCode || isItemSum(codeGrosze) || countPrinted(codeGrosze) > 0)
  ) {
    return codeGrosze;
  }

  // With split columns, line totals look like the total, which is the largest of them.
  const largestGrosze = Math.max(
    ...listGrosze(amounts, 'total', 'belowLabel', 'unlabelled'),
    codeGrosze ?? 0,
  );
  return (
    totals.find((grosze) => countPrinted(grosze) > 1) ??
    itemSums.find(({ grosze }) => grosze >= largestGrosze && countPrinted(grosze) > 0)?.grosze
  );
}

/** A total can exceed the items when an item line is lost, unless one misread digit explains it. */
function contradictsItems(totalGrosze: number, { items, itemSums }: AmountEvidence): boolean {
  const [verifiedSum] = listItemSums(items.filter((item) => item.isVerified));
  if (verifiedSum && totalGrosze < verifiedSum.grosze) return true;
  return itemSums.some(({ grosze }) => getEditDistance(String(grosze), String(totalGrosze)) === 1);
}

/** True for a unit price or a line total that recognition detached from its item. */
function isItemColumn(grosze: number, items: readonly LineItem[]): boolean {
  return items.some(({ readings }) =>
    readings.some(
      (reading) => grosze === reading.grosze || grosze === reading.grosze / reading.containerCount,
    ),
  );
}

/** Returns the values of the best source in the text, or null when the items contradict it. */
function listTextCandidates(evidence: AmountEvidence): number[] | null {
  const { amounts, items, itemSums } = evidence;
  const otherAmounts = amounts.filter(({ grosze }) => !isItemColumn(grosze, items));

  for (const role of ['total', 'belowLabel'] as const) {
    const totals = listGrosze(otherAmounts, role);
    if (totals.some((grosze) => contradictsItems(grosze, evidence))) return null;
    if (totals.length > 0) return totals;
  }

  const unlabelled = listGrosze(otherAmounts, 'unlabelled');
  const bare = listGrosze(otherAmounts, 'bare');
  if (itemSums.length > 0) return [...unlabelled, ...bare, ...itemSums.map(({ grosze }) => grosze)];
  // With several items, of which one is illegible, any amount can be a line total.
  if (items.length > 1) return [];
  const repeated = bare.filter((grosze, index) => bare.indexOf(grosze) < index);
  return [...unlabelled, ...repeated].filter(
    (grosze) => grosze !== UNIT_PRICES_GROSZE.plasticOrCan,
  );
}

/** Returns the amount of a single source, unless another source contradicts it. */
function findUncontestedAmount(evidence: AmountEvidence): number | undefined {
  const candidates = listTextCandidates(evidence);
  if (!candidates) return undefined;
  const codeGrosze = evidence.payload?.amountGrosze;
  return findOnlyValue(codeGrosze ? [...candidates, codeGrosze] : candidates);
}

/** Accepts any grosze, as on a coupon that is not for containers, when the text has one amount. */
function findSoleAmount({ payload, amounts, items }: AmountEvidence): number | undefined {
  if (payload || items.length > 0) return undefined;
  const grosze = findOnlyValue(
    amounts
      .filter(({ role }) => role !== 'bare' && role !== 'fragment')
      .map((amount) => amount.grosze),
  );
  return MISREAD_ZERO_PATTERN.test(String(grosze)) ? undefined : grosze;
}

/** Cross-checks the code, the printed total and the line items of the folded `lines`. */
export function resolveAmount(
  lines: readonly string[],
  payload: Payload | undefined,
): Pick<CouponSuggestion, 'amountGrosze' | 'containerCount'> {
  const { items, amounts } = readPrintedAmounts(lines);
  const itemSums = listItemSums(items).filter(({ grosze }) => isValidAmount(grosze));
  const evidence = { payload, amounts, items, itemSums };
  const amountGrosze =
    findConfirmedAmount(evidence) ??
    findUncontestedAmount(evidence) ??
    findSoleAmount(evidence) ??
    null;
  const containerCounts = itemSums
    .filter(({ grosze }) => grosze === amountGrosze)
    .map(({ containerCount }) => containerCount);
  return { amountGrosze, containerCount: findOnlyValue(containerCounts) ?? null };
}
