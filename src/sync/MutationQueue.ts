import type { KeyValueStorage } from '@/platform/types';

import { readManyJson, writeJson } from './jsonStorage';
import { isOutstanding, type QueuedMutation } from './queuedMutation';
import { getQueuePrefix, QUEUE_PREFIX } from './storageKeys';

const SEQUENCE_DIGITS = 15;

/** One user's mutations, each stored under its own key. Browser tabs share the stored queue. */
export class MutationQueue {
  private mutationsById = new Map<string, QueuedMutation>();
  private lastSequence = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
    private readonly onChange: () => void,
  ) {}

  /** Returns the mutations in the order in which they were made. */
  list(): QueuedMutation[] {
    return Array.from(this.mutationsById.values());
  }

  get(id: string): QueuedMutation | undefined {
    return this.mutationsById.get(id);
  }

  getKey({ sequence, id }: QueuedMutation): string {
    return `${getQueuePrefix(this.userId)}${String(sequence).padStart(SEQUENCE_DIGITS, '0')}/${id}`;
  }

  /** Follows the clock, which orders the mutations of several tabs, but never goes back with it. */
  allocateSequence(nowMs: number): number {
    this.lastSequence = Math.max(this.lastSequence + 1, Math.round(nowMs));
    return this.lastSequence;
  }

  /** Stores first, so that nothing shows as saved unless it is. */
  async add(mutation: QueuedMutation): Promise<void> {
    await writeJson(this.storage, this.getKey(mutation), mutation);
    if (!this.mutationsById.has(mutation.id)) this.mutationsById.set(mutation.id, mutation);
    this.onChange();
  }

  /** Changes memory first, so that the queue still advances when storage is full. */
  async update(mutations: QueuedMutation[]): Promise<void> {
    if (mutations.length === 0) return;
    for (const mutation of mutations) this.mutationsById.set(mutation.id, mutation);
    this.onChange();
    await Promise.all(
      mutations.map((mutation) => writeJson(this.storage, this.getKey(mutation), mutation)),
    );
  }

  async remove(mutations: QueuedMutation[]): Promise<void> {
    if (mutations.length === 0) return;
    for (const { id } of mutations) this.mutationsById.delete(id);
    this.onChange();
    await this.storage.removeMany(mutations.map((mutation) => this.getKey(mutation)));
  }

  /** Reads the mutations that an earlier run or another tab added, or got an answer for. */
  async load(): Promise<void> {
    const knownByKey = new Map(this.list().map((mutation) => [this.getKey(mutation), mutation]));
    const storedKeys = await this.storage.listKeys(getQueuePrefix(this.userId));
    const keysToRead = storedKeys.filter((key) => {
      const known = knownByKey.get(key);
      return !known || known.state.status === 'waiting';
    });

    const newerMutations = (await readManyJson<QueuedMutation>(this.storage, keysToRead)).filter(
      (stored) => {
        const known = knownByKey.get(this.getKey(stored));
        const hasChangedDuringRead = known !== this.get(stored.id);
        return !hasChangedDuringRead && (!known || !isOutstanding(stored));
      },
    );
    if (newerMutations.length === 0) return;

    const mutations = [...this.list(), ...newerMutations].sort((a, b) => a.sequence - b.sequence);
    this.mutationsById = new Map(mutations.map((mutation) => [mutation.id, mutation]));
    this.lastSequence = Math.max(this.lastSequence, mutations.at(-1)?.sequence ?? 0);
    this.onChange();
  }

  /** True when someone else signed out of this device with mutations unsent. */
  async hasUnsentMutationsOfOthers(): Promise<boolean> {
    const keys = await this.storage.listKeys(QUEUE_PREFIX);
    const otherKeys = keys.filter((key) => !key.startsWith(getQueuePrefix(this.userId)));
    const mutations = await readManyJson<QueuedMutation>(this.storage, otherKeys);
    return mutations.some(({ state }) => state.status === 'waiting');
  }
}
