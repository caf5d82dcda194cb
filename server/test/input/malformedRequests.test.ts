import { randomUUID } from 'node:crypto';

import { addPet } from '../support/customerFixtures';
import { getReport, MARCH } from '../support/reportFixtures';
import { createTestBusiness } from '../support/testBusiness';
import { buildMutation } from '../support/testClient';

let business;

beforeAll(async () => {
  business = await createTestBusiness();
});

function postJson(path: string, text: string, headers: object = {}) {
  return business.owner.request('post', path).type('json').set(headers).send(text);
}

describe('a malformed request', () => {
  it.each([
    ['truncated JSON', 400, /^body or URL is unreadable/, '{"name":', {}],
    ['an array', 422, /^body: /, '[]', {}],
    ['a missing field', 422, /^name: /, '{}', {}],
    ['NUL in a name', 422, /^name: .*NUL/, '{"name":"a\\u0000"}', {}],
    ['another media type', 422, /^body: /, 'name=a', { 'Content-Type': 'text/plain' }],
    ['an unknown encoding', 415, /encoding/, '{}', { 'Content-Encoding': 'unknown' }],
    ['corrupt gzip', 400, /^body or URL is unreadable/, '{}', { 'Content-Encoding': 'gzip' }],
  ])('with %s answers %i %s', async (_, expectedStatus, expectedMessage, text, headers) => {
    const { status, body } = await postJson('/devices', text, headers);

    expect([status, body.message]).toEqual([
      expectedStatus,
      expect.stringMatching(expectedMessage),
    ]);
  });

  it('with an invalid escape in its path answers 400', async () => {
    expect((await business.owner.get('/sales/%E0%A4%A')).status).toBe(400);
  });

  it('with a deeply nested offline payload answers 422', async () => {
    const mutation = buildMutation('sale.complete', 'PAYLOAD', { offlineCreated: true });
    const text = JSON.stringify({ deviceId: business.owner.deviceId, mutations: [mutation] });
    const nestedArrays = '['.repeat(100_000) + ']'.repeat(100_000);

    const response = await postJson('/sync', text.replace('"PAYLOAD"', nestedArrays));

    expect(response.status).toBe(422);
  });
});

it.each([null, 'text', { number: 'a\0\ud800', branchId: '\\u0000', total: 1e308 }])(
  "keeps the Owner's sync and reconciliation working after the rejected payload %j",
  async (payload) => {
    const { owner } = await createTestBusiness();
    await owner.push('sale.complete', payload, { offlineCreated: true });

    const rejections = await owner.pullRecords('rejectedMutation');
    const { failures } = await getReport(owner, 'reconciliation/failures', {
      check: 'rejectedSales',
    });

    expect([rejections.length, failures.length]).toEqual([1, 1]);
  },
);

it('reads a medical record cursor with a UTC offset that PostgreSQL lacks', async () => {
  const petId = await addPet(business);
  const cursor = `2026-03-16T10:00:00+23:59_${randomUUID()}`;

  expect((await business.owner.get(`/pets/${petId}/medical-record`, { cursor })).status).toBe(200);
});

describe('markup and line breaks in names', () => {
  const name = '<script>alert(1)</script>\r\nSet-Cookie: a="b"/../';
  let namedBusiness;

  beforeAll(async () => {
    const branch = { name, code: 'KMG', timeZone: 'Asia/Jakarta' };
    namedBusiness = await createTestBusiness({ name, branch });
  });

  it('come back unchanged', async () => {
    const { owner, branchId } = namedBusiness;

    expect((await owner.pullRecord('branch', branchId)).name).toBe(name);
  });

  it.each([
    '/business/export',
    '/reports/month-end/export',
    '/exports/items',
    '/exports/customers',
    '/marketing/segment/export',
  ])('stay out of the file name of %s', async (path) => {
    const { owner, branchId } = namedBusiness;

    const { headers } = await owner.get(path, { ...MARCH, branch: branchId });

    expect(headers['content-disposition']).toMatch(/^attachment; filename="?[\w-]+\.(zip|csv)"?$/);
  });
});
