import { ApiError, ForbiddenError } from '@domain/errors';

import { createCustomer, SAVED_OFFLINE } from '@test/mutations';
import { createSyncedDevice } from '@test/TestDevice';

const refusal = new ForbiddenError('permission_denied', 'role lacks permission');

function listBatchSizes(server) {
  const pushes = server.requests.filter(({ method, path }) => method + path === 'POST/sync');
  return pushes.map(({ body }) => body.mutations.length);
}

function listAcceptedNames(server) {
  return server.mutations.map(({ payload }) => payload.name);
}

/** Fails every push that holds the customer `name`. Returns the function that ends this. */
function failPushesWith(server, name, status) {
  const handlePush = server.routes['POST /sync'];
  server.routes['POST /sync'] = (request) => {
    if (request.body.mutations.some(({ payload }) => payload.name === name)) {
      throw new ApiError(status, 'test_error', `the push holds ${name}`);
    }
    return handlePush(request);
  };
  return () => (server.routes['POST /sync'] = handlePush);
}

async function attemptPushes(device, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await Promise.allSettled([device.push()]);
  }
}

it('sends mutations in the order in which they were made, though the clock went back', async () => {
  const { server, device, clock } = await createSyncedDevice();
  await device.addCustomer('First');
  clock.nowMs -= 60_000;
  const restarted = await device.reopen();
  await restarted.addCustomer('Second');

  await (await restarted.reopen()).push();

  expect(listAcceptedNames(server)).toEqual(['First', 'Second']);
});

it('sends at most 200 mutations in a push', async () => {
  const { server, device } = await createSyncedDevice();
  for (let index = 0; index < 201; index += 1) await device.addCustomer(`Customer ${index}`);

  await device.push();

  expect(listBatchSizes(server)).toEqual([200, 1]);
});

it('sends at most 2 MB in a push', async () => {
  const { server, device } = await createSyncedDevice();
  for (let index = 0; index < 40; index += 1) {
    // 60,000 bytes in UTF-8.
    const payload = { ...createCustomer('Dewi'), notes: '猫'.repeat(20_000) };
    await device.writer.addMutation('customer.create', payload, SAVED_OFFLINE);
  }

  await device.push();

  expect(listBatchSizes(server)).toEqual([34, 6]);
});

it('sends the sales behind a rejected write after a restart', async () => {
  const { server, device } = await createSyncedDevice();
  await device.addCustomer('Refused');
  await device.sell(30_000);
  await device.sell(45_000);
  server.rejectNextMutation(refusal);

  const restarted = await device.reopen();
  await restarted.sync();

  expect(server.mutations.map(({ payload }) => payload.total)).toEqual([30_000, 45_000]);
  expect(restarted.state.rejectedMutations).toMatchObject([{ payload: { name: 'Refused' } }]);
});

it('keeps a rejection visible after a restart', async () => {
  const { server, device } = await createSyncedDevice();
  await device.addCustomer('Refused');
  server.rejectNextMutation(refusal);
  await device.push();

  const restarted = await device.reopen();

  expect(restarted.state.rejectedMutations).toHaveLength(1);
});

it('stops listing a rejection once the Owner has decided on it', async () => {
  const { server, device } = await createSyncedDevice();
  await device.addCustomer('Refused');
  server.rejectNextMutation(refusal);
  await device.sync();
  const [rejection] = device.view.list('rejectedMutation');

  server.putRecord('rejectedMutation', { ...rejection, status: 'dismissed' });
  await device.pull();

  expect(device.state.rejectedMutations).toEqual([]);
});

it('keeps a mutation whose reply was lost, and the server applies it once', async () => {
  const { server, device } = await createSyncedDevice();
  await device.addCustomer('Dewi');
  server.loseNextPushReply();

  await attemptPushes(device, 2);

  expect(listBatchSizes(server)).toEqual([1, 1]);
  expect(listAcceptedNames(server)).toEqual(['Dewi']);
});

it('sends a write as saved offline when it had to wait, though the device seemed online', async () => {
  const { server, device, clock } = await createSyncedDevice();
  const delivery = { offlineCreated: false, shownAsSaved: true };
  await device.writer.addMutation('customer.create', createCustomer('Dewi'), delivery);
  clock.nowMs += 21_000;

  await device.push();

  expect(server.mutations).toMatchObject([{ offlineCreated: true }]);
});

it.each([429, 502, 503])('keeps waiting through any number of %i answers', async (status) => {
  const { server, device } = await createSyncedDevice();
  await device.addCustomer('Dewi');
  failPushesWith(server, 'Dewi', status);

  await attemptPushes(device, 10);

  expect(device.state.waitingMutations).toHaveLength(1);
});

describe('a mutation that causes a 500', () => {
  async function queueFailingMutation() {
    const { server, device } = await createSyncedDevice();
    for (const name of ['Before', 'Failing', 'After']) await device.addCustomer(name);
    return { server, device, repairServer: failPushesWith(server, 'Failing', 500) };
  }

  it('holds up the later ones for four attempts', async () => {
    const { server, device } = await queueFailingMutation();

    await attemptPushes(device, 4);

    expect(listAcceptedNames(server)).toEqual(['Before']);
  });

  it('is listed and passed at the fifth attempt', async () => {
    const { server, device } = await queueFailingMutation();

    await attemptPushes(device, 5);

    expect(listAcceptedNames(server)).toEqual(['Before', 'After']);
    expect(device.state.rejectedMutations).toMatchObject([{ payload: { name: 'Failing' } }]);
  });

  it('is still retried after that', async () => {
    const { server, device, repairServer } = await queueFailingMutation();
    await attemptPushes(device, 5);
    repairServer();

    await device.push();

    expect(listAcceptedNames(server)).toEqual(['Before', 'After', 'Failing']);
  });
});

it('rejects only the mutation for which a whole push is refused', async () => {
  const { server, device } = await createSyncedDevice();
  for (const name of ['Before', 'Too large', 'After']) await device.addCustomer(name);
  failPushesWith(server, 'Too large', 413);

  await device.push();

  expect(listAcceptedNames(server)).toEqual(['Before', 'After']);
});

it('advances through the queue when storage is full', async () => {
  const { server, device, storage } = await createSyncedDevice();
  for (const name of ['Refused', 'Dewi']) await device.addCustomer(name);
  server.rejectNextMutation(refusal);
  storage.isFull = true;

  await attemptPushes(device, 2);

  expect(listAcceptedNames(server)).toEqual(['Dewi']);
});

it('sends what a closed tab left in the queue', async () => {
  const { server, device } = await createSyncedDevice();
  const closedTab = await device.reopen();
  await closedTab.addCustomer('Dewi');

  await device.push();

  expect(listAcceptedNames(server)).toEqual(['Dewi']);
});

it("leaves another user's queue alone", async () => {
  const { server, device } = await createSyncedDevice();
  await device.addCustomer('Dewi');

  const otherUser = await device.reopen({ userId: 'other-user' });
  await otherUser.push();

  expect(server.mutations).toEqual([]);
});

it('registers again when the server does not know the device', async () => {
  const { server, device } = await createSyncedDevice();
  await device.addCustomer('Dewi');
  server.business.deviceIds.clear();

  await device.push();

  expect(listAcceptedNames(server)).toEqual(['Dewi']);
});

it('replays accepted mutations after a reset, even across a restart', async () => {
  const { server, device } = await createSyncedDevice();
  await device.addCustomer('Dewi');
  await device.sync();
  server.mutations.length = 0;
  server.business.epoch += 1;
  await device.pull();

  await (await device.reopen()).push();

  expect(listAcceptedNames(server)).toEqual(['Dewi']);
});
