import { screen } from '@testing-library/react-native';

import { PALETTES } from '@/constants/palettes';
import {
  fillRequiredFields,
  openEditForm,
  pickDate,
  queryHeading,
  readGalleryPhoto,
  readStoredCoupons,
  scanSample,
} from '@/test/support/actions/captureActions';
import { pressButton } from '@/test/support/actions/userActions';
import { renderApp } from '@/test/support/renderApp';

async function saveScannedLidlCoupon() {
  const services = await renderApp();
  await scanSample('EAN-13');
  await fillRequiredFields('Lidl', '3.50');
  await pressButton('Save');
  return services;
}

async function readTriggerTimes(notifier) {
  const reminders = await notifier.getPendingReminders();
  return reminders.map((reminder) => reminder.triggerTime).sort((left, right) => left - right);
}

test('check 1: a scanned Lidl coupon of 3.50 zł is in the Wallet with 30 days left', async () => {
  await saveScannedLidlCoupon();

  expect(screen.getByRole('button', { name: /^Lidl, / })).toHaveAccessibleName(
    /^Lidl, 3.50\szł, 30 days, until 8 Feb$/,
  );
});

test('check 2: three reminders are at 18:00, 7, 2 and 1 days before expiry', async () => {
  const { notifier } = await saveScannedLidlCoupon();

  expect(await readTriggerTimes(notifier)).toEqual([
    new Date(2027, 1, 1, 18),
    new Date(2027, 1, 6, 18),
    new Date(2027, 1, 7, 18),
  ]);
});

test('check 3: an expiry edited to 3 days leaves two reminders and an amber card', async () => {
  const { notifier } = await saveScannedLidlCoupon();

  await openEditForm();
  await pickDate('Valid until', new Date(2027, 0, 12));
  await pressButton('Save');

  expect(await readTriggerTimes(notifier)).toEqual([
    new Date(2027, 0, 10, 18),
    new Date(2027, 0, 11, 18),
  ]);
  expect(screen.getByText('3 days')).toHaveStyle({ color: PALETTES.light.status.warning.text });
});

test('check 10: a second scan offers the existing coupon and creates no duplicate', async () => {
  const { storage } = await saveScannedLidlCoupon();

  await scanSample('EAN-13');
  expect(queryHeading('You already have this coupon')).toBeOnTheScreen();
  await pressButton('Open coupon');

  expect(screen.getByRole('button', { name: 'Show at till' })).toBeOnTheScreen();
  expect(await readStoredCoupons(storage)).toHaveLength(1);
});

test('check 12: Photo read prefills the store, the amount and both dates', async () => {
  const { photoReader } = await renderApp();

  await readGalleryPhoto(photoReader, { textLines: ['Biedronka', '1,50 zł', '12.05.2026'] });

  expect(screen.getByRole('radio', { name: 'Biedronka' })).toBeChecked();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.50');
  expect(screen.getByRole('button', { name: 'Issue date, 12.05.2026' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Valid until, 11.06.2026' })).toBeOnTheScreen();
});

test('a Biedronka voucher is saved in three taps with no keystroke', async () => {
  const { storage } = await renderApp();

  await scanSample('Biedronka');
  await pressButton('Save');

  expect(await readStoredCoupons(storage)).toMatchObject([
    {
      code: expect.stringMatching(/^98\d{26}$/),
      format: 'CODE128',
      networkId: 'biedronka',
      amountGrosze: 1000,
      issueDate: '2027-01-09',
      expiryDate: '2027-05-09',
    },
  ]);
});
