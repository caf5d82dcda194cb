import { deriveId } from '@domain/ids';

import { StorageFullError } from '@/platform/StorageFullError';
import type { KeyValueStorage } from '@/platform/types';

import { readJson, writeJson } from './jsonStorage';
import { getCachePrefix } from './storageKeys';

const MAX_RESULT_COUNT = 40;
// Android cannot read a stored value of 2 MB.
const MAX_RESULT_LENGTH = 500_000;

export interface SavedResult<Data> {
  data: Data;
  savedAt: string;
}

/** The latest answers to queries, for display without a connection. */
export class SavedResults {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `${getCachePrefix(userId)}results/`;
  }

  read<Data>(queryHash: string): Promise<SavedResult<Data> | null> {
    return readJson(this.storage, this.prefix + deriveId(queryHash));
  }

  async write(queryHash: string, result: SavedResult<unknown>): Promise<void> {
    const text = JSON.stringify(result);
    if (text.length > MAX_RESULT_LENGTH) return;

    const key = this.prefix + deriveId(queryHash);
    const indexKey = `${this.prefix}index`;
    const earlierKeys = (await readJson<string[]>(this.storage, indexKey)) ?? [];
    const keys = [key, ...earlierKeys.filter((earlierKey) => earlierKey !== key)];
    try {
      await this.storage.removeMany(keys.slice(MAX_RESULT_COUNT));
      await writeJson(this.storage, indexKey, keys.slice(0, MAX_RESULT_COUNT));
      await this.storage.set(key, text);
    } catch (error) {
      // The result is still shown, and can be fetched again.
      if (!(error instanceof StorageFullError)) throw error;
    }
  }
}
