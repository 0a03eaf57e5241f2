import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { parseBackup } from '@/domain/backup/parseBackup';
import { createBackupText } from '@/test/support/data/backupFiles';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';

function parseFile(overrides) {
  return parseBackup(createBackupText(overrides)).backup;
}

test('gives the optional coupon fields their defaults', () => {
  const coupon = createCoupon();
  const minimalCoupon = { ...coupon, hasLeadingFnc1: undefined, containerCount: undefined };

  expect(parseFile({ coupons: [minimalCoupon] }).coupons).toEqual([coupon]);
});

test('accepts a file whose writer omitted every null', () => {
  const coupon = createCoupon({ code: null, format: 'NONE' });
  const entries = Object.entries(coupon).filter(([, value]) => value !== null);

  expect(parseFile({ coupons: [Object.fromEntries(entries)] }).coupons).toEqual([coupon]);
});

test.each([
  ['notificationIds', { notificationIds: ['from-another-phone'] }],
  ['an unknown field', { colour: 'red' }],
  ['customStore of a built-in network', { customStore: 'Dino' }],
  ['redeemedAt of an active coupon', { redeemedAt: '2027-01-09T09:00:00.000Z' }],
  ['hasLeadingFnc1 of a QR code', { hasLeadingFnc1: true }],
])('ignores %s', (_description, ignoredFields) => {
  const coupon = createCoupon({ format: 'QR' });

  expect(parseFile({ coupons: [{ ...coupon, ...ignoredFields }] }).coupons).toEqual([coupon]);
});

test('converts every timestamp to UTC with milliseconds', () => {
  const localTime = '2027-01-09T10:00:00+01:00';
  const utcTime = '2027-01-09T09:00:00.000Z';

  const backup = parseFile({
    exportedAt: localTime,
    coupons: [
      createRedeemedCoupon({ redeemedAt: localTime, createdAt: localTime, updatedAt: localTime }),
    ],
    badges: [{ id: 'firstCoupon', unlockedAt: localTime }],
  });

  expect(backup).toMatchObject({
    exportedAt: utcTime,
    coupons: [{ redeemedAt: utcTime, createdAt: utcTime, updatedAt: utcTime }],
    badges: [{ unlockedAt: utcTime }],
  });
});

test('keeps one coupon for a code repeated within a network', () => {
  const redeemedCoupon = createRedeemedCoupon({ code: '101' });

  const backup = parseFile({ coupons: [createCoupon({ code: '101' }), redeemedCoupon] });

  expect(backup.coupons).toEqual([redeemedCoupon]);
});

test('accepts exactly 20,000 coupons', () => {
  const coupons = Array.from({ length: 20_000 }, () => createCoupon());

  expect(parseFile({ coupons }).coupons.length).toBe(20_000);
});

test('uses the system language when the file names none', () => {
  const backup = parseFile({ settings: { ...DEFAULT_SETTINGS, language: undefined } });

  expect(backup.settings.language).toBe('system');
});

test('ignores lastMapCenter', () => {
  const settings = { ...DEFAULT_SETTINGS, lastMapCenter: { lat: 50, lon: 20 } };

  expect(parseFile({ settings }).settings.lastMapCenter).toBeNull();
});

test('skips locked badges and unknown badge ids', () => {
  const unlockedAt = '2027-01-09T09:00:00.000Z';

  const backup = parseFile({
    badges: [
      { id: 'firstCoupon', title: 'First', rule: 'Redeem one', unlockedAt },
      { id: 'tenCoupons', title: 'Ten', rule: 'Redeem ten', unlockedAt: null },
      { id: 'thousandCoupons', title: 'Thousand', rule: 'Redeem 1000', unlockedAt },
    ],
  });

  expect(backup.badges).toEqual([{ id: 'firstCoupon', unlockedAt, unlockingCouponId: null }]);
});

test('keeps the earliest entry of a repeated badge', () => {
  const backup = parseFile({
    badges: [
      { id: 'firstCoupon', unlockedAt: '2027-01-09T09:00:00.000Z' },
      { id: 'firstCoupon', unlockedAt: '2026-05-01T09:00:00.000Z' },
    ],
  });

  expect(backup.badges).toMatchObject([{ unlockedAt: '2026-05-01T09:00:00.000Z' }]);
});
