import { appendCheckDigit } from '@/scripts/vouchers/printFormats';
import { BIEDRONKA_CODE, LIDL_CODE, readVoucher } from '@/test/support/readVoucher';

// 88.00 zł, or 8.00 zł with a misread zero.
const LARGE_AMOUNT_CODE = appendCheckDigit('984100000000017994960000880');

test.each([
  ['clean', BIEDRONKA_CODE],
  ['grouped', '9841 0000 0000 0179 9496 0000 1004'],
  ['misread as letters', '984IOOOOOOOOOl799496OOOO1004'],
  ['between noise', `| 7 ${BIEDRONKA_CODE} 1 ,a`],
])('takes the code from digits that are %s', (_description, line) => {
  expect(readVoucher([line])).toMatchObject({
    code: BIEDRONKA_CODE,
    format: 'CODE128',
    hasLeadingFnc1: false,
    networkId: 'biedronka',
    amountGrosze: 1000,
    issueDate: '2027-01-09',
  });
});

test.each([
  ['have no check digit', LIDL_CODE, 'lidl', 960],
  ['are cut off', '2010026020070000', 'lidl', 960],
  ['fail the check digit', '9841000700000179949600001004', 'biedronka', 1000],
])(
  'uses digits that %s for the other fields only',
  (_description, line, networkId, amountGrosze) => {
    expect(readVoucher([line])).toMatchObject({
      code: null,
      format: null,
      networkId,
      amountGrosze,
    });
  },
);

test('rejects digits whose amount the total and the items contradict', () => {
  expect(readVoucher(['4 x Puszka 0.50zl 2,00zł', 'Suma:2,00zł', BIEDRONKA_CODE]).code).toBeNull();
});

test('rejects digits whose timestamp both printed dates contradict', () => {
  const textLines = ['DATA WYDRUKU: 2026-11-03 10:15', 'do dnia: 2027-03-03', BIEDRONKA_CODE];

  expect(readVoucher(textLines).code).toBeNull();
});

test('takes no code when zeros are misread elsewhere on the voucher', () => {
  expect(readVoucher([BIEDRONKA_CODE, 'DATA WYDRUKU: 2827-01-09 13:00']).code).toBeNull();
});

test('takes neither a large amount nor its code from the digits alone', () => {
  expect(readVoucher([LARGE_AMOUNT_CODE])).toMatchObject({ code: null, amountGrosze: null });
});

test('takes the code of a large amount that the total confirms', () => {
  expect(readVoucher(['Suma:88,00zł', LARGE_AMOUNT_CODE]).code).toBe(LARGE_AMOUNT_CODE);
});

test('takes no code from a letter that resembles several digits', () => {
  expect(readVoucher([BIEDRONKA_CODE.replace('8', 'B')]).code).toBeNull();
});

test.each(['201002602607000000000001', '201002602007600000000001'])(
  'takes no amount from %s, which has a misread zero',
  (line) => {
    expect(readVoucher([line]).amountGrosze).toBeNull();
  },
);
