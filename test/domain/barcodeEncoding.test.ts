import fc from 'fast-check';

import { encodeBarcode } from '@/domain/barcodeEncoding';
import { decodeBarcodes } from '@/scripts/decodeBarcodes';
import { BARCODE_ARBITRARIES } from '@/test/support/data/barcodeArbitraries';
import { createBarcode } from '@/test/support/data/createBarcode';
import { BARCODE_FORMATS } from '@/types/barcode';

const MODULE_SIZE = 3;
const MARGIN = 12 * MODULE_SIZE;
const BAR_HEIGHT = 60;
const WHITE_PIXEL = 0xffffffff;
const BLACK_PIXEL = 0xff000000;

function rasterizeModules(rows) {
  const rowHeight = rows.length === 1 ? BAR_HEIGHT : MODULE_SIZE;
  const width = rows[0].length * MODULE_SIZE + 2 * MARGIN;
  const height = rows.length * rowHeight + 2 * MARGIN;
  const pixels = new Uint32Array(width * height).fill(WHITE_PIXEL);
  for (let y = 0; y < rows.length * rowHeight; y += 1) {
    rows[Math.floor(y / rowHeight)].forEach((isBlack, columnIndex) => {
      const offset = (y + MARGIN) * width + MARGIN + columnIndex * MODULE_SIZE;
      if (isBlack) pixels.fill(BLACK_PIXEL, offset, offset + MODULE_SIZE);
    });
  }
  return { data: new Uint8Array(pixels.buffer), width, height };
}

async function expectRoundTrip(barcode) {
  expect(await decodeBarcodes(rasterizeModules(encodeBarcode(barcode)))).toEqual([barcode]);
}

test.each(BARCODE_FORMATS)('ZXing decodes every %s barcode to the same value', (format) =>
  fc.assert(fc.asyncProperty(BARCODE_ARBITRARIES[format], expectRoundTrip)),
);

test.each([
  [
    'a leading FNC1 before an odd digit count',
    { code: '2010026020070000001', hasLeadingFnc1: true },
  ],
  ['U+001D between GS1 fields', { code: '10AB12\x1D3902350', hasLeadingFnc1: true }],
  ['Code 128 of the maximum length', { code: 'Kapsel-X1y'.repeat(20) }],
  ['an EAN-13 with a leading zero', { code: '0012345678905', format: 'EAN13' }],
  ['Polish letters in a QR code', { code: 'Zażółć gęślą jaźń 3,50 zł', format: 'QR' }],
  ['a QR code of the maximum byte count', { code: '€'.repeat(200), format: 'QR' }],
])('preserves %s', (_description, overrides) => expectRoundTrip(createBarcode(overrides)));

test.each([
  [167, { code: '201002602007000000000001' }],
  [178, { code: '201002602007000000000001', hasLeadingFnc1: true }],
  [189, { code: '9841000000000179949600001004' }],
  [95, { code: '5901234123457', format: 'EAN13' }],
  [67, { code: '96385074', format: 'EAN8' }],
])('returns one row of %i modules for %j', (expectedModuleCount, overrides) => {
  const rows = encodeBarcode(createBarcode(overrides));

  expect(rows.map((row) => row.length)).toEqual([expectedModuleCount]);
});

test.each(['EAN13', 'QR'])('ignores hasLeadingFnc1 for %s', (format) => {
  const barcode = createBarcode({ code: '5901234123457', format });

  expect(encodeBarcode({ ...barcode, hasLeadingFnc1: true })).toEqual(encodeBarcode(barcode));
});

test('encodes an unpaired surrogate in a QR code as U+FFFD', async () => {
  const rows = encodeBarcode(createBarcode({ code: '😀\uD83D', format: 'QR' }));

  expect(await decodeBarcodes(rasterizeModules(rows))).toMatchObject([{ code: '😀\uFFFD' }]);
});
