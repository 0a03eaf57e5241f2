import { ENGLISH_TRANSLATIONS } from '@/locales/englishTranslations';
import { POLISH_TRANSLATIONS } from '@/locales/polishTranslations';

function flattenTranslations(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTranslations(value, `${prefix}${key}.`),
  );
}

/** Maps each key to its placeholders. The `_other` form represents a plural key. */
function listPlaceholdersByKey(translations) {
  const entries = flattenTranslations(translations).filter(
    ([key]) => !/_(one|few|many)$/.test(key),
  );
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));
}

test('both languages have the same keys and placeholders', () => {
  expect(listPlaceholdersByKey(POLISH_TRANSLATIONS)).toEqual(
    listPlaceholdersByKey(ENGLISH_TRANSLATIONS),
  );
});

test('every Polish plural has all four forms', () => {
  const keys = flattenTranslations(POLISH_TRANSLATIONS).map(([key]) => key);
  const expectedKeys = keys
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) => ['one', 'few', 'many'].map((form) => key.replace(/other$/, form)));

  expect(keys).toEqual(expect.arrayContaining(expectedKeys));
});

test('Polish plurals work without a built-in Intl.PluralRules', () => {
  delete Intl.PluralRules;
  const t = jest.requireActual('@/locales/i18n').getTranslator('pl');

  expect([1, 2, 5, 12, 22].map((count) => t('common.couponCount', { count }))).toEqual([
    '1 bon',
    '2 bony',
    '5 bonów',
    '12 bonów',
    '22 bony',
  ]);
});
