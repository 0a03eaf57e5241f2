import { resolveAmount } from '@/domain/voucher/amount/resolveAmount';
import { decodePayloads } from '@/domain/voucher/barcodeLayouts';
import { findBranchRestriction } from '@/domain/voucher/branchRestriction';
import { resolveDates } from '@/domain/voucher/dates/resolveDates';
import { identifyChain } from '@/domain/voucher/identifyChain';
import { readPrintedPayloads } from '@/domain/voucher/printedDigits';
import {
  findFallbackBarcode,
  findPrintedBarcode,
  findVoucherBarcode,
} from '@/domain/voucher/selectBarcode';
import { cleanTextLines, foldLine } from '@/domain/voucher/text/textLines';
import type { Barcode } from '@/types/barcode';
import type { CalendarDate } from '@/types/calendar';
import type { CouponSuggestion } from '@/types/couponSuggestion';

interface VoucherReading {
  textLines: readonly string[];
  barcodes: readonly Barcode[];
  today: CalendarDate;
}

/** Reads a voucher from recognized text and decoded barcodes. A doubtful field is null. */
export function suggestCouponFields({
  textLines,
  barcodes,
  today,
}: VoucherReading): CouponSuggestion {
  const printedLines = cleanTextLines(textLines);
  const lines = printedLines.map(foldLine);

  const decodedBarcode = findVoucherBarcode(barcodes, today);
  const payloads = decodedBarcode
    ? decodePayloads(decodedBarcode.code, today)
    : readPrintedPayloads(lines, today);
  const identifyingPayload = payloads.find(
    (candidate) => candidate.chain.barcodeLayout?.identifiesChain,
  );
  const chain = identifyChain(lines, identifyingPayload?.chain ?? null);
  const payload = payloads.find((candidate) => candidate.chain === chain);

  const amount = resolveAmount(lines, payload);
  const dates = resolveDates(lines, chain, payload, today);

  // Beside a voucher of a known layout, a shorter code is a product's or an advertisement's.
  const hasKnownLayout =
    payloads.length > 0 || (chain?.barcodeLayout !== undefined && amount.containerCount !== null);
  const barcode =
    decodedBarcode ??
    (hasKnownLayout
      ? findPrintedBarcode(payload, amount.amountGrosze)
      : findFallbackBarcode(barcodes));

  return {
    code: barcode?.code ?? null,
    format: barcode?.format ?? null,
    hasLeadingFnc1: barcode?.hasLeadingFnc1 ?? null,
    networkId: chain?.networkId ?? null,
    customStore: chain?.networkId === 'other' ? chain.name : null,
    ...amount,
    ...dates,
    notes: findBranchRestriction(printedLines),
  };
}
