import type { Clock } from '@/platform/clock';
import type { RunExclusive } from '@/platform/mutex';
import type { KeyValueStorage, PhotoStore } from '@/platform/types';

/** Everything that the engine needs from its platform, so that it also runs in Node. */
export interface SyncOptions {
  apiUrl: string;
  fetch: typeof fetch;
  token: string;
  userId: string;
  businessId: string;
  staffId: string;
  deviceName: string;
  storage: KeyValueStorage;
  photoStore: PhotoStore;
  clock: Clock;
  runExclusive: RunExclusive;
}
