import {
  appendCheckDigit,
  formatCommaAmount,
  formatDotAmount,
  formatMonthNameDate,
  formatUnixSeconds,
  padDigits,
} from '@/scripts/vouchers/printFormats';
import {
  BARCODE_ROW,
  buildItemRows,
  INVERSE_PREFIX,
  LOGO_PREFIX,
} from '@/scripts/vouchers/voucherTemplate';
import type { VoucherTemplate } from '@/scripts/vouchers/voucherTemplate';

const BIEDRONKA: Pick<VoucherTemplate, 'networkId' | 'getPeriodDays' | 'buildCode'> = {
  networkId: 'biedronka',
  getPeriodDays: (issueDate) => (issueDate >= '2026-09-21' ? 120 : 30),
  buildCode: (values) =>
    appendCheckDigit(
      '98',
      values.serialDigits.slice(0, 11),
      formatUnixSeconds(values),
      padDigits(values.depositGrosze / 10, 4),
    ),
};

const HEADER_ROWS = [
  `${LOGO_PREFIX}Biedronka`,
  'Jeronimo Martins Polska S.A.',
  'ul. Żniwna 5, 62-025 Kostrzyn',
];

export const BIEDRONKA_TEMPLATES: readonly VoucherTemplate[] = [
  {
    ...BIEDRONKA,
    layoutName: 'Biedronka A',
    buildRows: (values) => [
      ...HEADER_ROWS,
      'Voucher kaucyjny',
      ...buildItemRows(
        [
          [values.bottleCount, 'Butelka plastikowa'],
          [values.canCount, 'Puszka'],
        ],
        (count, label, grosze) => `${count} x ${label} 0.50zl\t${formatCommaAmount(grosze)}zł`,
      ),
      `${INVERSE_PREFIX}Suma:${formatCommaAmount(values.amountGrosze)}zł`,
      BARCODE_ROW,
      values.code,
      `DATA WYDRUKU: ${values.issueDate} ${values.issueTime.slice(0, 5)}`,
      'Do wykorzystania do dnia:',
      values.expiryDate,
      'Minimalna wartość zakupów 2 zł',
    ],
  },
  {
    ...BIEDRONKA,
    layoutName: 'Biedronka B',
    buildRows: (values) => [
      ...HEADER_ROWS,
      ...buildItemRows(
        [
          [values.bottleCount, 'Butelka PET'],
          [values.canCount, 'Puszka'],
        ],
        (count, label, grosze) => `${count}x ${label}\t${formatDotAmount(grosze)}`,
      ),
      `${values.bottleCount + values.canCount}\t${formatDotAmount(values.amountGrosze)}`,
      `${INVERSE_PREFIX}PLN ${formatDotAmount(values.amountGrosze)}`,
      BARCODE_ROW,
      values.code,
      'BON WAŻNY DO DNIA:',
      formatMonthNameDate(values.expiryDate),
      'Regulamin dostępny w sklepie',
      `${values.issueTime} ${formatMonthNameDate(values.issueDate)}`,
    ],
  },
];
