import { findCodeError } from '@/domain/coupon/couponValidation';
import { decodePayloads, isLeadingFnc1Expected } from '@/domain/voucher/barcodeLayouts';
import type { Payload } from '@/domain/voucher/barcodeLayouts';
import type { Barcode } from '@/types/barcode';
import type { CalendarDate } from '@/types/calendar';

const VOUCHER_CODE_PATTERN = /^\d{19,}$/;

function isStorable(barcode: Barcode): boolean {
  return findCodeError(barcode) === null;
}

/** Returns a long numeric code, as return machines print it, preferably of a known layout. */
export function findVoucherBarcode(
  barcodes: readonly Barcode[],
  today: CalendarDate,
): Barcode | undefined {
  const candidates = barcodes
    .filter(isStorable)
    .filter(({ code }) => VOUCHER_CODE_PATTERN.test(code));
  return candidates.find(({ code }) => decodePayloads(code, today).length > 0) ?? candidates[0];
}

/** A check digit misses one in ten multiple errors, so the code's amount must hold too. */
export function findPrintedBarcode(
  payload: Payload | undefined,
  amountGrosze: number | null,
): Barcode | undefined {
  const code = payload?.verifiedCode;
  if (!code) return undefined;
  if (payload.chain.barcodeLayout?.amountFields && payload.amountGrosze !== amountGrosze)
    return undefined;
  return { code, format: 'CODE128', hasLeadingFnc1: isLeadingFnc1Expected(code) };
}

/** For a coupon of an unknown layout. An EAN comes last, because it can be a product's. */
export function findFallbackBarcode(barcodes: readonly Barcode[]): Barcode | undefined {
  const candidates = barcodes.filter(isStorable);
  return (
    candidates.find(({ format }) => format === 'CODE128') ??
    candidates.find(({ format }) => format === 'QR') ??
    candidates[0]
  );
}
