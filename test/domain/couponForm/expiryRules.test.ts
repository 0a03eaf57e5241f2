import {
  changeIssueDate,
  changeNetwork,
  findLongerChainDays,
} from '@/domain/couponForm/expiryRules';
import { convertCouponToValues } from '@/domain/couponForm/formValues';
import { createCoupon } from '@/test/support/data/createCoupon';
import {
  createFormValues,
  createPhotoValues,
  FORM_ENVIRONMENT,
} from '@/test/support/data/formValues';

test.each([
  ['defaultPeriod', '2027-02-08', '2027-01-31'],
  ['printedPeriod', '2027-04-09', '2027-04-01'],
  ['printedDate', '2027-04-09', '2027-04-09'],
  ['user', '2027-04-09', '2027-04-09'],
])(
  'an issue date 8 days earlier turns a %s expiry of %s into %s',
  (expirySource, expiryDate, expectedDate) => {
    const values = createFormValues({ expirySource, expiryDate });

    expect(changeIssueDate(values, '2027-01-01', 'user').expiryDate).toBe(expectedDate);
  },
);

test('uses the period that the chain had on the new issue date', () => {
  const values = createPhotoValues({ networkId: 'biedronka' });

  expect(changeIssueDate(values, '2026-09-20', 'user').expiryDate).toBe('2026-10-20');
});

test('returns to the longer period when a mistaken issue date is corrected', () => {
  const values = changeIssueDate(
    createPhotoValues({ networkId: 'biedronka' }),
    '2026-01-09',
    'user',
  );

  expect(changeIssueDate(values, '2027-01-09', 'user').expiryDate).toBe('2027-05-09');
});

test('drops the period of a recognized chain when another store is picked', () => {
  const values = createPhotoValues({ networkId: 'biedronka' });

  expect(changeNetwork(values, 'netto', 'user').expiryDate).toBe('2027-02-08');
});

test.each([
  ['2027-02-08', '2027-01-31'],
  ['2027-02-20', '2027-02-20'],
])('an earlier issue date turns a stored expiry of %s into %s', (expiryDate, expectedDate) => {
  const values = convertCouponToValues(createCoupon({ expiryDate }), FORM_ENVIRONMENT);

  expect(changeIssueDate(values, '2027-01-01', 'user').expiryDate).toBe(expectedDate);
});

test.each([
  [{ networkId: 'carrefour' }, 60],
  [{ networkId: 'lidl' }, null],
  [{ networkId: 'carrefour', expirySource: 'printedDate' }, null],
])('offers for %j a longer period of %j days', (overrides, expectedDayCount) => {
  expect(findLongerChainDays(createFormValues(overrides))).toBe(expectedDayCount);
});
