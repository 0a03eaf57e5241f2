import { drawBarcode, type BarcodeDrawing } from '@/domain/barcode/barcodeDrawing';
import type { Barcode } from '@/types/barcode';

// In dp. The limits keep a code within a hand scanner's field of view on a large screen.
const MAX_SYMBOL_LENGTH = 600;
const MAX_BAR_LENGTH = 190;
const MAX_QR_SIZE = 300;

// Fractions of the area. The remainder is for the store name and the amount.
const BAR_HEIGHT_RATIO = 0.31;
const ROTATED_BAR_WIDTH_RATIO = 0.32;
const QR_HEIGHT_RATIO = 0.48;

/** Sizes are in dp. */
interface TillArea {
  width: number;
  height: number;
  pixelRatio: number;
}

export interface TillCodeOptions {
  isNarrow: boolean;
  isRotated: boolean;
  hasLargeDigits: boolean;
}

export interface TillCodeLayout {
  /** Null when the code is too long in both orientations. */
  drawing: BarcodeDrawing | null;
  isRotated: boolean;
  /** True when the code fits in both orientations, so that the user can choose one. */
  canRotate: boolean;
}

/** A 1D code that fits in one orientation only takes it, whatever `options.isRotated` is. */
export function computeTillCodeLayout(
  barcode: Barcode,
  { width, height, pixelRatio }: TillArea,
  options: TillCodeOptions,
): TillCodeLayout {
  function drawWithin(maxWidth: number, maxHeight: number, isRotated = false) {
    const { isNarrow } = options;
    return drawBarcode(barcode, { maxWidth, maxHeight, pixelRatio, isRotated, isNarrow });
  }

  if (barcode.format === 'QR') {
    const drawing = drawWithin(width, Math.min(height * QR_HEIGHT_RATIO, MAX_QR_SIZE));
    return { drawing, isRotated: false, canRotate: false };
  }

  const uprightDrawing = drawWithin(
    Math.min(width, MAX_SYMBOL_LENGTH),
    Math.min(height * BAR_HEIGHT_RATIO, MAX_BAR_LENGTH),
  );
  const rotatedDrawing = drawWithin(
    Math.min(width * ROTATED_BAR_WIDTH_RATIO, MAX_BAR_LENGTH),
    Math.min(height, MAX_SYMBOL_LENGTH),
    true,
  );
  const isRotated = rotatedDrawing !== null && (options.isRotated || uprightDrawing === null);
  return {
    drawing: isRotated ? rotatedDrawing : uprightDrawing,
    isRotated,
    canRotate: uprightDrawing !== null && rotatedDrawing !== null,
  };
}
