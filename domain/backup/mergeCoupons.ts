import { getDuplicateKey } from '@/domain/coupon/couponIdentity';
import type { ImportCounts } from '@/types/backup';
import type { Timestamp } from '@/types/calendar';
import type { Coupon } from '@/types/coupon';

interface CouponIndex {
  byId: Map<string, Coupon>;
  byDuplicateKey: Map<string, Coupon>;
}

/** Between two ids with one code, a redeemed coupon wins. Otherwise the newer one does. */
function canReplaceDuplicate(candidate: Coupon, duplicate: Coupon): boolean {
  const isCandidateRedeemed = candidate.status === 'redeemed';
  const isDuplicateRedeemed = duplicate.status === 'redeemed';
  if (isCandidateRedeemed !== isDuplicateRedeemed) return isCandidateRedeemed;
  return candidate.updatedAt > duplicate.updatedAt;
}

/** Skips `candidate` when its id is in the index, or when it loses to a coupon with its code. */
function insertCoupon(index: CouponIndex, candidate: Coupon): 'inserted' | 'replaced' | 'skipped' {
  if (index.byId.has(candidate.id)) return 'skipped';
  const duplicateKey = getDuplicateKey(candidate);
  const duplicate = duplicateKey === null ? undefined : index.byDuplicateKey.get(duplicateKey);
  if (duplicate && !canReplaceDuplicate(candidate, duplicate)) return 'skipped';

  if (duplicate) index.byId.delete(duplicate.id);
  if (duplicateKey !== null) index.byDuplicateKey.set(duplicateKey, candidate);
  index.byId.set(candidate.id, candidate);
  return duplicate ? 'replaced' : 'inserted';
}

/** Returns the ids of the local coupons that have a newer imported version. */
function findOutdatedIds(
  localCoupons: readonly Coupon[],
  importedCoupons: readonly Coupon[],
): Set<string> {
  const localUpdateTimes = new Map<string, Timestamp>();
  for (const { id, updatedAt } of localCoupons) localUpdateTimes.set(id, updatedAt);

  const outdatedIds = new Set<string>();
  for (const { id, updatedAt } of importedCoupons) {
    const localUpdateTime = localUpdateTimes.get(id);
    if (localUpdateTime !== undefined && updatedAt > localUpdateTime) outdatedIds.add(id);
  }
  return outdatedIds;
}

/** Each list must have unique ids. The result also has one coupon per code and network. */
export function mergeCoupons(
  localCoupons: readonly Coupon[],
  importedCoupons: readonly Coupon[],
): { coupons: Coupon[]; counts: ImportCounts } {
  const outdatedIds = findOutdatedIds(localCoupons, importedCoupons);
  const index: CouponIndex = { byId: new Map(), byDuplicateKey: new Map() };
  for (const coupon of localCoupons) {
    if (!outdatedIds.has(coupon.id)) insertCoupon(index, coupon);
  }

  let addedCount = 0;
  let remainingCoupons = importedCoupons;
  let hasFreedId: boolean;
  // Replacing a duplicate frees its id, which may have blocked an earlier imported coupon.
  // Without another pass, a second import of the same file would add that coupon.
  do {
    hasFreedId = false;
    const skippedCoupons: Coupon[] = [];
    for (const coupon of remainingCoupons) {
      const outcome = insertCoupon(index, coupon);
      if (outcome === 'skipped') skippedCoupons.push(coupon);
      if (outcome === 'replaced') hasFreedId = true;
      if (outcome === 'inserted' && !outdatedIds.has(coupon.id)) addedCount += 1;
    }
    remainingCoupons = skippedCoupons;
  } while (hasFreedId);

  return {
    coupons: [...index.byId.values()],
    counts: {
      addedCount,
      updatedCount: importedCoupons.length - addedCount - remainingCoupons.length,
      unchangedCount: remainingCoupons.length,
      removedCount: localCoupons.length + addedCount - index.byId.size,
    },
  };
}
