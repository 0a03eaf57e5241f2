import type { BarcodeFormat } from '@/types/barcode';

export const BARCODE_FORMAT_NAMES: Record<BarcodeFormat, string> = {
  EAN13: 'EAN-13',
  EAN8: 'EAN-8',
  CODE128: 'Code 128',
  QR: 'QR',
};
