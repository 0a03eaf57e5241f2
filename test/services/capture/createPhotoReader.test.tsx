import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createPhotoReader } from '@/services/capture/createPhotoReader';

const mockDirectoryPaths = new Set();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn((...segments) => ({
    exists: mockDirectoryPaths.has(segments.join('/')),
    delete() {
      if (!mockDirectoryPaths.delete(segments.join('/'))) throw new Error('path does not exist');
    },
  })),
}));

const PHOTO_URI = 'file:///cache/ImagePicker/1.heic';
const JPEG_URI = 'file:///cache/ImageManipulator/1.jpg';
const BARCODE = { code: '20003500', format: 'EAN8', hasLeadingFnc1: false };

function createReaderWithMocks(imageSize = { width: 1200, height: 1600 }) {
  const image = {
    ...imageSize,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: JPEG_URI })),
  };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  const recognizers = {
    recognizeText: jest.fn(async () => ['Lidl']),
    detectBarcodes: jest.fn(async () => [BARCODE]),
  };
  return { photoReader: createPhotoReader(recognizers), image, context, ...recognizers };
}

test('gives both recognizers a JPEG copy of the photo', async () => {
  const { photoReader, image, recognizeText, detectBarcodes } = createReaderWithMocks();

  await photoReader.readPhoto(PHOTO_URI);

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(recognizeText).toHaveBeenCalledWith(JPEG_URI);
  expect(detectBarcodes).toHaveBeenCalledWith(JPEG_URI);
});

test.each([
  [{ width: 8000, height: 6000 }, [[{ width: 2560 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 2560 }]]],
  [{ width: 1200, height: 1600 }, []],
])('bounds the longer edge of %j without enlarging it', async (imageSize, expectedCalls) => {
  const { photoReader, context } = createReaderWithMocks(imageSize);

  await photoReader.readPhoto(PHOTO_URI);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('releases the native bitmaps when saving fails', async () => {
  const { photoReader, image, context } = createReaderWithMocks();
  image.saveAsync.mockRejectedValue(new Error('disk is full'));

  await expect(photoReader.readPhoto(PHOTO_URI)).rejects.toThrow('disk is full');

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('returns the text when barcode detection rejects', async () => {
  const { photoReader, detectBarcodes } = createReaderWithMocks();
  detectBarcodes.mockRejectedValue(new Error('ML Kit is unavailable'));

  expect(await photoReader.readPhoto(PHOTO_URI)).toEqual({ textLines: ['Lidl'], barcodes: [] });
});

test('returns the barcodes when text recognition rejects', async () => {
  const { photoReader, recognizeText } = createReaderWithMocks();
  recognizeText.mockRejectedValue(new Error('text recognition failed'));

  expect(await photoReader.readPhoto(PHOTO_URI)).toEqual({ textLines: [], barcodes: [BARCODE] });
});

test.each([
  [{ canceled: false, assets: [{ uri: PHOTO_URI }] }, PHOTO_URI],
  [{ canceled: true, assets: null }, null],
])('converts the picker result %j', async (pickerResult, expectedUri) => {
  launchImageLibraryAsync.mockResolvedValue(pickerResult);

  expect(await createReaderWithMocks().photoReader.pickPhoto()).toBe(expectedUri);
});

test('deletes the photo directories in the cache and no other', async () => {
  for (const name of ['Camera', 'ImagePicker', 'ImageManipulator', 'exports']) {
    mockDirectoryPaths.add(`cache/${name}`);
  }

  await createReaderWithMocks().photoReader.deleteTemporaryPhotos();

  expect([...mockDirectoryPaths]).toEqual(['cache/exports']);
});

test('succeeds when there is no photo to delete', async () => {
  mockDirectoryPaths.clear();

  await expect(
    createReaderWithMocks().photoReader.deleteTemporaryPhotos(),
  ).resolves.toBeUndefined();
});
