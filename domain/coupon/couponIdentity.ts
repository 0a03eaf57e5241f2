import { NETWORK_NAMES } from '@/constants/networks';
import type { Coupon, CouponIssuer } from '@/types/coupon';
import { foldText } from '@/utils/text';

export function getStoreName({ networkId, customStore }: CouponIssuer): string {
  return networkId === 'other' ? (customStore ?? '') : NETWORK_NAMES[networkId];
}

/** Coupons of one store share this key, whatever the case and diacritics of a typed name. */
export function getStoreKey({ networkId, customStore }: CouponIssuer): string {
  return networkId === 'other' ? foldText(customStore ?? '').trim() : networkId;
}

/** Two coupons with the same non-null key are duplicates. Coupons without a code never collide. */
export function getDuplicateKey({
  code,
  networkId,
}: Pick<Coupon, 'code' | 'networkId'>): string | null {
  return code === null ? null : `${networkId}:${code}`;
}
