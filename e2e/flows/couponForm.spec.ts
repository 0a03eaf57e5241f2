import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('scrolls to the first error on each Save', async ({ page, launchScenario, pressButton }) => {
  await launchScenario('empty');
  await pressButton('Add coupon');
  await pressButton('Manual');
  await page.getByRole('textbox', { name: 'Code' }).fill('2000000003505');
  await page.getByRole('textbox', { name: 'Note' }).fill('Cans');

  await pressButton('Save');
  await expect(page.getByText('Choose a store')).toBeInViewport();

  await page.getByRole('radio', { name: 'Lidl' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('3,5');
  await pressButton('Save');
  await expect(page.getByText(/check digit/)).toBeInViewport();
});

test('fills the form from a code typed digit by digit', async ({
  page,
  launchScenario,
  pressButton,
}) => {
  await launchScenario('empty');
  await pressButton('Add coupon');
  await pressButton('Manual');

  await page.getByRole('textbox', { name: 'Code' }).pressSequentially('201002602007000000000001');
  await pressButton('Save');

  await expect(page.getByRole('button', { name: /^Lidl, 9.60\szł, 30 days/ })).toBeVisible();
});
