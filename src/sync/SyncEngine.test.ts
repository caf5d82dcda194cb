import { ConflictError } from '@domain/errors';

import { ManualClock } from '@test/ManualClock';
import { createCustomer, createSale } from '@test/mutations';
import { buildRecord, TEST_ITEM_ID, TEST_STAFF_ID } from '@test/records';
import { TestServer } from '@test/TestServer';

import { SyncEngine } from './SyncEngine';

const conflict = new ConflictError('booking_conflict', 'the time is taken');

let engine;
let server;
let clock;

function waitUntil(isSatisfied) {
  const { store } = engine.client;
  return new Promise((resolve) => {
    const checkState = () => isSatisfied(store.getState()) && resolve(undefined);
    store.subscribe(checkState);
    checkState();
  });
}

async function goOffline() {
  server.isReachable = false;
  engine.syncNow();
  await waitUntil((state) => !state.isOnline);
}

/** Resolves when a push has arrived, to the function that lets the server handle it. */
function holdNextPush() {
  const handlePush = server.routes['POST /sync'];
  return new Promise((resolveArrival) => {
    server.routes['POST /sync'] = async (request) => {
      server.routes['POST /sync'] = handlePush;
      await new Promise(resolveArrival);
      return handlePush(request);
    };
  });
}

beforeEach(async () => {
  clock = new ManualClock();
  server = new TestServer({
    clock,
    records: { item: [buildRecord('item', { id: TEST_ITEM_ID })] },
  });
  engine = new SyncEngine(server.createSyncOptions());
  await engine.client.load();
  await engine.client.pull();
  engine.start();
  await engine.client.pull();
});

afterEach(() => engine.stop());

it('sends a mutation without being asked', async () => {
  await engine.enqueueMutation('customer.create', createCustomer('Dewi'));

  await waitUntil((state) => state.waitingMutations.length === 0);

  expect(server.mutations).toMatchObject([{ offlineCreated: false, shownAsSaved: true }]);
});

it("receives another device's change through the long poll", async () => {
  await clock.fireTimer(250);

  server.putRecord('customer', buildRecord('customer'));
  await waitUntil(() => engine.database.view.list('customer').length > 0);

  expect(server.requests.at(-1).query.timeoutSeconds).toBe('15');
});

it('sends an offline sale by itself once the server is back', async () => {
  await goOffline();
  await engine.enqueueSale(createSale(30_000));
  await clock.fireTimer(2_000);
  server.isReachable = true;

  await waitUntil((state) => state.waitingMutations.length === 0);

  expect(server.mutations).toMatchObject([{ offlineCreated: true }]);
});

it('marks a record as pending until the server accepts it', async () => {
  const customer = createCustomer('Dewi');
  const pushArrival = holdNextPush();
  await engine.enqueueMutation('customer.create', customer);
  expect(engine.isPending(customer.id)).toBe(true);

  (await pushArrival)();
  await waitUntil((state) => state.waitingMutations.length === 0);

  expect(engine.isPending(customer.id)).toBe(false);
});

it('reports that the session has ended', async () => {
  server.accounts.logOut(server.token);

  await engine.refresh();

  expect(engine.client.store.getState().access).toBe('sessionEnded');
});

it('still sends the queue of a user who was deactivated meanwhile', async () => {
  await goOffline();
  await engine.enqueueSale(createSale(30_000));
  await clock.fireTimer(2_000);
  server.putRecord('staff', buildRecord('staff', { id: TEST_STAFF_ID, active: false }));
  server.isReachable = true;

  await waitUntil((state) => state.waitingMutations.length === 0);

  expect(server.business.database.view.list('rejectedMutation')).toHaveLength(1);
});

describe('submitMutation', () => {
  it('resolves once the server has accepted', async () => {
    const outcome = await engine.submitMutation('customer.create', createCustomer('Dewi'));

    expect([outcome, server.mutations.length]).toEqual(['accepted', 1]);
  });

  it('throws the rejection and leaves nothing queued', async () => {
    server.rejectNextMutation(conflict);

    const submission = engine.submitMutation('customer.create', createCustomer('Dewi'));

    await expect(submission).rejects.toMatchObject({ status: 409, code: 'booking_conflict' });
    expect(engine.client.queue.list()).toEqual([]);
  });

  it('saves at once when offline', async () => {
    await goOffline();

    const outcome = await engine.submitMutation('customer.create', createCustomer('Dewi'));

    expect([outcome, engine.database.view.list('customer').length]).toEqual(['savedOffline', 1]);
  });

  it('saves as offline when the connection drops during the wait', async () => {
    server.isReachable = false;

    const outcome = await engine.submitMutation('customer.create', createCustomer('Dewi'));

    expect(outcome).toBe('savedOffline');
    expect(engine.client.queue.list()).toMatchObject([{ offlineCreated: true }]);
  });

  it('sends again as offline when a conflict arrives after the timeout', async () => {
    const pushArrival = holdNextPush();
    const submission = engine.submitMutation('customer.create', createCustomer('Dewi'));
    const releasePush = await pushArrival;
    await clock.fireTimer(20_000);
    expect(await submission).toBe('savedOffline');

    server.rejectNextMutation(conflict);
    releasePush();
    await waitUntil((state) => state.waitingMutations.length === 0);

    expect(server.mutations).toMatchObject([{ offlineCreated: true }]);
  });
});
