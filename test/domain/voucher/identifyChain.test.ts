import { BIEDRONKA_CODE, createCode128, readVoucher } from '@/test/support/readVoucher';

test.each([
  ['8IEDR0NKA', 'biedronka'],
  ['Bie dron ka', 'biedronka'],
  ['Jeronlmo Martlns', 'biedronka'],
  ['ut. Zniwna 5, 62-025 Kostrzyn', 'biedronka'],
  ['L1DL', 'lidl'],
  ['L i d l', 'lidl'],
  ['Lid sp. z o.o. sp. k.', 'lidl'],
  ['Lidlsp.zo.o.', 'lidl'],
  ['www.lidl.pl', 'lidl'],
  ['NIP 781-18-97-858', 'lidl'],
  ['NIP 7811897358 BDO 000002265', 'lidl'],
  ['ka 48, Jankowlce', 'lidl'],
  ['Kawflang', 'kaufland'],
  ['Garrefovr', 'carrefour'],
  ['NIP: 1O7OOO2973', 'aldi'],
  ['ZABKA', 'zabka'],
  ['NETTO', 'netto'],
  ['Netto Sp. z o.o.\nVAT 23%', 'netto'],
  ['Rossmann', 'rossmann'],
])('identifies %j as %s', (text, networkId) => {
  expect(readVoucher([text])).toMatchObject({ networkId, customStore: null });
});

test.each(['Auchan', 'Dino', 'Stokrotka', 'Intermarché', 'Lewiatan'])(
  'fills in the name %s',
  (name) => {
    expect(readVoucher([name.toUpperCase()])).toMatchObject({
      networkId: 'other',
      customStore: name,
    });
  },
);

test.each([
  'Voucher kaucyjny\nSuma: 2,00 zł\nDo wykorzystania do dnia:',
  'Wartość netto 12,20',
  'Netto\nVAT\nBrutto',
  'Kaucja na opakowania jednokrotnego użytku',
  'ul. Vivaldiego 3',
  'ul. Stokrotki 3',
  '5tokrotki 3',
  'ul. Poznańska 48, Leszno',
  'Kasjer: Lidia, Aldona',
  'II|IIDI|II IIDI',
  'Lidl Aldi',
])('identifies no store in %j', (text) => {
  expect(readVoucher([text]).networkId).toBeNull();
});

test('prefers a tax id to a stray name', () => {
  expect(readVoucher(['Dino', 'NIP 8992367273']).networkId).toBe('kaufland');
});

test('prefers the barcode layout to a stray short name', () => {
  expect(readVoucher(['ALDI'], createCode128(BIEDRONKA_CODE)).networkId).toBe('biedronka');
});
