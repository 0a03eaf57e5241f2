import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { createFakeStorage } from '@/dev/fakes/fakeStorage';
import { getScenario } from '@/dev/scenarios';
import { findNewBadges } from '@/domain/badges/badgeRules';
import { asyncKeyValueStorage } from '@/services/system/asyncKeyValueStorage';
import { writeRevision } from '@/store/persistence/revisionStorage';
import { serializeState } from '@/store/persistence/stateSerialization';
import type { KeyValueStorage } from '@/types/services/keyValueStorage';

/** A named scenario starts afresh in memory. Without one, changes survive a reload. */
export async function createDevStorage(scenarioName: string | undefined): Promise<KeyValueStorage> {
  const { createCoupons, storageFault } = getScenario(scenarioName);
  const coupons = createCoupons();
  const badges = findNewBadges(coupons, []);
  const initialState = serializeState({ coupons, settings: DEFAULT_SETTINGS, badges });

  if (scenarioName === undefined) {
    const keys = await asyncKeyValueStorage.getAllKeys();
    if (keys.length === 0) await writeRevision(asyncKeyValueStorage, initialState);
    return asyncKeyValueStorage;
  }

  if (storageFault === 'unreadable') initialState.chunks[0] = '[{"id":';
  const storage = createFakeStorage();
  await writeRevision(storage, initialState);
  storage.isFull = storageFault === 'full';
  return storage;
}
