import Code128Encoder from 'jsbarcode/bin/barcodes/CODE128/CODE128_AUTO';
import Ean13Encoder from 'jsbarcode/bin/barcodes/EAN_UPC/EAN13';
import Ean8Encoder from 'jsbarcode/bin/barcodes/EAN_UPC/EAN8';
import { create as createQrSymbol } from 'qrcode/lib/core/qrcode';

import type { Barcode } from '@/types/barcode';

const LINEAR_ENCODERS = { EAN13: Ean13Encoder, EAN8: Ean8Encoder, CODE128: Code128Encoder };

// The character that jsbarcode encodes as FNC1.
const FNC1_CHARACTER = '\xCF';
// Scanners report an FNC1 inside the data as U+001D.
const GROUP_SEPARATOR = '\x1D';
// An unpaired surrogate has no UTF-8 form, and qrcode throws on it.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

function encodeQrCode(code: string): boolean[][] {
  const wellFormedCode = code.replace(LONE_SURROGATE_PATTERN, '\uFFFD');
  const { modules } = createQrSymbol(wellFormedCode, { errorCorrectionLevel: 'M' });
  return Array.from({ length: modules.size }, (_row, rowIndex) =>
    Array.from({ length: modules.size }, (_module, columnIndex) =>
      Boolean(modules.get(rowIndex, columnIndex)),
    ),
  );
}

/**
 * Returns rows of modules, true for black, without a quiet zone. A 1D code has one row.
 * `code` must be valid for `format` according to `findCodeError`.
 */
export function encodeBarcode({ code, format, hasLeadingFnc1 }: Barcode): boolean[][] {
  if (format === 'QR') return encodeQrCode(code);

  const prefix = format === 'CODE128' && hasLeadingFnc1 ? FNC1_CHARACTER : '';
  const encoderInput = prefix + code.replaceAll(GROUP_SEPARATOR, FNC1_CHARACTER);
  const { data } = new LINEAR_ENCODERS[format](encoderInput, { flat: true }).encode();
  return [Array.from(data, (digit) => digit === '1')];
}
