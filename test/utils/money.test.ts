import * as fc from 'fast-check';

import { FORMATTERS } from '@/utils/formatters';
import { parseGrosze } from '@/utils/money';

test.each([
  ['3', 300],
  ['3,5', 350],
  ['3.50', 350],
  ['3,50 zł', 350],
  ['3,50ZL', 350],
  [' 3, 50 ', 350],
  ['PLN 01.50', 150],
  [',5', 50],
  ['3,', 300],
  ['19,99', 1999],
  ['0,07', 7],
])('parses "%s" as %i grosze', (text, expectedGrosze) => {
  expect(parseGrosze(text)).toBe(expectedGrosze);
});

test.each(['', ',', 'zł', '-3', '3,505', '1e2', '3 50', '1,2,3'])('does not parse "%s"', (text) => {
  expect(parseGrosze(text)).toBeNull();
});

test.each(['pl', 'en'])('parses every amount that it formats in %s', (language) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999 }), (amountGrosze) => {
      expect(parseGrosze(FORMATTERS[language].formatGroszeWithUnit(amountGrosze))).toBe(
        amountGrosze,
      );
    }),
  );
});

test.each([
  ['pl', 999_999, '9999,99'],
  ['pl', 1_234_567, '12\u00A0345,67'],
  ['en', 1_234_567, '12,345.67'],
])('formats in %s %i grosze as "%s"', (language, amountGrosze, expectedText) => {
  expect(FORMATTERS[language].formatGrosze(amountGrosze)).toBe(expectedText);
});
