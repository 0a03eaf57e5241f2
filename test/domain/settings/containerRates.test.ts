import { parseRate, RATE_NOTATIONS } from '@/domain/settings/containerRates';
import { FORMATTERS } from '@/utils/formatters';

test.each([
  ['0,50', 50],
  ['.5', 50],
  ['1 zł', 100],
  ['0,01', 1],
  ['10', 1000],
  ['0', null],
  ['10,01', null],
  ['0,505', null],
  ['-1', null],
  ['', null],
])('parses the deposit %j as %j grosze', (text, expectedGrosze) => {
  expect(parseRate('depositPerContainerGrosze', text)).toBe(expectedGrosze);
});

test.each([
  ['0,08', 80],
  [' 0.085 KG ', 85],
  [',1', 100],
  ['80 g', 80],
  ['0', 0],
  ['10', 10_000],
  ['10,001', null],
  ['80', null],
  ['0,0805', null],
  ['kg', null],
  ['', null],
])('parses the CO₂ mass %j as %j grams', (text, expectedGrams) => {
  expect(parseRate('co2PerContainerGrams', text)).toBe(expectedGrams);
});

test.each(['pl', 'en'])('parses every CO₂ mass that it formats in %s', (language) => {
  const { formatValue } = RATE_NOTATIONS.co2PerContainerGrams;
  const allGrams = Array.from({ length: 10_001 }, (_, grams) => grams);

  const parsedGrams = allGrams.map((grams) =>
    parseRate('co2PerContainerGrams', formatValue(grams, FORMATTERS[language])),
  );

  expect(parsedGrams).toEqual(allGrams);
});
