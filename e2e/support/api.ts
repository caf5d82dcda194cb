import { randomUUID } from 'node:crypto';

import { waitForEmailCode } from './inbox';
import { SERVER_URL } from './settings';

export const TEST_PASSWORD = 'correct-horse-battery';

export interface TestUser {
  name: string;
  email: string;
  password: string;
  token: string;
}

export interface TestBusiness {
  owner: TestUser;
  businessId: string;
  branchId: string;
}

type Fields = Record<string, unknown>;

/** Sends JSON to the API and returns the JSON answer. Any status but 2xx throws. */
export async function callApi<Answer = { id: string }>(
  user: { token: string } | null,
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  body?: Fields,
): Promise<Answer> {
  const response = await fetch(`${SERVER_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(user && { Authorization: `Bearer ${user.token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.test`;
}

export async function logIn(email: string, password: string): Promise<{ token: string }> {
  return callApi(null, 'POST', '/auth/login', { email, password });
}

export async function registerUser(name = 'Olivia Hartono'): Promise<TestUser> {
  const account = { name, email: createUniqueEmail(), password: TEST_PASSWORD };
  const { token } = await callApi<{ token: string }>(null, 'POST', '/auth/register', account);
  return { ...account, token };
}

/** Registers an Owner with a business in IDR, with 11% tax added to prices. */
export async function createBusiness(overrides: Fields = {}): Promise<TestBusiness> {
  const owner = await registerUser();
  const { business, branch } = await callApi<Record<'business' | 'branch', { id: string }>>(
    owner,
    'POST',
    '/businesses',
    {
      name: 'Happy Paws',
      currency: 'IDR',
      taxRate: 11,
      pricesIncludeTax: false,
      branch: { name: 'Kemang', code: 'KMG', timeZone: 'Asia/Jakarta' },
      ...overrides,
    },
  );
  return { owner, businessId: business.id, branchId: branch.id };
}

export async function createBranch(
  { owner }: TestBusiness,
  overrides: Fields = {},
): Promise<string> {
  const branch = { name: 'Menteng', code: 'MTG', timeZone: 'Asia/Jakarta', ...overrides };
  const { id } = await callApi(owner, 'POST', '/branches', branch);
  return id;
}

export async function createItem({ owner }: TestBusiness, overrides: Fields = {}): Promise<string> {
  const item = { type: 'product', name: 'Salmon cat food', price: 100_000, ...overrides };
  const { id } = await callApi(owner, 'POST', '/items', item);
  return id;
}

export async function receiveStock(
  { owner, branchId }: TestBusiness,
  movement: { itemId: string; qty: number; totalCost: number; branchId?: string },
): Promise<void> {
  await callApi(owner, 'POST', '/stock-movements', {
    id: randomUUID(),
    branchId,
    reason: 'receipt',
    ...movement,
  });
}

/** Registers a user, invites them by e-mail and accepts the invite. */
export async function inviteStaff(
  { owner, branchId }: TestBusiness,
  { role, name, branchIds = [branchId] }: { role: string; name: string; branchIds?: string[] },
): Promise<TestUser> {
  const user = await registerUser(name);
  await callApi(owner, 'POST', '/invites', { email: user.email, role, branchIds });
  await callApi(user, 'POST', '/invites/accept', { code: await waitForEmailCode(user.email) });
  return user;
}

/** Sends one mutation through POST /sync from a newly registered device. */
export async function pushMutation(user: TestUser, type: string, payload: Fields): Promise<void> {
  const device = await callApi(user, 'POST', '/devices', { name: 'Test device' });
  const createdAt = new Date().toISOString();
  await callApi(user, 'POST', '/sync', {
    deviceId: device.id,
    mutations: [{ id: randomUUID(), type, createdAt, offlineCreated: false, payload }],
  });
}
