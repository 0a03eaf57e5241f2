import { findCouponsByIds, findNextActiveCoupon, listTillCouponIds } from '@/domain/till/tillPages';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';

test('groups a custom store whatever the case and diacritics of its name', () => {
  const coupons = ['Społem', 'Dino', 'SPOLEM'].map((customStore) =>
    createCoupon({ networkId: 'other', customStore }),
  );

  expect(listTillCouponIds(coupons[2], coupons)).toEqual([coupons[0].id, coupons[2].id]);
});

test('lists an expired coupon alone', () => {
  const expiredCoupon = createCoupon({ status: 'expired' });

  expect(listTillCouponIds(expiredCoupon, [createCoupon()])).toEqual([expiredCoupon.id]);
});

test('finds coupons in the order of the ids and skips a deleted one', () => {
  const [first, second] = [createCoupon(), createCoupon()];

  expect(findCouponsByIds([first, second], [second.id, 'deleted', first.id])).toEqual([
    second,
    first,
  ]);
});

test('the next active coupon is after the current page when there is one', () => {
  const coupons = [createCoupon(), createRedeemedCoupon(), createRedeemedCoupon(), createCoupon()];

  expect(findNextActiveCoupon(coupons, 1)).toBe(coupons[3]);
});

test('the search for the next active coupon continues from the first page', () => {
  const coupons = [createCoupon(), createRedeemedCoupon()];

  expect(findNextActiveCoupon(coupons, 1)).toBe(coupons[0]);
});
