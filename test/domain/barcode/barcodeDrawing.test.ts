import { drawBarcode } from '@/domain/barcode/barcodeDrawing';
import { encodeBarcode } from '@/domain/barcodeEncoding';
import { decodeBarcodes } from '@/scripts/decodeBarcodes';
import { createBarcode } from '@/test/support/data/createBarcode';
import { rasterizeDrawing } from '@/test/support/rasterizeDrawing';

const PIXEL_RATIOS = [1.5, 2, 2.625, 2.75, 3, 3.5];

function parseRectangles(path) {
  return [...path.matchAll(/M(\S+) (\S+?)h(\S+?)v(\S+?)h/g)].map((match) => {
    const [x, y, width, height] = match.slice(1).map(Number);
    return { x, y, width, height };
  });
}

describe.each([
  { format: 'CODE128', code: '9841000000000179949600001004', quietModuleCount: 10 },
  { format: 'EAN13', code: '5901234123457', quietModuleCount: 11 },
  { format: 'EAN8', code: '96385074', quietModuleCount: 10 },
  { format: 'QR', code: 'KAUCJA-0042-0600', quietModuleCount: 4 },
])('$format', ({ format, code, quietModuleCount }) => {
  const barcode = createBarcode({ code, format });
  const totalModuleCount = encodeBarcode(barcode)[0].length + 2 * quietModuleCount;

  describe.each(PIXEL_RATIOS)('at a pixel ratio of %d', (pixelRatio) => {
    const drawing = drawBarcode(barcode, { maxWidth: 320, maxHeight: 150, pixelRatio });
    const rectangles = parseRectangles(drawing.path);
    const moduleSize = drawing.pixelWidth / totalModuleCount;

    test('every module is the same whole number of pixels', () => {
      const remainders = rectangles.flatMap(({ x, width }) => [x % moduleSize, width % moduleSize]);

      expect(Number.isInteger(moduleSize)).toBe(true);
      expect(new Set(remainders)).toEqual(new Set([0]));
    });

    test('both quiet zones fit in maxWidth', () => {
      const leftMargin = Math.min(...rectangles.map(({ x }) => x));
      const rightMargin =
        drawing.pixelWidth - Math.max(...rectangles.map(({ x, width }) => x + width));

      expect([leftMargin, rightMargin]).toEqual(Array(2).fill(quietModuleCount * moduleSize));
      expect(drawing.pixelWidth).toBeLessThanOrEqual(320 * pixelRatio);
    });
  });

  test.each([{}, { isRotated: true }, { isNarrow: true }])('decodes with %j', async (options) => {
    const drawing = drawBarcode(barcode, {
      maxWidth: 320,
      maxHeight: 320,
      pixelRatio: 2,
      ...options,
    });

    const pngBytes = await rasterizeDrawing(drawing).png().toBuffer();

    expect(await decodeBarcodes(pngBytes)).toEqual([barcode]);
  });
});

test('limits the module of a 1D code to 3 dp', () => {
  const drawing = drawBarcode(createBarcode(), { maxWidth: 1000, maxHeight: 100, pixelRatio: 2 });

  expect(drawing.pixelWidth).toBe(187 * 6);
});

test.each([
  { maxWidth: 390, expectedModuleSize: 4 },
  { maxWidth: 187, expectedModuleSize: 3 },
])(
  'a narrow code in $maxWidth dp has modules of $expectedModuleSize pixels',
  ({ maxWidth, expectedModuleSize }) => {
    const drawing = drawBarcode(createBarcode(), {
      maxWidth,
      maxHeight: 100,
      pixelRatio: 3,
      isNarrow: true,
    });

    expect(drawing.pixelWidth).toBe(187 * expectedModuleSize);
  },
);

test('returns null when a module would be smaller than 1 dp', () => {
  expect(drawBarcode(createBarcode(), { maxWidth: 186, maxHeight: 100, pixelRatio: 3 })).toBeNull();
});
