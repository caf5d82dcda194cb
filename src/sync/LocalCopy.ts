import type { RecordType } from '@domain/records';

import type { RunExclusive } from '@/platform/mutex';
import type { KeyValueStorage } from '@/platform/types';

import { readJson, readManyJson, removeByPrefix, writeJson } from './jsonStorage';
import type { RecordChange } from './reducers/reducer';
import { getCachePrefix } from './storageKeys';

/** Raise this when a record or the bucket layout changes shape: devices then pull a new copy. */
const FORMAT_VERSION = 1;
const DEFAULT_BUCKET_COUNT = 64;
const SALE_BUCKET_COUNT = 256;
const CONCURRENT_WRITE_COUNT = 16;
const LOCK_NAME = 'localCopy';

export interface PulledChange extends RecordChange {
  retainUntil: string | null;
}

export interface CopyPosition {
  cursor: string;
  version: number;
  /** Versions are comparable only within one scope. */
  scope: string;
  syncedAt: string;
}

interface StoredPosition extends CopyPosition {
  formatVersion: number;
}

function getBucketName(type: RecordType, id: string): string {
  // Every id ends in random hexadecimal digits.
  const hash = Number.parseInt(id.slice(-2), 16) || 0;
  return `${type}/${hash % (type === 'sale' ? SALE_BUCKET_COUNT : DEFAULT_BUCKET_COUNT)}`;
}

/** The server's records as of `position`, stored in buckets so that one change rewrites little. */
export class LocalCopy {
  position: CopyPosition | null = null;
  private readonly buckets = new Map<string, Map<string, PulledChange>>();
  private readonly dirtyBucketNames = new Set<string>();
  /** The version from which the dirty buckets lead to `position`; null after a reset. */
  private baseVersion: number | null = null;
  private readonly bucketPrefix: string;
  private readonly positionKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly runExclusive: RunExclusive,
    private readonly userId: string,
  ) {
    this.bucketPrefix = `${getCachePrefix(userId)}records/`;
    this.positionKey = `${getCachePrefix(userId)}position`;
  }

  /** Reads the stored copy, if there is a complete one, and returns its records. */
  load(): Promise<PulledChange[]> {
    return this.runExclusive(LOCK_NAME, async () => {
      const position = await this.readPosition();
      if (!position) return [];

      const bucketKeys = await this.storage.listKeys(this.bucketPrefix);
      const records = (await readManyJson<PulledChange[]>(this.storage, bucketKeys)).flat();
      this.applyChanges(records);
      this.dirtyBucketNames.clear();
      this.position = position;
      this.baseVersion = position.version;
      return records;
    });
  }

  reset(): void {
    this.buckets.clear();
    this.dirtyBucketNames.clear();
    this.position = null;
    this.baseVersion = null;
  }

  applyChanges(changes: readonly PulledChange[]): void {
    for (const { type, id, data, retainUntil } of changes) {
      const bucketName = getBucketName(type, id);
      const bucket = this.buckets.get(bucketName) ?? new Map<string, PulledChange>();
      if (data) bucket.set(id, { type, id, data, retainUntil });
      else bucket.delete(id);
      this.buckets.set(bucketName, bucket);
      this.dirtyBucketNames.add(bucketName);
    }
  }

  /** Returns a removal for each record whose retention ended before `date`. */
  listExpired(date: string): PulledChange[] {
    const removals: PulledChange[] = [];
    for (const bucket of this.buckets.values()) {
      for (const record of bucket.values()) {
        if (record.retainUntil && record.retainUntil < date) {
          removals.push({ ...record, data: null });
        }
      }
    }
    return removals;
  }

  /** Stores the changes. The caller must not apply further changes until this has ended. */
  save(): Promise<void> {
    return this.runExclusive(LOCK_NAME, async () => {
      const { position, baseVersion } = this;
      if (!position) return;

      // Another tab may have written since this one did.
      const stored = await this.readPosition();
      const isSameCopy =
        baseVersion !== null && stored?.scope === position.scope && stored.version >= baseVersion;
      if (!isSameCopy) {
        await this.removeStored();
        await this.write(this.buckets.keys(), position);
      } else if (stored.version <= position.version) {
        await this.write(this.dirtyBucketNames, position);
      }
      this.dirtyBucketNames.clear();
      this.baseVersion = position.version;
    });
  }

  /** Removes the copy from memory and storage. */
  erase(): Promise<void> {
    this.reset();
    return this.runExclusive(LOCK_NAME, () => this.removeStored());
  }

  private async readPosition(): Promise<CopyPosition | null> {
    const stored = await readJson<StoredPosition>(this.storage, this.positionKey);
    return stored?.formatVersion === FORMAT_VERSION ? stored : null;
  }

  private async removeStored(): Promise<void> {
    // Position first: buckets without one are never read.
    await this.storage.remove(this.positionKey);
    await removeByPrefix(this.storage, getCachePrefix(this.userId));
  }

  private async write(bucketNames: Iterable<string>, position: CopyPosition): Promise<void> {
    // In small groups, so that a sale's write never waits behind a whole copy.
    const unwrittenNames = Array.from(bucketNames);
    while (unwrittenNames.length > 0) {
      const group = unwrittenNames.splice(0, CONCURRENT_WRITE_COUNT);
      const writes = group.map((bucketName) => this.writeBucket(bucketName));
      // Every write must end while the lock is held, even if one fails.
      await Promise.allSettled(writes);
      await Promise.all(writes);
    }
    // Position last: after an interruption the old cursor pulls the same changes again.
    await writeJson(this.storage, this.positionKey, { ...position, formatVersion: FORMAT_VERSION });
  }

  private writeBucket(bucketName: string): Promise<void> {
    const records = Array.from(this.buckets.get(bucketName)?.values() ?? []);
    return writeJson(this.storage, this.bucketPrefix + bucketName, records);
  }
}
