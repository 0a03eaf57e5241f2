import type { Barcode } from '@/types/barcode';

export interface PhotoContent {
  textLines: string[];
  barcodes: Barcode[];
}

export interface PhotoReader {
  /** Returns the URI of a temporary copy, or null when the user cancels. */
  pickPhoto: () => Promise<string | null>;
  /** Rejects when `photoUri` is not a decodable image. */
  readPhoto: (photoUri: string) => Promise<PhotoContent>;
  /** Deletes every photo that the app took or copied, and never an original in the gallery. */
  deleteTemporaryPhotos: () => Promise<void>;
}
