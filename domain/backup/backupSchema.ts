import * as v from 'valibot';

import { MAX_AMOUNT_GROSZE } from '@/constants/couponRules';
import { parseTimestamp } from '@/domain/backup/parseTimestamp';
import { couponSchema } from '@/types/coupon';
import { settingsSchema } from '@/types/settings';

export const BACKUP_SCHEMA_VERSION = 1;

const MAX_ID_LENGTH = 64;
// The largest amount at the smallest deposit of 1 grosz.
const MAX_CONTAINER_COUNT = MAX_AMOUNT_GROSZE;

const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));
// The last schema rejects the null that parseTimestamp returns for invalid text.
const instantSchema = v.pipe(v.string(), v.transform(parseTimestamp), v.string());
const containerCountSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_CONTAINER_COUNT),
);

export const backupVersionSchema = v.object({ schemaVersion: v.unknown() });

/** The structure of a coupon in a file. findCouponErrors checks the values. */
export const backupCouponSchema = v.object({
  ...v.omit(couponSchema, ['notificationIds']).entries,
  id: idSchema,
  code: v.nullish(v.string(), null),
  hasLeadingFnc1: v.nullish(v.boolean(), false),
  customStore: v.nullish(v.string(), null),
  containerCount: v.nullish(containerCountSchema, null),
  issueDate: v.string(),
  expiryDate: v.string(),
  notes: v.nullish(v.string(), ''),
  redeemedAt: v.nullish(instantSchema, null),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

const backupSettingsSchema = v.object({
  ...v.omit(settingsSchema, ['lastMapCenter']).entries,
  language: v.nullish(settingsSchema.entries.language, 'system'),
});

const backupBadgeSchema = v.object({
  id: v.string(),
  unlockedAt: v.nullish(instantSchema, null),
  unlockingCouponId: v.nullish(idSchema, null),
});

/** Leaves the coupons unchecked, so that their count can be limited first. */
export const backupEnvelopeSchema = v.object({
  coupons: v.custom<unknown[]>(Array.isArray),
  exportedAt: instantSchema,
  settings: backupSettingsSchema,
  badges: v.array(backupBadgeSchema),
});

export type BackupCoupon = v.InferOutput<typeof backupCouponSchema>;
export type BackupBadge = v.InferOutput<typeof backupBadgeSchema>;
