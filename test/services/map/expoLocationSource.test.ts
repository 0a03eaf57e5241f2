import * as Location from 'expo-location';

import { expoLocationSource } from '@/services/map/expoLocationSource';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const NATIVE_LOCATION = {
  coords: { latitude: 50.06, longitude: 19.94, accuracy: 30 },
  timestamp: 1,
};
const FOUND_RESULT = { status: 'found', position: { lat: 50.06, lon: 19.94 } };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('requests no position while location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await expoLocationSource.getPosition()).toEqual({ status: 'disabled' });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('uses a last known position of the past two minutes', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(NATIVE_LOCATION);

  expect(await expoLocationSource.getPosition()).toEqual(FOUND_RESULT);
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 120_000 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('otherwise requests Balanced accuracy without the Android settings dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(NATIVE_LOCATION);

  expect(await expoLocationSource.getPosition()).toEqual(FOUND_RESULT);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
});

test.each(['getLastKnownPositionAsync', 'getCurrentPositionAsync'])(
  'times out after 10 seconds when %s hangs',
  async (functionName) => {
    Location[functionName].mockReturnValue(new Promise(() => undefined));
    const resultPromise = expoLocationSource.getPosition();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await resultPromise).toEqual({ status: 'unavailable' });
  },
);

test('reports a native error as unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await expoLocationSource.getPosition()).toEqual({ status: 'unavailable' });
});

test('reads the permission without a prompt', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await expoLocationSource.getPermissionStatus()).toBe('undetermined');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the answer to the foreground permission prompt', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });

  expect(await expoLocationSource.requestPermission()).toBe('denied');
});
