import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/types/services/keyValueStorage';

export const asyncKeyValueStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),

  async readValues(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value);
  },

  async writeEntries(entries) {
    // multiSet throws for an empty array.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },

  removeKeys: (keys) => AsyncStorage.multiRemove(keys),
};
