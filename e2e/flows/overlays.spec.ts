import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

test('closes an open sheet when a reminder is pressed', async ({
  page,
  launchScenario,
  pressButton,
}) => {
  await launchScenario('empty');
  await pressButton('Add coupon');
  await page.getByRole('button', { name: 'Manual' }).hover();

  await page.evaluate(() => window.kapselServices.notifier.pressReminder(null));

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('reopens a sheet that its backdrop closed', async ({ page, launchScenario, pressButton }) => {
  await launchScenario('empty');
  await pressButton('Add coupon');
  await page.getByRole('button', { name: 'Manual' }).hover();
  await page.mouse.click(100, 100);
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await pressButton('Add coupon');

  await expect(page.getByRole('button', { name: 'Manual' })).toBeInViewport();
});

test('passes touches through a toast without an action', async ({ page, t, launchScenario }) => {
  await launchScenario('empty');

  await page.evaluate(() => window.kapselServices.notifier.pressReminder('deleted-coupon'));

  await expect(page.getByText(t('reminders.couponMissing'))).toHaveCSS('pointer-events', 'none');
});
