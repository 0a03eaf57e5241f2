import { execSync } from 'node:child_process';

import { PALETTES } from '@/constants/palettes';
import englishStrings from '@/locales/native/en.json';
import polishStrings from '@/locales/native/pl.json';

function runJsonCommand(command) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(execSync(`npx --no -- ${command} --json`, { env, encoding: 'utf8' }));
}

const { android, ios } = runJsonCommand('expo config --type introspect')._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const appTheme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function getGradleProperty(name) {
  return android.gradleProperties.find(({ key }) => key === name).value;
}

function getResourceValue(resources, name) {
  return resources.find(({ $ }) => $.name === name)._;
}

test('requests only the documented Android permissions', () => {
  expect(listPermissions({ isRemoved: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('blocks the unused Android permissions that libraries add', () => {
  expect(listPermissions({ isRemoved: true })).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
    'WRITE_SETTINGS',
  ]);
});

test('excludes the coupons from Android cloud backup', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test("removes ML Kit's metrics transport", () => {
  expect(application.service).toContainEqual({
    $: {
      'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'tools:node': 'remove',
    },
  });
});

test('raises the AsyncStorage limit to 128 MB', () => {
  expect(getGradleProperty('AsyncStorage_db_size_in_MB')).toBe('128');
});

test("adds Notifee's local Maven repository", () => {
  expect(getGradleProperty('android.extraMavenRepos')).toContain(
    '@notifee/react-native/android/libs',
  );
});

test("disables Android's Force Dark, which inverts barcodes", () => {
  expect(getResourceValue(appTheme.item, 'android:forceDarkAllowed')).toBe('false');
});

test.each([
  ['light', android.colors],
  ['dark', android.colorsNight],
])("applies the %s accent colour to Android's own controls", (colorScheme, { resources }) => {
  const colorName = getResourceValue(appTheme.item, 'colorAccent').replace('@color/', '');

  expect(getResourceValue(resources.color, colorName)).toBe(PALETTES[colorScheme].accent);
});

test("declares the usage description that the share sheet's Save Image requires", () => {
  expect(ios.infoPlist.NSPhotoLibraryAddUsageDescription).toEqual(expect.any(String));
});

// expo-location always links Core Motion.
test('declares the motion usage description that App Store Connect requires', () => {
  expect(ios.infoPlist.NSMotionUsageDescription).toEqual(expect.any(String));
});

test('declares exactly the iOS usage descriptions of the English locale', () => {
  const usageEntries = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(usageEntries)).toEqual(englishStrings.ios);
});

test('translates every iOS usage description into Polish', () => {
  expect(Object.keys(polishStrings.ios)).toEqual(Object.keys(englishStrings.ios));
});

test("points MapLibre's default tile server at a non-HTTP scheme", () => {
  expect(ios.infoPlist.MLNTileServerBaseURL).toMatch(/^(?!http)[\w-]+:/);
});

test.each([
  ['android', ['@react-native-ml-kit/text-recognition']],
  ['ios', ['expo-text-extractor', 'rn-qr-generator']],
])('links on %s only the photo readers %j', (platform, expectedPackages) => {
  const { modules } = runJsonCommand(
    `expo-modules-autolinking resolve --platform ${platform === 'ios' ? 'apple' : platform}`,
  );
  const { dependencies } = runJsonCommand(
    `expo-modules-autolinking react-native-config --platform ${platform}`,
  );
  const linkedPackages = [
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(dependencies),
  ];

  expect(linkedPackages.filter((name) => /ml-kit|text-extractor|qr-generator/.test(name))).toEqual(
    expectedPackages,
  );
});
