import type { Coupon } from '@/types/coupon';

let createdCouponCount = 0;

/** An active Lidl coupon of 3.50 zł with a unique id and code, issued on TEST_TODAY. */
export function createCoupon(overrides: Partial<Coupon> = {}): Coupon {
  createdCouponCount += 1;
  return {
    id: `coupon-${createdCouponCount}`,
    code: `77${String(createdCouponCount).padStart(22, '0')}`,
    format: 'CODE128',
    hasLeadingFnc1: false,
    networkId: 'lidl',
    customStore: null,
    amountGrosze: 350,
    containerCount: null,
    issueDate: '2027-01-09',
    expiryDate: '2027-02-08',
    notes: '',
    status: 'active',
    redeemedAt: null,
    createdAt: '2027-01-09T08:00:00.000Z',
    updatedAt: '2027-01-09T08:00:00.000Z',
    notificationIds: [],
    ...overrides,
  };
}

export function createRedeemedCoupon(overrides: Partial<Coupon> = {}): Coupon {
  return createCoupon({ status: 'redeemed', redeemedAt: '2027-01-09T09:00:00.000Z', ...overrides });
}
