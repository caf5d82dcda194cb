import { expect, test } from '@playwright/test';

import { SyncClient } from '@/sync/SyncClient';
import { createSale, SAVED_OFFLINE } from '@test/mutations';

import { callApi, createBranch, createBusiness, createItem, inviteStaff } from '../support/api';
import { createDeviceOptions, openSyncedClient } from './support/devices';

/** A cashier of two branches, whose device has a recorded sale of the second one. */
async function createCashierDevice() {
  const business = await createBusiness({ taxRate: 0 });
  const branchId = await createBranch(business);
  const itemId = await createItem(business, { price: 30_000 });
  const branchIds = [business.branchId, branchId];
  const cashier = await inviteStaff(business, { role: 'cashier', name: 'Citra', branchIds });
  const options = await createDeviceOptions(cashier);
  const client = await openSyncedClient(options);

  const sell = () => client.writer.addSale(createSale(30_000, { itemId, branchId }), SAVED_OFFLINE);
  await sell();
  await client.push();
  await client.pull();

  return {
    business,
    options,
    client,
    view: client.replica.records.database.view,
    sell,
    changeStaff: (changes: Record<string, unknown>) =>
      callApi(business.owner, 'PATCH', `/staff/${options.staffId}`, changes),
  };
}

test('a branch change ends the long poll and removes its sales from the copy', async () => {
  const { business, client, view, changeStaff } = await createCashierDevice();
  expect(view.list('sale')).toHaveLength(1);
  const longPoll = client.pull(15);

  await changeStaff({ branchIds: [business.branchId] });
  await longPoll;

  expect(view.list('sale')).toEqual([]);
});

test('deactivation ends the long poll and removes the stored copy', async () => {
  const { options, client, changeStaff } = await createCashierDevice();
  const longPoll = Promise.allSettled([client.pull(15)]);

  await changeStaff({ active: false });
  await longPoll;

  expect(client.store.getState()).toMatchObject({ access: 'deactivated', hasCopy: false });
  const restartedClient = new SyncClient(options);
  await restartedClient.load();
  expect(restartedClient.store.getState().hasCopy).toBe(false);
});

test("a deactivated cashier's unsent sale reaches the Owner's rejected list", async () => {
  const { business, client, sell, changeStaff } = await createCashierDevice();
  const number = await sell();
  await changeStaff({ active: false });

  await client.push();

  const owner = await openSyncedClient(await createDeviceOptions(business.owner));
  expect(owner.replica.records.database.view.list('rejectedMutation')).toMatchObject([
    { status: 'pending', payload: { number }, error: { code: 'staff_deactivated' } },
  ]);
});
