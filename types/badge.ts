import * as v from 'valibot';

import { timestampSchema } from '@/types/calendar';

export const BADGE_IDS = [
  'firstCoupon',
  'tenCoupons',
  'fiftyCoupons',
  'hundredZloty',
  'threeMonthStreak',
  'noLossMonth',
] as const;

export type BadgeId = (typeof BADGE_IDS)[number];

export const unlockedBadgeSchema = v.object({
  id: v.picklist(BADGE_IDS),
  unlockedAt: timestampSchema,
  /** Undoing the redemption of this coupon locks the badge again. */
  unlockingCouponId: v.nullable(v.string()),
});

export type UnlockedBadge = v.InferOutput<typeof unlockedBadgeSchema>;
