import { mergeCoupons } from '@/domain/backup/mergeCoupons';
import type { Backup, ImportResult } from '@/types/backup';
import type { BadgeId, UnlockedBadge } from '@/types/badge';
import type { PersistedState } from '@/types/persistedState';

export function keepEarliestBadges(badges: readonly UnlockedBadge[]): UnlockedBadge[] {
  const badgesById = new Map<BadgeId, UnlockedBadge>();
  for (const badge of badges) {
    const keptBadge = badgesById.get(badge.id);
    if (!keptBadge || badge.unlockedAt < keptBadge.unlockedAt) badgesById.set(badge.id, badge);
  }
  return [...badgesById.values()];
}

export function mergeBackup(localState: PersistedState, backup: Backup): ImportResult {
  const { coupons, counts } = mergeCoupons(localState.coupons, backup.coupons);
  const badges = keepEarliestBadges([...localState.badges, ...backup.badges]);
  return { state: { coupons, settings: localState.settings, badges }, counts };
}
