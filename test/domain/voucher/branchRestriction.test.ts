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
])('notes a branch address %s', (_description, text) => {
  expect(readVoucher(text.split('|')).notes).toBe(
    'Wyłącznie w sklepie: ul. Długa 12, 00-238 Warszawa',
  );
});

test.each(['Do realizacji w sklepie, w ktorym|zostat wydany', 'wyłącznie w sklepie:|#4 k'])(
  'notes the issuing branch for %j',
  (text) => {
    expect(readVoucher(text.split('|')).notes).toBe('Wyłącznie w sklepie, w którym został wydany');
  },
);

test.each([
  'Ważny wyłącznie w sklepach Biedronka|ul. Długa 12',
  'Ważny w każdym sklepie Lidl|ul. Długa 12',
  'Ważny wyłącznie w sklepie Lidl',
])('notes no restriction for %j', (text) => {
  expect(readVoucher(text.split('|')).notes).toBeNull();
});
