import { getStoreKey, getStoreName } from '@/domain/coupon/couponIdentity';
import type { Coupon } from '@/types/coupon';
import { compareStrings } from '@/utils/text';

const MAX_STORE_COUNT = 4;

/** The distinct custom store names of the most recently added coupons, newest first. */
export function listRecentCustomStores(coupons: readonly Coupon[]): string[] {
  const customCoupons = coupons
    .filter((coupon) => coupon.networkId === 'other')
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt));

  const namesByKey = new Map<string, string>();
  for (const coupon of customCoupons) {
    const storeKey = getStoreKey(coupon);
    if (!namesByKey.has(storeKey)) namesByKey.set(storeKey, getStoreName(coupon));
    if (namesByKey.size === MAX_STORE_COUNT) break;
  }
  return [...namesByKey.values()];
}
