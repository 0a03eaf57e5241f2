import { listItemSums } from '@/domain/voucher/amount/lineItems';
import { listGrosze, readPrintedAmounts } from '@/domain/voucher/amount/printedAmounts';
import type { AmountEvidence } from '@/domain/voucher/amount/printedAmounts';
import { findOnlyValue, findTextAmount } from '@/domain/voucher/amount/textAmount';
import type { Payload } from '@/domain/voucher/barcodeLayouts';
import { MIN_SUSPECT_GROSZE } from '@/domain/voucher/text/slashedZeros';
import type { CouponSuggestion } from '@/types/couponSuggestion';

/** True when the counts, the line totals and the total all agree on another amount. */
function contradictsCode(codeGrosze: number, { amounts, items }: AmountEvidence): boolean {
  const [itemSum] = listItemSums(items);
  return (
    itemSum !== undefined &&
    items.every((item) => item.isVerified) &&
    listGrosze(amounts, 'total').includes(itemSum.grosze) &&
    amounts.every(({ grosze }) => grosze !== codeGrosze)
  );
}

function findAmount(evidence: AmountEvidence, payload: Payload | undefined): number | undefined {
  if (!payload?.amountGrosze) return findTextAmount(evidence);
  const { amountGrosze: grosze, verifiedCode, isFromText } = payload;
  const isSuspect = isFromText && grosze >= MIN_SUSPECT_GROSZE;
  // No chain documents its barcode, so even a verified code can be misinterpreted.
  if (verifiedCode && !isSuspect) return contradictsCode(grosze, evidence) ? undefined : grosze;

  // Unverified digits are one more printed amount.
  return findTextAmount({
    ...evidence,
    amounts: [...evidence.amounts, { grosze, role: isSuspect ? 'fragment' : 'code' }],
  });
}

/** Cross-checks the code, the printed total and the line items of the folded `lines`. */
export function resolveAmount(
  lines: readonly string[],
  payload: Payload | undefined,
): Pick<CouponSuggestion, 'amountGrosze' | 'containerCount'> {
  const evidence = readPrintedAmounts(lines);
  const amountGrosze = findAmount(evidence, payload) ?? null;
  const containerCounts = evidence.itemSums
    .filter(({ grosze }) => grosze === amountGrosze)
    .map(({ containerCount }) => containerCount);
  return { amountGrosze, containerCount: findOnlyValue(containerCounts) ?? null };
}
