import { listRecentCustomStores } from '@/domain/couponForm/recentStores';
import { createCoupon } from '@/test/support/data/createCoupon';

/** Each coupon is created one day after the previous one. */
function createCustomCoupons(...storeNames) {
  return storeNames.map((customStore, index) =>
    createCoupon({
      networkId: 'other',
      customStore,
      createdAt: `2027-01-0${index + 1}T08:00:00.000Z`,
    }),
  );
}

test('lists the four newest custom stores', () => {
  const coupons = createCustomCoupons('Dino', 'Auchan', 'Społem', 'Lewiatan', 'Stokrotka');

  expect(listRecentCustomStores(coupons)).toEqual(['Stokrotka', 'Lewiatan', 'Społem', 'Auchan']);
});

test('lists a store once, in its newest spelling', () => {
  expect(listRecentCustomStores(createCustomCoupons('spolem', 'Społem'))).toEqual(['Społem']);
});

test('omits built-in networks', () => {
  expect(listRecentCustomStores([createCoupon({ networkId: 'lidl' })])).toEqual([]);
});
