import {
  formatCommaAmount,
  formatDotAmount,
  formatMonthNameDate,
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
import { NON_DEPOSIT_GROSZE } from '@/scripts/vouchers/voucherValues';

const LIDL: Omit<VoucherTemplate, 'layoutName' | 'buildRows'> = {
  networkId: 'lidl',
  paysForNonDeposit: true,
  getPeriodDays: () => 30,
  buildCode: ({ nonDepositCount, depositGrosze, serialDigits }) =>
    [
      '201',
      padDigits(nonDepositCount * NON_DEPOSIT_GROSZE, 5),
      '2',
      padDigits(depositGrosze, 5),
      serialDigits.slice(0, 10),
    ].join(''),
};

const HEADER_ROWS = [
  `${LOGO_PREFIX}Lidl`,
  'Lidl sp. z o.o. sp. k.',
  'ul. Poznańska 48, Jankowice',
  'NIP 7811897358',
];

export const LIDL_TEMPLATES: readonly VoucherTemplate[] = [
  {
    ...LIDL,
    layoutName: 'Lidl A',
    hasLeadingFnc1: true,
    buildRows: (values) => [
      ...HEADER_ROWS,
      ...buildItemRows(
        [
          [values.bottleCount, 'Butelka kaucja'],
          [values.canCount, 'Puszka kaucja'],
          [values.nonDepositCount, 'But. bez kaucji', NON_DEPOSIT_GROSZE],
        ],
        (count, label, grosze) => `${count}x ${label}\t${formatDotAmount(grosze)}`,
      ),
      'SUMA RABATU',
      `${INVERSE_PREFIX}${values.canCount > 0 ? 'PLN ' : ''}${formatDotAmount(values.amountGrosze)}`,
      BARCODE_ROW,
      values.code,
      'Kupon jest ważny 30 dni od daty',
      'wydania, wyłącznie w sklepie:',
      values.address,
      `${values.issueTime} ${formatMonthNameDate(values.issueDate)}`,
    ],
  },
  {
    ...LIDL,
    layoutName: 'Lidl B',
    buildRows: (values) => [
      ...HEADER_ROWS,
      ...buildItemRows(
        [
          [values.bottleCount, 'But_Plast_kaucja'],
          [values.canCount, 'Puszka_kaucja'],
          [values.nonDepositCount, 'But_bez_kaucji', NON_DEPOSIT_GROSZE],
        ],
        (count, label, grosze) =>
          `${count} x ${label} - ${formatDotAmount(grosze / count)}\t${formatCommaAmount(grosze)}zł`,
      ),
      'SUMA',
      `${INVERSE_PREFIX}${formatCommaAmount(values.amountGrosze)}zł`,
      BARCODE_ROW,
      values.code,
      `${formatWeekdayDate(values.issueDate)} - ${values.issueTime}`,
      'Kupon jest ważny 30 dni',
      'w każdym sklepie w Polsce.',
    ],
  },
];
