import type { KeyValueStorage } from '@/types/services/keyValueStorage';

interface FakeStorage extends KeyValueStorage {
  valuesByKey: Map<string, string>;
  /** While true, every write rejects. */
  isFull: boolean;
}

export function createFakeStorage(): FakeStorage {
  const valuesByKey = new Map<string, string>();
  const storage: FakeStorage = {
    valuesByKey,
    isFull: false,
    getAllKeys: async () => [...valuesByKey.keys()],
    readValues: async (keys) => keys.map((key) => valuesByKey.get(key) ?? null),
    async writeEntries(entries) {
      if (storage.isFull) throw new Error(`Cannot write ${entries.length} entries: isFull is true`);
      entries.forEach(([key, value]) => valuesByKey.set(key, value));
    },
    async removeKeys(keys) {
      keys.forEach((key) => valuesByKey.delete(key));
    },
  };
  return storage;
}
