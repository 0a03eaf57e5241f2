import { fireEvent, screen } from '@testing-library/react-native';

import { renderSettings } from '@/test/support/actions/settingsActions';
import { pressButton } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';

const EXPORT_BUTTON = 'Export JSON backup';

async function exportFile(options) {
  const { fileExchange } = await renderSettings(options);
  await pressButton(EXPORT_BUTTON);
  return fileExchange.sharedFiles[0];
}

test('shares a JSON file named after the current day', async () => {
  expect(await exportFile()).toMatchObject({
    fileName: 'kapsel-backup-2027-01-09.json',
    mimeType: 'application/json',
  });
});

test('omits the last map centre', async () => {
  const { text } = await exportFile({ settings: { lastMapCenter: { lat: 50.06, lon: 19.94 } } });

  expect(JSON.parse(text).settings.lastMapCenter).toBeNull();
});

test('lists a locked badge with its title and rule', async () => {
  const { text } = await exportFile();

  expect(JSON.parse(text).badges[0]).toMatchObject({
    id: 'firstCoupon',
    title: 'First coupon',
    rule: 'Redeem your first coupon.',
    unlockedAt: null,
  });
});

test('names the invalid coupon in place of writing a file that the import would reject', async () => {
  const file = await exportFile({ coupons: [createCoupon({ notes: 'x'.repeat(501) })] });

  expect(file).toBeUndefined();
  expect(screen.getByText(/^Edit the Lidl coupon of 3.50 zł.*500 characters/)).toBeOnTheScreen();
});

test('exports once for a double tap', async () => {
  const { fileExchange } = await renderSettings();

  fireEvent.press(screen.getByRole('button', { name: EXPORT_BUTTON }));
  await pressButton(EXPORT_BUTTON);

  expect(fileExchange.sharedFiles).toHaveLength(1);
});

test('shows progress while the export is pending', async () => {
  const { fileExchange } = await renderSettings();
  jest.spyOn(fileExchange, 'shareTextFile').mockReturnValue(new Promise(() => undefined));

  await pressButton(EXPORT_BUTTON);

  expect(screen.getByRole('button', { name: EXPORT_BUTTON })).toBeBusy();
});

test('claims no success, because a cancelled share sheet also resolves', async () => {
  await renderSettings();
  const textCount = screen.getAllByText(/./).length;

  await pressButton(EXPORT_BUTTON);

  expect(screen.getAllByText(/./).length).toBe(textCount);
});

test('reports a file that cannot be written', async () => {
  const { fileExchange } = await renderSettings();
  jest.spyOn(fileExchange, 'shareTextFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton(EXPORT_BUTTON);

  expect(screen.getByText(/^The file couldn’t be prepared/)).toBeOnTheScreen();
});
