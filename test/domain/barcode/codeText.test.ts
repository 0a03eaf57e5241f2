import { fitCodeFontSize, groupCodeDigits } from '@/domain/barcode/codeText';

test.each([
  ['96385074', '9638 5074'],
  ['5901234123457', '5901 2341 2345 7'],
  ['KAUCJA-00420600', 'KAUCJA-00420600'],
  ['10AB12\x1D3902350', '10AB12 3902350'],
])('displays %j as %j', (code, expectedText) => {
  expect(groupCodeDigits(code)).toBe(expectedText);
});

test.each([
  { digitCount: 8, expectedFontSize: 20 },
  { digitCount: 28, expectedFontSize: 13 },
  { digitCount: 200, expectedFontSize: 12 },
])(
  'sets $digitCount digits in 288 dp at size $expectedFontSize',
  ({ digitCount, expectedFontSize }) => {
    expect(fitCodeFontSize('7'.repeat(digitCount), 288, 20)).toBe(expectedFontSize);
  },
);
