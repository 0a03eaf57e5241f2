import * as v from 'valibot';

import { getDuplicateKey } from '@/domain/coupon/couponIdentity';
import type { Backup, ImportResult } from '@/types/backup';
import { couponSchema, type Coupon } from '@/types/coupon';
import type { PersistedState } from '@/types/persistedState';

// The expiry sweep and the reminders change the omitted fields. `redeemedAt` shows a redemption.
const COMPARED_FIELDS = v.keyof(v.omit(couponSchema, ['status', 'notificationIds'])).options;

interface CouponPair {
  localCoupon: Coupon;
  importedCoupon: Coupon;
}

interface ReplaceLosses {
  /** The local coupons that the backup does not contain. */
  removedCoupons: Coupon[];
  /** How many local coupons are newer than their version in the backup. */
  revertedCount: number;
}

/** Pairs coupons one to one: by id, and the remaining ones by code and network. */
function pairCoupons(localCoupons: readonly Coupon[], importedCoupons: readonly Coupon[]) {
  const localIds = new Set(localCoupons.map((coupon) => coupon.id));
  const importedById = new Map(importedCoupons.map((coupon) => [coupon.id, coupon]));
  const unpairedByDuplicateKey = new Map(
    importedCoupons
      .filter((coupon) => coupon.code !== null && !localIds.has(coupon.id))
      .map((coupon) => [getDuplicateKey(coupon), coupon]),
  );

  const pairs: CouponPair[] = [];
  const removedCoupons: Coupon[] = [];
  for (const localCoupon of localCoupons) {
    const duplicateKey = getDuplicateKey(localCoupon);
    const idMatch = importedById.get(localCoupon.id);
    const importedCoupon = idMatch ?? unpairedByDuplicateKey.get(duplicateKey);
    if (!idMatch) unpairedByDuplicateKey.delete(duplicateKey);

    if (importedCoupon) pairs.push({ localCoupon, importedCoupon });
    else removedCoupons.push(localCoupon);
  }
  return { pairs, removedCoupons };
}

function isUnchanged({ localCoupon, importedCoupon }: CouponPair): boolean {
  return COMPARED_FIELDS.every((field) => localCoupon[field] === importedCoupon[field]);
}

function isLocalNewer({ localCoupon, importedCoupon }: CouponPair): boolean {
  return localCoupon.updatedAt > importedCoupon.updatedAt;
}

export function findReplaceLosses(localCoupons: readonly Coupon[], backup: Backup): ReplaceLosses {
  const { pairs, removedCoupons } = pairCoupons(localCoupons, backup.coupons);
  return { removedCoupons, revertedCount: pairs.filter(isLocalNewer).length };
}

/** Keeps only the local `lastMapCenter`, which a backup never contains. */
export function replaceWithBackup(localState: PersistedState, backup: Backup): ImportResult {
  const { pairs, removedCoupons } = pairCoupons(localState.coupons, backup.coupons);
  const unchangedCount = pairs.filter(isUnchanged).length;
  return {
    state: {
      coupons: backup.coupons,
      settings: { ...backup.settings, lastMapCenter: localState.settings.lastMapCenter },
      badges: backup.badges,
    },
    counts: {
      addedCount: backup.coupons.length - pairs.length,
      updatedCount: pairs.length - unchangedCount,
      unchangedCount,
      removedCount: removedCoupons.length,
    },
  };
}
