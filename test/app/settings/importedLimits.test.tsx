import { screen } from '@testing-library/react-native';

import { pickBackupFile, renderSettings } from '@/test/support/actions/settingsActions';
import { openTab, pressButton } from '@/test/support/actions/userActions';
import { createBackupText } from '@/test/support/data/backupFiles';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';
import { launchApp } from '@/test/support/renderApp';

async function importAndRelaunch(coupons) {
  const services = await renderSettings();
  await pickBackupFile(services, createBackupText({ coupons }));
  await pressButton('Replace');
  screen.unmount();
  await launchApp(services);
}

test.each([
  ['an id that is an Object.prototype key', { id: '__proto__' }],
  ['an id with separators and a lone surrogate', { id: 'a@b:c/d \uD83D' }],
  ['the widest date range', { issueDate: '1900-01-01', expiryDate: '2199-12-31' }],
  ['the longest Code 128', { code: 'a1\u001D~'.repeat(50), hasLeadingFnc1: true }],
  ['the longest QR code', { format: 'QR', code: '€'.repeat(200) }],
  ['a lone surrogate in a QR code', { format: 'QR', code: '\uD83D' }],
  ['the largest numbers', { amountGrosze: 99_999, containerCount: 99_999 }],
])('shows an imported coupon with %s at the till', async (_description, overrides) => {
  await importAndRelaunch([createCoupon(overrides)]);

  await pressButton(/^Lidl, /);
  await pressButton('Show at till');

  expect(screen.getByRole('button', { name: 'Redeemed?' })).toBeOnTheScreen();
});

test('shows Stats for redemptions at both limits of the year range', async () => {
  await importAndRelaunch([
    createRedeemedCoupon({ redeemedAt: '1900-01-01T00:00:00.000Z', containerCount: 0 }),
    createRedeemedCoupon({ redeemedAt: '2199-12-31T23:59:59.999Z' }),
  ]);

  await openTab('Stats');

  expect(screen.getByText('7.00 zł')).toBeOnTheScreen();
});
