import { isValidAmount } from '@/domain/coupon/couponValidation';
import { CHAINS } from '@/domain/voucher/chains';
import type { AmountField, BarcodeLayout, Chain } from '@/domain/voucher/chains';
import { EARLIEST_ISSUE_DATE } from '@/domain/voucher/depositSystem';
import type { CalendarDate } from '@/types/calendar';
import { addCalendarDays } from '@/utils/calendarDate';
import { hasValidCheckDigit } from '@/utils/checkDigit';

/** Stands for an illegible digit in the input of `readPayloadFields`. */
export const UNKNOWN_DIGIT = '?';

interface PayloadFields {
  amountGrosze: number | null;
  issueDate: CalendarDate | null;
}

/** A code as one chain's layout interprets it. */
export interface Payload extends PayloadFields {
  chain: Chain;
  /** Null when neither the bars nor a check digit verify the digits. */
  verifiedCode: string | null;
  /** The digits come from text recognition instead of the bars. */
  isFromText: boolean;
}

function matchesMask(digits: string, { mask }: BarcodeLayout): boolean {
  return (
    digits.length === mask.length &&
    [...mask].every((digit, index) => digit === '.' || digit === digits[index])
  );
}

/** Returns NaN when the field holds `UNKNOWN_DIGIT`. */
export function readFieldGrosze(digits: string, { range, unitGrosze }: AmountField): number {
  return Number(digits.slice(...range)) * unitGrosze;
}

function readAmount(digits: string, { amountFields = [] }: BarcodeLayout): number | null {
  const amountGrosze = amountFields.reduce((sum, field) => sum + readFieldGrosze(digits, field), 0);
  return isValidAmount(amountGrosze) ? amountGrosze : null;
}

function readIssueDate(unixSeconds: number, today: CalendarDate): CalendarDate | null {
  if (Number.isNaN(unixSeconds)) return null;
  // Machine clocks differ. The UTC date is never later than the printed one.
  const date = new Date(unixSeconds * 1000).toISOString().slice(0, 10);
  if (date < EARLIEST_ISSUE_DATE || date > addCalendarDays(today, 1)) return null;
  return date > today ? today : date;
}

/** Returns null when the fixed digits or the timestamp contradict `layout`. */
export function readPayloadFields(
  digits: string,
  layout: BarcodeLayout,
  today: CalendarDate,
): PayloadFields | null {
  if (!matchesMask(digits, layout)) return null;
  const amountGrosze = readAmount(digits, layout);
  if (!layout.timestampRange) return { amountGrosze, issueDate: null };
  const issueDate = readIssueDate(Number(digits.slice(...layout.timestampRange)), today);
  return issueDate ? { amountGrosze, issueDate } : null;
}

function isCompleteCode(code: string, layout: BarcodeLayout): boolean {
  return (
    matchesMask(code, layout) &&
    /^\d+$/.test(code) &&
    (!layout.hasCheckDigit || hasValidCheckDigit(code))
  );
}

/** Returns one payload for each chain whose layout fits `code`. */
export function decodePayloads(code: string, today: CalendarDate): Payload[] {
  return CHAINS.flatMap((chain) => {
    const layout = chain.barcodeLayout;
    const fields = layout && isCompleteCode(code, layout) && readPayloadFields(code, layout, today);
    return fields ? [{ ...fields, chain, verifiedCode: code, isFromText: false }] : [];
  });
}

/** True when vouchers with the layout of `code` usually start their Code 128 symbol with FNC1. */
export function isLeadingFnc1Expected(code: string): boolean {
  return CHAINS.some(
    ({ barcodeLayout }) => barcodeLayout?.hasLeadingFnc1 && isCompleteCode(code, barcodeLayout),
  );
}
