import { createFakePermissionGate, type FakePermissionGate } from '@/dev/fakes/fakePermissionGate';
import type { DeviceConditions } from '@/dev/scenarios';
import type { LocationSource, PositionResult } from '@/types/services/locationSource';

const KRAKOW_MAIN_SQUARE = { lat: 50.061_683, lon: 19.937_349 };

interface FakeLocationSource extends LocationSource, FakePermissionGate {
  /** Mutable. */
  positionResult: PositionResult;
}

export function createFakeLocationSource({
  permissionStatus,
}: DeviceConditions): FakeLocationSource {
  const locationSource: FakeLocationSource = {
    ...createFakePermissionGate(permissionStatus),
    positionResult: { status: 'found', position: KRAKOW_MAIN_SQUARE },
    getPosition: async () => locationSource.positionResult,
  };
  return locationSource;
}
