import { act, screen } from '@testing-library/react-native';

import { renderCouponDetail } from '@/test/support/actions/couponScreens';
import { advanceClock } from '@/test/support/actions/systemEvents';
import { pressButton } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';

/** A reminder opens a second Coupon detail above the screen, and the coupon is deleted there. */
async function deleteCouponAboveScreen(openingButtonName) {
  const coupon = createCoupon();
  const { notifier } = await renderCouponDetail([coupon]);
  await pressButton(openingButtonName);
  await act(async () => notifier.pressReminder(coupon.id));
  await pressButton('Delete');
  await advanceClock(5000);
}

test.each(['Show at till', 'Share card'])(
  'the screen of %s says that its coupon no longer exists',
  async (buttonName) => {
    await deleteCouponAboveScreen(buttonName);

    expect(screen.getByText('This coupon no longer exists')).toBeOnTheScreen();
  },
);

test('Coupon detail of a deleted coupon leads to the Wallet', async () => {
  await deleteCouponAboveScreen('Share card');
  await pressButton('Back');

  await pressButton('Go to Wallet');

  expect(screen.getByText(/^No coupons yet/)).toBeOnTheScreen();
});
