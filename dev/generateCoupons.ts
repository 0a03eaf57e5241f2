import { DEFAULT_VALIDITY_DAYS } from '@/constants/couponRules';
import { createSeededRandom } from '@/dev/seededRandom';
import { applyRedemption, buildCoupon, refreshStatus } from '@/domain/coupon/couponLifecycle';
import type { Coupon, CouponFields } from '@/types/coupon';
import { NETWORK_IDS } from '@/types/network';
import { addCalendarDays, getCalendarDate, getLocalTime } from '@/utils/calendarDate';

const NOTES = ['', '', '', 'Puszki po meczu', 'Z piwnicy', 'Ważny tylko w sklepie przy rynku'];

export interface SampleCouponOptions extends Partial<CouponFields> {
  networkId: CouponFields['networkId'];
  amountGrosze: number;
  ageInDays: number;
  validityDays?: number;
  redeemedAfterDays?: number;
}

/** Builds a coupon whose dates are relative to the current day. */
export function buildSampleCoupon(
  id: string,
  {
    ageInDays,
    validityDays = DEFAULT_VALIDITY_DAYS,
    redeemedAfterDays,
    ...fields
  }: SampleCouponOptions,
): Coupon {
  const today = getCalendarDate(new Date());
  const issueDate = addCalendarDays(today, -ageInDays);
  const coupon = buildCoupon(
    id,
    {
      code: null,
      format: fields.code ? 'CODE128' : 'NONE',
      hasLeadingFnc1: false,
      customStore: null,
      containerCount: null,
      issueDate,
      expiryDate: addCalendarDays(issueDate, validityDays),
      notes: '',
      ...fields,
    },
    getLocalTime(issueDate).toISOString(),
  );
  if (redeemedAfterDays === undefined) return refreshStatus(coupon, today);

  const redemptionDate = addCalendarDays(issueDate, redeemedAfterDays);
  return applyRedemption(
    coupon,
    getLocalTime(redemptionDate, 8 + (ageInDays % 13), ageInDays % 60).toISOString(),
  );
}

/** A reproducible history of one to five years. Most coupons older than two weeks are redeemed. */
export function generateCoupons(couponCount: number, seed = 1): Coupon[] {
  const { drawInteger, drawItem } = createSeededRandom(seed);
  const maxAgeInDays = Math.min(340 + couponCount, 5 * 365);

  return Array.from({ length: couponCount }, (_, index) => {
    const networkId = drawItem(NETWORK_IDS);
    const ageInDays = drawInteger(0, maxAgeInDays);
    const isRedeemed = ageInDays > 14 && drawInteger(1, 10) > 1;
    return buildSampleCoupon(`generated-${seed}-${String(index).padStart(9, '0')}`, {
      networkId,
      customStore: networkId === 'other' ? 'Dino' : null,
      amountGrosze: drawInteger(1, 30) * 50,
      code: `77${drawInteger(10_000_000, 99_999_999)}${String(index).padStart(14, '0')}`,
      notes: drawItem(NOTES),
      ageInDays,
      redeemedAfterDays: isRedeemed ? drawInteger(0, 14) : undefined,
    });
  });
}
