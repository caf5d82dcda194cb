import { createApiClient, readData } from '@/api/client';
import { systemClock } from '@/platform/clock';
import { createMutex } from '@/platform/mutex';
import { SyncClient } from '@/sync/SyncClient';
import type { SyncOptions } from '@/sync/syncOptions';
import { MemoryPhotoStore } from '@test/MemoryPhotoStore';
import { MemoryStorage } from '@test/MemoryStorage';

import { SERVER_URL } from '../../support/settings';

/** The options with which the app's sync code runs in Node, as a new device of `user`. */
export async function createDeviceOptions(
  { token }: { token: string },
  apiUrl = SERVER_URL,
): Promise<SyncOptions> {
  const api = createApiClient({ apiUrl, fetch, token });
  const { user, businessId, staff } = await readData(api.GET('/me'));
  if (!businessId || !staff) throw new Error(`user ${user.id} belongs to no business`);

  return {
    apiUrl,
    fetch,
    token,
    userId: user.id,
    businessId,
    staffId: staff.id,
    deviceName: 'Test device',
    storage: new MemoryStorage(),
    photoStore: new MemoryPhotoStore(),
    clock: systemClock,
    runExclusive: createMutex(),
  };
}

export async function openSyncedClient(options: SyncOptions): Promise<SyncClient> {
  const client = new SyncClient(options);
  await client.load();
  await client.pull();
  return client;
}
