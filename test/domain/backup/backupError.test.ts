import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { describeBackupError } from '@/domain/backup/backupError';
import { parseBackup } from '@/domain/backup/parseBackup';
import { getTranslator } from '@/locales/i18n';
import { createBackupText } from '@/test/support/data/backupFiles';
import { createCoupon } from '@/test/support/data/createCoupon';

function describeRejection(overrides) {
  return describeBackupError(parseBackup(createBackupText(overrides)).error, getTranslator('en'));
}

test.each([
  ['a blank file', 'empty', ' \n'],
  ['a PDF', 'notJson', '%PDF-1.7'],
  ['a truncated backup', 'notJson', createBackupText().slice(0, -10)],
  ['a JSON null', 'notBackup', 'null'],
  ['a JSON array', 'notBackup', '[]'],
  ['JSON without schemaVersion', 'notBackup', '{"name":"kapsel"}'],
  ['JSON without coupons', 'notBackup', '{"schemaVersion":1}'],
  ['version 2 with another structure', 'unknownVersion', '{"schemaVersion":2,"items":[]}'],
])('rejects %s as %s', (_description, kind, text) => {
  expect(parseBackup(text)).toEqual({ isValid: false, error: { kind } });
});

test('measures the size limit in UTF-8 bytes', () => {
  const text = createBackupText({ comment: 'ż'.repeat(10 * 1024 * 1024) });

  expect(parseBackup(text).error).toEqual({ kind: 'tooLarge' });
});

test('rejects more than 20,000 coupons before it validates them', () => {
  const text = createBackupText({ coupons: Array(20_001).fill(null) });

  expect(parseBackup(text).error).toEqual({ kind: 'tooManyCoupons' });
});

test.each([
  ['schemaVersion', { schemaVersion: '1' }],
  ['exportedAt', { exportedAt: 'yesterday' }],
  ['settings', { settings: undefined }],
  ['settings.reminderHour', { settings: { ...DEFAULT_SETTINGS, reminderHour: 24 } }],
  ['badges.0.unlockedAt', { badges: [{ id: 'firstCoupon', unlockedAt: 5 }] }],
])('names the invalid field %s', (field, overrides) => {
  expect(describeRejection(overrides)).toBe(
    `The backup’s “${field}” field is missing or has a wrong value.`,
  );
});

test.each([
  [{ id: '' }, 'id', 'malformed'],
  [{ id: 'x'.repeat(65) }, 'id', 'malformed'],
  [{ id: 'first' }, 'id', 'repeatedId'],
  [{ networkId: 'tesco' }, 'networkId', 'malformed'],
  [{ networkId: 'other' }, 'customStore', 'customStoreLength'],
  [{ amountGrosze: '350' }, 'amountGrosze', 'malformed'],
  [{ amountGrosze: 3.5 }, 'amountGrosze', 'amountOutOfRange'],
  [{ containerCount: -1 }, 'containerCount', 'malformed'],
  [{ containerCount: 1.5 }, 'containerCount', 'malformed'],
  [{ containerCount: 100_000 }, 'containerCount', 'malformed'],
  [{ issueDate: '09.01.2027' }, 'issueDate', 'dateInvalid'],
  [{ issueDate: '1899-12-31' }, 'issueDate', 'dateInvalid'],
  [{ expiryDate: '2027-02-30' }, 'expiryDate', 'dateInvalid'],
  [{ expiryDate: '9999-12-31' }, 'expiryDate', 'dateInvalid'],
  [{ format: 'EAN13', code: '2000000000016' }, 'code', 'eanCheckDigit'],
  [{ status: 'redeemed' }, 'redeemedAt', 'malformed'],
  [{ updatedAt: null }, 'updatedAt', 'malformed'],
])('rejects a coupon with %j', (overrides, field, reason) => {
  const coupons = [createCoupon({ id: 'first' }), createCoupon(overrides)];

  const { error } = parseBackup(createBackupText({ coupons }));

  expect(error).toEqual({ kind: 'invalidCoupon', couponIndex: 1, field, reason });
});

test('names the position, the rule and the field of an invalid coupon', () => {
  const coupons = [createCoupon(), createCoupon({ amountGrosze: 0 })];

  expect(describeRejection({ coupons })).toBe(
    'Coupon 2 in the file has an error. The amount must be from 0.01 to 999.99 zł (field “amountGrosze”).',
  );
});

test('names the position of an element that is not an object', () => {
  expect(describeRejection({ coupons: [null] })).toBe(
    'Coupon 1 in the file has an error. It has no coupon data.',
  );
});
