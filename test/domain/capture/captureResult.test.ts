import { findCouponByCode } from '@/domain/capture/captureResult';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';

test('prefers the active coupon among several networks with the same code', () => {
  const activeCoupon = createCoupon({ code: '123', networkId: 'aldi' });

  expect(findCouponByCode([createRedeemedCoupon({ code: '123' }), activeCoupon], '123')).toBe(
    activeCoupon,
  );
});

test('does not match a capture without a code to a coupon without a code', () => {
  expect(findCouponByCode([createCoupon({ code: null, format: 'NONE' })], null)).toBeUndefined();
});
