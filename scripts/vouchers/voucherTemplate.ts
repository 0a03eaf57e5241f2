import { DEPOSIT_GROSZE } from '@/scripts/vouchers/voucherValues';
import type { VoucherValues } from '@/scripts/vouchers/voucherValues';
import type { CalendarDate } from '@/types/calendar';
import type { NetworkId } from '@/types/network';

/** A row with this text is drawn as the bars. */
export const BARCODE_ROW = '[barcode]';
/** A row with this prefix is drawn white on black. */
export const INVERSE_PREFIX = '[inverse]';
/** A row with this prefix is drawn as a logo. */
export const LOGO_PREFIX = '[logo]';

interface PrintedValues extends VoucherValues {
  amountGrosze: number;
  expiryDate: CalendarDate;
  code: string;
}

export interface VoucherTemplate {
  layoutName: string;
  networkId: NetworkId;
  customStore?: string;
  paysForNonDeposit?: boolean;
  hasLeadingFnc1?: boolean;
  getPeriodDays: (issueDate: CalendarDate) => number;
  buildCode: (values: VoucherValues) => string;
  /** A tab separates a left-aligned from a right-aligned column. Other rows are centred. */
  buildRows: (values: PrintedValues) => string[];
}

type ItemRow = readonly [count: number, label: string, unitGrosze?: number];

/** Omits items whose count is zero. */
export function buildItemRows(
  items: readonly ItemRow[],
  formatRow: (count: number, label: string, totalGrosze: number) => string,
): string[] {
  return items
    .filter(([count]) => count > 0)
    .map(([count, label, unitGrosze = DEPOSIT_GROSZE]) =>
      formatRow(count, label, count * unitGrosze),
    );
}
