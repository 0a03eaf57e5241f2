import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  queryBarcodeSymbol,
  readStoredStatuses,
  renderCouponDetail,
} from '@/test/support/actions/couponScreens';
import { pressButton } from '@/test/support/actions/userActions';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';

const PAST_DATES = { issueDate: '2026-12-01', expiryDate: '2026-12-31' };

test('shows the barcode and every field', async () => {
  await renderCouponDetail([
    createCoupon({ code: '96385074', format: 'EAN8', containerCount: 6, notes: 'Cans' }),
  ]);

  expect(queryBarcodeSymbol()).toBeOnTheScreen();
  const expectedTexts = [
    'Lidl',
    '3.50 zł',
    '9638 5074',
    'EAN-8',
    '09.01.2027',
    'Mon, 08.02.2027',
    '6',
    'Cans',
  ];
  expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
});

test('marks a container count that is derived from the amount as an estimate', async () => {
  await renderCouponDetail([createCoupon({ amountGrosze: 350 })]);

  expect(screen.getByText('about 7')).toBeOnTheScreen();
});

test('says that a coupon has no code', async () => {
  await renderCouponDetail([createCoupon({ code: null, format: 'NONE' })]);

  expect(screen.getByText('No code saved')).toBeOnTheScreen();
});

test('lists past and scheduled reminder times', async () => {
  await renderCouponDetail([createCoupon({ expiryDate: '2027-01-14' })]);

  expect(screen.getByLabelText('7 days before, 7 Jan, 18:00, in the past')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 days before, 12 Jan, 18:00, scheduled')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 day before, 13 Jan, 18:00, scheduled')).toBeOnTheScreen();
});

test('shows reminders as turned off without the notification permission', async () => {
  await renderCouponDetail([createCoupon()], { permissionStatus: 'denied' });

  expect(screen.getAllByLabelText(/turned off$/)).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
});

test('warns when the expiry date is a Sunday', async () => {
  await renderCouponDetail([createCoupon({ expiryDate: '2027-01-17' })]);

  expect(screen.getByText(/The last day is a Sunday/)).toBeOnTheScreen();
});

test('Mark redeemed keeps the screen open with the new status', async () => {
  const { storage } = await renderCouponDetail([createCoupon()]);

  await pressButton('Mark redeemed');

  expect(screen.getByText('Redeemed on 09.01.2027')).toBeOnTheScreen();
  expect(await readStoredStatuses(storage)).toEqual(['redeemed']);
});

test('an expired coupon is marked as redeemed on its expiry date', async () => {
  await renderCouponDetail([createCoupon({ status: 'expired', ...PAST_DATES })]);

  await pressButton('Mark redeemed');

  expect(screen.getByText('Redeemed on 31.12.2026')).toBeOnTheScreen();
});

test.each([
  ['active', {}],
  ['expired', PAST_DATES],
])('Undo redeem makes a coupon %s with the dates %j', async (expectedStatus, dates) => {
  const { storage } = await renderCouponDetail([createRedeemedCoupon(dates)]);

  await pressButton('Undo redeem');

  expect(await readStoredStatuses(storage)).toEqual([expectedStatus]);
});

test('Delete returns to the Wallet, where Undo restores the coupon', async () => {
  await renderCouponDetail([createCoupon()]);
  await pressButton('Delete');
  expect(screen.queryByRole('button', { name: /^Lidl, 3.50/ })).toBeNull();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /^Lidl, 3.50/ })).toBeOnTheScreen();
});

test('a double tap on Delete shows one undo toast', async () => {
  await renderCouponDetail([createCoupon()]);
  const deleteButton = screen.getByRole('button', { name: 'Delete' });

  await act(async () => {
    fireEvent.press(deleteButton);
    fireEvent.press(deleteButton);
  });

  expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(1);
});
