import type { QueuedMutation } from '@/sync/queuedMutation';
import type { RecordView } from '@/sync/reducers/reducer';
import { SyncClient } from '@/sync/SyncClient';
import type { SyncOptions } from '@/sync/syncOptions';
import type { SyncState } from '@/sync/syncState';

import { ManualClock } from './ManualClock';
import { MemoryStorage } from './MemoryStorage';
import { createCustomer, createSale, SAVED_OFFLINE } from './mutations';
import { buildRecord, TEST_ITEM_ID } from './records';
import { TestServer, type TestServerOptions } from './TestServer';

/** A sync client that a test drives step by step. */
export class TestDevice extends SyncClient {
  readonly view: RecordView = this.replica.records.database.view;

  constructor(readonly options: SyncOptions & { storage: MemoryStorage }) {
    super(options);
  }

  get state(): SyncState {
    return this.store.getState();
  }

  sell(price: number, qty = 1): Promise<string> {
    return this.writer.addSale(createSale(price, { qty }), SAVED_OFFLINE);
  }

  addCustomer(name: string): Promise<QueuedMutation> {
    return this.writer.addMutation('customer.create', createCustomer(name), SAVED_OFFLINE);
  }

  async sync(): Promise<void> {
    await this.push();
    await this.pull();
  }

  /** Starts the app again on the same storage, as a restart or a second tab does. */
  async reopen(overrides: Partial<SyncOptions> = {}): Promise<TestDevice> {
    const storage = new MemoryStorage(this.options.storage.values);
    const device = new TestDevice({ ...this.options, ...overrides, storage });
    await device.load();
    return device;
  }
}

/** A device that has synced once with a business that has 5 of one product in stock. */
export async function createSyncedDevice(options: TestServerOptions = {}) {
  const clock = new ManualClock();
  const records = {
    item: [buildRecord('item', { id: TEST_ITEM_ID })],
    stock: [buildRecord('stock', { itemId: TEST_ITEM_ID, qty: 5 })],
  };
  const server = new TestServer({ records, clock, ...options });
  const device = new TestDevice(server.createSyncOptions());
  await device.pull();
  return { server, device, clock, storage: device.options.storage };
}
