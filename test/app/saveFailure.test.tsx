import { screen } from '@testing-library/react-native';

import { swipeLeft } from '@/test/support/actions/swipeLeft';
import { advanceClock } from '@/test/support/actions/systemEvents';
import { pressButton } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';
import { readStoredState } from '@/test/support/readStoredState';
import { renderApp } from '@/test/support/renderApp';

const FAILURE_MESSAGE = /Your last changes aren’t saved/;

async function deleteCouponWithFullStorage() {
  const { storage } = await renderApp({ coupons: [createCoupon()] });
  storage.isFull = true;
  await swipeLeft(screen.getByRole('button', { name: /^Lidl/ }));
  await advanceClock(5000);
  return storage;
}

test('shows a failed save', async () => {
  await deleteCouponWithFullStorage();

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('retries a failed save until it succeeds', async () => {
  const storage = await deleteCouponWithFullStorage();
  await advanceClock(25_000);

  storage.isFull = false;
  await advanceClock(10_000);

  expect((await readStoredState(storage)).coupons).toEqual([]);
});

test('removes the notice when Retry succeeds', async () => {
  const storage = await deleteCouponWithFullStorage();

  storage.isFull = false;
  await pressButton('Retry');

  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});
