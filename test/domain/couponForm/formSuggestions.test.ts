import { convertValuesToFields } from '@/domain/couponForm/formValues';
import { createFormValues, createPhotoValues, typeCode } from '@/test/support/data/formValues';

const CURRENT_BIEDRONKA_CODE = '9841000000000179949600001004';
const MAY_BIEDRONKA_CODE = '9841000000000177858000000154';

test('fills an empty form from a typed code', () => {
  expect(typeCode(createFormValues(), MAY_BIEDRONKA_CODE)).toMatchObject({
    networkId: 'biedronka',
    amountText: '1,50',
    issueDate: '2026-05-12',
    expiryDate: '2026-06-11',
  });
});

test.each([
  { networkId: 'aldi', storeSource: 'user' },
  { amountText: '7', amountSource: 'user' },
  { issueDate: '2027-01-02', issueDateSource: 'user' },
  { expiryDate: '2027-03-01', expirySource: 'user' },
])('keeps the value that the user set: %j', (userValues) => {
  expect(typeCode(createFormValues(userValues), CURRENT_BIEDRONKA_CODE)).toMatchObject(userValues);
});

test('applies the chain period when the code confirms a hand-picked chain', () => {
  const values = createFormValues({ networkId: 'biedronka', storeSource: 'user' });

  expect(typeCode(values, CURRENT_BIEDRONKA_CODE).expiryDate).toBe('2027-05-09');
});

test('removes the values of a code when that code is removed', () => {
  const values = typeCode(createFormValues(), CURRENT_BIEDRONKA_CODE);

  expect(typeCode(values, '')).toEqual(createFormValues());
});

test('prefers the amount in the code to the amount read from a photo', () => {
  const values = createPhotoValues({ amountGrosze: 700, containerCount: 14 });

  expect(convertValuesToFields(typeCode(values, CURRENT_BIEDRONKA_CODE))).toMatchObject({
    amountGrosze: 1000,
    containerCount: null,
  });
});

test('prefers the printed dates to the date in the code', () => {
  const dates = { issueDate: '2026-05-13', expiryDate: '2026-06-12', expirySource: 'printedDate' };

  expect(typeCode(createPhotoValues(dates), MAY_BIEDRONKA_CODE)).toMatchObject(dates);
});

test('copies the store name and the branch restriction from a photo', () => {
  const fields = { networkId: 'other', customStore: 'Auchan', notes: 'wyłącznie w sklepie' };

  expect(convertValuesToFields(createPhotoValues(fields))).toMatchObject(fields);
});
