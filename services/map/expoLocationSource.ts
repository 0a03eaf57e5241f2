import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { runWithTimeout } from '@/services/map/runWithTimeout';
import { convertPermissionResponse } from '@/services/system/expoPermission';
import type { LocationSource, PositionResult } from '@/types/services/locationSource';

// expo-location has no timeout option, and its requests can hang.
const POSITION_TIMEOUT_MS = 10_000;

const MAX_LAST_POSITION_AGE_MS = 120_000;

async function readPosition(): Promise<PositionResult> {
  if (!(await hasServicesEnabledAsync())) return { status: 'disabled' };
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_LAST_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      // Closing this Android dialog resumes the app, which would request it again.
      mayShowUserSettingsDialog: false,
    }));
  return { status: 'found', position: { lat: coords.latitude, lon: coords.longitude } };
}

export const expoLocationSource: LocationSource = {
  getPermissionStatus: async () => convertPermissionResponse(await getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertPermissionResponse(await requestForegroundPermissionsAsync()),

  async getPosition() {
    try {
      return await runWithTimeout(readPosition, POSITION_TIMEOUT_MS);
    } catch {
      return { status: 'unavailable' };
    }
  },
};
