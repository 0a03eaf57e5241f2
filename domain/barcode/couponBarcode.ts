import type { Barcode } from '@/types/barcode';
import type { Coupon } from '@/types/coupon';

/** Returns null for a coupon that was entered without a code. */
export function getCouponBarcode({ code, format, hasLeadingFnc1 }: Coupon): Barcode | null {
  return code === null || format === 'NONE' ? null : { code, format, hasLeadingFnc1 };
}
