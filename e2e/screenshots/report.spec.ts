import { test } from '@/e2e/support/fixtures';

test('captures the report sheet', async ({
  page,
  t,
  launchScenario,
  openTab,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('extreme');
  await openTab('Stats');
  await pressButton(t('report.title'));
  await saveScreenshot('report-sheet');

  await page.evaluate(() => {
    window.kapselServices.pdfPrinter.printToFile = () =>
      new Promise((_, reject) => (window.rejectPrint = reject));
  });
  await pressButton(t('report.create'));
  await saveScreenshot('report-progress');

  await page.evaluate(() => window.rejectPrint(new Error('ENOSPC')));
  await saveScreenshot('report-failure');
});
