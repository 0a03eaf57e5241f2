// Test workers inherit the time zone, so expected local times are the same on every machine.
process.env.TZ = 'Europe/Warsaw';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@maplibre',
  '@notifee',
  'rn-qr-generator',
  'immer',
  'nanoid',
  '@reduxjs/toolkit',
  'react-redux',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/output'],
};

const nativeConfig = {
  ...sharedConfig,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/setup/setupPropertyTests.ts',
    '<rootDir>/test/support/setup/setupNativeTests.ts',
    '<rootDir>/test/support/setup/notifeeNativeModule.ts',
  ],
  transform: { '\\.(pmtiles|pbf)$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
};

module.exports = {
  // The first test of a run also transforms React Native when the cache is cold.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup/setupPropertyTests.ts'],
      transformIgnorePatterns: ['/node_modules/(?!nanoid|pbf|@mapbox)'],
    },
    {
      ...nativeConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/test/**/*.test.tsx', '!**/*.android.test.tsx'],
    },
    {
      ...nativeConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/**/*.{android,platforms}.test.tsx'],
    },
  ],
};
