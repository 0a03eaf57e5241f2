import TextRecognition from '@react-native-ml-kit/text-recognition';
import { scanFromURLAsync } from 'expo-camera';
import { extractTextFromImage } from 'expo-text-extractor';
import BarcodeDetector from 'rn-qr-generator';

import { devicePhotoReader as androidPhotoReader } from '@/services/capture/devicePhotoReader.android';
import { devicePhotoReader as iosPhotoReader } from '@/services/capture/devicePhotoReader.ios';

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(async () => ({ blocks: [] })),
}));
jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn(async () => []) }));
jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn(async () => []) }));
jest.mock('rn-qr-generator', () => ({
  detect: jest.fn(async () => ({ type: 'QRCode', values: [] })),
}));
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 1,
    height: 1,
    saveAsync: async () => ({ uri: 'file:///1.jpg' }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, release: jest.fn() };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

const PHOTO_URI = 'file:///1.heic';
const LIDL_CODE = '201002602007000000000001';

describe('iOS', () => {
  test('returns the lines of Apple Vision', async () => {
    extractTextFromImage.mockResolvedValueOnce(['Lidl', 'SUMA']);

    expect((await iosPhotoReader.readPhoto(PHOTO_URI)).textLines).toEqual(['Lidl', 'SUMA']);
  });

  test.each([
    ['Code128', LIDL_CODE, LIDL_CODE, 'CODE128', true],
    ['Code128', '12345', '12345', 'CODE128', false],
    ['Ean13', '2000000003504', '2000000003504', 'EAN13', false],
    ['Ean8', '20003500', '20003500', 'EAN8', false],
    ['UPCA', '012345678905', '0012345678905', 'EAN13', false],
    ['QRCode', 'KAUCJA', 'KAUCJA', 'QR', false],
  ])('converts the detected %s %s', async (type, value, code, format, hasLeadingFnc1) => {
    BarcodeDetector.detect.mockResolvedValueOnce({ type, values: [value] });

    const { barcodes } = await iosPhotoReader.readPhoto(PHOTO_URI);

    expect(barcodes).toEqual([{ code, format, hasLeadingFnc1 }]);
  });

  test.each([
    { type: 'QRCode', values: [] },
    { type: 'ITF', values: ['123456'] },
  ])('finds no barcode in %j', async (detection) => {
    BarcodeDetector.detect.mockResolvedValueOnce(detection);

    expect((await iosPhotoReader.readPhoto(PHOTO_URI)).barcodes).toEqual([]);
  });
});

describe('Android', () => {
  function createBlock(text, left, top) {
    return { lines: [{ text, frame: { left, top, width: 100, height: 20 } }] };
  }

  /** A line that descends by 20 pixels over its width of 100. */
  function createTiltedBlock(text, x, y) {
    const cornerPoints = [
      { x, y },
      { x: x + 100, y: y + 20 },
      { x: x + 96, y: y + 40 },
      { x: x - 4, y: y + 20 },
    ];
    return {
      lines: [{ text, cornerPoints, frame: { left: x - 4, top: y, width: 104, height: 40 } }],
    };
  }

  test('rebuilds rows from the frames of unordered blocks', async () => {
    TextRecognition.recognize.mockResolvedValueOnce({
      blocks: [
        createBlock('3.70', 400, 102),
        createBlock('Lidl', 200, 0),
        createBlock('SUMA', 0, 100),
      ],
    });

    const { textLines } = await androidPhotoReader.readPhoto(PHOTO_URI);

    expect(textLines).toEqual(['Lidl', 'SUMA 3.70']);
  });

  test('follows the tilt of the corner points', async () => {
    TextRecognition.recognize.mockResolvedValueOnce({
      blocks: [
        createTiltedBlock('Puszka', 20, 0),
        createTiltedBlock('SUMA', 4, 80),
        createTiltedBlock('2.50', 420, 80),
      ],
    });

    const { textLines } = await androidPhotoReader.readPhoto(PHOTO_URI);

    expect(textLines).toEqual(['Puszka 2.50', 'SUMA']);
  });

  test('requests every format, because the default is QR only', async () => {
    await androidPhotoReader.readPhoto(PHOTO_URI);

    expect(scanFromURLAsync).toHaveBeenLastCalledWith('file:///1.jpg', [
      'code128',
      'ean13',
      'ean8',
      'qr',
      'upc_a',
    ]);
  });

  test.each([
    [1, `]C1${LIDL_CODE}`, LIDL_CODE, 'CODE128', true],
    [32, '2000000003504', '2000000003504', 'EAN13', false],
    [64, '20003500', '20003500', 'EAN8', false],
    [256, 'KAUCJA', 'KAUCJA', 'QR', false],
    [512, '012345678905', '0012345678905', 'EAN13', false],
  ])('converts the integer type %d', async (type, raw, code, format, hasLeadingFnc1) => {
    scanFromURLAsync.mockResolvedValueOnce([{ type, raw, data: 'display form' }]);

    const { barcodes } = await androidPhotoReader.readPhoto(PHOTO_URI);

    expect(barcodes).toEqual([{ code, format, hasLeadingFnc1 }]);
  });

  test('skips a barcode without a value and keeps the others', async () => {
    scanFromURLAsync.mockResolvedValueOnce([
      { type: 256, raw: null, data: null },
      { type: 64, raw: '20003500', data: '20003500' },
    ]);

    const { barcodes } = await androidPhotoReader.readPhoto(PHOTO_URI);

    expect(barcodes).toMatchObject([{ code: '20003500' }]);
  });
});
