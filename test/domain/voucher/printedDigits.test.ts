import { BIEDRONKA_CODE, LIDL_CODE, readVoucher } from '@/test/support/readVoucher';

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
  ['lack one digit', '984100000000179949600001004', 'biedronka', 1000],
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

test('takes no code from a letter that resembles several digits', () => {
  expect(readVoucher([BIEDRONKA_CODE.replace('8', 'B')]).code).toBeNull();
});

test.each(['201002602607000000000001', '201002602007600000000001'])(
  'takes no amount from %s, which has a misread zero',
  (line) => {
    expect(readVoucher([line]).amountGrosze).toBeNull();
  },
);
