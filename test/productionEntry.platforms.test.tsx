import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { asyncKeyValueStorage } from '@/services/system/asyncKeyValueStorage';
import { writeRevision } from '@/store/persistence/revisionStorage';
import { serializeState } from '@/store/persistence/stateSerialization';
import { advanceClock, installSystemEventSpies } from '@/test/support/actions/systemEvents';
import { createCoupon } from '@/test/support/data/createCoupon';
import {
  notifeeNativeModule,
  resetNotifeeNativeModule,
} from '@/test/support/setup/notifeeNativeModule';

// Every adapter is real. These are the native modules that the shared setup does not replace.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return {
    ...registry,
    getEnforcing: (name) =>
      /^(MLRN|RNQrGenerator|RNC\w+Picker)/.test(name) ? {} : registry.getEnforcing(name),
  };
});
jest.mock('expo-text-extractor', () => ({}));

function loadRootComponent() {
  jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const [, getComponent] = AppRegistry.registerComponent.mock.lastCall;
  return getComponent();
}

async function launchProductionEntry(coupons = []) {
  if (coupons.length > 0) {
    const state = serializeState({ coupons, settings: DEFAULT_SETTINGS, badges: [] });
    await writeRevision(asyncKeyValueStorage, state);
  }
  const RootComponent = loadRootComponent();
  render(<RootComponent />);
  await advanceClock(0);
}

beforeEach(async () => {
  installSystemEventSpies();
  resetNotifeeNativeModule();
  await AsyncStorage.clear();
});

test('shows the Wallet at the first launch', async () => {
  await launchProductionEntry();

  expect(screen.getByRole('heading', { name: 'Wallet' })).toBeOnTheScreen();
});

test('lists the coupon stored in AsyncStorage', async () => {
  await launchProductionEntry([createCoupon()]);

  expect(screen.getByRole('button', { name: /^Lidl, 3\.50/ })).toBeOnTheScreen();
});

test('schedules the reminders of the stored coupon through Notifee', async () => {
  await launchProductionEntry([createCoupon({ expiryDate: '2027-02-08' })]);

  const triggerDays = notifeeNativeModule.createTriggerNotification.mock.calls.map(
    ([, { timestamp }]) => new Date(timestamp).getDate(),
  );
  expect(triggerDays).toEqual([1, 6, 7]);
});

test('opens the coupon of the notification that launched the app', async () => {
  const coupon = createCoupon();
  const notification = { id: 'reminder', data: { couponId: coupon.id } };
  notifeeNativeModule.getInitialNotification.mockResolvedValue({ notification });

  await launchProductionEntry([coupon]);

  expect(screen.getByRole('button', { name: 'Show at till' })).toBeOnTheScreen();
});
