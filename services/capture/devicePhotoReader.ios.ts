import { extractTextFromImage } from 'expo-text-extractor';
import BarcodeDetector, { type CodeType } from 'rn-qr-generator';

import { convertIosValue } from '@/services/capture/barcodeConversion';
import { createPhotoReader } from '@/services/capture/createPhotoReader';
import type { BarcodeFormat } from '@/types/barcode';

const FORMATS_BY_CODE_TYPE: Partial<Record<CodeType, BarcodeFormat>> = {
  Code128: 'CODE128',
  Ean13: 'EAN13',
  Ean8: 'EAN8',
  QRCode: 'QR',
  UPCA: 'EAN13',
};

export const devicePhotoReader = createPhotoReader({
  recognizeText: extractTextFromImage,

  // On iOS, expo-camera reads only QR codes from a file.
  async detectBarcodes(jpegUri) {
    const { type, values } = await BarcodeDetector.detect({ uri: jpegUri });
    const format = FORMATS_BY_CODE_TYPE[type];
    return format ? values.map((value) => convertIosValue(value, format)) : [];
  },
});
