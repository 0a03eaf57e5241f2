import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { openWalletCoupon } from '@/e2e/support/openWalletCoupon';
import { getSampleBarcode, SAMPLE_CARD_LABELS } from '@/e2e/support/sampleBarcodes';
import { startLeftSwipe } from '@/e2e/support/swipeLeft';
import { decodeBarcodes } from '@/scripts/decodeBarcodes';

const LIDL_LABEL = 'Lidl, 3.50';

function expectScreenshotToDecodeAs(page, expectedBarcodes) {
  return expect.poll(async () => decodeBarcodes(await page.screenshot())).toEqual(expectedBarcodes);
}

test.use({ colorScheme: 'dark' });

for (const { width, height, deviceScaleFactor, safeAreaInsets } of [
  { width: 320, height: 568, deviceScaleFactor: 2, safeAreaInsets: { top: 20, bottom: 0 } },
  { width: 430, height: 932, deviceScaleFactor: 3, safeAreaInsets: { top: 59, bottom: 34 } },
]) {
  test.describe(`Till view in dark mode at ${width} dp`, () => {
    test.use({ viewport: { width, height }, deviceScaleFactor, safeAreaInsets });

    test('the screenshot of each sample coupon decodes', async ({
      page,
      launchScenario,
      pressButton,
    }) => {
      await launchScenario('sample');

      for (const cardLabel of SAMPLE_CARD_LABELS) {
        await openWalletCoupon(page, cardLabel);
        await pressButton('Show at till');
        await page.getByRole('button', { name: 'Redeemed?' }).waitFor();
        await expectScreenshotToDecodeAs(page, [getSampleBarcode(cardLabel)]);
        await pressButton('Close');
        await pressButton('Back');
      }
    });
  });
}

test.describe('Till view at a fractional pixel ratio', () => {
  test.use({ viewport: { width: 412, height: 915 }, deviceScaleFactor: 2.625 });

  test.beforeEach(async ({ page, launchScenario, pressButton }) => {
    await launchScenario('sample');
    await openWalletCoupon(page, LIDL_LABEL);
    await pressButton('Show at till');
  });

  test('a narrow vertical code without FNC1 decodes', async ({ page, pressButton }) => {
    for (const optionName of [
      'Make the code narrower',
      'Show the code vertically',
      'Turn FNC1 off',
    ]) {
      await pressButton('Till can’t read the code?');
      await pressButton(optionName);
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }

    await expectScreenshotToDecodeAs(page, [
      { ...getSampleBarcode(LIDL_LABEL), hasLeadingFnc1: false },
    ]);
  });

  test('a left swipe shows only the code of the next coupon', async ({ page }) => {
    await startLeftSwipe(page.getByRole('img', { name: 'Code to scan' }), 120);
    await page.mouse.up();

    await expectScreenshotToDecodeAs(page, [getSampleBarcode('Lidl, 14.50')]);
  });
});
