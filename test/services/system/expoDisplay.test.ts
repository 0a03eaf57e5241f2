import * as Brightness from 'expo-brightness';
import * as KeepAwake from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createExpoDisplay } from '@/services/system/expoDisplay';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let screenBrightness;

function createDisplay(platformName) {
  Platform.OS = platformName;
  return createExpoDisplay();
}

beforeEach(() => {
  jest.resetAllMocks();
  screenBrightness = 0.3;
  Brightness.getBrightnessAsync.mockImplementation(async () => screenBrightness);
  // The native setter runs on the main queue, so it can complete after a later call of the getter.
  Brightness.setBrightnessAsync.mockImplementation(async (brightness) => {
    await new Promise(setImmediate);
    screenBrightness = brightness;
  });
});

describe('iOS', () => {
  test('restores the first level after repeated maximize calls', async () => {
    const display = createDisplay('ios');
    await display.maximizeBrightness();
    await display.maximizeBrightness();

    await display.restoreBrightness();

    expect(screenBrightness).toBe(0.3);
  });

  test('restores the previous level after a fast close and reopen', async () => {
    const display = createDisplay('ios');
    await display.maximizeBrightness();
    await Promise.all([display.restoreBrightness(), display.maximizeBrightness()]);

    await display.restoreBrightness();

    expect(screenBrightness).toBe(0.3);
  });

  test('restores a level that the user set between two uses', async () => {
    const display = createDisplay('ios');
    await display.maximizeBrightness();
    await display.restoreBrightness();
    screenBrightness = 0.6;

    await display.maximizeBrightness();
    await display.restoreBrightness();

    expect(screenBrightness).toBe(0.6);
  });

  test('sets no level when the brightness is not maximized', async () => {
    await createDisplay('ios').restoreBrightness();

    expect(Brightness.setBrightnessAsync).not.toHaveBeenCalled();
  });
});

test('Android removes the window override and does not set the previous level', async () => {
  const display = createDisplay('android');
  await display.maximizeBrightness();

  await display.restoreBrightness();

  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
  expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[1]]);
});

describe.each(['ios', 'android'])('%s', (platformName) => {
  test('sets the maximum brightness', async () => {
    await createDisplay(platformName).maximizeBrightness();

    expect(screenBrightness).toBe(1);
  });

  test('continues after a native call rejects', async () => {
    const display = createDisplay(platformName);
    Brightness.setBrightnessAsync.mockRejectedValueOnce(new Error('No current activity'));
    await display.maximizeBrightness();

    await display.maximizeBrightness();

    expect(screenBrightness).toBe(1);
  });

  test('deactivates the keep-awake tag that it activated', async () => {
    const display = createDisplay(platformName);

    await display.setKeepAwake(true);
    await display.setKeepAwake(false);

    expect(KeepAwake.activateKeepAwakeAsync.mock.calls).toEqual([['till']]);
    expect(KeepAwake.deactivateKeepAwake.mock.calls).toEqual([['till']]);
  });
});
