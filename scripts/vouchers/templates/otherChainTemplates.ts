import {
  appendCheckDigit,
  formatCommaAmount,
  formatDotAmount,
  formatMonthNameDate,
  formatShortYearDate,
  formatUnixSeconds,
  formatWeekdayDate,
  padDigits,
} from '@/scripts/vouchers/printFormats';
import {
  BARCODE_ROW,
  buildItemRows,
  INVERSE_PREFIX,
  LOGO_PREFIX,
} from '@/scripts/vouchers/voucherTemplate';
import type { VoucherTemplate } from '@/scripts/vouchers/voucherTemplate';

export const OTHER_CHAIN_TEMPLATES: readonly VoucherTemplate[] = [
  {
    layoutName: 'Carrefour',
    networkId: 'carrefour',
    getPeriodDays: () => 60,
    buildCode: ({ serialDigits }) => `3320${serialDigits.slice(0, 16)}`,
    buildRows: (values) => [
      `${LOGO_PREFIX}Carrefour`,
      values.address,
      ...buildItemRows(
        [
          [values.bottleCount, 'PET'],
          [values.canCount, 'ALU'],
        ],
        (count, label, grosze) => `${count} x ${label}\t${formatDotAmount(grosze)} zł`,
      ),
      '0 x SZKŁO\t0.00 zł',
      'WARTOŚĆ KAUCJI DO ZWROTU',
      `${INVERSE_PREFIX}PLN ${formatDotAmount(values.amountGrosze).padStart(5, '0')} zł`,
      BARCODE_ROW,
      values.code,
      `DATA WYSTAWIENIA:${formatShortYearDate(values.issueDate)}`,
      `DATA WAŻNOŚCI: ${formatShortYearDate(values.expiryDate)}`,
      'Do realizacji w sklepie Carrefour,',
      'w którym został wydany.',
    ],
  },
  {
    layoutName: 'Auchan',
    networkId: 'other',
    customStore: 'Auchan',
    getPeriodDays: () => 30,
    buildCode: (values) =>
      appendCheckDigit(
        '98',
        values.serialDigits.slice(0, 6),
        formatUnixSeconds(values),
        padDigits(values.depositGrosze, 5),
      ),
    buildRows: (values) => [
      'Auchan Polska Sp. z o.o.',
      values.address,
      ...buildItemRows(
        [
          [values.bottleCount, 'Butelka PET'],
          [values.canCount, 'Puszka'],
        ],
        (count, label, grosze) => `${count} x ${label} 0.50zl\t${formatCommaAmount(grosze)}zł`,
      ),
      `${INVERSE_PREFIX}Suma: ${formatCommaAmount(values.amountGrosze)}zł`,
      BARCODE_ROW,
      values.code,
      `${formatWeekdayDate(values.issueDate)} - ${values.issueTime}`,
    ],
  },
  {
    layoutName: 'Kaufland',
    networkId: 'kaufland',
    getPeriodDays: () => 100,
    buildCode: ({ serialDigits }) => serialDigits.slice(0, 22),
    buildRows: (values) => [
      `${LOGO_PREFIX}Kaufland`,
      values.address,
      'NIP 899-23-67-273',
      ...buildItemRows(
        [
          [values.bottleCount, 'Butelka PET'],
          [values.canCount, 'Puszka'],
        ],
        (count, label) => `${count} x ${label}\t0.50zl`,
      ),
      `${INVERSE_PREFIX}${formatCommaAmount(values.amountGrosze)}zł`,
      BARCODE_ROW,
      values.code,
      `${formatWeekdayDate(values.issueDate)} - ${values.issueTime.replace(':', '.')}`,
      'Bon ważny jest 100 dni',
    ],
  },
  {
    layoutName: 'Aldi',
    networkId: 'aldi',
    getPeriodDays: () => 30,
    buildCode: ({ serialDigits }) => serialDigits.slice(0, 19),
    buildRows: (values) => [
      'ALDI Sp. z o.o.',
      values.address,
      'NIP 1070002973',
      `${values.bottleCount + values.canCount}x Opakowania jednorazowe`,
      `${INVERSE_PREFIX}${formatCommaAmount(values.amountGrosze)} zl`,
      BARCODE_ROW,
      values.code,
      'Bon wazny 30 dni w sklepie,',
      'w ktorym zostal wydany',
      `${values.issueTime.replaceAll(':', '.')}\t${values.issueDate}`,
    ],
  },
  {
    layoutName: 'Stokrotka',
    networkId: 'other',
    customStore: 'Stokrotka',
    getPeriodDays: () => 90,
    buildCode: ({ serialDigits }) => appendCheckDigit('98', serialDigits),
    buildRows: (values) => [
      'Stokrotka Sp. z o.o.',
      values.address,
      ...buildItemRows(
        [
          [values.bottleCount, 'Butelka PET'],
          [values.canCount, 'Puszka'],
        ],
        (count, label) => `${count}x ${label}`,
      ),
      `${INVERSE_PREFIX}PLN ${formatDotAmount(values.amountGrosze)}`,
      BARCODE_ROW,
      values.code,
      'Bon ważny 90 dni',
      formatMonthNameDate(values.issueDate),
    ],
  },
];
