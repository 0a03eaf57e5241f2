import fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { parseBackup } from '@/domain/backup/parseBackup';
import { findReplaceLosses, replaceWithBackup } from '@/domain/backup/replaceWithBackup';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { getTranslator } from '@/locales/i18n';
import { persistedStateArbitrary } from '@/test/support/data/backupArbitraries';
import { createBackup, createPersistedState } from '@/test/support/data/backupFiles';
import { createCoupon } from '@/test/support/data/createCoupon';

function countChanges(localCoupons, importedCoupons) {
  const localState = createPersistedState({ coupons: localCoupons });
  return replaceWithBackup(localState, createBackup({ coupons: importedCoupons })).counts;
}

test('export then Replace restores the same coupons, settings and badges', () => {
  fc.assert(
    fc.property(persistedStateArbitrary, persistedStateArbitrary, (exportedState, localState) => {
      const text = serializeBackup(exportedState, '2027-01-09T11:00:00.000Z', getTranslator('pl'));

      const { state } = replaceWithBackup(localState, parseBackup(text).backup);

      expect(state).toEqual(exportedState);
    }),
  );
});

test('keeps the local map centre', () => {
  const lastMapCenter = { lat: 50.06, lon: 19.94 };
  const localState = createPersistedState({ settings: { ...DEFAULT_SETTINGS, lastMapCenter } });

  const { state } = replaceWithBackup(localState, createBackup());

  expect(state.settings.lastMapCenter).toEqual(lastMapCenter);
});

test('counts added, updated, unchanged and removed coupons', () => {
  const editedCoupon = createCoupon();
  const sameCoupon = createCoupon();

  const counts = countChanges(
    [editedCoupon, sameCoupon, createCoupon(), createCoupon(), createCoupon()],
    [{ ...editedCoupon, amountGrosze: 100 }, sameCoupon, createCoupon(), createCoupon()],
  );

  expect(counts).toEqual({ addedCount: 2, updatedCount: 1, unchangedCount: 1, removedCount: 3 });
});

test('counts a coupon that only expired since the export as unchanged', () => {
  const coupon = createCoupon();

  expect(countChanges([{ ...coupon, status: 'expired' }], [coupon]).unchangedCount).toBe(1);
});

test('does not report a code as removed when the backup has it under another id', () => {
  const backup = createBackup({ coupons: [createCoupon({ code: '101' })] });

  expect(findReplaceLosses([createCoupon({ code: '101' })], backup).removedCoupons).toEqual([]);
});

test('reports a coupon without a code as removed although the backup has another one', () => {
  const localCoupon = createCoupon({ code: null, format: 'NONE' });
  const backup = createBackup({ coupons: [createCoupon({ code: null, format: 'NONE' })] });

  expect(findReplaceLosses([localCoupon], backup).removedCoupons).toEqual([localCoupon]);
});

test('reports a local change that is newer than the backup', () => {
  const coupon = createCoupon();
  const editedCoupon = { ...coupon, updatedAt: '2027-01-09T10:00:00.000Z' };

  const losses = findReplaceLosses([editedCoupon], createBackup({ coupons: [coupon] }));

  expect(losses.revertedCount).toBe(1);
});
