import { screen } from '@testing-library/react-native';

import { swipeLeft } from '@/test/support/actions/swipeLeft';
import { advanceClock } from '@/test/support/actions/systemEvents';
import { pressButton } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';
import { readStoredState } from '@/test/support/readStoredState';
import { renderApp } from '@/test/support/renderApp';

function queryCard() {
  return screen.queryByRole('button', { name: /^Lidl, 3.50/ });
}

test('check 5: Undo restores a coupon after a left swipe', async () => {
  await renderApp({ coupons: [createCoupon()] });
  await swipeLeft(queryCard());
  expect(queryCard()).toBeNull();

  await pressButton('Undo');
  await advanceClock(5000);

  expect(queryCard()).toBeOnTheScreen();
});

test('check 5: a second swipe removes the coupon permanently after 5 seconds', async () => {
  const { storage } = await renderApp({ coupons: [createCoupon()] });
  await swipeLeft(queryCard());
  await pressButton('Undo');

  await swipeLeft(queryCard());
  await advanceClock(5000);

  expect((await readStoredState(storage)).coupons).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
