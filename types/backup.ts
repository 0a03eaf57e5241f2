import type { Timestamp } from '@/types/calendar';
import type { PersistedState } from '@/types/persistedState';

/** A validated backup file. No two coupons share an id, or a code and a network. */
export interface Backup extends PersistedState {
  schemaVersion: number;
  exportedAt: Timestamp;
}

export type ImportMode = 'merge' | 'replace';

/** The first three counts sum to the coupon count of the backup. */
export interface ImportCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  removedCount: number;
}

export interface ImportResult {
  state: PersistedState;
  counts: ImportCounts;
}
