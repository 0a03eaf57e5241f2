import { drawSampleSlip } from '@/dev/drawSampleSlip';
import { createSamplePhotoContent } from '@/dev/sampleVouchers';
import type { PhotoContent, PhotoReader } from '@/types/services/photoReader';

interface FakePhotoReader extends PhotoReader {
  /** Mutable. What every photo contains. */
  content: PhotoContent;
  /** Mutable. */
  readDurationMs: number;
}

export function createFakePhotoReader(): FakePhotoReader {
  const photoReader: FakePhotoReader = {
    content: createSamplePhotoContent(),
    readDurationMs: 1200,
    pickPhoto: async () => drawSampleSlip(photoReader.content),
    readPhoto: () =>
      new Promise((resolve) => {
        setTimeout(() => resolve(photoReader.content), photoReader.readDurationMs);
      }),
    deleteTemporaryPhotos: async () => undefined,
  };
  return photoReader;
}
