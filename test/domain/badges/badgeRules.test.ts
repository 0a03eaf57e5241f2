import { findNewBadges } from '@/domain/badges/badgeRules';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';
import {
  createExpiredCoupon,
  createRedemption,
  createRedemptions,
} from '@/test/support/data/historyCoupons';

function findBadge(badgeId, coupons) {
  return findNewBadges(coupons, []).find((badge) => badge.id === badgeId);
}

function createExpectedBadge(id, coupon) {
  return { id, unlockedAt: coupon.redeemedAt, unlockingCouponId: coupon.id };
}

describe.each([
  ['firstCoupon', 1],
  ['tenCoupons', 10],
  ['fiftyCoupons', 50],
])('%s', (badgeId, threshold) => {
  test(`stays locked at ${threshold - 1} redemptions`, () => {
    const coupons = [
      ...createRedemptions(threshold - 1, '2026-12-05'),
      createCoupon(),
      createExpiredCoupon('2026-12-05'),
    ];

    expect(findBadge(badgeId, coupons)).toBeUndefined();
  });

  test(`unlocks at redemption ${threshold}`, () => {
    const coupons = createRedemptions(threshold, '2026-12-05');

    expect(findBadge(badgeId, coupons)).toEqual(createExpectedBadge(badgeId, coupons.at(-1)));
  });
});

describe('hundredZloty', () => {
  const firstCoupon = createRedemption('2026-10-05', { amountGrosze: 9999 });

  test('stays locked at 99.99 zł', () => {
    expect(findBadge('hundredZloty', [firstCoupon, createCoupon()])).toBeUndefined();
  });

  test('unlocks at 100.00 zł', () => {
    const secondCoupon = createRedemption('2026-12-05', { amountGrosze: 1 });

    expect(findBadge('hundredZloty', [firstCoupon, secondCoupon])).toEqual(
      createExpectedBadge('hundredZloty', secondCoupon),
    );
  });
});

describe('threeMonthStreak', () => {
  test.each([
    ['two months', ['2026-11-05', '2026-12-05', '2026-12-31']],
    ['three months with a gap', ['2026-10-05', '2026-12-05', '2027-01-05']],
    ['adjacent months of different years', ['2025-10-05', '2026-11-05', '2026-12-05']],
  ])('stays locked after %s', (_description, dates) => {
    const coupons = dates.map((date) => createRedemption(date));

    expect(findBadge('threeMonthStreak', coupons)).toBeUndefined();
  });

  test('does not count a month that has only an expired coupon', () => {
    const coupons = [
      createRedemption('2026-11-05'),
      createExpiredCoupon('2026-12-05'),
      createRedemption('2027-01-05'),
    ];

    expect(findBadge('threeMonthStreak', coupons)).toBeUndefined();
  });

  test('unlocks from November to January, at the first redemption in January', () => {
    const dates = ['2026-11-30', '2026-12-15', '2027-01-01', '2027-01-05'];
    const coupons = dates.map((date) => createRedemption(date));

    expect(findBadge('threeMonthStreak', coupons)).toEqual(
      createExpectedBadge('threeMonthStreak', coupons[2]),
    );
  });

  test('counts a redemption just after local midnight in the new month', () => {
    const coupons = [
      createRedemption('2026-11-05'),
      createRedemption('2026-12-05'),
      createRedeemedCoupon({ redeemedAt: '2026-12-31T23:30:00.000Z' }),
    ];

    expect(findBadge('threeMonthStreak', coupons)).toBeDefined();
  });
});

describe('noLossMonth', () => {
  const redemptions = createRedemptions(3, '2027-01-05');

  test.each([
    ['2 redemptions', redemptions.slice(1)],
    ['3 redemptions in two months', [...redemptions.slice(1), createRedemption('2026-12-31')]],
    ['an expired coupon', [...redemptions, createExpiredCoupon('2027-01-01')]],
    [
      'a coupon that can still expire',
      [...redemptions, createCoupon({ expiryDate: '2027-01-31' })],
    ],
  ])('stays locked with %s', (_description, coupons) => {
    expect(findBadge('noLossMonth', coupons)).toBeUndefined();
  });

  test('unlocks at the third redemption, whatever expires in adjacent months', () => {
    const coupons = [
      ...redemptions,
      createExpiredCoupon('2026-12-31'),
      createCoupon({ expiryDate: '2027-02-01' }),
    ];

    expect(findBadge('noLossMonth', coupons)).toEqual(
      createExpectedBadge('noLossMonth', redemptions[2]),
    );
  });

  test('is dated by the last coupon that could have expired in the month', () => {
    const expiringCoupon = createRedemption('2027-01-07', { expiryDate: '2027-01-20' });
    const coupons = [...redemptions, expiringCoupon, createRedemption('2027-01-08')];

    expect(findBadge('noLossMonth', coupons)).toEqual(
      createExpectedBadge('noLossMonth', expiringCoupon),
    );
  });
});

test('dates a badge by redemption order, not by stored order', () => {
  const coupons = [...createRedemptions(6, '2026-11-05'), ...createRedemptions(6, '2026-12-05')];

  expect(findBadge('tenCoupons', [...coupons].reverse())).toEqual(
    createExpectedBadge('tenCoupons', coupons[9]),
  );
});

test('omits a badge that is already unlocked', () => {
  const coupon = createRedemption('2027-01-05');

  expect(findNewBadges([coupon], [createExpectedBadge('firstCoupon', coupon)])).toEqual([]);
});
