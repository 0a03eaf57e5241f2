import { screen } from '@testing-library/react-native';

import {
  confirmDeleteAll,
  pickBackupFile,
  renderSettings,
} from '@/test/support/actions/settingsActions';
import { openTab, pressButton } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';
import { readStoredState } from '@/test/support/readStoredState';

async function readCouponsAndReminders({ storage, notifier }) {
  const { coupons } = await readStoredState(storage);
  return { coupons, reminders: await notifier.getPendingReminders() };
}

test('check 9: export, Delete all data and Replace restore 3 coupons and their reminders', async () => {
  const services = await renderSettings({
    coupons: [
      createCoupon({ hasLeadingFnc1: true, containerCount: 7, notes: 'Z piwnicy' }),
      createCoupon({ networkId: 'zabka', format: 'EAN13', code: '2000000000015' }),
      createCoupon({ networkId: 'other', customStore: 'Społem', format: 'NONE', code: null }),
    ],
  });
  const original = await readCouponsAndReminders(services);
  expect(original.reminders).toHaveLength(9);

  await pressButton('Export JSON backup');
  const backupText = services.fileExchange.sharedFiles[0].text;
  await confirmDeleteAll();
  expect(await readCouponsAndReminders(services)).toEqual({ coupons: [], reminders: [] });
  await pickBackupFile(services, backupText);
  await pressButton('Replace');
  await pressButton('Done');
  await openTab('Wallet');

  expect(await readCouponsAndReminders(services)).toEqual(original);
  expect(screen.getAllByRole('button', { name: /^(Lidl|Żabka|Społem), 3.50/ })).toHaveLength(3);
});
