import { expoCamera } from '@/services/capture/expoCamera';
import { createExpoFileExchange } from '@/services/files/expoFileExchange';
import { expoPdfPrinter } from '@/services/files/expoPdfPrinter';
import { viewShotCapturer } from '@/services/files/viewShotCapturer';
import { expoLocationSource } from '@/services/map/expoLocationSource';
import { createOverpassMachineSource } from '@/services/map/overpassMachineSource';
import { asyncKeyValueStorage } from '@/services/system/asyncKeyValueStorage';
import { createRandomId } from '@/services/system/createRandomId';
import { deviceOperatingSystem } from '@/services/system/deviceOperatingSystem';
import { createExpoDisplay } from '@/services/system/expoDisplay';
import { expoHapticFeedback } from '@/services/system/expoHapticFeedback';
import { NativeDateTimeDialog } from '@/services/system/NativeDateTimeDialog';
import type { Services } from '@/types/services/services';

/** The adapters whose native modules are part of the Expo SDK. */
export function createExpoSdkServices(): Omit<
  Services,
  'MachineMapView' | 'notifier' | 'photoReader'
> {
  return {
    camera: expoCamera,
    createId: createRandomId,
    DateTimeDialog: NativeDateTimeDialog,
    display: createExpoDisplay(),
    fileExchange: createExpoFileExchange(),
    hapticFeedback: expoHapticFeedback,
    locationSource: expoLocationSource,
    machineSource: createOverpassMachineSource(),
    operatingSystem: deviceOperatingSystem,
    pdfPrinter: expoPdfPrinter,
    storage: asyncKeyValueStorage,
    viewCapturer: viewShotCapturer,
  };
}
