import { createStore, del, delMany, get, getMany, promisifyRequest, set } from 'idb-keyval';

import { runStorageWrite } from './StorageFullError';
import type { KeyValueStorage } from './types';

const store = createStore('pawtally', 'values');

export const storage: KeyValueStorage = {
  get: async (key) => (await get<string>(key, store)) ?? null,

  async getMany(keys) {
    const values = await getMany<string | undefined>(keys, store);
    return values.map((value) => value ?? null);
  },

  set: (key, value) => runStorageWrite(key, () => set(key, value, store)),

  remove: (key) => del(key, store),

  removeMany: (keys) => delMany(keys, store),

  async listKeys(prefix) {
    const keyRange = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const keys = await store('readonly', (values) => promisifyRequest(values.getAllKeys(keyRange)));
    return keys.map(String);
  },
};
