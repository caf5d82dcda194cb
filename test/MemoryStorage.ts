import { StorageFullError } from '@/platform/StorageFullError';
import type { KeyValueStorage } from '@/platform/types';

export class MemoryStorage implements KeyValueStorage {
  isFull = false;
  /** Runs before each write or removal of one key, and may throw to prevent it. */
  beforeWrite: (key: string) => void = () => undefined;

  /** Pass another storage's `values` to share its contents, as a second tab or a restart does. */
  constructor(readonly values = new Map<string, string>()) {}

  async get(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async getMany(keys: string[]): Promise<(string | null)[]> {
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async set(key: string, value: string): Promise<void> {
    if (this.isFull) throw new StorageFullError(key, null);
    this.beforeWrite(key);
    this.values.set(key, value);
  }

  remove(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.beforeWrite(key);
      this.values.delete(key);
    }
  }

  async listKeys(prefix: string): Promise<string[]> {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix)).sort();
  }
}
