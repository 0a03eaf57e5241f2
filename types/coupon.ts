import * as v from 'valibot';

import { BARCODE_FORMATS } from '@/types/barcode';
import { calendarDateSchema, timestampSchema } from '@/types/calendar';
import { NETWORK_IDS } from '@/types/network';

/** The stored structure of a coupon. Value rules are in domain/coupon/couponValidation.ts. */
export const couponSchema = v.object({
  id: v.string(),
  code: v.nullable(v.string()),
  format: v.picklist([...BARCODE_FORMATS, 'NONE']),
  hasLeadingFnc1: v.boolean(),
  networkId: v.picklist(NETWORK_IDS),
  customStore: v.nullable(v.string()),
  amountGrosze: v.number(),
  containerCount: v.nullable(v.number()),
  issueDate: calendarDateSchema,
  expiryDate: calendarDateSchema,
  notes: v.string(),
  status: v.picklist(['active', 'redeemed', 'expired']),
  redeemedAt: v.nullable(timestampSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  notificationIds: v.array(v.string()),
});

export type Coupon = v.InferOutput<typeof couponSchema>;

export type CouponStatus = Coupon['status'];

export type RedeemedCoupon = Coupon & { status: 'redeemed'; redeemedAt: string };

/** The store that issued a coupon. `customStore` is set only when `networkId` is `other`. */
export type CouponIssuer = Pick<Coupon, 'networkId' | 'customStore'>;

/** The fields that the user enters. The app maintains the others. */
export type CouponFields = Omit<
  Coupon,
  'id' | 'status' | 'redeemedAt' | 'createdAt' | 'updatedAt' | 'notificationIds'
>;
