import { getBadgeCaption } from '@/domain/badges/badgeCaption';
import { listBadgeStates } from '@/domain/badges/badgeProgress';
import { groupCouponsByMonth } from '@/domain/stats/monthGroups';
import { createCoupon } from '@/test/support/data/createCoupon';
import {
  createExpiredCoupon,
  createRedemption,
  createRedemptions,
} from '@/test/support/data/historyCoupons';
import { TEST_NOW, TEST_TODAY } from '@/test/support/testClock';

function getCaption(badgeId, coupons) {
  const badges = listBadgeStates(groupCouponsByMonth(coupons), [], TEST_TODAY);
  const badge = badges.find(({ id }) => id === badgeId);
  return getBadgeCaption(badge, 'en');
}

test.each([
  ['tenCoupons', '3 of 10'],
  ['hundredZloty', '10.50 of 100.00\u00A0zł'],
  ['noLossMonth', '2 of 3'],
])('%s shows the progress "%s"', (badgeId, expectedCaption) => {
  const coupons = [createRedemption('2026-12-05'), ...createRedemptions(2, '2027-01-05')];

  expect(getCaption(badgeId, coupons)).toBe(expectedCaption);
});

test.each([
  ['includes the current month', ['2026-12-05', '2027-01-05'], '2 of 3'],
  ['can continue in the current month', ['2026-11-05', '2026-12-05'], '2 of 3'],
  ['restarts after an empty month', ['2026-10-05', '2026-11-05'], '0 of 3'],
])('the streak %s', (_description, dates, expectedCaption) => {
  const coupons = dates.map((date) => createRedemption(date));

  expect(getCaption('threeMonthStreak', coupons)).toBe(expectedCaption);
});

test.each([
  { coupon: createExpiredCoupon('2027-01-02'), expectedCaption: 'Try again next month' },
  {
    coupon: createCoupon({ expiryDate: '2027-01-20' }),
    expectedCaption: 'Redeem what expires this month',
  },
])(
  'noLossMonth explains that an $coupon.status coupon blocks it',
  ({ coupon, expectedCaption }) => {
    const coupons = [...createRedemptions(3, '2027-01-05'), coupon];

    expect(getCaption('noLossMonth', coupons)).toBe(expectedCaption);
  },
);

test('lists unlocked badges first', () => {
  const badge = { id: 'noLossMonth', unlockedAt: TEST_NOW.toISOString(), unlockingCouponId: null };

  expect(listBadgeStates([], [badge], TEST_TODAY)[0]).toEqual(badge);
});
