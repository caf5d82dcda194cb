import { randomUUID } from 'node:crypto';

import { addDaysToDate, toBusinessDate } from '@domain/dates';

import { callApi, createBusiness, createItem, pushMutation, type TestBusiness } from './api';

type Fields = Record<string, unknown>;

/** Returns the date `dayCount` days from today in the test business's branch. */
export function getDateFromToday(dayCount: number): string {
  return addDaysToDate(toBusinessDate(new Date(), 'Asia/Jakarta'), dayCount);
}

export async function createPet(
  { owner }: TestBusiness,
  name: string,
  overrides: Fields = {},
): Promise<string> {
  const [customerId, id] = [randomUUID(), randomUUID()];
  const customer = { id: customerId, name: 'Dewi Lestari', phone: '0812 0000 0001' };
  await pushMutation(owner, 'customer.create', customer);
  await pushMutation(owner, 'pet.create', { id, customerId, name, species: 'Dog', ...overrides });
  return id;
}

export async function createRoom(
  { owner, branchId }: TestBusiness,
  overrides: Fields = {},
): Promise<string> {
  const room = { branchId, name: 'Suite 1', capacity: 1, dailyRate: 150_000, ...overrides };
  const { id } = await callApi(owner, 'POST', '/rooms', room);
  return id;
}

/** A business whose Owner is its doctor, with a 30-minute Consultation at 200,000 and no slots. */
export async function createClinicBusiness(): Promise<
  TestBusiness & { staffId: string; serviceId: string }
> {
  const business = await createBusiness();
  const { staff } = await callApi<{ staff: { id: string } }>(business.owner, 'GET', '/me');
  await callApi(business.owner, 'PATCH', `/staff/${staff.id}`, { practising: true });
  const serviceId = await createItem(business, {
    type: 'service',
    name: 'Consultation',
    price: 200_000,
    serviceCategory: 'clinic',
    durationMin: 30,
  });
  return { ...business, staffId: staff.id, serviceId };
}

/** Saves a booking as a device that was offline would, so that a conflict is kept and flagged. */
export async function syncOfflineBooking(
  { owner, branchId }: TestBusiness,
  fields: Fields,
): Promise<string> {
  const id = randomUUID();
  const payload = {
    id,
    branchId,
    serviceId: null,
    staffId: null,
    roomId: null,
    note: '',
    ...fields,
  };
  const device = await callApi(owner, 'POST', '/devices', { name: 'Offline device' });
  const envelope = { id: randomUUID(), createdAt: new Date().toISOString(), offlineCreated: true };
  await callApi(owner, 'POST', '/sync', {
    deviceId: device.id,
    mutations: [{ ...envelope, type: 'booking.create', payload }],
  });
  return id;
}
