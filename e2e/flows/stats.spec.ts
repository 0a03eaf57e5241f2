import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

test('scrolling the history reaches every redeemed coupon', async ({
  page,
  launchScenario,
  openTab,
}) => {
  await launchScenario('sample');
  await openTab('Stats');
  const countText = await page
    .getByLabel(/^Recovered/)
    .getByText(/coupons$/)
    .textContent();
  const rowLabels = new Set();

  async function scrollAndCountRows() {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 600);
    const labels = await page
      .getByLabel(/, \+\d/)
      .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
    labels.forEach((label) => rowLabels.add(label));
    return rowLabels.size;
  }

  await expect.poll(scrollAndCountRows).toBe(parseInt(countText));
});
