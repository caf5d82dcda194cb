import { createCustomer, createSale, SAVED_OFFLINE } from '@test/mutations';
import { createSyncedDevice } from '@test/TestDevice';

const DAY_MS = 24 * 60 * 60 * 1000;

function failWritesTo(storage, keyPrefix) {
  storage.beforeWrite = (key) => {
    if (key.startsWith(keyPrefix)) throw new Error('the app was killed');
  };
}

describe('sale numbers', () => {
  it('are the branch code, the device prefix and a counter', async () => {
    const { device } = await createSyncedDevice();

    const numbers = [await device.sell(40_000), await device.sell(55_000)];

    expect(numbers).toEqual(['KMG-A-0001', 'KMG-A-0002']);
  });

  it('differ when two tabs sell offline at once', async () => {
    const { server, device } = await createSyncedDevice();
    const secondTab = await device.reopen();

    await Promise.all([device.sell(40_000), secondTab.sell(55_000)]);
    await device.push();

    expect(server.mutations.map(({ payload }) => [payload.number, payload.total]).sort()).toEqual([
      ['KMG-A-0001', 40_000],
      ['KMG-A-0002', 55_000],
    ]);
  });

  it('continue after a restart', async () => {
    const { device } = await createSyncedDevice();
    await device.sell(40_000);

    const restarted = await device.reopen();

    expect(await restarted.sell(55_000)).toBe('KMG-A-0002');
  });

  it('continue after a sign-out', async () => {
    const { device } = await createSyncedDevice();
    await device.sell(40_000);
    await device.eraseCopy();

    const signedIn = await device.reopen();
    await signedIn.pull();

    expect(await signedIn.sell(55_000)).toBe('KMG-A-0002');
  });

  it('leave no gap when the app dies before the sale is stored', async () => {
    const { device, storage } = await createSyncedDevice();
    failWritesTo(storage, 'queue/');
    await expect(device.sell(40_000)).rejects.toThrow('the app was killed');

    const restarted = await device.reopen();

    expect(await restarted.sell(55_000)).toBe('KMG-A-0001');
  });

  it('are not reused after old mutations are removed', async () => {
    const { device, clock } = await createSyncedDevice();
    await device.sell(40_000);
    await device.sync();
    clock.nowMs += 8 * DAY_MS;
    await device.pull();

    expect(await device.sell(55_000)).toBe('KMG-A-0002');
  });
});

it('saves the same sale once', async () => {
  const { device } = await createSyncedDevice();
  const sale = createSale(40_000);

  await Promise.all([
    device.writer.addSale(sale, SAVED_OFFLINE),
    device.writer.addSale(sale, SAVED_OFFLINE),
  ]);

  expect(device.state.waitingMutations).toHaveLength(1);
});

it('reports full storage and shows nothing as saved', async () => {
  const { device, storage } = await createSyncedDevice();
  storage.isFull = true;

  await expect(device.sell(40_000)).rejects.toMatchObject({ code: 'storage_full' });

  expect(device.view.list('sale')).toEqual([]);
});

it('refuses a mutation outside the role', async () => {
  const { device } = await createSyncedDevice({ role: 'doctor' });

  await expect(device.sell(40_000)).rejects.toMatchObject({ code: 'permission_denied' });
});

it('refuses a payload beyond a limit and names the field', async () => {
  const { device } = await createSyncedDevice();
  const payload = createCustomer('x'.repeat(201));

  const write = device.writer.addMutation('customer.create', payload, SAVED_OFFLINE);

  await expect(write).rejects.toMatchObject({ details: { issues: [{ field: 'name' }] } });
});

it('keeps an accepted mutation for 7 days', async () => {
  const { device, clock } = await createSyncedDevice();
  await device.addCustomer('Dewi');
  await device.sync();

  clock.nowMs += 7 * DAY_MS;
  await device.pull();

  expect((await device.reopen()).queue.list()).toHaveLength(1);
});

it('removes an accepted mutation after 7 days', async () => {
  const { device, clock } = await createSyncedDevice();
  await device.addCustomer('Dewi');
  await device.sync();

  clock.nowMs += 8 * DAY_MS;
  await device.pull();

  expect((await device.reopen()).queue.list()).toEqual([]);
});
