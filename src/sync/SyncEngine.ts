import { ApiError } from '@domain/errors';
import type { MutationType, PayloadOf } from '@domain/mutations';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import type { Bytes, Unsubscribe } from '@/platform/types';

import type { Delivery, UnnumberedSale } from './MutationWriter';
import type { MutationState } from './queuedMutation';
import type { RecordDatabase } from './RecordDatabase';
import { RetryLoop } from './RetryLoop';
import { SavedResults } from './SavedResults';
import { SyncClient } from './SyncClient';
import type { SyncOptions } from './syncOptions';

const LONG_POLL_SECONDS = 15;
const MIN_PULL_GAP_MS = 250;

/** A sale needs a number, so it has its own method. */
type UnnumberedType = Exclude<MutationType, 'sale.complete'>;

/** Keeps a user's device in sync in the background, and takes the writes of their screens. */
export class SyncEngine {
  readonly client: SyncClient;
  readonly database: RecordDatabase;
  readonly savedResults: SavedResults;
  private readonly pullLoop: RetryLoop;
  private readonly pushLoop: RetryLoop;
  private readonly photoLoop: RetryLoop;
  private readonly stopController = new AbortController();
  private pollController = new AbortController();
  private isWaitingForChanges = false;
  private hasReachedServer = false;
  private unsubscribe: Unsubscribe | null = null;

  constructor(readonly options: SyncOptions) {
    this.client = new SyncClient(options);
    this.database = this.client.replica.records.database;
    this.savedResults = new SavedResults(options.storage, options.userId);
    this.pullLoop = new RetryLoop(options.clock, () => this.poll(), MIN_PULL_GAP_MS);
    this.pushLoop = new RetryLoop(options.clock, () => this.pushAfterPull());
    this.photoLoop = new RetryLoop(options.clock, () => this.client.photoQueue.uploadAll());
    this.client.subscribeToPulls(({ isReset, isReconnect }) => {
      if (isReconnect) this.photoLoop.requestRun();
      if (isReset) this.pushLoop.requestRun();
    });
  }

  /** Call once, after `client.load()`. */
  start(): void {
    this.unsubscribe = this.client.store.subscribe((state, previousState) => {
      if (!state.isOnline && previousState.isOnline) this.interruptLongPoll();
    });
    this.pullLoop.start();
    this.pushLoop.start();
    this.photoLoop.start();
  }

  stop(): void {
    this.unsubscribe?.();
    this.pullLoop.stop();
    this.pushLoop.stop();
    this.photoLoop.stop();
    this.pollController.abort();
    this.stopController.abort();
  }

  /** Syncs without waiting for a backoff to end, as on returning to the foreground. */
  syncNow(): void {
    this.interruptLongPoll();
    this.pullLoop.requestRun();
    this.photoLoop.requestRun();
  }

  /** Resolves when the copy has what the server has now, or the attempt has failed. */
  refresh = async (): Promise<void> => {
    this.syncNow();
    // A failure shows in the sync state, and the loop retries.
    await Promise.allSettled([this.client.pull(0, this.stopController.signal)]);
  };

  getNow = (): Date => this.client.serverClock.getNow();

  /** Resolves once the mutation is stored on the device. */
  enqueueMutation = async <Type extends UnnumberedType>(
    type: Type,
    payload: PayloadOf<Type>,
  ): Promise<void> => {
    await this.client.writer.addMutation(type, payload, this.getSavedDelivery());
    this.requestPush();
  };

  /** Resolves to the sale's number once the sale is stored on the device. */
  enqueueSale = async (sale: UnnumberedSale): Promise<string> => {
    const saleNumber = await this.client.writer.addSale(sale, this.getSavedDelivery());
    this.requestPush();
    return saleNumber;
  };

  /** Resolves to the photo's `photoUrl` once the photo is stored on the device. */
  enqueuePhoto = async (bytes: Bytes): Promise<string> => {
    const photoUrl = await this.client.photoQueue.add(bytes);
    this.photoLoop.requestRun();
    return photoUrl;
  };

