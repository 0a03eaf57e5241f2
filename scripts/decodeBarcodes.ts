import { readFileSync } from 'node:fs';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { BARCODE_FORMATS, type Barcode } from '@/types/barcode';

const ZXING_FORMATS = { EAN13: 'EAN13', EAN8: 'EAN8', CODE128: 'Code128', QR: 'QRCode' } as const;
const LEADING_FNC1_IDENTIFIER = ']C1';

interface RgbaPixels {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

// Without `wasmBinary`, zxing-wasm downloads the file from a CDN.
const wasmBytes = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

/** Reads the app's four formats with ZXing from the bytes of a PNG or JPEG file, or from pixels. */
export async function decodeBarcodes(image: Uint8Array | RgbaPixels): Promise<Barcode[]> {
  const results = await readBarcodes(
    'width' in image
      ? { ...image, data: new Uint8ClampedArray(image.data), colorSpace: 'srgb' }
      : image,
    { formats: Object.values(ZXING_FORMATS) },
  );
  return results.map((result) => {
    const format = BARCODE_FORMATS.find((candidate) => ZXING_FORMATS[candidate] === result.format);
    if (!format) throw new Error(`ZXing returned the unrequested format ${result.format}`);
    return {
      code: Buffer.from(result.bytes).toString('utf8'),
      format,
      hasLeadingFnc1: result.symbologyIdentifier === LEADING_FNC1_IDENTIFIER,
    };
  });
}
