import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { deleteCacheDirectories } from '@/services/files/deleteCacheDirectories';
import type { Barcode } from '@/types/barcode';
import type { PhotoReader } from '@/types/services/photoReader';

/** In a 4:3 photo, 189 modules across a third of the shorter edge keep 3 pixels each. */
const MAX_EDGE_PIXELS = 2560;
const JPEG_QUALITY = 0.92;

/** The cache subdirectories of expo-camera, expo-image-picker and expo-image-manipulator. */
const PHOTO_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

interface Recognizers {
  recognizeText: (jpegUri: string) => Promise<string[]>;
  detectBarcodes: (jpegUri: string) => Promise<Barcode[]>;
}

/** Decodes HEIC, applies the EXIF rotation and bounds the size. Returns the URI of a new file. */
async function convertToJpeg(photoUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(photoUri);
  // Each of these holds a native bitmap, which the garbage collector would free much later.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > MAX_EDGE_PIXELS) {
      const longerEdge = image.width > image.height ? 'width' : 'height';
      image = await context.resize({ [longerEdge]: MAX_EDGE_PIXELS }).renderAsync();
      nativeObjects.push(image);
    }
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return jpeg.uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export function createPhotoReader({ recognizeText, detectBarcodes }: Recognizers): PhotoReader {
  return {
    // The system picker needs no permission, and returns a copy in the cache.
    async pickPhoto() {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      return assets?.[0]?.uri ?? null;
    },

    async readPhoto(photoUri) {
      const jpegUri = await convertToJpeg(photoUri);
      // Either result alone can fill the form, so one failure does not discard the other.
      const [textLines, barcodes] = await Promise.all([
        recognizeText(jpegUri).catch(() => []),
        detectBarcodes(jpegUri).catch(() => []),
      ]);
      return { textLines, barcodes };
    },

    deleteTemporaryPhotos: () => deleteCacheDirectories(PHOTO_DIRECTORY_NAMES),
  };
}
