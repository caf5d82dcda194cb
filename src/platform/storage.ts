import AsyncStorage from '@react-native-async-storage/async-storage';

import { runStorageWrite } from './StorageFullError';
import type { KeyValueStorage } from './types';

export const storage: KeyValueStorage = {
  get: (key) => AsyncStorage.getItem(key),

  async getMany(keys) {
    if (keys.length === 0) {
      return [];
    }
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },

  set: (key, value) => runStorageWrite(key, () => AsyncStorage.setItem(key, value)),

  remove: (key) => AsyncStorage.removeItem(key),

  async removeMany(keys) {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },

  async listKeys(prefix) {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).sort();
  },
};
