import { getStoreKey } from '@/domain/coupon/couponIdentity';
import type { Coupon } from '@/types/coupon';

/** An active coupon is shown with all `activeCoupons` of its store, any other coupon alone. */
export function listTillCouponIds(
  openedCoupon: Coupon,
  activeCoupons: readonly Coupon[],
): string[] {
  if (!activeCoupons.includes(openedCoupon)) return [openedCoupon.id];
  const storeKey = getStoreKey(openedCoupon);
  return activeCoupons.filter((coupon) => getStoreKey(coupon) === storeKey).map(({ id }) => id);
}

/** Keeps the order of `couponIds` and skips the ids of deleted coupons. */
export function findCouponsByIds(
  coupons: readonly Coupon[],
  couponIds: readonly string[],
): Coupon[] {
  const couponsById = new Map(coupons.map((coupon) => [coupon.id, coupon]));
  return couponIds.flatMap((couponId) => couponsById.get(couponId) ?? []);
}

/** Searches the pages after `pageIndex`, then those before it. */
export function findNextActiveCoupon(
  pageCoupons: readonly Coupon[],
  pageIndex: number,
): Coupon | undefined {
  return [...pageCoupons.slice(pageIndex + 1), ...pageCoupons.slice(0, pageIndex)].find(
    (coupon) => coupon.status === 'active',
  );
}
