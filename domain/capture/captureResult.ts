import { suggestCouponFields } from '@/domain/voucher/suggestCouponFields';
import type { CalendarDate } from '@/types/calendar';
import type { Coupon } from '@/types/coupon';
import type { CouponSuggestion } from '@/types/couponSuggestion';
import type { PhotoContent } from '@/types/services/photoReader';
import type { VoucherCapture } from '@/types/voucherCapture';

/** Matches by code alone, because a scan may not reveal the network. Prefers an active coupon. */
export function findCouponByCode(
  coupons: readonly Coupon[],
  code: string | null,
): Coupon | undefined {
  if (code === null) return undefined;
  const matchingCoupons = coupons.filter((coupon) => coupon.code === code);
  return matchingCoupons.find((coupon) => coupon.status === 'active') ?? matchingCoupons[0];
}

function isEmptySuggestion(suggestion: CouponSuggestion): boolean {
  const { code, networkId, amountGrosze, issueDate, expirySource } = suggestion;
  const hasNoField = [code, networkId, amountGrosze, issueDate].every((value) => value === null);
  return hasNoField && expirySource !== 'printedDate';
}

/** Returns null when the photo gives no field. */
export function convertPhotoToCapture(
  { textLines, barcodes }: PhotoContent,
  today: CalendarDate,
): VoucherCapture | null {
  const suggestion = suggestCouponFields({ textLines, barcodes, today });
  if (isEmptySuggestion(suggestion)) return null;
  const isCodeDecoded = barcodes.some(({ code }) => code === suggestion.code);
  return {
    source: 'photo',
    suggestion,
    isCodeFromText: suggestion.code !== null && !isCodeDecoded,
  };
}
