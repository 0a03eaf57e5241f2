import { decodePayload } from '@/domain/voucher/barcodeLayouts';
import { getValidityDays } from '@/domain/voucher/validityPeriod';
import type { Barcode } from '@/types/barcode';
import type { CalendarDate } from '@/types/calendar';
import type { CouponSuggestion } from '@/types/couponSuggestion';
import { addCalendarDays } from '@/utils/calendarDate';

interface VoucherReading {
  textLines: readonly string[];
  barcodes: readonly Barcode[];
  today: CalendarDate;
}

export function suggestCouponFields({ barcodes, today }: VoucherReading): CouponSuggestion {
  const barcode = barcodes.find(({ format }) => format === 'CODE128') ?? barcodes[0];
  const payload = barcode ? decodePayload(barcode.code, today) : null;
  const issueDate = payload?.issueDate ?? null;
  return {
    code: barcode?.code ?? null,
    format: barcode?.format ?? null,
    hasLeadingFnc1: barcode?.hasLeadingFnc1 ?? null,
    networkId: payload?.chain.networkId ?? null,
    customStore: null,
    amountGrosze: payload?.amountGrosze ?? null,
    issueDate,
    expiryDate:
      payload && issueDate
        ? addCalendarDays(issueDate, getValidityDays(payload.chain.networkId, issueDate))
        : null,
    expirySource: issueDate ? 'chainPeriod' : null,
    containerCount: null,
    notes: null,
  };
}
