import { isValidAmount } from '@/domain/coupon/couponValidation';
import { listItemSums } from '@/domain/voucher/amount/lineItems';
import type { ItemSum, LineItem } from '@/domain/voucher/amount/lineItems';
import { readPrintedAmounts } from '@/domain/voucher/amount/printedAmounts';
import type { PrintedAmount } from '@/domain/voucher/amount/printedAmounts';
import type { Payload } from '@/domain/voucher/barcodeLayouts';
import { isSumOfUnitPrices } from '@/domain/voucher/depositSystem';
import { getEditDistance } from '@/domain/voucher/text/fuzzyMatch';
import type { CouponSuggestion } from '@/types/couponSuggestion';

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
  if (codeGrosze && (payload.verifiedCode || isItemSum(codeGrosze) || countPrinted(codeGrosze) > 0))
    return codeGrosze;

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

/** A larger total is possible when an item line is lost, unless one misread digit explains it. */
function contradictsItems(totalGrosze: number, { items, itemSums }: AmountEvidence): boolean {
  const [verifiedSum] = listItemSums(items.filter((item) => item.isVerified));
  if (!verifiedSum) return false;
  if (totalGrosze < verifiedSum.grosze) return true;
  return itemSums.some(({ grosze }) => getEditDistance(String(grosze), String(totalGrosze)) === 1);
}

/** Returns the amount of the best source, unless another source contradicts it. */
function findUncontestedAmount(evidence: AmountEvidence): number | undefined {
  const { payload, amounts, items, itemSums } = evidence;
  const belowLabel = listGrosze(amounts, 'belowLabel');
  const sources = [
    listGrosze(amounts, 'total'),
    belowLabel.length > 0 ? [Math.max(...belowLabel)] : [],
  ];
  const totals = [
    ...(sources.find((values) => values.length > 0) ?? []),
    ...(payload?.amountGrosze ? [payload.amountGrosze] : []),
  ];
  if (totals.length > 0)
    return findOnlyValue(totals.filter((grosze) => !contradictsItems(grosze, evidence)));

  const unlabelled = listGrosze(amounts, 'unlabelled');
  if (items.length === 0) return findOnlyValue(unlabelled);
  const itemGrosze = findOnlyValue(itemSums.map(({ grosze }) => grosze));
  return itemGrosze && unlabelled.every((grosze) => grosze <= itemGrosze) ? itemGrosze : undefined;
}

/** Cross-checks the code, the printed total and the line items of the folded `lines`. */
export function resolveAmount(
  lines: readonly string[],
  payload: Payload | undefined,
): Pick<CouponSuggestion, 'amountGrosze' | 'containerCount'> {
  const { items, amounts } = readPrintedAmounts(lines);
  const itemSums = listItemSums(items).filter(({ grosze }) => isValidAmount(grosze));
  const evidence = { payload, amounts, items, itemSums };
  const amountGrosze = findConfirmedAmount(evidence) ?? findUncontestedAmount(evidence) ?? null;
  const containerCounts = itemSums
    .filter(({ grosze }) => grosze === amountGrosze)
    .map(({ containerCount }) => containerCount);
  return { amountGrosze, containerCount: findOnlyValue(containerCounts) ?? null };
}
