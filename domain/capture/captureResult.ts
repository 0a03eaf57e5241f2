import type { Coupon } from '@/types/coupon';
import type { CouponSuggestion } from '@/types/couponSuggestion';

/** Matches by code alone, because a scan may not reveal the network. Prefers an active coupon. */
export function findCouponByCode(
  coupons: readonly Coupon[],
  code: string | null,
): Coupon | undefined {
  if (code === null) return undefined;
  const matchingCoupons = coupons.filter((coupon) => coupon.code === code);
  return matchingCoupons.find((coupon) => coupon.status === 'active') ?? matchingCoupons[0];
}

export function isEmptySuggestion(suggestion: CouponSuggestion): boolean {
  const { code, networkId, amountGrosze, issueDate, expirySource } = suggestion;
  const hasNoField = [code, networkId, amountGrosze, issueDate].every((value) => value === null);
  return hasNoField && expirySource !== 'printedDate';
}
