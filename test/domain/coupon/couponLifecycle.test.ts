import {
  applyEdit,
  applyRedemption,
  refreshStatus,
  revertRedemption,
} from '@/domain/coupon/couponLifecycle';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';
import { TEST_NOW, TEST_TODAY } from '@/test/support/testClock';

const now = TEST_NOW.toISOString();

test('the sweep leaves updatedAt unchanged when it expires a coupon', () => {
  const coupon = createCoupon({ expiryDate: '2027-01-08' });

  expect(refreshStatus(coupon, TEST_TODAY)).toEqual({ ...coupon, status: 'expired' });
});

test('the sweep never expires a redeemed coupon', () => {
  const coupon = createRedeemedCoupon({ expiryDate: '2027-01-08' });

  expect(refreshStatus(coupon, TEST_TODAY).status).toBe('redeemed');
});

test('the sweep revives a coupon that expired under a wrong clock', () => {
  expect(refreshStatus(createCoupon({ status: 'expired' }), TEST_TODAY).status).toBe('active');
});

test('editing the expiry date to today revives an expired coupon', () => {
  const coupon = createCoupon({ status: 'expired', expiryDate: '2027-01-01' });

  expect(applyEdit(coupon, { expiryDate: TEST_TODAY }, now).status).toBe('active');
});

test('editing the expiry date to yesterday expires an active coupon', () => {
  expect(applyEdit(createCoupon(), { expiryDate: '2027-01-08' }, now).status).toBe('expired');
});

test('a redemption records the current time', () => {
  expect(applyRedemption(createCoupon(), now)).toMatchObject({
    status: 'redeemed',
    redeemedAt: now,
    updatedAt: now,
  });
});

test('a second redemption changes nothing', () => {
  const coupon = createRedeemedCoupon();

  expect(applyRedemption(coupon, now)).toBe(coupon);
});

test.each([
  ['2027-01-09', 'active'],
  ['2027-01-08', 'expired'],
])('undoing the redemption of a coupon valid until %s makes it %s', (expiryDate, status) => {
  expect(revertRedemption(createRedeemedCoupon({ expiryDate }), now)).toMatchObject({
    status,
    redeemedAt: null,
  });
});
