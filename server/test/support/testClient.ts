import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { appContext, httpServer } from './testServer';

/** Sends requests with `token`, or as a signed-out visitor without one. */
export function createClient(token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const request = (method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string) =>
    supertest(httpServer)[method](path).set(headers);
  return {
    request,
    get: (path: string, query: object = {}) => request('get', path).query(query),
    post: (path: string, body?: object) => request('post', path).send(body),
    put: (path: string, body?: object) => request('put', path).send(body),
    patch: (path: string, body?: object) => request('patch', path).send(body),
    delete: (path: string) => request('delete', path),
  };
}

export function buildMutation(type: string, payload: unknown, envelope: object = {}) {
  return {
    id: randomUUID(),
    type,
    createdAt: appContext.clock.now().toISOString(),
    offlineCreated: false,
    payload,
    ...envelope,
  };
}

/** For set-up steps: returns the body, or fails the test with the server's error. */
export async function expectSuccess(pendingResponse: PromiseLike<supertest.Response>) {
  const { status, body } = await pendingResponse;
  if (status >= 300) throw new Error(`request failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A client that also has a registered device, and so can sync. */
export async function createStaffClient(token: string) {
  const client = createClient(token);
  const { user, staff } = await expectSuccess(client.get('/me'));
  const device = await expectSuccess(client.post('/devices', { name: 'Test device' }));

  const pushAll = (mutations: object[]) => client.post('/sync', { deviceId: device.id, mutations });

  /** Returns the data of every record of `type` that a new device would receive. */
  async function pullRecords(type: string) {
    const records = [];
    let page = { cursor: '', hasMore: true, records: [] };
    while (page.hasMore) {
      page = await expectSuccess(client.get('/sync', { since: page.cursor }));
      records.push(...page.records);
    }
    return records.filter((record) => record.type === type && record.data).map(({ data }) => data);
  }

  return {
    ...client,
    token,
    userId: user.id,
    staffId: staff.id,
    deviceId: device.id,
    pushAll,
    push: (type: string, payload: unknown, envelope?: object) =>
      pushAll([buildMutation(type, payload, envelope)]),
    pullRecords,
    pullRecord: async (type: string, id: string) =>
      (await pullRecords(type)).find((record) => record.id === id),
  };
}

export type StaffClient = Awaited<ReturnType<typeof createStaffClient>>;
