import {
  MAX_AMOUNT_GROSZE,
  MAX_CODE_LENGTH,
  MAX_CUSTOM_STORE_LENGTH,
  MAX_NOTES_LENGTH,
} from '@/constants/couponRules';
import type { CouponFields } from '@/types/coupon';
import { isCalendarDate } from '@/utils/calendarDate';
import { hasValidCheckDigit } from '@/utils/checkDigit';

/** Each reason is a key of the `validation` locale section. */
export type CouponErrorReason =
  | 'amountOutOfRange'
  | 'customStoreLength'
  | 'dateInvalid'
  | 'expiryBeforeIssue'
  | 'notesTooLong'
  | 'codeLength'
  | 'formatMissing'
  | 'ean13Length'
  | 'ean8Length'
  | 'eanCheckDigit'
  | 'code128Characters';

interface CouponError {
  field: 'customStore' | 'amountGrosze' | 'issueDate' | 'expiryDate' | 'code' | 'notes';
  reason: CouponErrorReason;
}

const EAN13_PATTERN = /^\d{13}$/;
const EAN8_PATTERN = /^\d{8}$/;
// Printable ASCII and the GS1 group separator. The Code 128 encoder corrupts other characters.
const CODE128_PATTERN = /^[\x1D\x20-\x7E]+$/;

export function isValidAmount(amountGrosze: number): boolean {
  return Number.isInteger(amountGrosze) && amountGrosze > 0 && amountGrosze <= MAX_AMOUNT_GROSZE;
}

function isValidCustomStore(customStore: string | null): boolean {
  if (customStore === null) return false;
  return customStore.trim() !== '' && customStore.length <= MAX_CUSTOM_STORE_LENGTH;
}

export function findCodeError({
  code,
  format,
}: Pick<CouponFields, 'code' | 'format'>): CouponErrorReason | null {
  if (format === 'NONE') return code === null ? null : 'formatMissing';
  if (!code || code.length > MAX_CODE_LENGTH) return 'codeLength';
  if (format === 'QR') return null;
  if (format === 'CODE128') return CODE128_PATTERN.test(code) ? null : 'code128Characters';
  if (format === 'EAN13' && !EAN13_PATTERN.test(code)) return 'ean13Length';
  if (format === 'EAN8' && !EAN8_PATTERN.test(code)) return 'ean8Length';
  return hasValidCheckDigit(code) ? null : 'eanCheckDigit';
}

/** The value rules shared by the coupon form and the backup import, at most one error per field. */
export function findCouponErrors(fields: CouponFields): CouponError[] {
  const errors: CouponError[] = [];
  if (fields.networkId === 'other' && !isValidCustomStore(fields.customStore)) {
    errors.push({ field: 'customStore', reason: 'customStoreLength' });
  }
  if (!isValidAmount(fields.amountGrosze)) {
    errors.push({ field: 'amountGrosze', reason: 'amountOutOfRange' });
  }
  if (!isCalendarDate(fields.issueDate)) {
    errors.push({ field: 'issueDate', reason: 'dateInvalid' });
  }
  if (!isCalendarDate(fields.expiryDate)) {
    errors.push({ field: 'expiryDate', reason: 'dateInvalid' });
  } else if (fields.expiryDate < fields.issueDate) {
    errors.push({ field: 'expiryDate', reason: 'expiryBeforeIssue' });
  }
  const codeErrorReason = findCodeError(fields);
  if (codeErrorReason) {
    errors.push({ field: 'code', reason: codeErrorReason });
  }
  if (fields.notes.length > MAX_NOTES_LENGTH) {
    errors.push({ field: 'notes', reason: 'notesTooLong' });
  }
  return errors;
}
