import type { CouponSuggestion } from '@/types/couponSuggestion';

export interface VoucherCapture {
  /** What `suggestion` was read from: a barcode alone, or a photo of the whole voucher. */
  source: 'code' | 'photo';
  suggestion: CouponSuggestion;
  /** True when `suggestion.code` comes from text recognition, which can misread a digit. */
  isCodeFromText?: boolean;
}
