import fc from 'fast-check';

import { createSeededRandom } from '@/dev/seededRandom';
import { findCouponErrors } from '@/domain/coupon/couponValidation';
import { generateVouchers } from '@/scripts/vouchers/generateVouchers';
import { readVoucher, VOUCHER_TODAY } from '@/test/support/readVoucher';

const VOUCHERS = generateVouchers(3, createSeededRandom(2));
const FALLBACK_FIELDS = {
  code: null,
  format: 'NONE',
  networkId: 'lidl',
  customStore: null,
  amountGrosze: 50,
  issueDate: '2000-01-01',
  expiryDate: '2100-01-01',
  notes: '',
};

const damagedLineArbitrary = fc
  .tuple(
    fc.constantFrom(...VOUCHERS.flatMap(({ cleanTextLines }) => cleanTextLines)),
    fc.nat(40),
    fc.string({ maxLength: 2 }),
  )
  .map(([line, index, replacement]) => line.slice(0, index) + replacement + line.slice(index + 1));
const textArbitrary = fc.array(fc.oneof(damagedLineArbitrary, fc.string({ unit: 'binary' })), {
  maxLength: 30,
  size: 'max',
});
const barcodeArbitrary = fc.oneof(
  fc.constantFrom(...VOUCHERS.map(({ barcode }) => barcode)),
  fc.record({
    code: fc.string({ unit: 'binary' }),
    format: fc.constantFrom('EAN13', 'EAN8', 'CODE128', 'QR'),
    hasLeadingFnc1: fc.boolean(),
  }),
);

function omitEmptyFields(suggestion) {
  return Object.fromEntries(Object.entries(suggestion).filter(([, value]) => value !== null));
}

test('every suggested value passes coupon validation', () => {
  fc.assert(
    fc.property(
      textArbitrary,
      fc.array(barcodeArbitrary, { maxLength: 2 }),
      (textLines, barcodes) => {
        const fields = omitEmptyFields(readVoucher(textLines, ...barcodes));

        expect(findCouponErrors({ ...FALLBACK_FIELDS, ...fields })).toEqual([]);
      },
    ),
  );
});

test('the issue date is never in the future', () => {
  fc.assert(
    fc.property(
      textArbitrary,
      (textLines) => (readVoucher(textLines).issueDate ?? '') <= VOUCHER_TODAY,
    ),
  );
});

test.each(['', ' ', 'a', '1', '1 ', '1\n', '0,', 'o-', '1 x ', 'l i '])(
  'a million repetitions of %j suggest nothing',
  (unit) => {
    expect(omitEmptyFields(readVoucher([unit.repeat(1_000_000)]))).toEqual({});
  },
);