  /** Waits for the server's answer and throws its rejection. Without an answer it saves offline. */
  submitMutation = async <Type extends UnnumberedType>(
    type: Type,
    payload: PayloadOf<Type>,
  ): Promise<'accepted' | 'savedOffline'> => {
    const { queue, store, writer } = this.client;
    if (!store.getState().isOnline) {
      await this.enqueueMutation(type, payload);
      return 'savedOffline';
    }

    const delivery = { offlineCreated: false, shownAsSaved: false };
    const { id } = await writer.addMutation(type, payload, delivery);
    this.requestPush();
    await this.waitForAnswer(id);

    const mutation = queue.get(id);
    if (mutation?.state.status === 'rejected') {
      const { httpStatus, error } = mutation.state;
      await queue.remove([mutation]);
      throw new ApiError(httpStatus, error.code, error.message, error.details);
    }
    if (mutation?.state.status !== 'waiting') return 'accepted';
    await queue.update([{ ...mutation, offlineCreated: true, shownAsSaved: true }]);
    return 'savedOffline';
  };

  retryMutation = async (id: string): Promise<void> => {
    await this.setMutationState(id, { status: 'waiting', serverErrorCount: 0 });
    this.requestPush();
  };

  /** Takes a rejected mutation off this device's list. The Owner's list keeps it. */
  dismissMutation = (id: string): Promise<void> =>
    this.setMutationState(id, { status: 'dismissed' });

  /** True until the server has accepted the last mutation that changed the record. */
  isPending(recordId: string): boolean {
    const mutationId = this.client.replica.records.findMutationId(recordId);
    return !!mutationId && this.client.queue.get(mutationId)?.state.status === 'waiting';
  }

  private async setMutationState(id: string, state: MutationState): Promise<void> {
    const mutation = this.client.queue.get(id);
    if (mutation) await this.client.queue.update([{ ...mutation, state }]);
  }

  private getSavedDelivery(): Delivery {
    return { offlineCreated: !this.client.store.getState().isOnline, shownAsSaved: true };
  }

  /** Resolves on an answer, on losing the connection, or at the timeout. */
  private waitForAnswer(mutationId: string): Promise<void> {
    const { queue, store } = this.client;
    return new Promise((resolve) => {
      const finishWait = (): void => {
        unsubscribe();
        cancelTimeout();
        resolve();
      };
      const checkState = (): void => {
        const isAnswered = queue.get(mutationId)?.state.status !== 'waiting';
        if (isAnswered || !store.getState().isOnline) finishWait();
      };
      const unsubscribe = store.subscribe(checkState);
      const cancelTimeout = this.options.clock.startTimer(finishWait, REQUEST_TIMEOUT_MS);
      checkState();
    });
  }

  private requestPush(): void {
    if (this.hasReachedServer) this.pushLoop.requestRun();
    else this.pullLoop.requestRun();
  }

  private interruptLongPoll(): void {
    this.hasReachedServer = false;
    if (this.isWaitingForChanges) this.pollController.abort();
  }

  private async poll(): Promise<void> {
    this.pollController = new AbortController();
    const { signal } = this.pollController;
    const isLongPoll = this.hasReachedServer && !this.client.store.getState().pullError;
    this.isWaitingForChanges = isLongPoll;
    try {
      await this.client.pull(isLongPoll ? LONG_POLL_SECONDS : 0, signal);
    } finally {
      this.isWaitingForChanges = false;
      // Any answer counts: a deactivated user's pull is refused, but their queue must still go.
      this.hasReachedServer = !signal.aborted && this.client.store.getState().isOnline;
      if (!isLongPoll && this.hasReachedServer) this.pushLoop.requestRun();
    }
  }

  /** A pull comes first, because it reveals a restore, after which older mutations must lead. */
  private async pushAfterPull(): Promise<void> {
    if (this.hasReachedServer) await this.client.push();
  }
}
