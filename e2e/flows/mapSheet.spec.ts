import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

test.beforeEach(async ({ page, launchScenario, openTab }) => {
  await launchScenario('sample');
  // A marker on the WebGL canvas has no element to click, so this view exposes its callback.
  await page.evaluate(() => {
    window.kapselServices.MachineMapView = ({ onMarkerPress }) => {
      window.pressMarker = onMarkerPress;
    };
  });
  await openTab('Map');
  // The sheet is off the screen until its first layout.
  await expect(page.getByRole('button', { name: /^Lidl, 850/ })).toBeInViewport({ ratio: 1 });
});

test('dragging the header past the top expands the list', async ({ page }) => {
  await page.getByRole('heading', { name: 'Within 5 km' }).hover();

  await page.mouse.down();
  await page.mouse.move(100, 80, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Collapse the list' })).toBeVisible();
});

test('the half-open list scrolls to its last row', async ({ page }) => {
  await page.getByRole('button', { name: /^Lidl, 850/ }).hover();

  await page.mouse.wheel(0, 5000);

  await expect(page.getByRole('button', { name: /^Navigate to Aldi/ })).toBeInViewport({
    ratio: 1,
  });
});

test('a marker brings its row into view in a scrolled list', async ({ page }) => {
  await page.getByRole('button', { name: /^Navigate to Aldi/ }).scrollIntoViewIfNeeded();

  await page.evaluate(() => window.pressMarker('node/4'));

  await expect(page.getByRole('button', { name: /^Butelkomat/ })).toBeInViewport({ ratio: 0.9 });
});

test('the last row stays in view when pressing it collapses the list', async ({
  page,
  pressButton,
}) => {
  const lastRow = page.getByRole('button', { name: /^Aldi, 4/ });
  await pressButton('Expand the list');
  await page.getByRole('button', { name: 'Collapse the list' }).waitFor();

  await lastRow.click();

  await page.getByRole('button', { name: 'Expand the list' }).waitFor();
  await expect(lastRow).toBeInViewport({ ratio: 0.9 });
});
