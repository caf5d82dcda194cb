import { expect, test } from '@playwright/test';

import { createApiClient, readData } from '@/api/client';
import { createSale, SAVED_OFFLINE } from '@test/mutations';
import { MemoryStorage } from '@test/MemoryStorage';

import { createUniqueEmail, TEST_PASSWORD } from '../support/api';
import { createDeviceOptions, openSyncedClient } from './support/devices';
import { RestorableServer } from './support/RestorableServer';

const server = new RestorableServer();

test.afterAll(() => server.stop());

async function createShop() {
  const account = { name: 'Olivia', email: createUniqueEmail(), password: TEST_PASSWORD };
  const connection = { apiUrl: server.url, fetch, token: null };
  const { token } = await readData(
    createApiClient(connection).POST('/auth/register', { body: account }),
  );
  const api = createApiClient({ ...connection, token });

  const branch = { name: 'Kemang', code: 'KMG', timeZone: 'Asia/Jakarta' };
  const business = { name: 'Paws', currency: 'IDR', taxRate: 0, pricesIncludeTax: false, branch };
  const created = await readData(api.POST('/businesses', { body: business }));
  const item = await readData(
    api.POST('/items', { body: { type: 'product', name: 'Kibble', price: 10_000 } }),
  );
  return { token, branchId: created.branch.id, itemId: item.id };
}

test('devices resend the sales made since the backup that the server was restored from', async () => {
  test.slow();
  await server.startEmpty();
  const shop = await createShop();
  const options = await createDeviceOptions(shop, server.url);
  const oldDevice = await openSyncedClient(options);
  await oldDevice.writer.addSale(createSale(10_000, { ...shop, qty: 1 }), SAVED_OFFLINE);
  await oldDevice.push();
  const backup = server.createBackup();
  const newDevice = await openSyncedClient({ ...options, storage: new MemoryStorage() });
  await oldDevice.writer.addSale(createSale(10_000, { ...shop, qty: 2 }), SAVED_OFFLINE);
  await newDevice.writer.addSale(createSale(10_000, { ...shop, qty: 3 }), SAVED_OFFLINE);
  await Promise.all([oldDevice.push(), newDevice.push()]);

  await server.restoreBackup(backup);
  for (const device of [oldDevice, newDevice]) {
    await device.pull();
    await device.push();
  }

  await oldDevice.pull();
  const totals = oldDevice.replica.records.database.view.list('sale').map(({ total }) => total);
  expect(totals.sort()).toEqual([10_000, 20_000, 30_000]);
});
