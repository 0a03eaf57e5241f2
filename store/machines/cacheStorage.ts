import * as v from 'valibot';

import { machineCacheSchema, type MachineCache } from '@/types/machine';
import type { KeyValueStorage } from '@/types/services/keyValueStorage';

const CACHE_KEY = 'machineCache';

/** Returns null for a missing or unreadable cache, which the next query replaces. */
export async function readMachineCache(storage: KeyValueStorage): Promise<MachineCache | null> {
  try {
    const [serializedCache] = await storage.readValues([CACHE_KEY]);
    return serializedCache ? v.parse(machineCacheSchema, JSON.parse(serializedCache)) : null;
  } catch {
    return null;
  }
}

/** A failed write is ignored: the results stay in memory, and the next launch queries again. */
export function writeMachineCache(storage: KeyValueStorage, cache: MachineCache): Promise<void> {
  return storage.writeEntries([[CACHE_KEY, JSON.stringify(cache)]]).catch(() => undefined);
}

export function removeMachineCache(storage: KeyValueStorage): Promise<void> {
  return storage.removeKeys([CACHE_KEY]);
}
