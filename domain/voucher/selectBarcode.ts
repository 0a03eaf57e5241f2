import { findCodeError } from '@/domain/coupon/couponValidation';
import { decodePayloads } from '@/domain/voucher/barcodeLayouts';
import type { Barcode } from '@/types/barcode';
import type { CalendarDate } from '@/types/calendar';

const VOUCHER_CODE_PATTERN = /^\d{19,}$/;

/**
 * Returns the barcode that most probably belongs to the voucher. `hasPrintedCode` tells that the
 * text holds a voucher's digits, so that any shorter code is a product's or an advertisement's.
 */
export function selectBarcode(
  barcodes: readonly Barcode[],
  hasPrintedCode: boolean,
  today: CalendarDate,
): Barcode | undefined {
  const validBarcodes = barcodes.filter((barcode) => findCodeError(barcode) === null);
  const voucherBarcode =
    validBarcodes.find(({ code }) => decodePayloads(code, today).length > 0) ??
    validBarcodes.find(({ code }) => VOUCHER_CODE_PATTERN.test(code));
  if (voucherBarcode || hasPrintedCode) return voucherBarcode;
  return (
    validBarcodes.find(({ format }) => format === 'CODE128') ??
    validBarcodes.find(({ format }) => format === 'QR') ??
    validBarcodes[0]
  );
}
