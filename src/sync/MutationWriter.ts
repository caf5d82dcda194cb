import { ApiError, NotFoundError } from '@domain/errors';
import {
  mutationDefinitions,
  parsePayload,
  type MutationType,
  type PayloadOf,
} from '@domain/mutations';
import { assertPermission } from '@domain/permissions';
import { formatSaleNumber } from '@domain/saleNumbers';
import { v4 as createUuid } from 'uuid';

import { StorageFullError } from '@/platform/StorageFullError';

import type { DeviceRegistration } from './DeviceRegistration';
import type { MutationQueue } from './MutationQueue';
import { countEnvelopeBytes, MAX_BATCH_BYTES } from './pushBatch';
import type { QueuedMutation } from './queuedMutation';
import { reduceMutation } from './reducers';
import type { RecordView } from './reducers/reducer';
import { getNextCounter, listReservedKeys, reserveCounter } from './saleCounter';
import type { ServerClock } from './ServerClock';
import { getSaleCounterKey } from './storageKeys';
import type { SyncOptions } from './syncOptions';

const LOCK_NAME = 'queue';
const REPLAY_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

export type UnnumberedSale = Omit<PayloadOf<'sale.complete'>, 'number'>;
export type Delivery = Pick<QueuedMutation, 'offlineCreated' | 'shownAsSaved'>;

/** Checks new mutations and adds them to the queue, and removes those no longer needed. */
export class MutationWriter {
  constructor(
    private readonly queue: MutationQueue,
    private readonly view: RecordView,
    private readonly registration: DeviceRegistration,
    private readonly serverClock: ServerClock,
    private readonly options: SyncOptions,
  ) {}

  addMutation(type: MutationType, payload: unknown, delivery: Delivery): Promise<QueuedMutation> {
    return this.runWrite(async () => {
      const mutation = this.createMutation(type, payload, delivery);
      await this.queue.add(mutation);
      return mutation;
    });
  }

  /** Returns the sale's number. A sale that is already saved is not saved again. */
  addSale(sale: UnnumberedSale, delivery: Delivery): Promise<string> {
    const { storage } = this.options;

    return this.runWrite(async () => {
      const savedSale = this.view.get('sale', sale.id);
      if (savedSale) return savedSale.number;
      const branch = this.view.get('branch', sale.branchId);
      if (!branch) throw new NotFoundError('branch', sale.branchId);

      // Another tab may have registered the device again, under a new prefix.
      await this.registration.load();
      const devicePrefix = this.registration.getRegistered().prefix;
      const counterKey = getSaleCounterKey(branch.id, devicePrefix);
      const counter = await getNextCounter(storage, counterKey);
      const number = formatSaleNumber({ branchCode: branch.code, devicePrefix, counter });
      const mutation = this.createMutation('sale.complete', { ...sale, number }, delivery);

      await reserveCounter(storage, counterKey, {
        counter,
        mutationKey: this.queue.getKey(mutation),
      });
      await this.queue.add(mutation);
      return number;
    });
  }

  /** Removes dismissed mutations, and accepted ones that are past the replay period. */
  removeExpired(): Promise<void> {
    const { storage, clock } = this.options;

    return this.runWrite(async () => {
      const reservedKeys = await listReservedKeys(storage);
      const expired = this.queue.list().filter((mutation) => {
        const { state } = mutation;
        const isExpired =
          state.status === 'dismissed' ||
          (state.status === 'accepted' && clock.now() - state.acceptedAt > REPLAY_PERIOD_MS);
        return isExpired && !reservedKeys.includes(this.queue.getKey(mutation));
      });
      await this.queue.remove(expired);
    });
  }

  private async runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    try {
      return await this.options.runExclusive(LOCK_NAME, write);
    } catch (error) {
      if (error instanceof StorageFullError) throw new ApiError(507, error.code, error.message);
      throw error;
    }
  }

  private createMutation(type: MutationType, payload: unknown, delivery: Delivery): QueuedMutation {
    const { staffId, clock } = this.options;
    const staff = this.view.get('staff', staffId);
    if (!staff) throw new NotFoundError('staff', staffId);
    assertPermission(staff, mutationDefinitions[type].permission);

    const mutation: QueuedMutation = {
      ...delivery,
      id: createUuid(),
      sequence: this.queue.allocateSequence(clock.now()),
      type,
      payload: parsePayload(type, payload),
      createdAt: this.serverClock.getNow().toISOString(),
      staffId,
      deviceId: this.registration.getRegistered().id,
      state: { status: 'waiting', serverErrorCount: 0 },
    };

    const byteCount = countEnvelopeBytes(mutation);
    if (byteCount > MAX_BATCH_BYTES) {
      const message = `mutation of ${byteCount} bytes exceeds ${MAX_BATCH_BYTES} bytes`;
      throw new ApiError(413, 'payload_too_large', message);
    }
    // A reducer throws when the mutation breaks a rule, which must happen before it is stored.
    reduceMutation(this.view, mutation);
    return mutation;
  }
}
