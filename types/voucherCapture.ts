import type { CouponSuggestion } from '@/types/couponSuggestion';

export interface VoucherCapture {
  /** What `suggestion` was read from: a barcode alone, or a photo of the whole voucher. */
  source: 'code' | 'photo';
  suggestion: CouponSuggestion;
}
