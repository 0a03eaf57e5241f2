import { createSeededRandom } from '@/dev/seededRandom';
import { generateVouchers } from '@/scripts/vouchers/generateVouchers';
import { readVoucher } from '@/test/support/readVoucher';

// Lines are separated by `|`. Expected: store, grosze, containers, issue date, expiry date, source.
const LAYOUTS = [
  [
    'Biedronka A',
    'Jeronimo Martins|4 x Butelka plastikowa 0.50zl  2,00zł|Suma:2,00zł|DATA WYDRUKU: 2026-11-03 10:15|Do wykorzystania do dnia:|2027-03-03',
    ['biedronka', 200, 4, '2026-11-03', '2027-03-03', 'printedDate'],
  ],
  [
    'Biedronka B',
    'Biedronka|6x Puszka 3.00|6  3.00|PLN 3.00|BON WAŻNY DO DNIA:|14-LUT-2027|09:05:41 17-PAŹ-2026',
    ['biedronka', 300, 6, '2026-10-17', '2027-02-14', 'printedDate'],
  ],
  [
    'Lidl A',
    'Lidl|5x Puszka kaucja 2.50|12x But. bez kaucji 1.20|SUMA:|PLN 3.70|08:14:02 03-GRU-2026|ważny 30 dni',
    ['lidl', 370, 17, '2026-12-03', '2027-01-02', 'printedPeriod'],
  ],
  [
    'Lidl A with a bare total',
    'NIP 7811897358|5x Puszka kaucja 2.50|12x But. bez kaucji 1.20|SUMA RABATU|3.70|08:14:02 03-GRU-2026',
    ['lidl', 370, 17, '2026-12-03', '2027-01-02', 'chainPeriod'],
  ],
  [
    'Lidl B',
    'Lidl|9 x But_Plast_kaucja - 0.50  4,50zł|SUMA|4,50zł|śr., 04.11.2026 - 12:01:09|ważny 30 dni',
    ['lidl', 450, 9, '2026-11-04', '2026-12-04', 'printedPeriod'],
  ],
  [
    'Carrefour',
    'Carrefour|3 x PET 1.50 zł|0 x SZKŁO 0.00 zł|WARTOŚĆ KAUCJI DO ZWROTU|PLN 01.50 zł|DATA WYSTAWIENIA:05-10-26|DATA WAŻNOŚCI: 04-12-26',
    ['carrefour', 150, 3, '2026-10-05', '2026-12-04', 'printedDate'],
  ],
  [
    'Auchan',
    'Auchan|2 x Puszka 0.50zl  1,00zł|Suma: 1,00zł|pt., 06.11.2026 - 16:40:12',
    ['Auchan', 100, 2, '2026-11-06', '2026-12-06', 'defaultPeriod'],
  ],
  [
    'Kaufland',
    'Kaufland|4 x Puszka 0.50zl|2,00zł|sob 07.11.2026 - 20.15:33|ważny jest 100 dni',
    ['kaufland', 200, 4, '2026-11-07', '2027-02-15', 'printedPeriod'],
  ],
  [
    'Aldi',
    'ALDI|3x Opakowania jednorazowe|1,50 zl|10.12.45  2026-11-09|wazny 30 dni',
    ['aldi', 150, 3, '2026-11-09', '2026-12-09', 'printedPeriod'],
  ],
  [
    'Stokrotka',
    'Stokrotka|20x Butelka PET|PLN 10.00|12-LIS-2026|ważny 90 dni',
    ['Stokrotka', 1000, 20, '2026-11-12', '2027-02-10', 'printedPeriod'],
  ],
  [
    'a name, an amount and a date',
    'Biedronka|…|1,50 zł|…|12.05.2026',
    ['biedronka', 150, null, '2026-05-12', '2026-06-11', 'chainPeriod'],
  ],
];

function readFields(textLines) {
  const {
    customStore,
    networkId,
    amountGrosze,
    containerCount,
    issueDate,
    expiryDate,
    expirySource,
  } = readVoucher(textLines);
  return [
    customStore ?? networkId,
    amountGrosze,
    containerCount,
    issueDate,
    expiryDate,
    expirySource,
  ];
}

test.each(LAYOUTS)('reads %s', (_layoutName, text, expectedFields) => {
  expect(readFields(text.split('|'))).toEqual(expectedFields);
});

test.each(LAYOUTS)('reads %s recognized as one line', (_layoutName, text, expectedFields) => {
  expect(readFields([text.replaceAll('|', ' ')])).toEqual(expectedFields);
});

test('reads every layout with seeded amounts and dates', () => {
  const vouchers = generateVouchers(20, createSeededRandom(1));

  expect(vouchers.map(({ cleanTextLines }) => readVoucher(cleanTextLines))).toMatchObject(
    vouchers.map(({ expectedFields }) => expectedFields),
  );
});
