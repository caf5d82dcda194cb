import { ForbiddenError } from '@domain/errors';

import { removeRecord } from '@/sync/reducers/reducer';
import { ManualClock } from '@test/ManualClock';
import { buildRecord, TEST_NOW } from '@test/records';
import { createSyncedDevice } from '@test/TestDevice';

function getStockQty(device) {
  return device.view.list('stock')[0].qty;
}

function listCustomerNames(device) {
  return device.view
    .list('customer')
    .map(({ name }) => name)
    .sort();
}

function addCustomers(server, customerCount) {
  for (let index = 0; index < customerCount; index += 1) {
    server.putRecord('customer', buildRecord('customer'));
  }
}

function failPullNumber(server, pullNumber) {
  const handlePull = server.routes['GET /sync'];
  let pullCount = 0;
  server.routes['GET /sync'] = (request) => {
    pullCount += 1;
    if (pullCount === pullNumber) throw new TypeError('The request was lost');
    return handlePull(request);
  };
}

describe('a queued sale of 2 from a stock of 5', () => {
  it('shows at once', async () => {
    const { device } = await createSyncedDevice();

    await device.sell(40_000, 2);

    expect(getStockQty(device)).toBe(3);
  });

  it('shows after a restart without a connection', async () => {
    const { server, device } = await createSyncedDevice();
    await device.sell(40_000, 2);
    server.isReachable = false;

    expect(getStockQty(await device.reopen())).toBe(3);
  });

  it('still shows between its acceptance and the next pull', async () => {
    const { device } = await createSyncedDevice();
    await device.sell(40_000, 2);

    await device.push();

    expect(getStockQty(device)).toBe(3);
  });

  it('counts once when its record arrives before its answer', async () => {
    const { server, device } = await createSyncedDevice();
    await device.sell(40_000, 2);
    server.loseNextPushReply();
    await Promise.allSettled([device.push()]);

    await device.pull();

    expect(getStockQty(device)).toBe(3);
  });

  it('applies on top of a pulled stock level', async () => {
    const { server, device } = await createSyncedDevice();
    await device.sell(40_000, 2);
    server.putRecord('stock', { ...device.view.list('stock')[0], qty: 10 });

    await device.pull();

    expect(getStockQty(device)).toBe(8);
  });

  it('is undone when it is rejected', async () => {
    const { server, device } = await createSyncedDevice();
    await device.sell(40_000, 2);
    server.rejectNextMutation(new ForbiddenError('permission_denied', 'role lacks permission'));

    await device.push();

    expect(getStockQty(device)).toBe(5);
  });

  it('leaves the arrays of other types unchanged', async () => {
    const { device } = await createSyncedDevice();
    const items = device.view.list('item');

    await device.sell(40_000, 2);
    await device.sync();

    expect(device.view.list('item')).toBe(items);
  });
});

