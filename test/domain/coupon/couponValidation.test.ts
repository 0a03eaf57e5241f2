import { createExtremeCoupons, createSampleCoupons } from '@/dev/sampleCoupons';
import { findCouponErrors } from '@/domain/coupon/couponValidation';
import { createCoupon } from '@/test/support/data/createCoupon';

test.each([
  ['1 grosz', { amountGrosze: 1 }],
  ['999.99 zł', { amountGrosze: 99_999 }],
  ['expiry on the issue date', { expiryDate: '2027-01-09' }],
  ['no code', { code: null, format: 'NONE' }],
  ['a valid EAN-13', { code: '2000000004501', format: 'EAN13' }],
  ['a valid EAN-8', { code: '20000028', format: 'EAN8' }],
  ['a 200-character Code 128', { code: 'A'.repeat(200) }],
  ['a group separator in Code 128', { code: '10AB\u001D21C' }],
  ['Polish letters in a QR code', { code: 'żółć', format: 'QR' }],
  ['a 40-character store', { networkId: 'other', customStore: 'S'.repeat(40) }],
  ['500 characters of notes', { notes: 'n'.repeat(500) }],
])('accepts %s', (_description, fields) => {
  expect(findCouponErrors(createCoupon(fields))).toEqual([]);
});

test.each([
  ['a zero amount', { amountGrosze: 0 }, 'amountOutOfRange'],
  ['1000 zł', { amountGrosze: 100_000 }, 'amountOutOfRange'],
  ['fractional grosze', { amountGrosze: 3.5 }, 'amountOutOfRange'],
  ['expiry before the issue date', { expiryDate: '2027-01-08' }, 'expiryBeforeIssue'],
  ['29 February of a common year', { expiryDate: '2027-02-29' }, 'dateInvalid'],
  ['a wrong EAN-13 check digit', { code: '2000000004502', format: 'EAN13' }, 'eanCheckDigit'],
  ['a wrong EAN-8 check digit', { code: '20000029', format: 'EAN8' }, 'eanCheckDigit'],
  ['8 digits as EAN-13', { code: '20000028', format: 'EAN13' }, 'ean13Length'],
  ['13 digits as EAN-8', { code: '2000000004501', format: 'EAN8' }, 'ean8Length'],
  ['a 201-character code', { code: 'A'.repeat(201) }, 'codeLength'],
  ['an empty QR code', { code: '', format: 'QR' }, 'codeLength'],
  ['Polish letters in Code 128', { code: 'żółć' }, 'code128Characters'],
  ['a code without a format', { format: 'NONE' }, 'formatMissing'],
  ['a blank store', { networkId: 'other', customStore: ' ' }, 'customStoreLength'],
  [
    'a 41-character store',
    { networkId: 'other', customStore: 'S'.repeat(41) },
    'customStoreLength',
  ],
  ['501 characters of notes', { notes: 'n'.repeat(501) }, 'notesTooLong'],
])('rejects %s', (_description, fields, reason) => {
  expect(findCouponErrors(createCoupon(fields))).toMatchObject([{ reason }]);
});

test('accepts every coupon of the development scenarios', () => {
  expect([...createSampleCoupons(), ...createExtremeCoupons()].flatMap(findCouponErrors)).toEqual(
    [],
  );
});
