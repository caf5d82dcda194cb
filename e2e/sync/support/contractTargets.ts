import { randomUUID } from 'node:crypto';

import { createApiClient, readData, type ApiClient, type ApiConnection } from '@/api/client';
import type { Schemas } from '@/api/types';
import { FAKE_API_URL, FakeServer } from '@dev/fakeServer';
import { getMembership } from '@dev/fakeServer/FakeAccounts';
import { createCustomer } from '@test/mutations';
import { buildRecord } from '@test/records';

import {
  createItem,
  createUniqueEmail,
  inviteStaff,
  TEST_PASSWORD,
  type TestBusiness,
  type TestUser,
} from '../../support/api';
import { SERVER_URL } from '../../support/settings';

type Mutation = Schemas['Mutation'];

interface Device {
  pull: (since?: string, timeoutSeconds?: number) => Promise<Schemas['PullResponse']>;
  pullRecords: (type: string) => Promise<unknown[]>;
  push: (...mutations: Mutation[]) => Promise<Schemas['PushResponse']>;
}

type User = TestUser & { api: ApiClient };
type Owner = User & Device & { business: TestBusiness };

/** The fake server has no invite or catalog routes, so each target does that set-up its own way. */
interface Target extends Omit<ApiConnection, 'token'> {
  name: string;
  /** Returns the groomer's token. */
  addGroomer: (business: TestBusiness) => Promise<string>;
  /** Returns the service's id. */
  addGroomingService: (business: TestBusiness) => Promise<string>;
}

const GROOMING_SERVICE = { type: 'service', serviceCategory: 'groom', durationMin: 60 } as const;

const fakeServer = new FakeServer();

export const TARGETS: Target[] = [
  {
    name: 'real server',
    apiUrl: SERVER_URL,
    fetch,
    addGroomer: async (business) =>
      (await inviteStaff(business, { role: 'groomer', name: 'Rina' })).token,
    addGroomingService: (business) => createItem(business, GROOMING_SERVICE),
  },
  {
    name: 'fake server',
    apiUrl: FAKE_API_URL,
    fetch: fakeServer.fetch,
    addGroomer: async ({ owner, branchId }) =>
      fakeServer.accounts.addColleague(owner.token, 'groomer', [branchId]),
    async addGroomingService({ owner }) {
      const service = buildRecord('item', GROOMING_SERVICE);
      getMembership(fakeServer.accounts.getUser(owner.token)).business.putRecord('item', service);
      return service.id;
    },
  },
];

export function createApi({ apiUrl, fetch }: Target, token: string | null): ApiClient {
  return createApiClient({ apiUrl, fetch, token });
}

export function createMutation(type: string, payload: object, offlineCreated = false): Mutation {
  const createdAt = new Date().toISOString();
  return { id: randomUUID(), type, createdAt, offlineCreated, payload } as Mutation;
}

export function createCustomerMutation(name: string, id?: string): Mutation {
  return createMutation('customer.create', createCustomer(name, id));
}

async function connectDevice(api: ApiClient): Promise<Device> {
  const { id: deviceId } = await readData(api.POST('/devices', { body: { name: 'Till' } }));
  const pull: Device['pull'] = (since, timeoutSeconds) =>
    readData(api.GET('/sync', { params: { query: { since, timeoutSeconds } } }));
  return {
    pull,
    push: (...mutations) => readData(api.POST('/sync', { body: { deviceId, mutations } })),
    pullRecords: async (type) =>
      (await pull()).records.filter((record) => record.type === type).map(({ data }) => data),
  };
}

export async function registerUser(target: Target): Promise<User> {
  const body = { name: 'Olivia', email: createUniqueEmail(), password: TEST_PASSWORD };
  const { token } = await readData(createApi(target, null).POST('/auth/register', { body }));
  return { ...body, token, api: createApi(target, token) };
}

export async function createOwner(target: Target): Promise<Owner> {
  const owner = await registerUser(target);
  const branch = { name: 'Kemang', code: 'KMG', timeZone: 'Asia/Jakarta' };
  const body = { name: 'Paws', currency: 'IDR', taxRate: 11, pricesIncludeTax: false, branch };
  const created = await readData(owner.api.POST('/businesses', { body }));
  const business = { owner, businessId: created.business.id, branchId: created.branch.id };
  return { ...owner, ...(await connectDevice(owner.api)), business };
}

export async function connectGroomer(target: Target, owner: Owner): Promise<Device> {
  return connectDevice(createApi(target, await target.addGroomer(owner.business)));
}

/** Books the Owner as a groomer, and returns the payload of a second booking at that time. */
export async function bookGroomer(target: Target, owner: Owner): Promise<object> {
  const customerId = randomUUID();
  const pet = {
    id: randomUUID(),
    customerId,
    name: 'Bruno',
    species: 'Dog',
    breed: '',
    sex: 'male',
    birthDate: null,
    photoUrl: null,
    weightKg: null,
    alerts: '',
    deceased: false,
  };
  const booking = {
    branchId: owner.business.branchId,
    type: 'groom',
    petId: pet.id,
    serviceId: await target.addGroomingService(owner.business),
    staffId: (await readData(owner.api.GET('/me'))).staff?.id,
    roomId: null,
    start: '2099-01-05T09:00',
    end: '2099-01-05T10:00',
    note: '',
  };
  await owner.push(
    createCustomerMutation('Dewi', customerId),
    createMutation('pet.create', pet),
    createMutation('booking.create', { ...booking, id: randomUUID() }),
  );
  return { ...booking, id: randomUUID() };
}
