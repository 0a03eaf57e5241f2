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
  isProductBarcode,
} from '@/domain/voucher/selectBarcode';
import { cleanTextLines, foldLine } from '@/domain/voucher/text/textLines';
import type { Barcode } from '@/types/barcode';
import type { CalendarDate } from '@/types/calendar';
import type { CouponSuggestion } from '@/types/couponSuggestion';

const VOUCHER_DIGITS_PATTERN = /\d{19}/;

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

  const isDepositVoucher =
    amount.containerCount !== null || lines.some((line) => VOUCHER_DIGITS_PATTERN.test(line));
  const otherBarcodes = barcodes.filter((other) => !(isDepositVoucher && isProductBarcode(other)));
  // Beside a voucher of a known layout, any shorter code is a product's or an advertisement's.
  const hasKnownLayout =
    payloads.length > 0 || (isDepositVoucher && chain?.barcodeLayout !== undefined);
  const barcode =
    decodedBarcode ??
    (hasKnownLayout
      ? findPrintedBarcode(lines, payload, { ...amount, ...dates })
      : findFallbackBarcode(otherBarcodes));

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
