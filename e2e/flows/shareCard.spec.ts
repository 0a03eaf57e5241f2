import { expect } from '@playwright/test';
import sharp from 'sharp';

import { test } from '@/e2e/support/fixtures';
import { openWalletCoupon } from '@/e2e/support/openWalletCoupon';
import { getSampleBarcode, SAMPLE_CARD_LABELS } from '@/e2e/support/sampleBarcodes';
import { decodeBarcodes } from '@/scripts/decodeBarcodes';

async function downloadShareCard(page, pressButton, cardLabel) {
  await openWalletCoupon(page, cardLabel);
  await pressButton('Share card');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton('Send')]);
  await pressButton('Back');
  await pressButton('Back');
  return sharp(await download.path());
}

for (const deviceScaleFactor of [2.625, 3]) {
  test.describe(`at a pixel ratio of ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('the shared image is a PNG of 1080×1350', async ({
      page,
      launchScenario,
      pressButton,
    }) => {
      await launchScenario('sample');

      const image = await downloadShareCard(page, pressButton, 'Biedronka');

      expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
    });
  });
}

test('the shared barcode decodes at a width of 800 and JPEG quality 60', async ({
  page,
  launchScenario,
  pressButton,
}) => {
  await launchScenario('sample');

  for (const cardLabel of SAMPLE_CARD_LABELS) {
    const image = await downloadShareCard(page, pressButton, cardLabel);
    const jpegBytes = await image.resize({ width: 800 }).jpeg({ quality: 60 }).toBuffer();

    expect(await decodeBarcodes(jpegBytes)).toEqual([getSampleBarcode(cardLabel)]);
  }
});
