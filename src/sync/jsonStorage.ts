import type { KeyValueStorage } from '@/platform/types';

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const text = await storage.get(key);
  return text === null ? null : JSON.parse(text);
}

/** Skips the keys that have no value. */
export async function readManyJson<Value>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Value[]> {
  const texts = await storage.getMany(keys);
  return texts.filter((text) => text !== null).map((text) => JSON.parse(text));
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.set(key, JSON.stringify(value));
}

export async function removeByPrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  await storage.removeMany(await storage.listKeys(prefix));
}
