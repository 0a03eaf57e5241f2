import type { ComponentType } from 'react';

import type { Barcode } from '@/types/barcode';
import type { PermissionGate } from '@/types/services/permission';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a barcode is in view. */
  onBarcodeScan: (barcode: Barcode) => void;
  onMountError: () => void;
}

export interface Camera extends PermissionGate {
  ScannerView: ComponentType<ScannerViewProps>;
}
