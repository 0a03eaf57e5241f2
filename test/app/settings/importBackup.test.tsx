import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/backupLimits';
import { pickBackupFile, renderSettings } from '@/test/support/actions/settingsActions';
import { pressButton } from '@/test/support/actions/userActions';
import { persistedStateArbitrary } from '@/test/support/data/backupArbitraries';
import { createBackupText } from '@/test/support/data/backupFiles';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';
import { readStoredState } from '@/test/support/readStoredState';

const LATER = '2027-01-09T10:00:00.000Z';

const rejectedTextArbitrary = persistedStateArbitrary.chain((state) =>
  fc.constantFrom(
    createBackupText(state).slice(0, -1),
    createBackupText({ ...state, schemaVersion: 2 }),
    createBackupText({ ...state, settings: { ...state.settings, reminderHour: 24 } }),
    createBackupText({ ...state, coupons: [...state.coupons, createCoupon({ amountGrosze: 0 })] }),
  ),
);

async function previewImport(localCoupons, importedCoupons) {
  const services = await renderSettings({ coupons: localCoupons });
  await pickBackupFile(services, createBackupText({ coupons: importedCoupons }));
  return services;
}

test('previews the date and the coupon count of the file', async () => {
  await previewImport([], [createCoupon(), createCoupon()]);

  expect(screen.getByText('2 coupons')).toBeOnTheScreen();
  expect(screen.getByText('Backup from 08.01.2027, 20:45')).toBeOnTheScreen();
});

test('previews what Replace would remove', async () => {
  const coupon = createCoupon();

  await previewImport(
    [{ ...coupon, updatedAt: LATER }, createCoupon({ amountGrosze: 1200 }), createRedeemedCoupon()],
    [coupon],
  );

  expect(screen.getByText(/^It removes/)).toHaveTextContent(
    'It removes 2 coupons that aren’t in the backup. That includes 12.00 zł you can still spend. Newer changes to 1 coupon will be lost.',
  );
});

test('changes nothing when the preview is closed', async () => {
  const { storage } = await previewImport([], [createCoupon()]);

  await pressButton('Close');

  expect((await readStoredState(storage)).coupons).toEqual([]);
});

test('reports the counts of a Merge', async () => {
  const coupon = createCoupon();
  await previewImport([coupon], [{ ...coupon, updatedAt: LATER }, createCoupon(), createCoupon()]);

  await pressButton('Merge');

  expect(screen.getByLabelText('Backup imported')).toHaveTextContent(
    /Coupons added2Updated1Unchanged0Done/,
  );
});

test('schedules reminders for local and imported coupons after a Merge', async () => {
  const { notifier } = await previewImport([createCoupon()], [createCoupon()]);

  await pressButton('Merge');

  expect(await notifier.getPendingReminders()).toHaveLength(6);
});

test('expires a coupon whose date passed after the export', async () => {
  const coupon = createCoupon({ issueDate: '2026-12-01', expiryDate: '2027-01-08' });
  const { storage } = await previewImport([], [coupon]);

  await pressButton('Replace');

  expect((await readStoredState(storage)).coupons).toEqual([{ ...coupon, status: 'expired' }]);
});

test('shows a failed save inside the result sheet', async () => {
  const { storage } = await previewImport([], [createCoupon()]);
  storage.isFull = true;

  await pressButton('Merge');

  expect(screen.getByLabelText('Backup imported')).toHaveTextContent(/changes aren’t saved/);
});

test('a rejected file changes nothing', async () => {
  const services = await renderSettings({ coupons: [createCoupon()] });
  const expectedValues = new Map(services.storage.valuesByKey);

  const property = fc.asyncProperty(rejectedTextArbitrary, async (text) => {
    await pickBackupFile(services, text);

    expect(screen.getByText('Nothing on this phone has changed.')).toBeOnTheScreen();
    await pressButton('Close');
    expect(services.storage.valuesByKey).toEqual(expectedValues);
  });

  await fc.assert(property, { numRuns: 20 });
});

test('names the size limit for an oversized file', async () => {
  const services = await renderSettings();

  await pickBackupFile(services, ' '.repeat(MAX_BACKUP_BYTE_COUNT + 1));

  expect(screen.getByText(/up to 20 MB/)).toBeOnTheScreen();
});

test('reports a file that cannot be read', async () => {
  const { fileExchange } = await renderSettings();
  jest.spyOn(fileExchange, 'pickTextFile').mockRejectedValue(new Error('EACCES'));

  await pressButton('Import backup');

  expect(screen.getByText(/^The file couldn’t be opened/)).toBeOnTheScreen();
});

test('picks another file from the error sheet', async () => {
  const services = await renderSettings();
  await pickBackupFile(services, '%PDF');

  services.fileExchange.pickedText = createBackupText();
  await pressButton('Choose another file');

  expect(screen.getByRole('button', { name: 'Merge' })).toBeOnTheScreen();
});

test('opens no sheet when the picker is cancelled', async () => {
  const services = await renderSettings();

  await pickBackupFile(services, null);

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
