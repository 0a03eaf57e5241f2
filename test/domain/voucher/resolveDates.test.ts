import { BIEDRONKA_CODE, createCode128, readVoucher } from '@/test/support/readVoucher';

// In each table, `|` separates the lines.
test.each([
  ['letters in place of digits', 'O4.1l.2O2G'],
  ['a slashed zero', '64.11.2626'],
  ['a zero misread as nine', '94-LIS-2926'],
  ['misread separators', '2026—11. 04 10:15'],
  ['a lost separator', 'DATA WYDRUKU: 2026-1104'],
  ['a split year', '04.11.20 26'],
  ['a time that touches the date', '2026-11-0410:15'],
  ['a misread month name', '08:14:02 04-L1S-2026'],
  ['a month name that resembles digits', '04-115-2026'],
  ['a lost digit of the century', '04-LIS-226'],
  ['a time that resembles a date', 'od daty wydania|10.12.26 2026-11-04'],
  ['the dates of a promotion', 'Promocja od 01.11.2026 do 01.12.2026|08:14:02 04-LIS-2026'],
  ['a lost expiry date and a detached time', 'Biedronka|BON WAŻNY DO DNIA:|09:05:41|04-LIS-2026'],
  ['terms that mention validity', 'Lidl|Po terminie ważności kupon przepada|04-LIS-2026'],
  ['a label of the first valid day', 'Ważny od 04.11.2026'],
  ['a date in the terms', 'Regulamin z dnia 01.10.2025|04.11.2026'],
  ['a misread period on the previous line', 'Bon ważny 90 dhi|04-LIS-2026'],
  ['a period that starts on the day of printing', 'Ważny 30 dni od dnia wydruku|04.11.2026'],
  ['a place of use on the previous line', 'Do wykorzystania w sklepie|04.11.2026'],
])('reads the issue date despite %s', (_description, text) => {
  expect(readVoucher(text.split('|')).issueDate).toBe('2026-11-04');
});

test.each([
  ['an impossible date', 'Lidl|31.02.2026'],
  ['a future issue date', 'Biedronka|10.01.2027'],
  ['a date before the deposit system', 'Lidl|04.11.2020'],
  ['a date that contradicts its weekday', 'śr., 09.11.2026 - 12:01:09'],
  ['a month name between two months', '04-LI?-2026'],
  ["an expiry date beyond the chain's period", 'Biedronka|do dnia: 2027-08-09'],
  ['a serial number', 'Nr 20261104'],
  ['a tax id', 'Biedronka|do dnia:|NIP 779-10-11-327'],
  [
    'two dates of which either can be misread',
    'Carrefour|DATA WYSTAWIENIA:05-10-26|DATA WAŻNOŚCI: 14-12-26',
  ],
  ['a date that can be either of the two', 'Carrefour|04-08-26'],
])('leaves both dates empty for %s', (_description, text) => {
  expect(readVoucher(text.split('|'))).toMatchObject({
    issueDate: null,
    expiryDate: null,
    expirySource: null,
  });
});

test.each([
  [
    'derives the issue date from the current period',
    'Biedronka|BON UAZNY D0 DNIA:|14-LUT-2027',
    '2026-10-17',
    '2027-02-14',
  ],
  [
    'derives the issue date from the earlier period',
    'Biedronka|Do wykorzystania do dnia:|7 k|2026-06-11',
    '2026-05-12',
    '2026-06-11',
  ],
  ['derives no issue date from an unknown period', 'Ważny do 01.02.2027', null, '2027-02-01'],
  ['pairs two dates without labels', '14-LUT-2027|17-PAŹ-2026', '2026-10-17', '2027-02-14'],
  [
    'pairs two dates in a detached column',
    'DATA WYSTAWIENIA:|DATA WAŻNOŚCI:|05-10-26|04-12-26',
    '2026-10-05',
    '2026-12-04',
  ],
  [
    'corrects a misread year of the expiry date',
    'Biedronka|DATA WYDRUKU: 2026-05-12 10:15|do dnia: 2027-06-11',
    '2026-05-12',
    '2026-06-11',
  ],
  [
    'prefers a printed date to a printed period',
    'Lidl|04.11.2026|ważny 30 dni|Termin ważności: 28.02.2027',
    '2026-11-04',
    '2027-02-28',
  ],
  [
    "prefers a printed period to the chain's",
    'Lidl|04.11.2026|ważny 60 dni',
    '2026-11-04',
    '2027-01-03',
  ],
  [
    'takes an unusual period where none is known',
    'Dino|04.11.2026|ważny 40 dni',
    '2026-11-04',
    '2026-12-14',
  ],
  [
    'repairs misread zeros in the period',
    '07.11.2026|uazny jest 166 dni',
    '2026-11-07',
    '2027-02-15',
  ],
  ['restores zeros in an impossible day and month', 'Lidl|38.18.2826', '2026-10-30', '2026-11-29'],
  ['restores a zero by the weekday', 'Lidl|pt., 28.11.2826', '2026-11-20', '2026-12-20'],
  [
    "restores a zero of the chain's period",
    'Kaufland|07.11.2026|ważny jest 180 dni',
    '2026-11-07',
    '2027-02-15',
  ],
  [
    'restores a zero of a customary period',
    'Dino|12.11.2026|ważny 99 dni',
    '2026-11-12',
    '2027-02-10',
  ],
  ['reads a period without spaces', '12.11.2026|ważny90dnioddaty', '2026-11-12', '2027-02-10'],
  ['does not count a printed period from today', 'Stokrotka|ważny 90 dni', null, null],
  ['ignores a misread period', 'Lidl|04.11.2026|ważny 80 dni', '2026-11-04', '2026-12-04'],
  [
    'ignores days in an advertisement',
    'Lidl|04.11.2026|120 DNI na zwrot towaru',
    '2026-11-04',
    '2026-12-04',
  ],
])('%s', (_title, text, issueDate, expiryDate) => {
  expect(readVoucher(text.split('|'))).toMatchObject({ issueDate, expiryDate });
});

test("prefers the barcode's timestamp to a misread issue date", () => {
  expect(
    readVoucher(['DATA WYDRUKU: 2027-01-03 13:00'], createCode128(BIEDRONKA_CODE)).issueDate,
  ).toBe('2027-01-09');
});

test("corrects a misread expiry date by the barcode's timestamp", () => {
  expect(readVoucher(['do dnia: 2027-06-09'], createCode128(BIEDRONKA_CODE))).toMatchObject({
    expiryDate: '2027-05-09',
    expirySource: 'chainPeriod',
  });
});

test("prefers the printed date when it is the day after the timestamp's UTC date", () => {
  const barcode = createCode128('9841000000000177858000000154');

  expect(readVoucher(['DATA WYDRUKU: 2026-05-13 00:20'], barcode).issueDate).toBe('2026-05-13');
});
