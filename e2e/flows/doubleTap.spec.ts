import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { openWalletCoupon } from '@/e2e/support/openWalletCoupon';

test.beforeEach(async ({ page, launchScenario }) => {
  await launchScenario('sample');
  await openWalletCoupon(page, 'Żabka');
});

test('a double tap on Show at till does not redeem the coupon', async ({ page }) => {
  await page.getByRole('button', { name: 'Show at till' }).dblclick();

  await expect(page.getByRole('button', { name: 'Redeemed?' })).toBeVisible();
});

test('a double tap on Done does not undo the redemption', async ({ page, pressButton }) => {
  await pressButton('Show at till');
  await pressButton('Redeemed?');

  await page.getByRole('button', { name: 'Done' }).dblclick();

  await page.getByRole('button', { name: 'Edit' }).waitFor();
  await expect(page.getByRole('button', { name: 'Undo redeem' })).toBeVisible();
});
