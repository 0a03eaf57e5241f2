import type { BarcodeScanningResult, BarcodeType } from 'expo-camera';

import { isLeadingFnc1Expected } from '@/domain/voucher/barcodeLayouts';
import type { Barcode, BarcodeFormat } from '@/types/barcode';

/** Android reports an EAN-13 with a leading zero as UPC-A. */
export const CAMERA_BARCODE_TYPES: BarcodeType[] = ['code128', 'ean13', 'ean8', 'qr', 'upc_a'];

// On Android, scanFromURLAsync returns ML Kit's integer constants, although `type` is typed as string.
const FORMATS_BY_CAMERA_TYPE: Record<string, BarcodeFormat> = {
  code128: 'CODE128',
  ean13: 'EAN13',
  ean8: 'EAN8',
  qr: 'QR',
  upc_a: 'EAN13',
  1: 'CODE128',
  32: 'EAN13',
  64: 'EAN8',
  256: 'QR',
  512: 'EAN13',
};

/** The symbology identifier of a Code 128 symbol that starts with FNC1. */
const FNC1_PREFIX = ']C1';
/** The Android live scanner converts a missing value with Kotlin's `toString`. */
const MISSING_RAW_VALUE = 'null';
const UPC_A_LENGTH = 12;

function restoreLeadingZero(value: string, format: BarcodeFormat): string {
  return format === 'EAN13' && value.length === UPC_A_LENGTH ? `0${value}` : value;
}

/** The iOS readers drop a leading FNC1, so it is inferred from the layout of `value`. */
export function convertIosValue(value: string, format: BarcodeFormat): Barcode {
  const hasLeadingFnc1 = format === 'CODE128' && isLeadingFnc1Expected(value);
  return { code: restoreLeadingZero(value, format), format, hasLeadingFnc1 };
}

function convertAndroidValue(rawValue: string, format: BarcodeFormat): Barcode {
  const hasLeadingFnc1 = format === 'CODE128' && rawValue.startsWith(FNC1_PREFIX);
  const value = hasLeadingFnc1 ? rawValue.slice(FNC1_PREFIX.length) : rawValue;
  return { code: restoreLeadingZero(value, format), format, hasLeadingFnc1 };
}

/** Returns null for an unsupported `type` or a missing value. */
export function convertCameraResult({ type, data, raw }: BarcodeScanningResult): Barcode | null {
  const format = FORMATS_BY_CAMERA_TYPE[type];
  if (!format) return null;
  // Only Android sets `raw`. There, `data` is a display form that can omit characters.
  if (raw === undefined) return data ? convertIosValue(data, format) : null;
  return raw && raw !== MISSING_RAW_VALUE ? convertAndroidValue(raw, format) : null;
}
