import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { openWalletCoupon } from '@/e2e/support/openWalletCoupon';
import { startLeftSwipe } from '@/e2e/support/swipeLeft';
import { decodeBarcodes } from '@/scripts/decodeBarcodes';

const LIDL_BARCODE = { code: '201002602007000000000001', format: 'CODE128', hasLeadingFnc1: true };

test('a scanned voucher is saved, shown at the till and redeemed', async ({
  page,
  launchScenario,
  openTab,
  pressButton,
}) => {
  await launchScenario('empty');

  await pressButton('Scan');
  await pressButton('Lidl');
  await pressButton('Save');
  await openWalletCoupon(page, 'Lidl, 9.60');
  await pressButton('Show at till');
  await page.getByRole('heading', { name: 'At the till' }).waitFor();
  await expect.poll(async () => decodeBarcodes(await page.screenshot())).toEqual([LIDL_BARCODE]);
  await pressButton('Redeemed?');
  await pressButton('Done');
  await pressButton('Back');

  await expect(page.getByRole('heading', { name: 'No active coupons' })).toBeVisible();
  await openTab('Stats');
  await expect(page.getByLabel(/^Recovered 9.60\szł, 1 coupon$/)).toBeVisible();
});

test('Undo restores a coupon that a swipe deleted', async ({
  page,
  launchScenario,
  pressButton,
}) => {
  const card = page.getByRole('button', { name: /^Żabka, 6.00/ });
  await launchScenario('sample');

  await startLeftSwipe(card, 160);
  await page.mouse.up();
  await expect(page.getByText(/^5 coupons/)).toBeVisible();
  await pressButton('Undo');

  await expect(card).toBeVisible();
});

test('a saved coupon survives a reload', async ({ page, launchScenario, pressButton }) => {
  const card = page.getByRole('button', { name: /^Lidl, 9.60/ });
  await launchScenario();
  await pressButton('Add coupon');
  await pressButton('Scan');
  await pressButton('Lidl');
  await pressButton('Save');
  await card.waitFor();

  await page.reload();

  await expect(card).toBeVisible();
});
