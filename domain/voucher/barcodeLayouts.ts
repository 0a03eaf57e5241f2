import { isValidAmount } from '@/domain/coupon/couponValidation';
import { CHAINS } from '@/domain/voucher/chains';
import type { BarcodeLayout, Chain } from '@/domain/voucher/chains';
import type { CalendarDate } from '@/types/calendar';
import { addCalendarDays } from '@/utils/calendarDate';
import { hasValidCheckDigit } from '@/utils/checkDigit';

export interface Payload {
  chain: Chain;
  amountGrosze: number | null;
  issueDate: CalendarDate | null;
}

function matchesMask(code: string, { mask }: BarcodeLayout): boolean {
  return new RegExp(`^${mask.replace(/\./g, '\\d')}$`).test(code);
}

export function decodePayload(code: string, today: CalendarDate): Payload | null {
  for (const chain of CHAINS) {
    const layout = chain.barcodeLayout;
    if (!layout || !matchesMask(code, layout)) continue;
    if (layout.hasCheckDigit && !hasValidCheckDigit(code)) continue;
    let issueDate = null;
    if (layout.timestampRange) {
      issueDate = new Date(Number(code.slice(...layout.timestampRange)) * 1000)
        .toISOString()
        .slice(0, 10);
      if (issueDate < '2025' || issueDate > addCalendarDays(today, 1)) continue;
      if (issueDate > today) issueDate = today;
    }
    const amountGrosze =
      (layout.amount?.ranges.reduce((sum, range) => sum + Number(code.slice(...range)), 0) ?? 0) *
      (layout.amount?.unitGrosze ?? 0);
    return { chain, issueDate, amountGrosze: isValidAmount(amountGrosze) ? amountGrosze : null };
  }
  return null;
}

/** True when vouchers with the layout of `code` usually start their Code 128 symbol with FNC1. */
export function isLeadingFnc1Expected(code: string): boolean {
  return CHAINS.some(
    ({ barcodeLayout }) => barcodeLayout?.hasLeadingFnc1 && matchesMask(code, barcodeLayout),
  );
}
