import * as v from 'valibot';

import type { InvalidCouponError } from '@/domain/backup/backupError';
import { backupCouponSchema, type BackupCoupon } from '@/domain/backup/backupSchema';
import { findCouponErrors } from '@/domain/coupon/couponValidation';
import type { Coupon } from '@/types/coupon';

type CouponProblem = Pick<InvalidCouponError, 'field' | 'reason'>;

type CouponsParseResult =
  { isValid: true; coupons: Coupon[] } | { isValid: false; error: InvalidCouponError };

function rejectCoupon(couponIndex: number, problem: CouponProblem): CouponsParseResult {
  return { isValid: false, error: { kind: 'invalidCoupon', couponIndex, ...problem } };
}

function findValueProblem(
  coupon: BackupCoupon,
  earlierIds: Set<string>,
): CouponProblem | undefined {
  // Choosing between two coupons with one id could discard a code without notice.
  if (earlierIds.has(coupon.id)) return { field: 'id', reason: 'repeatedId' };
  if (coupon.status === 'redeemed' && coupon.redeemedAt === null) {
    return { field: 'redeemedAt', reason: 'malformed' };
  }
  return findCouponErrors(coupon)[0];
}

/** Clears the fields that do not apply to the coupon's format, network or status. */
function normalizeCoupon(coupon: BackupCoupon): Coupon {
  return {
    ...coupon,
    hasLeadingFnc1: coupon.format === 'CODE128' && coupon.hasLeadingFnc1,
    customStore: coupon.networkId === 'other' ? coupon.customStore : null,
    redeemedAt: coupon.status === 'redeemed' ? coupon.redeemedAt : null,
    notificationIds: [],
  };
}

/** Stops at the first invalid element. */
export function parseBackupCoupons(elements: readonly unknown[]): CouponsParseResult {
  const coupons: Coupon[] = [];
  const ids = new Set<string>();

  for (const element of elements) {
    const couponIndex = coupons.length;
    const structure = v.safeParse(backupCouponSchema, element);
    if (!structure.success) {
      const field = v.getDotPath(structure.issues[0]);
      return rejectCoupon(couponIndex, { field, reason: 'malformed' });
    }
    const problem = findValueProblem(structure.output, ids);
    if (problem) return rejectCoupon(couponIndex, problem);

    ids.add(structure.output.id);
    coupons.push(normalizeCoupon(structure.output));
  }
  return { isValid: true, coupons };
}
