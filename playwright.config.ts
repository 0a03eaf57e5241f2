import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './scripts/chromium';

const DEV_SERVER_URL = 'http://localhost:8081';

const PHONES = {
  320: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
  390: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
};

const SCREENSHOT_VARIANTS = [
  { locale: 'pl', colorScheme: 'light', width: 390, fontScale: 1 },
  { locale: 'pl', colorScheme: 'dark', width: 320, fontScale: 1 },
  { locale: 'en', colorScheme: 'dark', width: 390, fontScale: 1 },
  { locale: 'en', colorScheme: 'light', width: 320, fontScale: 1 },
  { locale: 'pl', colorScheme: 'light', width: 390, fontScale: 2 },
] as const;

interface PhoneOptions {
  safeAreaInsets: { top: number; bottom: number };
  fontScale: number;
}

export default defineConfig<PhoneOptions>({
  outputDir: 'output/playwright',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: DEV_SERVER_URL,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    timezoneId: 'Europe/Warsaw',
    deviceScaleFactor: 2,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { locale: 'en', ...PHONES[390] } },
    ...SCREENSHOT_VARIANTS.map(({ locale, colorScheme, width, fontScale }) => ({
      name: `screenshots-${locale}-${colorScheme}-${fontScale === 1 ? width : 'large-text'}`,
      testDir: 'e2e/screenshots',
      use: { locale, colorScheme, fontScale, ...PHONES[width] },
    })),
  ],
  webServer: {
    command: 'npm run dev -- --localhost',
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    url: `${DEV_SERVER_URL}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
