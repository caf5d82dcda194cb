import type { ApiError } from '@domain/errors';
import { createStore } from 'zustand/vanilla';

import { createApiClient, hasErrorCode, isConnectionError } from '@/api/client';
import { UPLOAD_TIMEOUT_MS } from '@/api/fileUpload';
import { createMutex } from '@/platform/mutex';
import { StorageFullError } from '@/platform/StorageFullError';
import type { Unsubscribe } from '@/platform/types';

import { ChangePuller, type PulledPages } from './ChangePuller';
import { DeviceRegistration } from './DeviceRegistration';
import { MutationQueue } from './MutationQueue';
import { MutationSender } from './MutationSender';
import { MutationWriter } from './MutationWriter';
import { PhotoQueue } from './PhotoQueue';
import { isOutstanding, isUnconfirmed } from './queuedMutation';
import { Replica } from './Replica';
import { ServerClock } from './ServerClock';
import type { SyncOptions } from './syncOptions';
import { INITIAL_SYNC_STATE, isWaiting, needsAttention, type PullEvent } from './syncState';

const PULL_LOCK_NAME = 'pull';

/** The steps of the sync protocol for one user. `SyncEngine` decides when each of them runs. */
export class SyncClient {
  /** Notifies on every change of the state or of the records. */
  readonly store = createStore(() => INITIAL_SYNC_STATE);
  readonly replica: Replica;
  readonly queue: MutationQueue;
  readonly photoQueue: PhotoQueue;
  readonly writer: MutationWriter;
  readonly registration: DeviceRegistration;
  readonly serverClock: ServerClock;
  private readonly sender: MutationSender;
  private readonly puller: ChangePuller;
  private readonly pullListeners = new Set<(event: PullEvent) => void>();
  private readonly runInTab = createMutex();
  private hasUnsentMutationsOfOthers = false;
  private lastCleanupDate = '';

  constructor(options: SyncOptions) {
    const { storage, clock, userId } = options;
    const onUnauthorized = (error: ApiError): void => this.handleUnauthorized(error);
    const api = createApiClient({ ...options, onUnauthorized });
    const uploadApi = createApiClient({ ...options, onUnauthorized, timeoutMs: UPLOAD_TIMEOUT_MS });

    this.replica = new Replica(options);
    this.queue = new MutationQueue(storage, userId, () => this.publishState());
    this.photoQueue = new PhotoQueue(uploadApi, options, (waitingPhotoIds) =>
      this.store.setState({ waitingPhotoIds }),
    );
    this.registration = new DeviceRegistration(api, options);
    this.serverClock = new ServerClock(storage, clock);
    this.sender = new MutationSender(api, this.queue, this.registration, options);
    this.puller = new ChangePuller(api, clock, this.serverClock, () => this.publishState());
    const { view } = this.replica.records.database;
    this.writer = new MutationWriter(
      this.queue,
      view,
      this.registration,
      this.serverClock,
      options,
    );
  }

  /** Reads what is stored on the device. It needs no connection. */
  async load(): Promise<void> {
    await Promise.all([this.replica.load(), this.registration.load(), this.serverClock.load()]);
    await this.queue.load();
    await this.photoQueue.load();
    this.hasUnsentMutationsOfOthers = await this.queue.hasUnsentMutationsOfOthers();
    this.publishState();
  }

  /** Brings the copy up to date, waiting up to `timeoutSeconds` for a change if there is none. */
  pull(timeoutSeconds = 0, signal?: AbortSignal): Promise<void> {
    return this.runInTab(PULL_LOCK_NAME, async () => {
      const isReconnect = !this.store.getState().isOnline;
      try {
        const device = this.registration.device ?? (await this.registration.register());
        // Another tab may have queued mutations while there was no connection.
        if (isReconnect) await this.queue.load();
        const pages = await this.puller.pullPages({
          cursor: this.replica.position?.cursor,
          deviceId: device.id,
          isQueueEmpty: !this.hasUnsentMutationsOfOthers && !this.queue.list().some(isOutstanding),
          timeoutSeconds,
          signal,
        });
        await this.applyPages(pages, isReconnect);
      } catch (error) {
        if (!signal?.aborted) {
          this.store.setState({ pullError: error, isOnline: !isConnectionError(error) });
        }
        if (hasErrorCode(error, 'staff_deactivated')) await this.eraseReplica();
        throw error;
      }
    });
  }

  /** Sends every mutation that has no answer yet. */
  async push(): Promise<void> {
    try {
      await this.sender.sendAll();
    } catch (error) {
      if (isConnectionError(error)) this.store.setState({ isOnline: false });
      throw error;
    }
  }

  /** Removes the copy and keeps the queue. */
  eraseCopy(): Promise<void> {
    return this.runInTab(PULL_LOCK_NAME, () => this.eraseReplica());
  }

  handleUnauthorized({ code }: ApiError): void {
    if (code === 'invalid_token') this.store.setState({ access: 'sessionEnded' });
    if (code === 'staff_deactivated') this.store.setState({ access: 'deactivated' });
  }

  subscribeToPulls(listener: (event: PullEvent) => void): Unsubscribe {
    this.pullListeners.add(listener);
    return () => this.pullListeners.delete(listener);
  }

  private async eraseReplica(): Promise<void> {
    const erasure = this.replica.erase();
    this.publishState();
    await erasure;
  }

  private async applyPages(pages: PulledPages, isReconnect: boolean): Promise<void> {
    const hadCopy = this.replica.position !== null;
    // Before the new cursor is stored, or an interruption would lose the replay.
    const isReplayStored = !pages.isReset || (await tryWrite(() => this.sender.scheduleReplay()));

    this.replica.applyPages(pages);
    // A first copy is shown once it is stored, so that the app can then restart offline.
    if (hadCopy) this.publishState();
    const isStored = isReplayStored && (await tryWrite(() => this.saveCopy()));
    this.publishState();
    this.store.setState({
      isOnline: true,
      pullError: null,
      access: 'granted',
      isStorageFull: !isStored,
    });

    const changedTypes = new Set(pages.changes.map(({ type }) => type));
    const event = { changedTypes, isReset: pages.isReset && hadCopy, isReconnect };
    for (const listener of this.pullListeners) listener(event);
  }

  private async saveCopy(): Promise<void> {
    const today = this.serverClock.getNow().toISOString().slice(0, 10);
    if (today !== this.lastCleanupDate) {
      this.lastCleanupDate = today;
      this.replica.removeExpired(today);
      this.publishRecords();
      await this.writer.removeExpired();
    }
    await this.serverClock.save();
    await this.replica.save();
  }

  private publishRecords(): void {
    const { position, records } = this.replica;
    if (!position) return;
    records.applyMutations(
      this.queue.list().filter((mutation) => isUnconfirmed(mutation, position.version)),
    );
  }

  private publishState(): void {
    const { position, records } = this.replica;
    const mutations = this.queue.list();
    this.publishRecords();
    this.store.setState({
      hasCopy: position !== null,
      lastSyncedAt: position?.syncedAt ?? null,
      pulledRecordCount: this.puller.pulledRecordCount,
      waitingMutations: mutations.filter(isWaiting),
      rejectedMutations: mutations.filter((mutation) =>
        needsAttention(mutation, records.database.view),
      ),
    });
  }
}

/** Returns false when storage is full. The app then goes on from memory. */
async function tryWrite(write: () => Promise<void>): Promise<boolean> {
  try {
    await write();
    return true;
  } catch (error) {
    if (error instanceof StorageFullError) return false;
    throw error;
  }
}
