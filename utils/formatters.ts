import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { pl } from 'date-fns/locale/pl';

import type { CalendarDate } from '@/types/calendar';
import type { Language } from '@/types/settings';
import { getLocalTime } from '@/utils/calendarDate';

export const CURRENCY_SYMBOL = 'zł';

const NO_BREAK_SPACE = '\u00A0';
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;
const MIN_GROUPED_VALUE = 10_000;
const MAY_MONTH_INDEX = 4;

const LANGUAGE_FORMATS = {
  pl: { dateLocale: pl, decimalSeparator: ',', groupSeparator: NO_BREAK_SPACE },
  en: { dateLocale: enUS, decimalSeparator: '.', groupSeparator: ',' },
};

const DATE_PATTERNS = {
  numeric: 'dd.MM.yyyy',
  numericWithWeekday: 'EEE, dd.MM.yyyy',
  numericWithTime: 'dd.MM.yyyy, HH:mm',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  dayMonthTime: 'd MMM, HH:mm',
  monthShort: 'LLL',
  monthLong: 'LLLL',
  monthYear: 'LLLL yyyy',
  time: 'HH:mm',
};

type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatters {
  formatNumber: (value: number, fractionDigitCount?: number) => string;
  /** Formats 350 as `3,50`. */
  formatGrosze: (amountGrosze: number) => string;
  /** Formats 350 as `3,50 zł`, with a no-break space. */
  formatGroszeWithUnit: (amountGrosze: number) => string;
  formatInstant: (instant: Date, style: DateStyle) => string;
  formatCalendarDate: (date: CalendarDate, style: DateStyle) => string;
}

function createFormatters(language: Language): Formatters {
  const { dateLocale, decimalSeparator, groupSeparator } = LANGUAGE_FORMATS[language];

  function formatNumber(value: number, fractionDigitCount = 0): string {
    const [integerDigits = '', fractionDigits] = value.toFixed(fractionDigitCount).split('.');
    const integerText =
      value < MIN_GROUPED_VALUE
        ? integerDigits
        : integerDigits.replace(THOUSANDS_BOUNDARY_PATTERN, groupSeparator);
    return fractionDigits ? integerText + decimalSeparator + fractionDigits : integerText;
  }

  function formatGrosze(amountGrosze: number): string {
    return formatNumber(amountGrosze / 100, 2);
  }

  function formatInstant(instant: Date, style: DateStyle): string {
    // The Polish short form `maj` is the whole word, so after a day it needs the genitive `maja`.
    const monthToken = instant.getMonth() === MAY_MONTH_INDEX ? 'MMMM' : 'MMM';
    return format(instant, DATE_PATTERNS[style].replace('MMM', monthToken), { locale: dateLocale });
  }

  function formatCalendarDate(date: CalendarDate, style: DateStyle): string {
    // date-fns parses its pattern on every call, which is too slow for each row of a report.
    if (style === 'numeric') return `${date.slice(8)}.${date.slice(5, 7)}.${date.slice(0, 4)}`;
    return formatInstant(getLocalTime(date), style);
  }

  return {
    formatNumber,
    formatGrosze,
    formatGroszeWithUnit: (amountGrosze) =>
      formatGrosze(amountGrosze) + NO_BREAK_SPACE + CURRENCY_SYMBOL,
    formatInstant,
    formatCalendarDate,
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  pl: createFormatters('pl'),
  en: createFormatters('en'),
};
