import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { createFakeHardware } from '@/dev/fakes/fakeHardware';
import { FakeMapView } from '@/dev/fakes/FakeMapView';
import { createFakeStorage } from '@/dev/fakes/fakeStorage';
import { writeRevision } from '@/store/persistence/revisionStorage';
import { serializeState } from '@/store/persistence/stateSerialization';
import { FakeDateTimeDialog } from '@/test/fakes/FakeDateTimeDialog';
import { createFakeFileExchange } from '@/test/fakes/fakeFileExchange';

/** Builds the fakes, with `coupons`, `settings` and `badges` already in the storage. */
export async function createTestServices({
  coupons = [],
  settings = {},
  badges = [],
  permissionStatus = 'granted',
  isOffline = false,
  languageCode = 'en',
} = {}) {
  const storage = createFakeStorage();
  await writeRevision(
    storage,
    serializeState({ coupons, settings: { ...DEFAULT_SETTINGS, ...settings }, badges }),
  );
  let createdIdCount = 0;

  return {
    ...createFakeHardware({ permissionStatus, isOffline }),
    createId: () => `created-${(createdIdCount += 1)}`,
    DateTimeDialog: FakeDateTimeDialog,
    fileExchange: createFakeFileExchange(),
    hapticFeedback: { signalSuccess: jest.fn(), signalSelection: jest.fn() },
    MachineMapView: FakeMapView,
    operatingSystem: {
      getLanguageCodes: jest.fn(() => [languageCode]),
      hideSplashScreen: jest.fn(),
      setWindowBackgroundColor: jest.fn(async () => undefined),
      openAppSettings: jest.fn(async () => undefined),
      openNavigationApp: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    pdfPrinter: { printToFile: jest.fn(async () => 'file:///cache/print.pdf') },
    storage,
    viewCapturer: { capturePng: jest.fn(async () => 'file:///cache/capture.png') },
  };
}
