import * as v from 'valibot';

import { settingsSchema } from '@/types/settings';
import { CURRENCY_SYMBOL, type Formatters } from '@/utils/formatters';
import { parseGrosze } from '@/utils/money';

const GRAMS_PER_KILOGRAM = 1000;
const GRAMS_PATTERN = /^(\d+)\s*g$/;
const KILOGRAMS_PATTERN = /^(\d*)(?:[.,]\s*(\d{0,3}))?\s*(?:kg)?$/;

export type RateName = 'depositPerContainerGrosze' | 'co2PerContainerGrams';

interface RateNotation {
  unit: string;
  parseValue: (text: string) => number | null;
  formatValue: (value: number, formatters: Formatters) => string;
}

/** Parses a typed mass such as `0,08`, `.08 kg` or `80 g`. Returns null for other text. */
function parseGrams(text: string): number | null {
  const normalizedText = text.trim().toLowerCase();
  const gramsMatch = GRAMS_PATTERN.exec(normalizedText);
  if (gramsMatch) return Number(gramsMatch[1]);

  const [, kilogramDigits = '', gramDigits = ''] = KILOGRAMS_PATTERN.exec(normalizedText) ?? [];
  if (kilogramDigits === '' && gramDigits === '') return null;
  return Number(kilogramDigits) * GRAMS_PER_KILOGRAM + Number(gramDigits.padEnd(3, '0'));
}

export const RATE_NOTATIONS: Record<RateName, RateNotation> = {
  depositPerContainerGrosze: {
    unit: CURRENCY_SYMBOL,
    parseValue: parseGrosze,
    formatValue: (grosze, { formatGrosze }) => formatGrosze(grosze),
  },
  co2PerContainerGrams: {
    unit: 'kg',
    parseValue: parseGrams,
    formatValue: (grams, { formatNumber }) =>
      formatNumber(grams / GRAMS_PER_KILOGRAM, grams % 10 === 0 ? 2 : 3),
  },
};

/** Returns null when `text` is not a number within the limits of the setting. */
export function parseRate(rateName: RateName, text: string): number | null {
  const value = RATE_NOTATIONS[rateName].parseValue(text);
  return v.is(settingsSchema.entries[rateName], value) ? value : null;
}
