import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import { scanFromURLAsync } from 'expo-camera';

import { buildTextRows, type TextFragment } from '@/domain/capture/textRows';
import { CAMERA_BARCODE_TYPES, convertCameraResult } from '@/services/capture/barcodeConversion';
import { createPhotoReader } from '@/services/capture/createPhotoReader';

const EMPTY_FRAME = { left: 0, top: 0, width: 0, height: 0 };

function convertTextLine({ text, frame = EMPTY_FRAME, cornerPoints }: TextLine): TextFragment {
  const center = { x: frame.left + frame.width / 2, y: frame.top + frame.height / 2 };
  if (!cornerPoints) {
    return { text, center, baseline: { x: frame.width, y: 0 }, height: frame.height };
  }
  // `frame` is axis-aligned, so only the corner points give the direction and height of tilted text.
  const [topLeft, , bottomRight, bottomLeft] = cornerPoints;
  return {
    text,
    center,
    baseline: { x: bottomRight.x - bottomLeft.x, y: bottomRight.y - bottomLeft.y },
    height: Math.hypot(topLeft.x - bottomLeft.x, topLeft.y - bottomLeft.y),
  };
}

export const devicePhotoReader = createPhotoReader({
  // ML Kit's blocks are not in reading order, and each column is a separate block.
  async recognizeText(jpegUri) {
    const { blocks } = await TextRecognition.recognize(jpegUri);
    return buildTextRows(blocks.flatMap((block) => block.lines).map(convertTextLine));
  },

  async detectBarcodes(jpegUri) {
    const results = await scanFromURLAsync(jpegUri, CAMERA_BARCODE_TYPES);
    return results.flatMap((result) => convertCameraResult(result) ?? []);
  },
});
