import { findCodeError } from '@/domain/coupon/couponValidation';
import { decodePayloads, isLeadingFnc1Expected } from '@/domain/voucher/barcodeLayouts';
import type { Payload } from '@/domain/voucher/barcodeLayouts';
import { hasMisreadZeros } from '@/domain/voucher/text/slashedZeros';
import type { Barcode } from '@/types/barcode';
import type { CalendarDate } from '@/types/calendar';
import type { CouponSuggestion } from '@/types/couponSuggestion';
import { countDaysBetween } from '@/utils/calendarDate';

const VOUCHER_CODE_PATTERN = /^\d{19,}$/;
// GS1 reserves these prefixes for in-store codes, refund receipts and coupons.
const COUPON_EAN_PATTERN = /^(?:0[245]|2|9[89])/;

export function isProductBarcode({ code, format }: Barcode): boolean {
  return (format === 'EAN13' || format === 'EAN8') && !COUPON_EAN_PATTERN.test(code);
}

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

/**
 * A check digit misses one in ten multiple errors. The digits therefore become the code only when
 * the folded `lines` show no misread zero and agree with the code's amount and date.
 */
export function findPrintedBarcode(
  lines: readonly string[],
  payload: Payload | undefined,
  { amountGrosze, issueDate }: Pick<CouponSuggestion, 'amountGrosze' | 'issueDate'>,
): Barcode | undefined {
  const code = payload?.verifiedCode;
  if (!code || hasMisreadZeros(lines)) return undefined;
  if (payload.chain.barcodeLayout?.amountFields && payload.amountGrosze !== amountGrosze)
    return undefined;
  // The timestamp's UTC date can be the day before the printed one.
  if (
    payload.issueDate &&
    issueDate &&
    ![0, 1].includes(countDaysBetween(payload.issueDate, issueDate))
  )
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
