import { ApiError } from '@domain/errors';

import { SyncClient } from '@/sync/SyncClient';
import type { SyncOptions } from '@/sync/syncOptions';
import { MemoryStorage } from '@test/MemoryStorage';

export type NetworkFault = 'none' | 'lostRequest' | 'lostReply' | 'duplicate' | 'lateDuplicate';

export interface Faults {
  /** Apply to the step's requests, in order. Later requests get through. */
  network: NetworkFault[];
  /** The process dies after this many storage writes. */
  writesBeforeCrash: number;
}

export const NO_FAULTS: Faults = { network: [], writesBeforeCrash: Infinity };

class SimulatedCrash extends Error {}

/** One running copy of the app. Tabs of one device share `storedValues` and their locks. */
export class SimulatedTab {
  client: SyncClient;
  /** Copies of requests that the network delivers again much later. */
  readonly delayedRequests: Request[] = [];
  crashCount = 0;
  private faults = NO_FAULTS;

  constructor(
    readonly options: SyncOptions,
    private readonly storedValues: Map<string, string>,
  ) {
    this.client = this.createClient();
  }

  async restart(): Promise<void> {
    this.client = this.createClient();
    await this.client.load();
  }

  /** Returns null when the step was refused, lost or interrupted. */
  async runStep<Result>(
    faults: Faults,
    step: (client: SyncClient) => Promise<Result>,
  ): Promise<Result | null> {
    this.faults = { ...faults, network: [...faults.network] };
    const [outcome] = await Promise.allSettled([step(this.client)]);
    const hasCrashed = this.faults.writesBeforeCrash <= 0;
    this.faults = NO_FAULTS;

    if (outcome.status === 'rejected') {
      const { reason } = outcome;
      const isExpected =
        reason instanceof SimulatedCrash || (reason instanceof ApiError && reason.status < 500);
      if (!isExpected) throw reason;
    }
    if (!hasCrashed) return outcome.status === 'fulfilled' ? outcome.value : null;

    this.crashCount += 1;
    await this.restart();
    return null;
  }

  private createClient(): SyncClient {
    const storage = new MemoryStorage(this.storedValues);
    storage.beforeWrite = () => {
      if (this.faults.writesBeforeCrash <= 0) throw new SimulatedCrash();
      this.faults.writesBeforeCrash -= 1;
    };
    const faultyFetch: typeof fetch = (input, init) => this.send(new Request(input, init));
    return new SyncClient({ ...this.options, storage, fetch: faultyFetch });
  }

  private async send(request: Request): Promise<Response> {
    const fault = this.faults.network.shift() ?? 'none';
    if (fault === 'lostRequest') throw new TypeError('The request was lost');
    if (fault === 'lateDuplicate') this.delayedRequests.push(request.clone());

    const duplicate = fault === 'duplicate' ? sendAndDiscard(request.clone()) : undefined;
    if (fault === 'lostReply') {
      await sendAndDiscard(request);
      throw new TypeError('The reply was lost');
    }
    const [response] = await Promise.all([fetch(request), duplicate]);
    return response;
  }
}

export async function sendAndDiscard(request: Request): Promise<void> {
  const response = await fetch(request);
  await response.arrayBuffer();
}
