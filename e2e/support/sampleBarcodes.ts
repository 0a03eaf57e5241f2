import { createSampleCoupons } from '@/dev/sampleCoupons';
import { getCouponBarcode } from '@/domain/barcode/couponBarcode';
import { getStoreName } from '@/domain/coupon/couponIdentity';
import { FORMATTERS } from '@/utils/formatters';

/** Code 128 with FNC1, Code 128 of 28 digits, EAN-13 and QR. */
export const SAMPLE_CARD_LABELS = [
  'Lidl, 3.50',
  'Biedronka, 8.00',
  'Kaufland, 4.50',
  'Żabka, 6.00',
];

/** `cardLabel` is the store and amount at the start of a Wallet card's English label. */
export function getSampleBarcode(cardLabel) {
  const sampleCoupon = createSampleCoupons().find(
    (coupon) =>
      `${getStoreName(coupon)}, ${FORMATTERS.en.formatGrosze(coupon.amountGrosze)}` === cardLabel,
  );
  return getCouponBarcode(sampleCoupon);
}
