import { screen } from '@testing-library/react-native';

import { renderCouponDetail } from '@/test/support/actions/couponScreens';
import { advanceClock } from '@/test/support/actions/systemEvents';
import { pressButton } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';

beforeEach(async () => {
  await renderCouponDetail([createCoupon()]);
  await advanceClock(1000);
  await pressButton('Show at till');
});

test('covers a new screen for the duration of a double tap', async () => {
  await advanceClock(300);

  expect(screen.getByTestId('transition-guard')).toBeOnTheScreen();
});

test('uncovers the screen within half a second', async () => {
  await advanceClock(500);

  expect(screen.queryByTestId('transition-guard')).toBeNull();
});
