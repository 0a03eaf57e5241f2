import type { SeededRandom } from '@/dev/seededRandom';
import { BIEDRONKA_TEMPLATES } from '@/scripts/vouchers/templates/biedronkaTemplates';
import { LIDL_TEMPLATES } from '@/scripts/vouchers/templates/lidlTemplates';
import { OTHER_CHAIN_TEMPLATES } from '@/scripts/vouchers/templates/otherChainTemplates';
import { BARCODE_ROW, INVERSE_PREFIX, LOGO_PREFIX } from '@/scripts/vouchers/voucherTemplate';
import type { VoucherTemplate } from '@/scripts/vouchers/voucherTemplate';
import { drawVoucherValues, NON_DEPOSIT_GROSZE } from '@/scripts/vouchers/voucherValues';
import type { Barcode } from '@/types/barcode';
import type { CouponFields } from '@/types/coupon';
import { addCalendarDays } from '@/utils/calendarDate';

const TEMPLATES = [...BIEDRONKA_TEMPLATES, ...LIDL_TEMPLATES, ...OTHER_CHAIN_TEMPLATES];

export interface SyntheticVoucher {
  layoutName: string;
  rows: string[];
  /** What a faultless recognizer returns for `rows`. */
  cleanTextLines: string[];
  barcode: Barcode;
  expectedFields: Pick<
    CouponFields,
    'networkId' | 'customStore' | 'amountGrosze' | 'issueDate' | 'expiryDate' | 'containerCount'
  >;
}

function generateVoucher(template: VoucherTemplate, random: SeededRandom): SyntheticVoucher {
  const { layoutName, networkId, customStore = null, hasLeadingFnc1 = false } = template;
  const values = drawVoucherValues(random);
  const { issueDate } = values;
  const nonDepositCount = template.paysForNonDeposit ? values.nonDepositCount : 0;
  const containerCount = values.bottleCount + values.canCount + nonDepositCount;
  const amountGrosze = values.depositGrosze + nonDepositCount * NON_DEPOSIT_GROSZE;
  const expiryDate = addCalendarDays(issueDate, template.getPeriodDays(issueDate));
  const code = template.buildCode(values);
  const rows = template.buildRows({ ...values, amountGrosze, expiryDate, code });

  return {
    layoutName,
    rows,
    cleanTextLines: rows
      .filter((row) => row !== BARCODE_ROW)
      .map((row) => row.replace(INVERSE_PREFIX, '').replace(LOGO_PREFIX, '')),
    barcode: { code, format: 'CODE128', hasLeadingFnc1 },
    expectedFields: { networkId, customStore, amountGrosze, issueDate, expiryDate, containerCount },
  };
}

export function generateVouchers(countPerLayout: number, random: SeededRandom): SyntheticVoucher[] {
  return Array.from({ length: countPerLayout }).flatMap(() =>
    TEMPLATES.map((template) => generateVoucher(template, random)),
  );
}
