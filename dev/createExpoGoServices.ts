import { createDevStorage } from '@/dev/createDevStorage';
import { FakeMapView } from '@/dev/fakes/FakeMapView';
import { createFakeNotifier } from '@/dev/fakes/fakeNotifier';
import { createFakePhotoReader } from '@/dev/fakes/fakePhotoReader';
import { getScenario } from '@/dev/scenarios';
import { createExpoSdkServices } from '@/services/createExpoSdkServices';
import type { Services } from '@/types/services/services';

/** The real adapters that Expo Go contains, with fakes for the native modules that it lacks. */
export async function createExpoGoServices(): Promise<Services> {
  const scenarioName = process.env.EXPO_PUBLIC_SCENARIO;
  const scenario = getScenario(scenarioName);
  return {
    ...createExpoSdkServices(),
    MachineMapView: FakeMapView,
    notifier: createFakeNotifier(scenario),
    photoReader: createFakePhotoReader(),
    storage: await createDevStorage(scenarioName),
  };
}
