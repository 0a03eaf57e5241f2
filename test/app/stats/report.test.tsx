import { screen, userEvent } from '@testing-library/react-native';

import { advanceClock } from '@/test/support/actions/systemEvents';
import { openTab, pressButton, selectOption } from '@/test/support/actions/userActions';
import { createRedemption } from '@/test/support/data/historyCoupons';
import { renderApp } from '@/test/support/renderApp';

const COUPONS = [
  createRedemption('2025-11-10', { networkId: 'aldi' }),
  createRedemption('2026-08-10', { networkId: 'netto' }),
];

async function openReportSheet() {
  const services = await renderApp({ coupons: COUPONS });
  await openTab('Settings');
  await pressButton(/PDF/);
  return services;
}

/** Leaves the next print pending and returns a function that completes it. */
function deferPrint(pdfPrinter) {
  let resolvePrint;
  pdfPrinter.printToFile.mockReturnValueOnce(new Promise((resolve) => (resolvePrint = resolve)));
  return async function completePrint() {
    resolvePrint('file:///cache/print.pdf');
    await advanceClock(0);
  };
}

test('shares the year of the latest redemption by default', async () => {
  const { fileExchange } = await openReportSheet();

  await pressButton('Create PDF');

  expect(fileExchange.sharedFiles).toEqual([
    {
      sourceUri: 'file:///cache/print.pdf',
      fileName: 'kapsel-report-2026.pdf',
      mimeType: 'application/pdf',
    },
  ]);
});

test('prints the chosen year', async () => {
  const { pdfPrinter } = await openReportSheet();

  await selectOption('2025');
  await pressButton('Create PDF');

  expect(pdfPrinter.printToFile.mock.lastCall[0].match(/Aldi|Netto/g)).toEqual(['Aldi']);
});

test('opens from Stats with the year selected there', async () => {
  const { fileExchange } = await renderApp({ coupons: COUPONS });
  await openTab('Stats');
  await selectOption('2025');

  await pressButton('PDF report');
  await pressButton('Create PDF');

  expect(fileExchange.sharedFiles).toMatchObject([{ fileName: 'kapsel-report-2025.pdf' }]);
});

test('closes after sharing', async () => {
  await openReportSheet();

  await pressButton('Create PDF');

  expect(screen.queryByRole('button', { name: /^Creat/ })).toBeNull();
});

test('shows progress and ignores a second press while printing', async () => {
  const { pdfPrinter } = await openReportSheet();
  deferPrint(pdfPrinter);

  await pressButton('Create PDF');
  // pressButton would call the onPress prop of ActionButton itself, which a touch cannot reach.
  await userEvent.press(screen.getByRole('button', { name: 'Creating PDF…', busy: true }));

  expect(pdfPrinter.printToFile).toHaveBeenCalledTimes(1);
});

test('shares nothing when the sheet is closed while printing', async () => {
  const { pdfPrinter, fileExchange } = await openReportSheet();
  const completePrint = deferPrint(pdfPrinter);
  await pressButton('Create PDF');

  await pressButton('Close');
  await completePrint();

  expect(fileExchange.sharedFiles).toEqual([]);
});

test('reports a print failure', async () => {
  const { pdfPrinter } = await openReportSheet();
  pdfPrinter.printToFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Create PDF');

  expect(screen.getByText(/^Couldn’t create the PDF/)).toBeOnTheScreen();
});

test('reports a share failure', async () => {
  const { fileExchange } = await openReportSheet();
  jest.spyOn(fileExchange, 'shareFile').mockRejectedValueOnce(new Error('ERR_SHARING_IN_PROGRESS'));

  await pressButton('Create PDF');

  expect(screen.getByText(/^Couldn’t share the PDF/)).toBeOnTheScreen();
});

test('a retry after a failure shares the report', async () => {
  const { pdfPrinter, fileExchange } = await openReportSheet();
  pdfPrinter.printToFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Create PDF');

  await pressButton('Create PDF');

  expect(fileExchange.sharedFiles).toHaveLength(1);
});
