import fc from 'fast-check';

import { describeBackupError } from '@/domain/backup/backupError';
import { parseBackup } from '@/domain/backup/parseBackup';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { applyRedemption } from '@/domain/coupon/couponLifecycle';
import { describeCouponDate } from '@/domain/coupon/couponSummary';
import { getTranslator } from '@/locales/i18n';
import { deserializeState, serializeState } from '@/store/persistence/stateSerialization';
import fixture from '@/test/fixtures/backup-v1.json';
import { TEST_NOW, TEST_TODAY } from '@/test/support/testClock';

const t = getTranslator('en');

const EDGE_VALUES = [
  ...[undefined, null, true, [], {}, -1, 0, 0.5, 99_999, 1e21],
  ...['', ' ', '__proto__', '\uD83D', 'x'.repeat(501), 'redeemed', 'other', 'NONE', 'QR'],
  ...['0000-01-01', '1900-01-01', '2027-02-31', '2199-12-31', '9999-12-31'].flatMap((date) => [
    date,
    `${date}T00:00:00+14:00`,
    `${date}T12:00:00.000Z`,
    `${date} 23:59:59.999999-12`,
  ]),
];

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceValue(parent, [key, ...remainingPath], value) {
  const child = remainingPath.length > 0 ? replaceValue(parent[key], remainingPath, value) : value;
  return Array.isArray(parent) ? parent.with(Number(key), child) : { ...parent, [key]: child };
}

const validFile = {
  ...fixture,
  coupons: fixture.coupons.slice(0, 2),
  badges: fixture.badges.slice(0, 1),
};

// Every field of validFile, replaced in turn by each edge value and by seeded random JSON.
const values = [...EDGE_VALUES, ...fc.sample(fc.jsonValue(), 10)];
const results = listPaths(validFile).flatMap((path) =>
  values.map((value) => parseBackup(JSON.stringify(replaceValue(validFile, path, value)))),
);
const acceptedBackups = results.filter(({ isValid }) => isValid).map(({ backup }) => backup);
const errors = results.filter(({ isValid }) => !isValid).map(({ error }) => error);

test('the mutations produce both accepted and rejected files', () => {
  expect(Math.min(acceptedBackups.length, errors.length)).toBeGreaterThan(500);
});

test('an accepted file loads unchanged at the next launch', () => {
  for (const { coupons, settings, badges } of acceptedBackups) {
    const state = { coupons, settings, badges };

    expect(deserializeState(serializeState(state))).toEqual(state);
  }
});

test('an accepted file still loads after its coupons are redeemed', () => {
  for (const backup of acceptedBackups) {
    const coupons = backup.coupons.map((coupon) => applyRedemption(coupon, TEST_NOW.toISOString()));

    expect(deserializeState(serializeState({ ...backup, coupons })).coupons).toEqual(coupons);
  }
});

test('an accepted file can be exported and imported again', () => {
  for (const backup of acceptedBackups) {
    expect(parseBackup(serializeBackup(backup, backup.exportedAt, t)).backup).toEqual(backup);
  }
});

test('every coupon of an accepted file has a date that can be displayed', () => {
  for (const coupon of acceptedBackups.flatMap((backup) => backup.coupons)) {
    expect(describeCouponDate(coupon, TEST_TODAY, 'en')).toMatch(/\d+\s[A-Z][a-z]{2}/);
  }
});

test('a rejected file has a translated message with every placeholder filled', () => {
  for (const error of errors) {
    expect(describeBackupError(error, t)).not.toMatch(/\{\{|“”|backup\.\w|validation\./);
  }
});
