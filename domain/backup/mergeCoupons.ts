import { getDuplicateKey } from '@/domain/coupon/couponIdentity';
import type { ImportCounts } from '@/types/backup';
import type { Coupon } from '@/types/coupon';

interface CouponIndex {
  byId: Map<string, Coupon>;
  /** Has no entry for the null key of a coupon without a code. */
  byDuplicateKey: Map<string | null, Coupon>;
}

function addToIndex(index: CouponIndex, coupon: Coupon): void {
  index.byId.set(coupon.id, coupon);
  if (coupon.code !== null) index.byDuplicateKey.set(getDuplicateKey(coupon), coupon);
}

function removeFromIndex(index: CouponIndex, coupon: Coupon): void {
  index.byId.delete(coupon.id);
  index.byDuplicateKey.delete(getDuplicateKey(coupon));
}

/** Between two ids with one code, a redeemed coupon wins. Otherwise the newer one does. */
function canReplace(candidate: Coupon, existing: Coupon): boolean {
  const isCandidateRedeemed = candidate.status === 'redeemed';
  const isExistingRedeemed = existing.status === 'redeemed';
  if (candidate.id !== existing.id && isCandidateRedeemed !== isExistingRedeemed) {
    return isCandidateRedeemed;
  }
  return candidate.updatedAt > existing.updatedAt;
}

/** Inserts `candidate` only if it wins against every coupon that has its id or its code. */
function insertCoupon(index: CouponIndex, candidate: Coupon): 'added' | 'updated' | 'skipped' {
  const idMatch = index.byId.get(candidate.id);
  if (idMatch && !canReplace(candidate, idMatch)) return 'skipped';
  const codeMatch = index.byDuplicateKey.get(getDuplicateKey(candidate));
  if (codeMatch && !canReplace(candidate, codeMatch)) return 'skipped';

  if (idMatch) removeFromIndex(index, idMatch);
  if (codeMatch) removeFromIndex(index, codeMatch);
  addToIndex(index, candidate);
  return idMatch || codeMatch ? 'updated' : 'added';
}

/** Each list must have unique ids. The result also has one coupon per code and network. */
export function mergeCoupons(
  localCoupons: readonly Coupon[],
  importedCoupons: readonly Coupon[],
): { coupons: Coupon[]; counts: ImportCounts } {
  const index: CouponIndex = { byId: new Map(), byDuplicateKey: new Map() };
  localCoupons.forEach((coupon) => insertCoupon(index, coupon));

  let addedCount = 0;
  let updatedCount = 0;
  let remainingCoupons = importedCoupons;
  // Replacing a local coupon can free the id or the code that blocked an imported one. Repeating
  // until nothing is replaced makes a second import of the same file change nothing.
  let hasReplacedCoupon = true;
  while (hasReplacedCoupon) {
    const previousUpdatedCount = updatedCount;
    const skippedCoupons: Coupon[] = [];
    for (const coupon of remainingCoupons) {
      const outcome = insertCoupon(index, coupon);
      if (outcome === 'added') addedCount += 1;
      else if (outcome === 'updated') updatedCount += 1;
      else skippedCoupons.push(coupon);
    }
    remainingCoupons = skippedCoupons;
    hasReplacedCoupon = updatedCount > previousUpdatedCount;
  }

  return {
    coupons: [...index.byId.values()],
    counts: {
      addedCount,
      updatedCount,
      unchangedCount: remainingCoupons.length,
      removedCount: localCoupons.length + addedCount - index.byId.size,
    },
  };
}
