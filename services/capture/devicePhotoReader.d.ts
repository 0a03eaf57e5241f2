import type { PhotoReader } from '@/types/services/photoReader';

/** Each platform links its own recognizers, and importing an unlinked native module throws. */
export declare const devicePhotoReader: PhotoReader;
