import type { PulledPages } from './ChangePuller';
import { LocalCopy, type CopyPosition, type PulledChange } from './LocalCopy';
import { OptimisticRecords } from './OptimisticRecords';
import type { SyncOptions } from './syncOptions';

/** Applies each change to both the stored copy and the records that the UI shows. */
export class Replica {
  readonly records = new OptimisticRecords();
  private readonly copy: LocalCopy;

  constructor({ storage, runExclusive, userId }: SyncOptions) {
    this.copy = new LocalCopy(storage, runExclusive, userId);
  }

  get position(): CopyPosition | null {
    return this.copy.position;
  }

  async load(): Promise<void> {
    this.records.applyServerChanges(await this.copy.load());
  }

  applyPages({ changes, isReset, position }: PulledPages): void {
    if (isReset) {
      this.copy.reset();
      this.records.clear();
    }
    this.applyChanges(changes);
    this.copy.position = position;
  }

  /** Removes the records whose retention ended before `date`. */
  removeExpired(date: string): void {
    this.applyChanges(this.copy.listExpired(date));
  }

  save(): Promise<void> {
    return this.copy.save();
  }

  erase(): Promise<void> {
    this.records.clear();
    return this.copy.erase();
  }

  private applyChanges(changes: readonly PulledChange[]): void {
    this.copy.applyChanges(changes);
    this.records.applyServerChanges(changes);
  }
}
