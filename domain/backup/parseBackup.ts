import * as v from 'valibot';

import type { BackupError } from '@/domain/backup/backupError';
import { MAX_BACKUP_BYTE_COUNT, MAX_BACKUP_COUPON_COUNT } from '@/domain/backup/backupLimits';
import {
  BACKUP_SCHEMA_VERSION,
  backupEnvelopeSchema,
  backupVersionSchema,
  type BackupBadge,
} from '@/domain/backup/backupSchema';
import { keepEarliestBadges } from '@/domain/backup/mergeBackup';
import { mergeCoupons } from '@/domain/backup/mergeCoupons';
import { parseBackupCoupons } from '@/domain/backup/parseBackupCoupons';
import type { Backup } from '@/types/backup';
import { unlockedBadgeSchema, type UnlockedBadge } from '@/types/badge';

type BackupParseResult = { isValid: true; backup: Backup } | { isValid: false; error: BackupError };

function rejectBackup(error: BackupError): BackupParseResult {
  return { isValid: false, error };
}

/** Returns undefined when `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** False for a locked badge and for an id that this release does not define. */
function isUnlockedBadge(badge: BackupBadge): badge is UnlockedBadge {
  return v.is(unlockedBadgeSchema, badge);
}

/** Validates a whole backup file. docs/backup-format.md is the contract. */
export function parseBackup(text: string): BackupParseResult {
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTE_COUNT) {
    return rejectBackup({ kind: 'tooLarge' });
  }
  // trim also removes a byte order mark.
  const jsonText = text.trim();
  if (jsonText === '') return rejectBackup({ kind: 'empty' });

  const json = parseJson(jsonText);
  if (json === undefined) return rejectBackup({ kind: 'notJson' });
  if (!v.is(backupVersionSchema, json)) return rejectBackup({ kind: 'notBackup' });
  if (typeof json.schemaVersion !== 'number') {
    return rejectBackup({ kind: 'invalidField', field: 'schemaVersion' });
  }
  if (json.schemaVersion !== BACKUP_SCHEMA_VERSION) return rejectBackup({ kind: 'unknownVersion' });

  const envelope = v.safeParse(backupEnvelopeSchema, json, { abortEarly: true });
  if (!envelope.success) {
    const field = v.getDotPath(envelope.issues[0]);
    const hasCouponList = field !== null && field !== 'coupons';
    return rejectBackup(hasCouponList ? { kind: 'invalidField', field } : { kind: 'notBackup' });
  }
  const { exportedAt, coupons, settings, badges } = envelope.output;
  if (coupons.length > MAX_BACKUP_COUPON_COUNT) return rejectBackup({ kind: 'tooManyCoupons' });

  const couponsResult = parseBackupCoupons(coupons);
  if (!couponsResult.isValid) return couponsResult;

  return {
    isValid: true,
    backup: {
      schemaVersion: BACKUP_SCHEMA_VERSION,
      exportedAt,
      // Merging into an empty list leaves one coupon per code and network.
      coupons: mergeCoupons([], couponsResult.coupons).coupons,
      settings: { ...settings, lastMapCenter: null },
      badges: keepEarliestBadges(badges.filter(isUnlockedBadge)),
    },
  };
}
