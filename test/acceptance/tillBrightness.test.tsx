import { renderCouponDetail } from '@/test/support/actions/couponScreens';
import { pressButton } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';

test('check 6: brightness is at maximum in Till view and at the previous level after closing', async () => {
  const { display } = await renderCouponDetail([createCoupon()]);
  expect(display.brightness).toBe(0.4);

  await pressButton('Show at till');
  expect(display.brightness).toBe(1);

  await pressButton('Close');
  expect(display.brightness).toBe(0.4);
});
