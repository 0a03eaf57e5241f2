import fc from 'fast-check';
import sharp from 'sharp';

import { SHARE_CARD_SIZE } from '@/constants/shareCard';
import { drawShareCardBarcode } from '@/domain/barcode/shareCardBarcode';
import { decodeBarcodes } from '@/scripts/decodeBarcodes';
import { BARCODE_ARBITRARIES } from '@/test/support/data/barcodeArbitraries';
import { createBarcode } from '@/test/support/data/createBarcode';
import { rasterizeDrawing } from '@/test/support/rasterizeDrawing';

const VOUCHER_ARBITRARIES = {
  ...BARCODE_ARBITRARIES,
  CODE128: fc
    .record({ code: fc.stringMatching(/^[0-9]{19,28}$/), hasLeadingFnc1: fc.boolean() })
    .map(createBarcode),
};

async function compressDrawing(drawing) {
  const cardWidthDrawing = { ...drawing, pixelWidth: SHARE_CARD_SIZE.width };
  const pngBytes = await rasterizeDrawing(cardWidthDrawing).png().toBuffer();
  return sharp(pngBytes).resize({ width: 800 }).jpeg({ quality: 60 }).toBuffer();
}

test.each(Object.keys(VOUCHER_ARBITRARIES))(
  'a voucher in %s decodes at a width of 800 and JPEG quality 60',
  (format) =>
    fc.assert(
      fc.asyncProperty(VOUCHER_ARBITRARIES[format], async (barcode) => {
        const drawing = drawShareCardBarcode(barcode);

        expect(await decodeBarcodes(await compressDrawing(drawing))).toEqual([barcode]);
      }),
      { numRuns: 15 },
    ),
);

test.each([
  { digitCount: 48, isDrawn: true },
  { digitCount: 50, isDrawn: false },
])('Code 128 of $digitCount digits is drawn: $isDrawn', ({ digitCount, isDrawn }) => {
  const drawing = drawShareCardBarcode(createBarcode({ code: '7'.repeat(digitCount) }));

  expect(drawing !== null).toBe(isDrawn);
});

test('the largest QR code decodes after compression', async () => {
  const barcode = createBarcode({ code: '€'.repeat(200), format: 'QR' });

  const jpegBytes = await compressDrawing(drawShareCardBarcode(barcode));

  expect(await decodeBarcodes(jpegBytes)).toEqual([barcode]);
});
