/** A write failed because the device or browser has no storage left. Nothing was saved. */
export class StorageFullError extends Error {
  /** The app words errors by their code. */
  readonly code = 'storage_full';

  constructor(key: string, cause: unknown) {
    super(`Storage is full: could not write key ${key}`, { cause });
    this.name = 'StorageFullError';
  }
}

// Browsers, Android's SQLite, Android's file system and iOS, in that order.
const STORAGE_FULL_PATTERN = /QuotaExceededError|disk is full|ENOSPC|Code=640|No space left/;

/** Runs `write`, and rejects with a StorageFullError if it fails for lack of space. */
export async function runStorageWrite(key: string, write: () => unknown): Promise<void> {
  try {
    await write();
  } catch (error) {
    throw STORAGE_FULL_PATTERN.test(String(error)) ? new StorageFullError(key, error) : error;
  }
}
