import { encodeBarcode } from '@/domain/barcodeEncoding';
import type { Barcode, BarcodeFormat } from '@/types/barcode';

const QUIET_ZONE_MODULE_COUNTS: Record<BarcodeFormat, number> = {
  EAN13: 11,
  EAN8: 10,
  CODE128: 10,
  QR: 4,
};

// In dp. 1 dp is about 0.16 mm.
const MIN_MODULE_SIZE = 1;
const MAX_LINEAR_MODULE_SIZE = 3;
const MAX_QR_MODULE_SIZE = 10;

const NARROW_SCALE = 0.7;

/** Sizes are in dp. The bars of a 1D code span `maxHeight`, or `maxWidth` when it is rotated. */
interface DrawingOptions {
  maxWidth: number;
  maxHeight: number;
  pixelRatio: number;
  /** Turns a 1D code by 90 degrees. */
  isRotated?: boolean;
  isNarrow?: boolean;
}

/** Sizes and coordinates are whole physical pixels, and include the quiet zone. */
export interface BarcodeDrawing {
  pixelWidth: number;
  pixelHeight: number;
  /** SVG path data of the black modules. */
  path: string;
}

function listBlackRuns(row: boolean[]): { startIndex: number; moduleCount: number }[] {
  const runs = [];
  let startIndex = row.indexOf(true);
  while (startIndex !== -1) {
    const whiteIndex = row.indexOf(false, startIndex);
    const endIndex = whiteIndex === -1 ? row.length : whiteIndex;
    runs.push({ startIndex, moduleCount: endIndex - startIndex });
    startIndex = row.indexOf(true, endIndex);
  }
  return runs;
}

function formatRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h-${width}Z`;
}

function findModulePixelSize(
  availableModuleSize: number,
  maxModuleSize: number,
  { pixelRatio, isNarrow }: DrawingOptions,
): number | null {
  const minPixelSize = Math.round(MIN_MODULE_SIZE * pixelRatio);
  const pixelSize = Math.floor(Math.min(availableModuleSize, maxModuleSize) * pixelRatio);
  if (pixelSize < minPixelSize) return null;
  return isNarrow ? Math.max(minPixelSize, Math.round(pixelSize * NARROW_SCALE)) : pixelSize;
}

function drawLinearCode(barcode: Barcode, options: DrawingOptions): BarcodeDrawing | null {
  const { maxWidth, maxHeight, pixelRatio, isRotated } = options;
  const [row = []] = encodeBarcode(barcode);
  const quietModuleCount = QUIET_ZONE_MODULE_COUNTS[barcode.format];
  const totalModuleCount = row.length + 2 * quietModuleCount;
  const availableModuleSize = (isRotated ? maxHeight : maxWidth) / totalModuleCount;
  const moduleSize = findModulePixelSize(availableModuleSize, MAX_LINEAR_MODULE_SIZE, options);
  if (moduleSize === null) return null;

  const symbolLength = totalModuleCount * moduleSize;
  const barLength = Math.floor((isRotated ? maxWidth : maxHeight) * pixelRatio);
  const bars = listBlackRuns(row).map(({ startIndex, moduleCount }) => {
    const offset = (quietModuleCount + startIndex) * moduleSize;
    return isRotated
      ? formatRectangle(0, offset, barLength, moduleCount * moduleSize)
      : formatRectangle(offset, 0, moduleCount * moduleSize, barLength);
  });
  return {
    pixelWidth: isRotated ? barLength : symbolLength,
    pixelHeight: isRotated ? symbolLength : barLength,
    path: bars.join(''),
  };
}

function drawQrCode(barcode: Barcode, options: DrawingOptions): BarcodeDrawing | null {
  const rows = encodeBarcode(barcode);
  const quietModuleCount = QUIET_ZONE_MODULE_COUNTS.QR;
  const totalModuleCount = rows.length + 2 * quietModuleCount;
  const availableModuleSize = Math.min(options.maxWidth, options.maxHeight) / totalModuleCount;
  const moduleSize = findModulePixelSize(availableModuleSize, MAX_QR_MODULE_SIZE, options);
  if (moduleSize === null) return null;

  const rectangles = rows.flatMap((row, rowIndex) =>
    listBlackRuns(row).map(({ startIndex, moduleCount }) =>
      formatRectangle(
        (quietModuleCount + startIndex) * moduleSize,
        (quietModuleCount + rowIndex) * moduleSize,
        moduleCount * moduleSize,
        moduleSize,
      ),
    ),
  );
  const sideLength = totalModuleCount * moduleSize;
  return { pixelWidth: sideLength, pixelHeight: sideLength, path: rectangles.join('') };
}

/** Returns null when `barcode` fits only with modules too small for a scanner. */
export function drawBarcode(barcode: Barcode, options: DrawingOptions): BarcodeDrawing | null {
  return barcode.format === 'QR' ? drawQrCode(barcode, options) : drawLinearCode(barcode, options);
}
