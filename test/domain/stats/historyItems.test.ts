import { buildHistoryItems } from '@/domain/stats/historyItems';
import { groupCouponsByMonth } from '@/domain/stats/monthGroups';
import { createExpiredCoupon, createRedemption } from '@/test/support/data/historyCoupons';

const GROUPS = groupCouponsByMonth([
  createRedemption('2026-12-20', { id: 'third' }),
  createRedemption('2026-10-05', { id: 'first' }),
  createRedemption('2026-12-03', { id: 'second' }),
  createExpiredCoupon('2027-01-02'),
]);

function listItemNames(monthCount) {
  return buildHistoryItems(GROUPS, monthCount).map((item) => item.month ?? item.coupon.id);
}

test('lists months and their redemptions, latest first', () => {
  expect(listItemNames(12)).toEqual(['2026-12', 'third', 'second', '2026-10', 'first']);
});

test('monthCount counts only months with a redemption', () => {
  expect(listItemNames(1)).toEqual(['2026-12', 'third', 'second']);
});
