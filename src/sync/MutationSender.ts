import { LIMITS } from '@domain/limits';

import {
  hasErrorCode,
  readData,
  REQUEST_TIMEOUT_MS,
  ResponseError,
  type ApiClient,
} from '@/api/client';
import type { Schemas } from '@/api/types';

import type { DeviceRegistration } from './DeviceRegistration';
import type { MutationQueue } from './MutationQueue';
import { takeBatch, toEnvelope } from './pushBatch';
import {
  isFailing,
  isOutstanding,
  type MutationState,
  type QueuedMutation,
} from './queuedMutation';
import type { SyncOptions } from './syncOptions';

const LOCK_NAME = 'sender';
/** Statuses with which the server refuses a whole push because of what it holds. */
const INVALID_PUSH_STATUSES = [400, 413, 422];

type PushResponse = Schemas['PushResponse'];

function isCausedByBatch(error: unknown): error is ResponseError {
  return (
    error instanceof ResponseError &&
    (error.status === 500 || INVALID_PUSH_STATUSES.includes(error.status))
  );
}

/** A device may not know that it is offline, but its write then waits longer than a request. */
function wasSavedOffline(mutation: QueuedMutation, nowMs: number): boolean {
  const isDelayed = nowMs - mutation.sequence > REQUEST_TIMEOUT_MS;
  return mutation.offlineCreated || (mutation.shownAsSaved && isDelayed);
}

/** Sends the queue in order and records each answer. */
export class MutationSender {
  constructor(
    private readonly api: ApiClient,
    private readonly queue: MutationQueue,
    private readonly registration: DeviceRegistration,
    private readonly options: SyncOptions,
  ) {}

  /** Resolves when every mutation has an answer, and rejects when some must be sent again. */
  sendAll(): Promise<void> {
    return this.options.runExclusive(LOCK_NAME, async () => {
      await this.queue.load();
      await this.sendBatches();
    });
  }

  /** Marks the accepted mutations to be sent again, which changes nothing if the server has them. */
  scheduleReplay(): Promise<void> {
    return this.options.runExclusive(LOCK_NAME, async () => {
      const replays = this.queue.list().flatMap((mutation): QueuedMutation[] => {
        if (mutation.state.status !== 'accepted') return [];
        const { acceptedAt } = mutation.state;
        return [{ ...mutation, state: { status: 'replaying', serverErrorCount: 0, acceptedAt } }];
      });
      await this.queue.update(replays);
    });
  }

  private async sendBatches(): Promise<void> {
    const errorsBySkippedId = new Map<string, ResponseError>();
    let maxCount: number = LIMITS.mutationsPerPush;

    for (;;) {
      const outstanding = this.queue
        .list()
        .filter((mutation) => isOutstanding(mutation) && !errorsBySkippedId.has(mutation.id));
      const batch = takeBatch(outstanding, maxCount);
      const [first] = batch;
      if (!first) break;

      try {
        await this.recordResults(batch, await this.push(batch));
      } catch (error) {
        if (!isCausedByBatch(error)) throw error;
        if (batch.length > 1) {
          // Halving isolates the mutation that causes the error.
          maxCount = Math.ceil(batch.length / 2);
        } else if (error.status === 500) {
          if (!(await this.recordServerError(first.id))) throw error;
          errorsBySkippedId.set(first.id, error);
        } else {
          const result = { id: first.id, status: error.status, error: error.toBody() };
          await this.recordResults(batch, { version: 0, results: [result] });
        }
      }
    }

    const [skippedError] = errorsBySkippedId.values();
    if (skippedError) throw skippedError;
  }

  private async push(batch: QueuedMutation[]): Promise<PushResponse> {
    const device = this.registration.device ?? (await this.registration.register());
    try {
      return await this.postBatch(device.id, batch);
    } catch (error) {
      if (!hasErrorCode(error, 'unknown_device')) throw error;
      return this.postBatch((await this.registration.register()).id, batch);
    }
  }

  private async postBatch(deviceId: string, batch: QueuedMutation[]): Promise<PushResponse> {
    const nowMs = this.options.clock.now();
    const mutations = batch.map((mutation) => ({
      ...toEnvelope(mutation),
      offlineCreated: wasSavedOffline(mutation, nowMs),
    })) as Schemas['Mutation'][];
    try {
      return await readData(this.api.POST('/sync', { body: { deviceId, mutations } }));
    } catch (error) {
      // A rejection sets the HTTP status, but the body still has the results so far.
      if (error instanceof ResponseError && 'results' in error.body) {
        return error.body as unknown as PushResponse;
      }
      throw error;
    }
  }

  private async recordResults(batch: QueuedMutation[], response: PushResponse): Promise<void> {
    const answered = response.results.flatMap((result) => {
      const sent = batch.find(({ id }) => id === result.id);
      const current = this.queue.get(result.id);
      if (!sent || !current) return [];
      // The user stopped waiting meanwhile, so the server must judge it again as saved offline.
      if (result.error && current.shownAsSaved !== sent.shownAsSaved) return [];
      const state = this.getAnsweredState(current, result, response.version);
      return [{ ...current, state, shownAsSaved: current.shownAsSaved || !result.error }];
    });
    await this.queue.update(answered);
  }

  private getAnsweredState(
    { state }: QueuedMutation,
    { status, error }: Schemas['MutationResult'],
    version: number,
  ): MutationState {
    if (error) return { status: 'rejected', httpStatus: status, error };
    // Version 0 keeps a replayed edit from being applied over newer records.
    if (state.status === 'replaying') {
      return { status: 'accepted', version: 0, acceptedAt: state.acceptedAt };
    }
    return { status: 'accepted', version, acceptedAt: this.options.clock.now() };
  }

  /** Returns true when the mutation has failed often enough for the rest to go on without it. */
  private async recordServerError(id: string): Promise<boolean> {
    const mutation = this.queue.get(id);
    if (!mutation || !('serverErrorCount' in mutation.state)) return true;

    const serverErrorCount = mutation.state.serverErrorCount + 1;
    const counted = { ...mutation, state: { ...mutation.state, serverErrorCount } };
    await this.queue.update([counted]);
    return isFailing(counted);
  }
}
