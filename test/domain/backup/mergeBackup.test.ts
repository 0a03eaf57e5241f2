import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { mergeBackup } from '@/domain/backup/mergeBackup';
import { mergeCoupons } from '@/domain/backup/mergeCoupons';
import { createBackup, createPersistedState } from '@/test/support/data/backupFiles';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';

const EARLIER = '2027-01-09T09:00:00.000Z';
const LATER = '2027-01-09T10:00:00.000Z';

describe.each([
  [
    'the newer version of one id',
    createCoupon({ id: 'a', updatedAt: LATER }),
    createCoupon({ id: 'a', updatedAt: EARLIER }),
  ],
  [
    'an undone redemption over the older redemption of the same id',
    createCoupon({ id: 'a', code: '101', updatedAt: LATER }),
    createRedeemedCoupon({ id: 'a', code: '101', updatedAt: EARLIER }),
  ],
  [
    'the redeemed one of two ids with one code',
    createRedeemedCoupon({ code: '101', updatedAt: EARLIER }),
    createCoupon({ code: '101', updatedAt: LATER }),
  ],
  [
    'the newer one of two active ids with one code',
    createCoupon({ code: '101', updatedAt: LATER }),
    createCoupon({ code: '101', updatedAt: EARLIER }),
  ],
])('keeps %s', (_description, expectedCoupon, otherCoupon) => {
  test('when it is local', () => {
    expect(mergeCoupons([expectedCoupon], [otherCoupon]).coupons).toEqual([expectedCoupon]);
  });

  test('when it is imported', () => {
    expect(mergeCoupons([otherCoupon], [expectedCoupon]).coupons).toEqual([expectedCoupon]);
  });
});

test('keeps the local coupon when updatedAt is equal', () => {
  const localCoupon = createCoupon();

  const { coupons } = mergeCoupons([localCoupon], [{ ...localCoupon, notes: 'Imported' }]);

  expect(coupons).toEqual([localCoupon]);
});

test('keeps one code in two networks as two coupons', () => {
  const lidlCoupon = createCoupon({ code: '101' });
  const aldiCoupon = createCoupon({ code: '101', networkId: 'aldi' });

  expect(mergeCoupons([lidlCoupon], [aldiCoupon]).coupons).toEqual([lidlCoupon, aldiCoupon]);
});

test('never combines coupons without a code', () => {
  const fields = { code: null, format: 'NONE' };

  expect(mergeCoupons([createCoupon(fields)], [createCoupon(fields)]).coupons).toHaveLength(2);
});

test('adds a coupon whose code is freed by a later coupon of the file', () => {
  const localCoupon = createCoupon({ id: 'a', code: '101', updatedAt: EARLIER });
  const blockedCoupon = createCoupon({ id: 'b', code: '101', updatedAt: EARLIER });
  const correctedCoupon = createCoupon({ id: 'a', code: '102', updatedAt: LATER });

  const { coupons } = mergeCoupons([localCoupon], [blockedCoupon, correctedCoupon]);

  expect(coupons).toEqual([blockedCoupon, correctedCoupon]);
});

test('keeps a code that two local coupons share when the file corrects one of them', () => {
  const mistypedCoupon = createCoupon({ code: '101' });
  const otherCoupon = createCoupon({ code: '101' });
  const correctedCoupon = { ...mistypedCoupon, code: '102', updatedAt: LATER };

  const { coupons } = mergeCoupons([mistypedCoupon, otherCoupon], [correctedCoupon]);

  expect(coupons).toEqual([otherCoupon, correctedCoupon]);
});

test('adds a coupon whose id is freed by a later coupon of the file', () => {
  const localCoupon = createCoupon({ id: 'a', code: '101', updatedAt: LATER });
  const blockedCoupon = createCoupon({ id: 'a', code: '102', updatedAt: EARLIER });
  const redeemedDuplicate = createRedeemedCoupon({ id: 'b', code: '101' });

  const { coupons } = mergeCoupons([localCoupon], [blockedCoupon, redeemedDuplicate]);

  expect(coupons).toEqual([redeemedDuplicate, blockedCoupon]);
});

test('counts added, updated and unchanged coupons', () => {
  const editedCoupon = createCoupon();
  const sameCoupons = [createCoupon(), createCoupon()];
  const newCoupons = [createCoupon(), createCoupon(), createCoupon()];

  const { counts } = mergeCoupons(
    [editedCoupon, ...sameCoupons, createCoupon()],
    [{ ...editedCoupon, updatedAt: LATER }, ...sameCoupons, ...newCoupons],
  );

  expect(counts).toEqual({ addedCount: 3, updatedCount: 1, unchangedCount: 2, removedCount: 0 });
});

test('keeps the local settings', () => {
  const backup = createBackup({ settings: { ...DEFAULT_SETTINGS, reminderHour: 7 } });

  expect(mergeBackup(createPersistedState(), backup).state.settings).toEqual(DEFAULT_SETTINGS);
});

test('keeps the earliest unlockedAt of each badge', () => {
  const localBadges = [
    { id: 'firstCoupon', unlockedAt: EARLIER },
    { id: 'tenCoupons', unlockedAt: LATER },
  ];
  const importedBadges = [
    { id: 'firstCoupon', unlockedAt: LATER },
    { id: 'tenCoupons', unlockedAt: EARLIER },
    { id: 'hundredZloty', unlockedAt: LATER },
  ];

  const { state } = mergeBackup(
    createPersistedState({ badges: localBadges }),
    createBackup({ badges: importedBadges }),
  );

  expect(state.badges).toEqual([localBadges[0], importedBadges[1], importedBadges[2]]);
});
