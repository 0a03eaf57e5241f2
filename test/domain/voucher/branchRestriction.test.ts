import { readVoucher } from '@/test/support/readVoucher';

// In each table, `|` separates the lines.
test.each([
  ['on the same line', 'Ważny wyłącznie w sklepie: ul. Długa 12, 00-238 Warszawa'],
  ['on the next line', 'wylacznie u sk1epie:|ul. Długa 12, 00-238 Warszawa|08:14:02 03-GRU-2026'],
  ['on two lines', 'wyłącznie|w sklepie:|ul. Długa 12|00-238 Warszawa'],
  [
    'after the head office',
    'wyłącznie w sklepie:|ul. Poznańska 48, Jankowice|ul. Długa 12, 00-238 Warszawa',
  ],
  [
    'after a misread head office',
    'wyłącznie w sklepie:|u1. P0znańska 48, Janhowice|ul. Długa 12, 00-238 Warszawa',
  ],
  ['between noise', 'wyłącznie w sklepie:|AE / ul. Długa 12 — ża 7|= 00-238 Warszawa ee 4'],
])('notes a branch address %s', (_description, text) => {
  expect(readVoucher(text.split('|')).notes).toBe(
    'Wyłącznie w sklepie: ul. Długa 12, 00-238 Warszawa',
  );
});

test.each([
  'ul. 3 Maja 20/26',
  'Grunwaldzka 108',
  'ul. Poznańska 12, Nowy Tomyśl',
  'Kielce, ul. Złota 5A',
  'UL. ŻABIA 7, 26-600 RADOM',
])('keeps the whole address %j', (address) => {
  expect(readVoucher(['wyłącznie w sklepie:', address]).notes).toBe(
    `Wyłącznie w sklepie: ${address}`,
  );
});

test.each([
  'Do realizacji w sklepie, w ktorym|zostat wydany',
  'wyłącznie w sklepie:|#4 k',
  'wyłącznie w sklepie:|Tomra 9',
  'wyłącznie w sklepie:|Kupon ważny 30|dni',
  'w sklepie, w którym został|Oe 1 4 p',
])('notes the issuing branch for %j', (text) => {
  expect(readVoucher(text.split('|')).notes).toBe('Wyłącznie w sklepie, w którym został wydany');
});

test.each([
  'Ważny wyłącznie w sklepach Biedronka|ul. Długa 12',
  'Ważny w każdym sklepie Lidl|ul. Długa 12',
  'Ważny wyłącznie w sklepie Lidl',
  'Ważny 30 dni od dnia, w którym został wydany',
])('notes no restriction for %j', (text) => {
  expect(readVoucher(text.split('|')).notes).toBeNull();
});
