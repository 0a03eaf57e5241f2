import fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { generateCoupons } from '@/dev/generateCoupons';
import { isRedeemed } from '@/domain/coupon/couponLifecycle';
import { groupCouponsByMonth } from '@/domain/stats/monthGroups';
import { listYears, summarizePeriod } from '@/domain/stats/periodSummary';
import { createCoupon } from '@/test/support/data/createCoupon';
import { createExpiredCoupon, createRedemption } from '@/test/support/data/historyCoupons';
import { TEST_TODAY } from '@/test/support/testClock';
import { sumGrosze } from '@/utils/money';

function summarizeCoupons(coupons, period) {
  return summarizePeriod(groupCouponsByMonth(coupons), period, DEFAULT_SETTINGS, TEST_TODAY);
}

test.each([
  ['allTime', '2026-02', '2027-01'],
  [2026, '2026-01', '2026-12'],
])('the months of period %s run from %s to %s', (period, firstMonth, lastMonth) => {
  const months = summarizeCoupons([], period).monthlySavings.map(({ month }) => month);

  expect([months.length, months[0], months.at(-1)]).toEqual([12, firstMonth, lastMonth]);
});

test('allTime totals include redemptions older than the chart', () => {
  const { savings } = summarizeCoupons([createRedemption('2024-05-01')], 'allTime');

  expect(savings.recoveredGrosze).toBe(350);
});

test('a loss belongs to the year of expiry, not of issue', () => {
  const coupons = [createExpiredCoupon('2027-01-02')];

  const losses = [2026, 2027].map((year) => summarizeCoupons(coupons, year).savings.lostGrosze);

  expect(losses).toEqual([0, 350]);
});

test('lists the current year and the years with a redemption or a loss', () => {
  const groups = groupCouponsByMonth([
    createRedemption('2024-05-01'),
    createExpiredCoupon('2026-03-01'),
    createCoupon({ expiryDate: '2029-01-01' }),
  ]);

  expect(listYears(groups, TEST_TODAY)).toEqual([2027, 2026, 2024]);
});

test('the months of all years add up to the redeemed amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000 }), (seed) => {
      const coupons = generateCoupons(60, seed);

      const monthlySum = listYears(groupCouponsByMonth(coupons), TEST_TODAY)
        .flatMap((year) => summarizeCoupons(coupons, year).monthlySavings)
        .reduce((sum, { recoveredGrosze }) => sum + recoveredGrosze, 0);

      expect(monthlySum).toBe(sumGrosze(coupons.filter(isRedeemed)));
    }),
    { numRuns: 10 },
  );
});
