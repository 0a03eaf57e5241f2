import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';

export function createPersistedState(overrides = {}) {
  return { coupons: [], settings: DEFAULT_SETTINGS, badges: [], ...overrides };
}

/** An empty backup, exported on 8 January 2027 at 20:45 local time. */
export function createBackup(overrides = {}) {
  return {
    schemaVersion: 1,
    exportedAt: '2027-01-08T19:45:00.000Z',
    ...createPersistedState(overrides),
  };
}

export function createBackupText(overrides = {}) {
  return JSON.stringify(createBackup(overrides));
}
