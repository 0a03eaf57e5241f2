export type StorageEntry = readonly [key: string, value: string];

/** No method is atomic: a killed process can leave any subset of the keys written or removed. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  /** Returns the values in the order of `keys`, with null for a missing key. */
  readValues: (keys: readonly string[]) => Promise<(string | null)[]>;
  writeEntries: (entries: readonly StorageEntry[]) => Promise<void>;
  removeKeys: (keys: readonly string[]) => Promise<void>;
}
