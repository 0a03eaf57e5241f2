export const BARCODE_FORMATS = ['EAN13', 'EAN8', 'CODE128', 'QR'] as const;

export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];

export interface Barcode {
  code: string;
  format: BarcodeFormat;
  /** True when a Code 128 symbol starts with FNC1, which is not part of `code`. */
  hasLeadingFnc1: boolean;
}
