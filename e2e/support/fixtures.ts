import { test as baseTest } from '@playwright/test';

import { scaleRenderedText } from '@/e2e/support/scaleRenderedText';
import { getTranslator } from '@/locales/i18n';

const LAUNCH_TIMEOUT_MS = 90_000;
const ANIMATION_DURATION_MS = 800;

export const test = baseTest.extend({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [1, { option: true }],

  page: async ({ page, safeAreaInsets }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Disconnects Fast Refresh, so that editing a file does not reload a running test.
    await page.routeWebSocket(/./, () => undefined);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    await provideFixture(page);

    baseTest.expect(pageErrors).toEqual([]);
  },

  t: ({ locale }, provideFixture) => provideFixture(getTranslator(locale)),

  /** Without `scenarioName`, the app uses the browser's persistent storage. */
  launchScenario: ({ page }, provideFixture) =>
    provideFixture(async (scenarioName) => {
      await page.goto(scenarioName ? `/?scenario=${scenarioName}` : '/');
      await page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    }),

  /** A sheet is last in the document, so its button wins over one of the same name behind it. */
  pressButton: ({ page }, provideFixture) =>
    provideFixture((name) => page.getByRole('button', { name, exact: true }).last().click()),

  openTab: ({ page, t }, provideFixture) =>
    provideFixture((tabName) =>
      page.getByRole('tab', { name: t(`common.tabs.${tabName}`) }).click(),
    ),

  saveScreenshot: ({ page, fontScale }, provideFixture, { project }) =>
    provideFixture(async (fileName) => {
      if (fontScale !== 1) {
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.evaluate(scaleRenderedText, fontScale);
      }
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `output/${project.name}/${fileName}.png` });
    }),
});
