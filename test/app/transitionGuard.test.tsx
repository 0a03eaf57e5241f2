import { screen } from '@testing-library/react-native';

import { renderCouponDetail } from '@/test/support/couponScreens';
import { createCoupon } from '@/test/support/createCoupon';
import { advanceClock } from '@/test/support/systemEvents';
import { pressButton } from '@/test/support/userActions';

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
