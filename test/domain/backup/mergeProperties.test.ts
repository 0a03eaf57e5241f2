import fc from 'fast-check';

import { mergeCoupons } from '@/domain/backup/mergeCoupons';
import { parseBackup } from '@/domain/backup/parseBackup';
import { getDuplicateKey } from '@/domain/coupon/couponIdentity';
import { collidingCouponArbitrary } from '@/test/support/data/backupArbitraries';
import { createBackupText } from '@/test/support/data/backupFiles';
import { compareStrings } from '@/utils/text';

const localArbitrary = fc.uniqueArray(collidingCouponArbitrary, { selector: ({ id }) => id });
const importedArbitrary = localArbitrary.map(
  (coupons) => parseBackup(createBackupText({ coupons })).backup.coupons,
);

function assertForAllMerges(assertResult) {
  const property = fc.property(localArbitrary, importedArbitrary, (local, imported) => {
    assertResult({ local, imported, merged: mergeCoupons(local, imported).coupons });
  });
  fc.assert(property, { numRuns: 1000 });
}

test('a second Merge of the same file changes nothing', () => {
  assertForAllMerges(({ imported, merged }) => {
    expect(mergeCoupons(merged, imported)).toEqual({
      coupons: merged,
      counts: { addedCount: 0, updatedCount: 0, unchangedCount: imported.length, removedCount: 0 },
    });
  });
});

test('Merge leaves no two coupons with one code and network', () => {
  assertForAllMerges(({ merged }) => {
    const keys = merged.map(getDuplicateKey).filter((key) => key !== null);

    expect(new Set(keys).size).toBe(keys.length);
  });
});

/** The version of each id that Merge must keep: the newest one, and the local one on a tie. */
function listNewestVersions(local, imported) {
  const oldestFirst = [...imported, ...local].sort((left, right) =>
    compareStrings(left.updatedAt, right.updatedAt),
  );
  return [...new Map(oldestFirst.map((coupon) => [coupon.id, coupon])).values()];
}

test('Merge loses no code', () => {
  assertForAllMerges(({ local, imported, merged }) => {
    const expectedKeys = listNewestVersions(local, imported).map(getDuplicateKey);

    expect(merged.map(getDuplicateKey)).toEqual(expect.arrayContaining(expectedKeys));
  });
});

test('Merge loses no coupon without a code', () => {
  assertForAllMerges(({ local, imported, merged }) => {
    const expectedCoupons = listNewestVersions(local, imported).filter(({ code }) => code === null);

    expect(merged).toEqual(expect.arrayContaining(expectedCoupons));
  });
});
