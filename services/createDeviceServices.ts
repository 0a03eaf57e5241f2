import { devicePhotoReader } from '@/services/capture/devicePhotoReader';
import { createExpoSdkServices } from '@/services/createExpoSdkServices';
import { MapLibreMapView } from '@/services/map/MapLibreMapView';
import { createNotifeeNotifier } from '@/services/system/notifeeNotifier';
import type { Services } from '@/types/services/services';

export function createDeviceServices(): Services {
  return {
    ...createExpoSdkServices(),
    MachineMapView: MapLibreMapView,
    notifier: createNotifeeNotifier(),
    photoReader: devicePhotoReader,
  };
}
