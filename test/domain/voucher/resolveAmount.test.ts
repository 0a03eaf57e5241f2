import { BIEDRONKA_CODE, createCode128, LIDL_CODE, readVoucher } from '@/test/support/readVoucher';

// In each table, `|` separates the lines.
test.each([
  ['letters in place of digits', 'Suma:Z,OOzt', 200],
  ['a currency misread as digits', '5uma:2,0021', 200],
  ['a lost decimal separator', 'Suma:250zł', 250],
  ['a space in place of the separator', 'PLN 3 50', 350],
  ['a split number', 'PLN 2 9.00', 2900],
  ['a lost last digit', 'PLN 28.5 zł', 2850],
  ['noise between the label and the total', 'SU MA RABATU|ik 7|3.70', 370],
  ['a lost total', '5x Puszka kaucja 2.50|12x But. bez kaucji 1.20|SUMA:', 370],
  ['a unit price and no total', '4 x Puszka 0.50zl', 200],
  ['glass without a price', '3 x Butelka szklana', 300],
  ['a detached column', '5x Puszka kaucja|12x But. bez kaucji|SUMA|2.50|1.20|3.70', 370],
  [
    'a detached column and a lost total',
    '5x Puszka kaucja|12x But. bez kaucji|SUMA|2.50|1.20',
    370,
  ],
  ['a detached count', '4 x|Butelka plastikowa|0.50zl|2,00zł', 200],
  ['a detached line total and a lost count', 'x Butelka plastikowa 0.50zl|2,00zł', 200],
  ['a detached unit price and a lost item name', '0.50zl|2,00zł|2,00zł', 200],
  ['a lost count', 'x Butelka plastikowa 0.50zl 2,00zł', 200],
  ['a misread multiplication sign', '10 k Butelka plastikowa', 500],
  ['a misread count', '9 x Puszka 0.50zl 2,00zł|Suma:2,00zł', 200],
  ['a misread last digit of the total', '4 x Puszka 0.50zl 2,00zł|Suma:2,08zł', 200],
  ['a detached currency', '1,50|zł', 150],
  ['a labelled unit price', 'Kwota kaucji: 0,50 zł|3 x Puszka 0.50zl 1,50zł', 150],
  ['a lost item', '5x Puszka kaucja 2.50|PLN 3.70', 370],
  ['an unknown item name', '2x Puszka|3x Metal|2,50 zł', 250],
  ['a minimum purchase', 'Minimalna wartość zakupów 2,00 zł|1,50 zł', 150],
  ['a wrapped minimum purchase', '1,50 zł|Przy zakupach za minimum|2,00 zł', 150],
  ['a unit price in the terms', '3,50 zł|Zwracamy 0,50 zł za każde opakowanie', 350],
  ['an amount in a sentence', '3 x Puszka 0.50zl|Kupon ważny przy zakupach|od 2,00 zł.', 150],
  ['a weight in an advertisement', '3 x Puszka 0.50zl|Oszczędzasz|0,30 kg CO2', 150],
  ["a bottle's deposit mark", '3 x Puszka 0.50zl|KAUCJA 0,50 zł', 150],
  ['a Cyrillic multiplication sign', '3\u0445 Butelka PET', 150],
  ['a misread zero in the total', '2x Butelka PET|PLN 1.80', 100],
  ['the same misread zero in two totals', '2x Butelka PET|1.80|PLN 1.80|04-LIS-2826', 100],
  ['misread zeros in every amount', '3 x Puszka 8.58zl 1,59zł|Suma:1,58zł', 150],
  ['a zero row misread as eight', '3 x PET 1.50 zł|8 x SZKŁO 8.00 zł|PLN 81.58 zł', 150],
  ['a zero row with a misread count', '2 x PET 1.08 zł|8 x PUSZKA 0.66 zł', 100],
  ['a purchase receipt in the photo', 'PARAGON FISKALNY|SUMA PLN 18,50|3x Puszka|PLN 1.50', 150],
  ["a total's label in a slogan", '2 x Puszka|1,00zł|Razem chronimy|planetę|SW 4.50', 100],
  ['a volume limit', '2 x Puszka 0.50zl|butelhi do 3,00 l', 100],
  ['a non-fiscal heading', 'PARAGON NIEFISKALNY|Suma: 3,50 zł', 350],
  ["the machine's name", 'Butelkomat 2|3,50 zł', 350],
  ['a single amount that is no sum of deposits', 'Rossmann 12,35 zł', 1235],
])('reads the amount despite %s', (_description, text, amountGrosze) => {
  expect(readVoucher(text.split('|')).amountGrosze).toBe(amountGrosze);
});

