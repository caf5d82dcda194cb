import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/localDatabase';
import { PNG } from '../support/images';
import { runEntryPoint, startServerProcess, type ServerProcess } from '../support/serverProcess';
import { getTestDatabaseUrl, prepareTestDatabase } from '../support/testDatabase';

const originalUrl = `${getTestDatabaseUrl()}_original`;
const restoredUrl = `${getTestDatabaseUrl()}_restored`;
const runProgram = promisify(execFile);
const photoPath = `/photos/${randomUUID()}`;
const year = new Date().getUTCFullYear();
const period = { from: `${year - 1}-12-01`, to: `${year + 1}-01-31` };

// Dropping a database waits for a checkpoint, which is slow on a busy PostgreSQL server.
jest.setTimeout(300_000);

let server: ServerProcess;
let token = '';
let shop: { branchId: string; itemId: string; deviceId: string };
let originalReports;
let restoredReports;
let cursorAtBackup: string;
let sales: object[];

async function sendRequest(method: string, url: string, body?: object) {
  const request = server.request[method](url).auth(token, { type: 'bearer' });
  const response = await (method === 'get' ? request.query(body) : request.send(body));
  if (!response.ok) throw new Error(`${url} failed with ${response.status}: ${response.text}`);
  return response.body;
}

async function createShop() {
  const account = { name: 'Maya', email: 'maya@example.com', password: 'correct horse' };
  ({ token } = await sendRequest('post', '/auth/register', account));
  const { branch } = await sendRequest('post', '/businesses', {
    name: 'Happy Tails',
    currency: 'IDR',
    taxRate: 11,
    pricesIncludeTax: false,
    branch: { name: 'Kemang', code: 'KMG', timeZone: 'Asia/Jakarta' },
  });
  const product = { type: 'product', name: 'Salmon Kibble', price: 100_000, cost: 60_000 };
  const openingStock = [{ branchId: branch.id, qty: 5 }];
  const item = await sendRequest('post', '/items', { ...product, openingStock });
  const device = await sendRequest('post', '/devices', { name: 'Front desk' });
  await sendRequest('put', photoPath, PNG);
  return { branchId: branch.id, itemId: item.id, deviceId: device.id };
}

/** A sale of 111,000, an hour ago. */
function buildSaleMutation(number: string) {
  const payload = {
    id: randomUUID(),
    branchId: shop.branchId,
    number,
    taxRate: 11,
    pricesIncludeTax: false,
    roundingIncrement: 1,
    lines: [{ itemType: 'product', itemId: shop.itemId, qty: 1, price: 100_000, discount: 0 }],
    orderDiscount: 0,
    total: 111_000,
    payments: [{ method: 'cash', amount: 111_000 }],
  };
  const createdAt = new Date(Date.now() - 3_600_000).toISOString();
  return { id: randomUUID(), type: 'sale.complete', createdAt, offlineCreated: false, payload };
}

function pushMutations(mutations: object[]) {
  return sendRequest('post', '/sync', { deviceId: shop.deviceId, mutations });
}

async function readReports() {
  const reports = {};
  for (const name of ['sales', 'cashflow', 'doctor-fees', 'stock', 'profit']) {
    reports[name] = await sendRequest('get', `/reports/${name}`, period);
  }
  return reports;
}

/** The commands of docs/deployment.md. */
async function restoreBackup(dumpPath: string) {
  await dropDatabase(restoredUrl);
  await createDatabaseIfMissing(restoredUrl);
  await runProgram('pg_restore', ['--no-owner', `--dbname=${restoredUrl}`, dumpPath]);
  await runEntryPoint('migrate.js', { DATABASE_URL: restoredUrl });
  await runEntryPoint('finishRestore.js', { DATABASE_URL: restoredUrl });
}

// One sale is in the backup, and a second is made after it.
beforeAll(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'pawtally-'));
  const dumpPath = path.join(directory, 'pawtally.dump');
  await prepareTestDatabase(originalUrl);
  server = await startServerProcess(originalUrl);
  shop = await createShop();
  sales = [buildSaleMutation('KMG-A-1'), buildSaleMutation('KMG-A-2')];
  await pushMutations([sales[0]]);
  originalReports = await readReports();
  cursorAtBackup = (await sendRequest('get', '/sync', {})).cursor;
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, originalUrl]);
  await pushMutations([sales[1]]);
  await server.stop();

  await restoreBackup(dumpPath);
  await rm(directory, { recursive: true });
  server = await startServerProcess(restoredUrl);
  restoredReports = await readReports();
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(originalUrl);
  await dropDatabase(restoredUrl);
});

it('gives the reports that it gave at the time of the backup', () => {
  expect(restoredReports.sales.totals.total).toBe(111_000);
  expect(restoredReports).toEqual(originalReports);
});

it('serves the same photo', async () => {
  expect(await sendRequest('get', photoPath, {})).toEqual(PNG);
});

it('requires a reset for a cursor from before the restore', async () => {
  expect((await sendRequest('get', '/sync', { since: cursorAtBackup })).requiresReset).toBe(true);
});

it('records each replayed sale once and without a flag', async () => {
  const { deviceId } = shop;
  await sendRequest('get', '/sync', { since: cursorAtBackup, deviceId, isQueueEmpty: true });

  await pushMutations(sales);
  await pushMutations(sales);

  expect((await sendRequest('get', '/sales', {})).sales).toEqual([
    expect.objectContaining({ flags: [] }),
    expect.objectContaining({ flags: [] }),
  ]);
});
