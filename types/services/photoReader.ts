import type { Barcode } from '@/types/barcode';

export interface PhotoContent {
  textLines: string[];
  barcodes: Barcode[];
}

export interface PhotoReader {
  /** Returns the URI of a temporary copy, or null when the user cancels. */
  pickPhoto: () => Promise<string | null>;
  readPhoto: (photoUri: string) => Promise<PhotoContent>;
}
