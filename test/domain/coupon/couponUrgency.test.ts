import { describeCouponStatus } from '@/domain/coupon/couponUrgency';
import { getTranslator } from '@/locales/i18n';
import { createCoupon } from '@/test/support/data/createCoupon';
import { TEST_TODAY } from '@/test/support/testClock';

test.each([
  ['2027-01-09', 'danger', 'Today'],
  ['2027-01-10', 'danger', 'Tomorrow'],
  ['2027-01-11', 'danger', '2 days'],
  ['2027-01-12', 'warning', '3 days'],
  ['2027-01-16', 'warning', '7 days'],
  ['2027-01-17', 'neutral', '8 days'],
])('describes expiry on %s with the %s tone and the label "%s"', (expiryDate, tone, label) => {
  expect(
    describeCouponStatus(createCoupon({ expiryDate }), TEST_TODAY, getTranslator('en')),
  ).toEqual({ tone, label });
});
