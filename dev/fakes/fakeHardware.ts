import { createFakeCamera } from '@/dev/fakes/fakeCamera';
import { createFakeDisplay } from '@/dev/fakes/fakeDisplay';
import { createFakeLocationSource } from '@/dev/fakes/fakeLocationSource';
import { createFakeNotifier } from '@/dev/fakes/fakeNotifier';
import { createFakePhotoReader } from '@/dev/fakes/fakePhotoReader';
import type { DeviceConditions } from '@/dev/scenarios';
import { createFakeMachineSource } from '@/test/fakes/fakeMachineSource';

/** The fakes shared by the browser and the tests. */
export function createFakeHardware(conditions: DeviceConditions) {
  return {
    camera: createFakeCamera(conditions),
    display: createFakeDisplay(),
    hapticFeedback: { signalSuccess: () => undefined, signalSelection: () => undefined },
    locationSource: createFakeLocationSource(conditions),
    machineSource: createFakeMachineSource(conditions),
    notifier: createFakeNotifier(conditions),
    photoReader: createFakePhotoReader(),
  };
}
