import type { Coupon } from '@/types/coupon';

/** The count printed on the voucher when it is known, otherwise an estimate from the amount. */
export function countContainers(coupon: Coupon, depositPerContainerGrosze: number): number {
  return coupon.containerCount ?? Math.round(coupon.amountGrosze / depositPerContainerGrosze);
}
