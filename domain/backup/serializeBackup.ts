import type { TFunction } from 'i18next';

import { BACKUP_SCHEMA_VERSION } from '@/domain/backup/backupSchema';
import { BADGE_IDS } from '@/types/badge';
import type { Timestamp } from '@/types/calendar';
import type { PersistedState } from '@/types/persistedState';

const INDENT_WIDTH = 2;

/** Returns the text of a backup file. `t` translates the badge titles and rules. */
export function serializeBackup(
  { coupons, settings, badges }: PersistedState,
  exportedAt: Timestamp,
  t: TFunction,
): string {
  const backupFile = {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    coupons: coupons.map((coupon) => ({ ...coupon, notificationIds: [] })),
    // A backup is sent to other people, so it must not reveal the user's location.
    settings: { ...settings, lastMapCenter: null },
    badges: BADGE_IDS.map((id) => {
      const unlockedBadge = badges.find((badge) => badge.id === id);
      return {
        id,
        title: t(`badges.items.${id}.title`),
        rule: t(`badges.items.${id}.rule`),
        unlockedAt: unlockedBadge?.unlockedAt ?? null,
        unlockingCouponId: unlockedBadge?.unlockingCouponId ?? null,
      };
    }),
  };
  return JSON.stringify(backupFile, null, INDENT_WIDTH);
}
