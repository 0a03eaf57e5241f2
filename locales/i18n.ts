// Hermes has no Intl.PluralRules, which i18next requires for Polish plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import { ENGLISH_TRANSLATIONS } from '@/locales/englishTranslations';
import { POLISH_TRANSLATIONS } from '@/locales/polishTranslations';
import type { Language } from '@/types/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_TRANSLATIONS };
  }
}

function createI18n(language: Language, translation: typeof ENGLISH_TRANSLATIONS): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // Translations are plain text. Code that builds HTML escapes the whole result.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export const I18N_INSTANCES: Record<Language, i18n> = {
  pl: createI18n('pl', POLISH_TRANSLATIONS),
  en: createI18n('en', ENGLISH_TRANSLATIONS),
};

/** The translate function for code outside React. */
export function getTranslator(language: Language): TFunction {
  return I18N_INSTANCES[language].t;
}

/** Returns the first supported language in `languageCodes`, or English. */
export function resolveLanguage(languageCodes: readonly string[]): Language {
  return languageCodes.find((code) => code === 'pl' || code === 'en') ?? 'en';
}
