import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { buildReportHtml } from '@/domain/report/reportHtml';
import { test } from '@/e2e/support/fixtures';
import { createRedemptions } from '@/test/support/data/historyCoupons';
import { PDF_PAGE } from '@/types/services/pdfPrinter';

// Chromium prints 4/3 CSS pixels per point, so WebKit has the smaller printable area.
const WEBKIT_PIXELS_PER_POINT = 1.25;

function getPrintablePixels(pagePoints) {
  return Math.floor((pagePoints - 2 * PDF_PAGE.margin) * WEBKIT_PIXELS_PER_POINT);
}

for (const language of ['pl', 'en']) {
  test(`every page of the ${language} report fits the printable area of WebKit`, async ({
    page,
  }) => {
    const coupons = createRedemptions(500, '2026-05-12').map((coupon) => ({
      ...coupon,
      networkId: 'other',
      customStore: 'W'.repeat(40),
      amountGrosze: 99_999,
      notes: 'Line\n'.repeat(100),
    }));
    const width = getPrintablePixels(PDF_PAGE.width);
    const height = getPrintablePixels(PDF_PAGE.height);
    await page.setViewportSize({ width, height });

    await page.setContent(
      buildReportHtml({
        coupons,
        year: 2026,
        rates: DEFAULT_SETTINGS,
        today: '2027-01-09',
        language,
      }),
    );

    const sizes = await page
      .locator('.page')
      .evaluateAll((sections) =>
        sections.map(({ scrollWidth, scrollHeight }) => ({ scrollWidth, scrollHeight })),
      );
    expect(sizes).toHaveLength(21);
    expect(sizes.filter((size) => size.scrollWidth > width || size.scrollHeight > height)).toEqual(
      [],
    );
  });
}

test('Stats exports the report as a PDF file', async ({
  page,
  launchScenario,
  openTab,
  pressButton,
}, testInfo) => {
  await launchScenario('sample');
  await openTab('Stats');
  await pressButton('PDF report');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton('Create PDF')]);

  const filePath = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  expect(await readFile(filePath, 'latin1')).toMatch(/^%PDF-/);
});
