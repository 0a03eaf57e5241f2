import { drawBarcode, type BarcodeDrawing } from '@/domain/barcode/barcodeDrawing';
import type { Barcode } from '@/types/barcode';

// Sets the smallest module to 3 pixels, which stays above 2 when a messenger scales the card to
// a width of 800. A voucher of up to 28 digits gets 4 pixels or more.
const PIXEL_RATIO = 3;

// In pixels of the PNG.
const MAX_WIDTH = 960;
const BAR_HEIGHT = 270;
const QR_SIZE = 510;

export function drawShareCardBarcode(barcode: Barcode): BarcodeDrawing | null {
  return drawBarcode(barcode, {
    maxWidth: MAX_WIDTH / PIXEL_RATIO,
    maxHeight: (barcode.format === 'QR' ? QR_SIZE : BAR_HEIGHT) / PIXEL_RATIO,
    pixelRatio: PIXEL_RATIO,
  });
}
