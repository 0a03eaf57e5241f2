import { screen } from '@testing-library/react-native';

import { confirmDeleteAll, pickBackupFile } from '@/test/support/actions/settingsActions';
import { advanceClock, changeAppState } from '@/test/support/actions/systemEvents';
import { pressButton } from '@/test/support/actions/userActions';
import { createTestServices } from '@/test/support/createTestServices';
import { createBackupText, createPersistedState } from '@/test/support/data/backupFiles';
import { createCoupon } from '@/test/support/data/createCoupon';
import { readStoredState } from '@/test/support/readStoredState';
import { launchApp } from '@/test/support/renderApp';

const COUPON = createCoupon();

/** Truncates the stored value that holds COUPON, then launches the app. */
async function renderRecovery() {
  const services = await createTestServices({ coupons: [COUPON] });
  const { valuesByKey } = services.storage;
  for (const [key, value] of valuesByKey) {
    if (value.includes(COUPON.code)) valuesByKey.set(key, value.slice(0, -1));
  }
  const unreadableValues = Object.fromEntries(valuesByKey);
  await launchApp(services);
  return { ...services, unreadableValues };
}

test('explains unreadable data in place of showing an empty wallet', async () => {
  await renderRecovery();

  expect(screen.getByRole('heading', { name: 'We can’t read your coupons' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Wallet' })).toBeNull();
});

test('opens the wallet when a retry succeeds', async () => {
  const services = await createTestServices({ coupons: [COUPON] });
  const readValues = jest.spyOn(services.storage, 'readValues');
  readValues.mockRejectedValue(new Error('SQLITE_BUSY'));
  await launchApp(services);

  readValues.mockRestore();
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /^Lidl, 3.50/ })).toBeOnTheScreen();
});

test('reports each retry that fails', async () => {
  await renderRecovery();

  await pressButton('Try again');
  await pressButton('Try again');

  expect(screen.getByText(/^Attempt 2 failed/)).toBeOnTheScreen();
});

test('exports the stored values as they are', async () => {
  const { fileExchange, unreadableValues } = await renderRecovery();

  await pressButton('Export raw data');

  expect(JSON.parse(fileExchange.sharedFiles[0].text)).toEqual(unreadableValues);
});

test('reports a raw export that fails', async () => {
  const { storage } = await renderRecovery();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('SQLITE_CORRUPT'));

  await pressButton('Export raw data');

  expect(screen.getByText(/^Couldn’t export the data/)).toBeOnTheScreen();
});

test('does not overwrite unreadable data until the user confirms', async () => {
  const services = await renderRecovery();

  await pressButton('Try again');
  await pressButton('Export raw data');
  await changeAppState('background');
  await changeAppState('active');
  await pickBackupFile(services, '%PDF');
  await pressButton('Close');
  await pickBackupFile(services, createBackupText());
  await pressButton('Close');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await advanceClock(60_000);

  expect(Object.fromEntries(services.storage.valuesByKey)).toEqual(services.unreadableValues);
});

test('replaces unreadable data with a confirmed backup', async () => {
  const services = await renderRecovery();

  await pickBackupFile(services, createBackupText({ coupons: [createCoupon({ id: 'imported' })] }));
  await pressButton('Replace');

  expect(screen.getByText('Restored 1 coupon')).toBeOnTheScreen();
  expect((await readStoredState(services.storage)).coupons).toMatchObject([{ id: 'imported' }]);
});

test('starts with an empty wallet after a confirmed reset', async () => {
  const { storage } = await renderRecovery();

  await confirmDeleteAll();

  expect(screen.getByRole('tab', { name: 'Wallet' })).toBeOnTheScreen();
  expect(await readStoredState(storage)).toEqual(createPersistedState());
});
