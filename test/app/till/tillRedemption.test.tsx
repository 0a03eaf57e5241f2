import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  queryBarcodeSymbol,
  readStoredStatuses,
  renderTill,
} from '@/test/support/actions/couponScreens';
import { advanceClock } from '@/test/support/actions/systemEvents';
import { pressButton } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';
import { readStoredState } from '@/test/support/readStoredState';
import { TEST_NOW } from '@/test/support/testClock';

const COUPONS = [
  createCoupon({ amountGrosze: 350, expiryDate: '2027-01-20' }),
  createCoupon({ amountGrosze: 1450, expiryDate: '2027-01-25', code: '11112222' }),
];

async function redeemCurrentCoupon() {
  await pressButton('Redeemed?');
  await advanceClock(1000);
}

test('has a page for each active coupon of the same store only', async () => {
  await renderTill([
    ...COUPONS,
    createCoupon({ networkId: 'aldi' }),
    createCoupon({ status: 'expired', issueDate: '2026-12-01', expiryDate: '2026-12-31' }),
  ]);

  expect(screen.getByText('Coupon 1 of 2 · total 18.00 zł')).toBeOnTheScreen();
});

test('Next coupon shows the code of the next coupon', async () => {
  await renderTill(COUPONS);

  await pressButton('Next coupon');

  expect(screen.getByText('1111 2222')).toBeOnTheScreen();
});

test('Redeemed? stores the current time', async () => {
  const { storage } = await renderTill(COUPONS);

  await pressButton('Redeemed?');

  const { coupons } = await readStoredState(storage);
  expect(coupons[0]).toMatchObject({ status: 'redeemed', redeemedAt: TEST_NOW.toISOString() });
});

test('confirms a redemption in place of the code', async () => {
  await renderTill(COUPONS);

  await pressButton('Redeemed?');

  expect(screen.getByText('Redeemed')).toBeOnTheScreen();
  expect(queryBarcodeSymbol()).toBeNull();
});

test('moves to the next coupon after the confirmation', async () => {
  await renderTill(COUPONS);

  await redeemCurrentCoupon();

  expect(screen.getByText(/^Coupon 2 of 2/)).toBeOnTheScreen();
  expect(queryBarcodeSymbol()).toBeOnTheScreen();
});

test.each([50, 300, 800])('a double tap %i ms apart redeems one coupon', async (intervalMs) => {
  const { storage } = await renderTill(COUPONS);

  await pressButton('Redeemed?');
  await advanceClock(intervalMs);
  fireEvent.press(screen.getByText(/^Redeemed\??$/));
  await advanceClock(2000);

  expect(await readStoredStatuses(storage)).toEqual(['redeemed', 'active']);
});

test('two taps before a render redeem one coupon', async () => {
  const { storage } = await renderTill(COUPONS);
  const redeemButton = screen.getByRole('button', { name: 'Redeemed?' });

  act(() => {
    fireEvent.press(redeemButton);
    fireEvent.press(redeemButton);
  });
  await advanceClock(2000);

  expect(await readStoredStatuses(storage)).toEqual(['redeemed', 'active']);
});

test('Undo previous reactivates the last redeemed coupon and shows it', async () => {
  const { storage } = await renderTill(COUPONS);
  await redeemCurrentCoupon();

  await pressButton('Undo previous');

  expect(await readStoredStatuses(storage)).toEqual(['active', 'active']);
  expect(screen.getByText(/^Coupon 1 of 2/)).toBeOnTheScreen();
});

test('Undo previous disappears after one use, so a double tap reverts one coupon', async () => {
  await renderTill([...COUPONS, createCoupon()]);
  await redeemCurrentCoupon();
  await redeemCurrentCoupon();

  await pressButton('Undo previous');

  expect(screen.queryByRole('button', { name: /^Undo/ })).toBeNull();
});

test('an undo during the confirmation stays on the same coupon', async () => {
  await renderTill(COUPONS);
  await pressButton('Redeemed?');

  await pressButton('Undo redeem');
  await advanceClock(2000);

  expect(screen.getByText(/^Coupon 1 of 2/)).toBeOnTheScreen();
});

test('Done closes Till view after the last coupon', async () => {
  await renderTill(COUPONS);
  await redeemCurrentCoupon();
  await redeemCurrentCoupon();

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