describe('the local copy', () => {
  it('loses a record that the server removed', async () => {
    const { server, device } = await createSyncedDevice();
    server.business.applyChange(removeRecord('item', device.view.list('item')[0].id));

    await device.pull();

    expect((await device.reopen()).view.list('item')).toEqual([]);
  });

  it('rewrites one bucket and then the cursor for one change', async () => {
    const { server, device, storage } = await createSyncedDevice();
    addCustomers(server, 500);
    await device.pull();
    const writtenKeys = [];
    storage.beforeWrite = (key) => writtenKeys.push(key);

    addCustomers(server, 1);
    await device.pull();

    expect(writtenKeys).toEqual([
      expect.stringMatching(/customer\/\d+$/),
      expect.stringMatching(/position$/),
    ]);
  });

  it('is kept until the last page of a reset has arrived', async () => {
    const { server, device } = await createSyncedDevice();
    addCustomers(server, 1_500);
    server.business.epoch += 1;
    failPullNumber(server, 2);

    await Promise.allSettled([device.pull()]);

    expect([device.view.list('item').length, device.view.list('customer').length]).toEqual([1, 0]);
  });

  it('resumes an interrupted pull at the page that failed', async () => {
    const { server, device } = await createSyncedDevice();
    addCustomers(server, 1_500);
    failPullNumber(server, 2);
    await Promise.allSettled([device.pull()]);
    server.requests.length = 0;

    await device.pull();

    expect([server.requests.length, device.view.list('customer').length]).toEqual([1, 1_500]);
  });

  it('drops a record after its retention date', async () => {
    const { server, device, clock } = await createSyncedDevice();
    const handlePull = server.routes['GET /sync'];
    server.routes['GET /sync'] = async (request) => {
      const page = await handlePull(request);
      return {
        ...page,
        records: page.records.map((record) => ({ ...record, retainUntil: '2026-03-17' })),
      };
    };
    server.putRecord('sale', buildRecord('sale'));
    await device.pull();
    expect(device.view.list('sale')).toHaveLength(1);

    clock.nowMs = Date.parse('2026-03-18T00:00:00Z');
    await device.pull();

    expect((await device.reopen()).view.list('sale')).toEqual([]);
  });

  it('is ignored when it was stored in another format', async () => {
    const { device, storage } = await createSyncedDevice();
    const key = [...storage.values.keys()].find((candidate) => candidate.endsWith('position'));
    await storage.set(
      key,
      JSON.stringify({ ...JSON.parse(await storage.get(key)), formatVersion: 0 }),
    );

    expect((await device.reopen()).state.hasCopy).toBe(false);
  });

  it('stays whole when two tabs write it in turn', async () => {
    const { server, device } = await createSyncedDevice();
    const secondTab = await device.reopen();
    server.putRecord('customer', buildRecord('customer', { name: 'Budi' }));
    await device.pull();
    server.putRecord('customer', buildRecord('customer', { name: 'Dewi' }));

    await secondTab.pull();

    expect(listCustomerNames(await device.reopen())).toEqual(['Budi', 'Dewi']);
  });

  it('is stored later when storage was full', async () => {
    const { server, device, storage } = await createSyncedDevice();
    server.putRecord('customer', buildRecord('customer', { name: 'Dewi' }));
    storage.isFull = true;
    await device.pull();
    expect(device.state.isStorageFull).toBe(true);

    storage.isFull = false;
    await device.pull();

    expect(listCustomerNames(await device.reopen())).toEqual(['Dewi']);
  });

  it('is removed at sign-out, and the queue is kept', async () => {
    const { device, storage } = await createSyncedDevice();
    await device.addCustomer('Dewi');

    await device.eraseCopy();

    expect(await storage.listKeys('cache/')).toEqual([]);
    expect(await storage.listKeys('queue/')).toHaveLength(1);
  });
});

describe('the clock', () => {
  it("dates a mutation by the server's time, also after a restart", async () => {
    const { device } = await createSyncedDevice();
    const wrongClock = new ManualClock();
    wrongClock.nowMs = Date.parse('2019-01-01T00:00:00Z');
    await (await device.reopen({ clock: wrongClock })).pull();

    const restarted = await device.reopen({ clock: wrongClock });

    expect((await restarted.addCustomer('Dewi')).createdAt).toBe(TEST_NOW);
  });

  it('is not set back by an answer that was handled late', async () => {
    const { device, clock } = await createSyncedDevice();
    const sentAtMs = clock.nowMs;
    clock.nowMs += 3_600_000;

    device.serverClock.correct(TEST_NOW, sentAtMs);

    expect(device.serverClock.getNow().toISOString()).toBe('2026-03-16T04:00:00.000Z');
  });
});

it("does not report an empty queue while another user's mutations are unsent", async () => {
  const { server, device } = await createSyncedDevice();
  await device.addCustomer('Dewi');

  await (await device.reopen({ userId: 'other-user' })).pull();

  expect(server.requests.at(-1).query.isQueueEmpty).toBe('false');
});
