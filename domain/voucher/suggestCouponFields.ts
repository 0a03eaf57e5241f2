import { resolveAmount } from '@/domain/voucher/amount/resolveAmount';
import { decodePayloads, isLeadingFnc1Expected } from '@/domain/voucher/barcodeLayouts';
import type { Payload } from '@/domain/voucher/barcodeLayouts';
import { findBranchRestriction } from '@/domain/voucher/branchRestriction';
import { resolveDates } from '@/domain/voucher/dates/resolveDates';
import { identifyChain } from '@/domain/voucher/identifyChain';
import { readPrintedPayloads } from '@/domain/voucher/printedDigits';
import { selectBarcode } from '@/domain/voucher/selectBarcode';
import { cleanTextLines, foldLine } from '@/domain/voucher/text/textLines';
import type { Barcode } from '@/types/barcode';
import type { CalendarDate } from '@/types/calendar';
import type { CouponSuggestion } from '@/types/couponSuggestion';

interface VoucherReading {
  textLines: readonly string[];
  barcodes: readonly Barcode[];
  today: CalendarDate;
}

/** A check digit misses one in ten multiple errors, so the code's amount must hold too. */
function findPrintedBarcode(
  payload: Payload | undefined,
  amountGrosze: number | null,
): Barcode | undefined {
  const code = payload?.verifiedCode;
  if (!code || (payload.chain.barcodeLayout?.amount && payload.amountGrosze !== amountGrosze))
    return undefined;
  return { code, format: 'CODE128', hasLeadingFnc1: isLeadingFnc1Expected(code) };
}

/** Reads a voucher from recognized text and decoded barcodes. A doubtful field is null. */
export function suggestCouponFields({
  textLines,
  barcodes,
  today,
}: VoucherReading): CouponSuggestion {
  const printedLines = cleanTextLines(textLines);
  const lines = printedLines.map(foldLine);

  const printedPayloads = readPrintedPayloads(lines, today);
  const decodedBarcode = selectBarcode(barcodes, printedPayloads.length > 0, today);
  const payloads = decodedBarcode ? decodePayloads(decodedBarcode.code, today) : printedPayloads;
  const identifyingPayload = payloads.find(
    (candidate) => candidate.chain.barcodeLayout?.identifiesChain,
  );
  const chain = identifyChain(lines, identifyingPayload?.chain ?? null);
  const payload = payloads.find((candidate) => candidate.chain === chain);

  const amount = resolveAmount(lines, payload);
  const barcode = decodedBarcode ?? findPrintedBarcode(payload, amount.amountGrosze);

  return {
    code: barcode?.code ?? null,
    format: barcode?.format ?? null,
    hasLeadingFnc1: barcode?.hasLeadingFnc1 ?? null,
    networkId: chain?.networkId ?? null,
    customStore: chain?.networkId === 'other' ? chain.name : null,
    ...amount,
    ...resolveDates(lines, chain, payload, today),
    notes: findBranchRestriction(printedLines),
  };
}
