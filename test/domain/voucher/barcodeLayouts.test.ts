import { isLeadingFnc1Expected } from '@/domain/voucher/barcodeLayouts';
import { appendCheckDigit } from '@/scripts/vouchers/printFormats';
import { BIEDRONKA_CODE, createCode128, LIDL_CODE, readVoucher } from '@/test/support/readVoucher';

const AUCHAN_CODE = '980000001799496000003506';
const NO_FIELDS = { networkId: null, amountGrosze: null, issueDate: null, expiryDate: null };

function scanCode(code) {
  return readVoucher([], createCode128(code));
}

function buildBiedronkaCode(timestamp, amountDigits = '0100') {
  return appendCheckDigit('9841000000000', String(Date.parse(timestamp) / 1000), amountDigits);
}

test.each([
  [BIEDRONKA_CODE, 1000, '2027-01-09', '2027-05-09'],
  ['9841000000000177858000000154', 150, '2026-05-12', '2026-06-11'],
])('reads the Biedronka code %s', (code, amountGrosze, issueDate, expiryDate) => {
  expect(scanCode(code)).toMatchObject({
    code,
    networkId: 'biedronka',
    amountGrosze,
    issueDate,
    expiryDate,
    expirySource: 'chainPeriod',
  });
});

test('adds both amount fields of a Lidl code, which holds no date', () => {
  expect(scanCode(LIDL_CODE)).toMatchObject({ ...NO_FIELDS, networkId: 'lidl', amountGrosze: 960 });
});

test('reads an Auchan code when the text names the chain', () => {
  expect(readVoucher(['Auchan'], createCode128(AUCHAN_CODE))).toMatchObject({
    networkId: 'other',
    customStore: 'Auchan',
    amountGrosze: 350,
    issueDate: '2027-01-09',
  });
});

test.each([
  ['the Auchan layout without the name', AUCHAN_CODE],
  ['the Carrefour layout without the name', '33200000000000000001'],
  ['a timestamp in 2100', '9800000000000410244480000749'],
  ['a timestamp before 2025', buildBiedronkaCode('2024-12-31T12:00:00Z')],
  ['a timestamp after tomorrow', buildBiedronkaCode('2027-01-11T00:00:00Z')],
  ['a wrong check digit', '9841000000000179949600001005'],
  ['a letter in the Lidl layout', '20100260200700000000000A'],
])('suggests only the code for %s', (_description, code) => {
  expect(scanCode(code)).toMatchObject({ ...NO_FIELDS, code });
});

test("takes tomorrow's timestamp for today", () => {
  expect(scanCode(buildBiedronkaCode('2027-01-10T00:10:00Z')).issueDate).toBe('2027-01-09');
});

test('suggests no amount for an amount field of zero', () => {
  expect(scanCode(buildBiedronkaCode('2027-01-09T12:00:00Z', '0000')).amountGrosze).toBeNull();
});

test("does not apply Biedronka's layout to a voucher that names Stokrotka", () => {
  expect(readVoucher(['Stokrotka'], createCode128(BIEDRONKA_CODE))).toMatchObject({
    customStore: 'Stokrotka',
    amountGrosze: null,
    issueDate: null,
  });
});

test.each([true, false])('passes hasLeadingFnc1 = %s through', (hasLeadingFnc1) => {
  expect(readVoucher([], { ...createCode128(LIDL_CODE), hasLeadingFnc1 })).toMatchObject({
    hasLeadingFnc1,
  });
});

test('expects a leading FNC1 for the Lidl layout only', () => {
  expect([LIDL_CODE, BIEDRONKA_CODE, AUCHAN_CODE, ''].filter(isLeadingFnc1Expected)).toEqual([
    LIDL_CODE,
  ]);
});