test.each([
  ['a total one digit away from the items', '4 x Puszka 0.50zl 2,00zł|Suma:7,00zł'],
  ['a total below the items', '25 x Puszka 0.50zl 12,50zł|Suma:3,00zł'],
  ['a count that contradicts its line total', '9 x Puszka 0.50zl 2,00zł'],
  ['an illegible item and no total', '4 x Butelka 0.50zl 2,00zł|x Puszka'],
  ['only a unit price', 'x Butelka plastikowa 0.50zl'],
  ['only a detached unit price', 'x Butelka plastikowa|0.50zl'],
  ['a date and a time', 'SUMA|10.10.40 04.10.2026'],
  ['an amount above the limit', 'Suma: 1234,50 zł'],
  ['an item with an unknown price', '3x Butelka PET 0.15'],
  ['an amount that no legible item explains', '9x Puszka|11.50'],
  ['a total whose 8 can be a misread zero', 'PLN 8.50|04-LIS-2826'],
  ['glass that can be a zero row', '3 x PET 1.50 zł|8 x SZKŁO 8.00 zł'],
  ['a misread total that reveals a lost item', '11 x Puszka 0.50zl 5,50zł|Suma: 7,88zł'],
  ['a purchase receipt', 'PAKAGON FISKALNY|Chleb 1 x4,50 4,50C|SUMA PLN 4,50'],
  ["a bottle's label", 'Woda mineralna 1,5 l|KAUCJA 0,50 zł'],
  ['printed digits that contradict the items', `14x Puszka kaucja 7.00|${LIDL_CODE}`],
  ['a misread leading zero beside illegible items', 'x PET|PLN 81.00 zł'],
  ['a limit in the terms', 'Wypłata gotówki do kwoty 50,00 zł.'],
  ['a zero total', 'Suma: 0,00 zł'],
  ['two amounts without labels', '3,50 zł|5,00 zł'],
  ['printed digits that contradict the total', `PLN 3.50|${LIDL_CODE}`],
])('leaves the amount empty for %s', (_description, text) => {
  expect(readVoucher(text.split('|')).amountGrosze).toBeNull();
});

test('prefers a decoded barcode to an unconfirmed total', () => {
  expect(readVoucher(['Suma:70,00zł'], createCode128(BIEDRONKA_CODE)).amountGrosze).toBe(1000);
});

test('leaves the amount empty when the items and the total both contradict the barcode', () => {
  const textLines = ['4 x Puszka 0.50zl 2,00zł', 'Suma:2,00zł'];

  expect(readVoucher(textLines, createCode128(BIEDRONKA_CODE)).amountGrosze).toBeNull();
});

test('prefers the barcode to a line total that is joined to the total label', () => {
  const textLines = ['4 x Puszka 0.50zl', 'Suma: 2,00zł'];

  expect(readVoucher(textLines, createCode128(BIEDRONKA_CODE)).amountGrosze).toBe(1000);
});

test('counts no containers when the items do not add up to the amount', () => {
  expect(readVoucher(['5x Puszka kaucja 2.50', 'PLN 3.70']).containerCount).toBeNull();
});

test('corrects a misread container count by the total', () => {
  expect(readVoucher(['9 x Puszka 0.50zl 2,00zł', 'Suma:2,00zł']).containerCount).toBe(4);
});
