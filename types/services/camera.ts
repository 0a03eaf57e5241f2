import type { ComponentType, Ref } from 'react';

import type { Barcode } from '@/types/barcode';
import type { PermissionGate } from '@/types/services/permission';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  onMountError: () => void;
}

export interface ScannerViewProps extends CameraPreviewProps {
  /** Called repeatedly while a barcode is in view. */
  onBarcodeScan: (barcode: Barcode) => void;
}

export interface PhotoViewHandle {
  /** Returns the URI of a file that `PhotoReader.deleteTemporaryPhotos` deletes. */
  takePhoto: () => Promise<string>;
}

export interface PhotoViewProps extends CameraPreviewProps {
  ref: Ref<PhotoViewHandle>;
  /** `takePhoto` must not be called before this event. */
  onReady: () => void;
}

/** Both views fill their parent and require the permission. Only one may be mounted at a time. */
export interface Camera extends PermissionGate {
  ScannerView: ComponentType<ScannerViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}
