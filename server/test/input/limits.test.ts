import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, get } from 'node:http';
import type { AddressInfo } from 'node:net';

import { visitor } from '../support/accountFixtures';
import { createService } from '../support/catalogFixtures';
import { setDoctorFee } from '../support/clinicFixtures';
import { takeSnapshot } from '../support/databaseSnapshot';
import { PNG } from '../support/images';
import { buildRequest, replaceField, sendRequest } from '../support/operations';
import { createScenario } from '../support/operations/scenario';
import { pushSale } from '../support/saleFixtures';
import { buildMutation, createClient } from '../support/testClient';
import { httpServer } from '../support/testServer';

const MEGABYTE = 1024 * 1024;

let scenario;

beforeAll(async () => {
  scenario = await createScenario();
});

async function buildChangedRequest(operation: string, field: string, value: unknown) {
  const path = field.split('.').map((key) => (key === '0' ? 0 : key));
  return replaceField(await buildRequest(operation, scenario), path, value);
}

function buildMutations(mutationCount: number) {
  const buildPayload = () => ({ id: randomUUID(), name: 'Budi' });
  return Array.from({ length: mutationCount }, () =>
    buildMutation('customer.create', buildPayload()),
  );
}

function buildCsvFile(rowCount: number) {
  return Buffer.from(`name,price\n${'Ball,5\n'.repeat(rowCount)}`);
}

describe('a request at a limit', () => {
  it.each([
    ['POST /sync', 'body.mutations', () => buildMutations(200)],
    ['POST /items service', 'body.price', () => 1e12],
    ['POST /stock-movements', 'body.qty', () => 1e6],
    ['customer.create', 'mutation.payload.name', () => '犬'.repeat(200)],
    ['note.add', 'mutation.payload.text', () => '犬'.repeat(20_000)],
    ['PUT /photos/{id}', 'body', () => Buffer.concat([PNG], 10 * MEGABYTE)],
    ['GET /reports/sales', 'query.from', () => '2016-04-01'],
  ])('is accepted by %s in %s', async (operation, field, createValue) => {
    const request = await buildChangedRequest(operation, field, createValue());

    expect((await sendRequest(operation, scenario.owner, request)).ok).toBe(true);
  });

  it('is accepted with 200 sale lines', async () => {
    const lines = Array(200).fill({ itemId: scenario.productId });

    expect((await pushSale(scenario.business, { lines })).status).toBe(200);
  });
});

describe('a request past a limit', () => {
  const line = { itemType: 'product', itemId: randomUUID(), qty: 1, price: 1, discount: 0 };

  it.each([
    ['POST /sync', 'body.padding', 413, /2097152 bytes/, () => 'a'.repeat(2 * MEGABYTE)],
    ['POST /sync', 'body.mutations', 422, /^mutations: .*200\b/, () => buildMutations(201)],
    [
      'sale.complete',
      'mutation.payload.lines',
      422,
      /^lines: .*200\b/,
      () => Array(201).fill(line),
    ],
    ['sale.complete', 'mutation.payload.total', 422, /^total: .*1000000000000\b/, () => 1e12 + 1],
    ['sale.complete', 'mutation.payload.lines.0.price', 422, /^total .*1000000000000$/, () => 1e12],
    ['sale.complete', 'mutation.payload.lines.0.qty', 422, /qty: .*1000000\b/, () => 1e6 + 1],
    ['POST /items service', 'body.price', 422, /^price: .*1000000000000\b/, () => 1e12 + 1],
    ['POST /doctor-payouts', 'body.amount', 422, /^amount: .*1000000000000\b/, () => 1e12 + 1],
    ['POST /stock-movements', 'body.qty', 422, /^qty: .*1000000\b/, () => 1e6 + 1],
    ['prescription.add', 'mutation.payload.price', 422, /limit of 1000000000000$/, () => 1e12],
    ['customer.create', 'mutation.payload.name', 422, /^name: .*200\b/, () => 'a'.repeat(201)],
    ['note.add', 'mutation.payload.text', 422, /^text: .*20000\b/, () => 'a'.repeat(20_001)],
    ['PUT /photos/{id}', 'body', 413, /10485760 bytes/, () => Buffer.alloc(10 * MEGABYTE + 1)],
    ['POST /imports/items', 'body', 413, /20971520 bytes/, () => Buffer.alloc(20 * MEGABYTE + 1)],
    ['POST /imports/items', 'body', 413, /50000/, () => buildCsvFile(50_001)],
    ['GET /reports/sales', 'query.from', 422, /10 years/, () => '2016-03-31'],
  ])(
    'is refused by %s in %s with %i %s, and writes nothing',
    async (operation, field, expectedStatus, expectedMessage, createValue) => {
      const request = await buildChangedRequest(operation, field, createValue());
      const snapshot = await takeSnapshot(scenario.business.id);

      const { status, body } = await sendRequest(operation, scenario.owner, request);

      expect([status, body.message]).toEqual([
        expectedStatus,
        expect.stringMatching(expectedMessage),
      ]);
      expect(await takeSnapshot(scenario.business.id)).toEqual(snapshot);
    },
  );

  it("is refused when the doctor's fee for it exceeds the amount limit", async () => {
    const { business, doctor } = scenario;
    const itemId = await createService(business);
    await setDoctorFee(business, doctor, itemId, { feeType: 'fixed', value: 1e12 });

    const response = await pushSale(business, {
      lines: [{ itemId, qty: 2, doctorId: doctor.staffId }],
    });

    expect(response.body.message).toBe('fee 2000000000000 exceeds the limit of 1000000000000');
  });

  it('is refused after 10 failed sign-ins', async () => {
    const credentials = { email: `${randomUUID()}@example.com`, password: 'wrong horse' };
    for (let index = 0; index < 10; index++) await visitor.post('/auth/login', credentials);

    const { status, body } = await visitor.post('/auth/login', credentials);

    expect([status, body.message]).toEqual([429, 'the limit is 10 attempts in 15 minutes']);
  });
});

describe('the request rate', () => {
  const token = randomUUID();
  const statuses = new Set<number>();

  // An unknown route counts like any other and needs no query; supertest would be much slower.
  beforeAll(async () => {
    const { address: host, port } = httpServer.address() as AddressInfo;
    const agent = new Agent({ keepAlive: true, maxSockets: 10 });
    const headers = { Authorization: `Bearer ${token}` };
    const requests = Array.from({ length: 6_000 }, async () => {
      const [response] = await once(
        get({ host, port, path: '/unknown', agent, headers }),
        'response',
      );
      statuses.add(response.resume().statusCode);
    });
    await Promise.all(requests);
    agent.destroy();
  });

  it("refuses a token's 6,001st request in a minute", async () => {
    const { status, body } = await createClient(token).get('/health');

    expect([...statuses, status]).toEqual([404, 429]);
    expect(body.message).toBe('the limit is 6000 requests a minute');
  });

  it('leaves other tokens unaffected', async () => {
    expect((await scenario.owner.get('/health')).status).toBe(200);
  });
});
