import type { ComponentType } from 'react';

import type { Camera } from '@/types/services/camera';
import type { DateTimeDialogProps } from '@/types/services/dateTimeDialog';
import type { Display } from '@/types/services/display';
import type { FileExchange } from '@/types/services/fileExchange';
import type { HapticFeedback } from '@/types/services/hapticFeedback';
import type { KeyValueStorage } from '@/types/services/keyValueStorage';
import type { LocationSource } from '@/types/services/locationSource';
import type { MachineMapViewProps } from '@/types/services/machineMapView';
import type { MachineSource } from '@/types/services/machineSource';
import type { Notifier } from '@/types/services/notifier';
import type { OperatingSystem } from '@/types/services/operatingSystem';
import type { PdfPrinter } from '@/types/services/pdfPrinter';
import type { PhotoReader } from '@/types/services/photoReader';
import type { ViewCapturer } from '@/types/services/viewCapturer';

/** Every device capability that the app uses. Each entry point builds one and passes it to AppRoot. */
export interface Services {
  camera: Camera;
  createId: () => string;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  display: Display;
  fileExchange: FileExchange;
  hapticFeedback: HapticFeedback;
  locationSource: LocationSource;
  MachineMapView: ComponentType<MachineMapViewProps>;
  machineSource: MachineSource;
  notifier: Notifier;
  operatingSystem: OperatingSystem;
  pdfPrinter: PdfPrinter;
  photoReader: PhotoReader;
  storage: KeyValueStorage;
  viewCapturer: ViewCapturer;
}
