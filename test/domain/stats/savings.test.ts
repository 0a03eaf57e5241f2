import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { groupCouponsByMonth } from '@/domain/stats/monthGroups';
import { sumSavings } from '@/domain/stats/savings';
import { formatKilograms } from '@/domain/stats/savingsFigures';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';
import { createExpiredCoupon } from '@/test/support/data/historyCoupons';

function getSavings(coupons, rates = DEFAULT_SETTINGS) {
  return sumSavings(groupCouponsByMonth(coupons), rates);
}

test('counts redeemed coupons as savings, expired ones as lost, and ignores active ones', () => {
  const coupons = [
    createRedeemedCoupon({ amountGrosze: 500 }),
    createExpiredCoupon('2027-01-02', { amountGrosze: 200 }),
    createCoupon({ amountGrosze: 900 }),
  ];

  expect(getSavings(coupons)).toEqual({
    redeemedCount: 1,
    recoveredGrosze: 500,
    containerCount: 10,
    co2Grams: 800,
    lostGrosze: 200,
  });
});

test('rounds the container count per coupon', () => {
  const coupons = [75, 75].map((amountGrosze) => createRedeemedCoupon({ amountGrosze }));

  expect(getSavings(coupons).containerCount).toBe(4);
});

test('prefers a known containerCount to the estimate', () => {
  const coupon = createRedeemedCoupon({ amountGrosze: 500, containerCount: 5 });

  expect(getSavings([coupon]).containerCount).toBe(5);
});

test('applies the configured rates', () => {
  const rates = { depositPerContainerGrosze: 100, co2PerContainerGrams: 300 };

  const savings = getSavings([createRedeemedCoupon({ amountGrosze: 500 })], rates);

  expect(savings).toMatchObject({ containerCount: 5, co2Grams: 1500 });
});

test.each([
  [0, '0,0\u00A0kg'],
  [1149, '1,1\u00A0kg'],
  [1150, '1,2\u00A0kg'],
])('formats %i g as %s', (massGrams, expectedText) => {
  expect(formatKilograms(massGrams, 'pl')).toBe(expectedText);
});
