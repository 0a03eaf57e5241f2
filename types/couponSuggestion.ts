import type { BarcodeFormat } from '@/types/barcode';
import type { CalendarDate } from '@/types/calendar';
import type { NetworkId } from '@/types/network';

export type ExpirySource = 'printedDate' | 'printedPeriod' | 'chainPeriod' | 'defaultPeriod';

/** Fields read from a voucher. A field is null when it is unknown. */
export interface CouponSuggestion {
  code: string | null;
  format: BarcodeFormat | null;
  hasLeadingFnc1: boolean | null;
  networkId: NetworkId | null;
  customStore: string | null;
  amountGrosze: number | null;
  issueDate: CalendarDate | null;
  expiryDate: CalendarDate | null;
  expirySource: ExpirySource | null;
  containerCount: number | null;
  notes: string | null;
}
