import { listItemSums } from '@/domain/voucher/amount/lineItems';
import { listGrosze } from '@/domain/voucher/amount/printedAmounts';
import type { AmountEvidence, PrintedAmount } from '@/domain/voucher/amount/printedAmounts';
import { isSumOfUnitPrices, UNIT_PRICES_GROSZE } from '@/domain/voucher/depositSystem';
import { getEditDistance } from '@/domain/voucher/text/fuzzyMatch';
import { matchesWithMisreadZeros, MIN_SUSPECT_GROSZE } from '@/domain/voucher/text/slashedZeros';

/** Returns undefined when `values` is empty or holds different values. */
export function findOnlyValue(values: readonly number[]): number | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

/** Returns the amounts that are not a unit price or a line total detached from its item. */
function listUnexplainedAmounts({
  amounts,
  items,
  hasMisreadZeros,
}: AmountEvidence): PrintedAmount[] {
  const itemValues = items
    .flatMap((item) => item.readings)
    .flatMap(({ grosze, containerCount }) => [grosze, grosze / (containerCount || 1)]);
  return amounts.filter(
    ({ grosze }) =>
      !itemValues.some((value) =>
        hasMisreadZeros ? matchesWithMisreadZeros(value, grosze) : value === grosze,
      ),
  );
}

function findItemizedTotal(evidence: AmountEvidence): number | undefined {
  return [
    ...listGrosze(evidence.amounts, 'total'),
    ...listGrosze(listUnexplainedAmounts(evidence), 'belowLabel'),
    ...listGrosze(evidence.amounts, 'code'),
  ].find((total) => evidence.itemSums.some(({ grosze }) => grosze === total));
}

function findRepeatedTotal({ amounts }: AmountEvidence): number | undefined {
  return listGrosze(amounts, 'total', 'code')
    .filter(isSumOfUnitPrices)
    .find((total) => amounts.filter(({ grosze }) => grosze === total).length > 1);
}

/** Returns a sum of the items that is also printed, possibly with misread zeros or no label. */
function findConfirmedItemSum(evidence: AmountEvidence): number | undefined {
  const { amounts, itemSums } = evidence;
  const possibleTotals = listGrosze(
    listUnexplainedAmounts(evidence),
    'total',
    'belowLabel',
    'unlabelled',
    'code',
  );
  const confirmedSums = itemSums
    .map(({ grosze }) => grosze)
    .filter((sum) => amounts.some(({ grosze }) => matchesWithMisreadZeros(sum, grosze)))
    // A larger amount means that an item is lost, and that the sum only matched a line total.
    .filter((sum) =>
      possibleTotals.every((total) => total < sum || matchesWithMisreadZeros(sum, total)),
    );
  return findOnlyValue(confirmedSums);
}

/** A total can exceed the items when an item line is lost, unless one misread digit explains it. */
function contradictsItems(totalGrosze: number, { items, itemSums }: AmountEvidence): boolean {
  const [verifiedSum] = listItemSums(items.filter((item) => item.isVerified));
  if (items.length > 0 && totalGrosze >= MIN_SUSPECT_GROSZE) return true;
  if (verifiedSum && totalGrosze < verifiedSum.grosze) return true;
  return itemSums.some(({ grosze }) => getEditDistance(String(grosze), String(totalGrosze)) === 1);
}

/** Returns the values of the strongest source: the totals, else the items, else other amounts. */
function listCandidates(totals: number[], evidence: AmountEvidence): number[] {
  const { items, itemSums } = evidence;
  const amounts = listUnexplainedAmounts(evidence);
  if (totals.length > 0) return totals;
  if (itemSums.length > 0) {
    // Any other amount, even a misread one, can belong to a lost item.
    return [
      ...itemSums.map(({ grosze }) => grosze),
      ...listGrosze(amounts, 'total', 'belowLabel', 'unlabelled'),
      ...listGrosze(amounts, 'bare').filter(isSumOfUnitPrices),
    ];
  }
  // With several items, of which one is illegible, any amount can be a line total.
  if (items.length > 1) return [];
  return listGrosze(amounts, 'unlabelled')
    .filter(isSumOfUnitPrices)
    .filter((grosze) => grosze !== UNIT_PRICES_GROSZE.plasticOrCan);
}

/** Returns the amount of a single source, unless another source contradicts it. */
function findUnconfirmedAmount(evidence: AmountEvidence): number | undefined {
  const totals = listGrosze(listUnexplainedAmounts(evidence), 'total', 'belowLabel').filter(
    isSumOfUnitPrices,
  );
  if (totals.some((grosze) => contradictsItems(grosze, evidence))) return undefined;
  return findOnlyValue([
    ...listCandidates(totals, evidence),
    ...listGrosze(evidence.amounts, 'code'),
  ]);
}

/** Accepts any grosze, as on a coupon that is not for containers, when the text has one amount. */
function findSoleAmount({ amounts, items }: AmountEvidence): number | undefined {
  if (items.length > 0) return undefined;
  const grosze = findOnlyValue(
    listGrosze(amounts, 'total', 'belowLabel', 'unlabelled', 'inSentence', 'code'),
  );
  // A last digit of 6 or 8 is more probably a misread zero.
  return /[68]$/.test(String(grosze)) ? undefined : grosze;
}

/** A font repeats a misread zero in every source, so only the items can confirm a 6, 8 or 9. */
function omitDoubtfulAmount(
  grosze: number | undefined,
  evidence: AmountEvidence,
): number | undefined {
  const isDoubtful =
    evidence.hasMisreadZeros &&
    /[689]/.test(String(grosze)) &&
    evidence.itemSums.every((sum) => sum.grosze !== grosze);
  return isDoubtful ? undefined : grosze;
}

export function findTextAmount(evidence: AmountEvidence): number | undefined {
  // A receipt has its own total, so only the voucher's items can support an amount.
  if (evidence.hasPurchaseReceipt) return findItemizedTotal(evidence);
  return (
    findItemizedTotal(evidence) ??
    omitDoubtfulAmount(findRepeatedTotal(evidence), evidence) ??
    findConfirmedItemSum(evidence) ??
    omitDoubtfulAmount(findUnconfirmedAmount(evidence) ?? findSoleAmount(evidence), evidence)
  );
}
