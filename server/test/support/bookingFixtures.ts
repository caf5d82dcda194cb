import { randomUUID } from 'node:crypto';

import { createService } from './catalogFixtures';
import { addPet } from './customerFixtures';
import { addStaff, createTestBusiness, type TestBusiness } from './testBusiness';
import { expectSuccess, type StaffClient } from './testClient';

export async function createRoom(business: TestBusiness, fields: object = {}): Promise<string> {
  const room = await expectSuccess(
    business.owner.post('/rooms', {
      branchId: business.branchId,
      name: 'Suite 1',
      capacity: 1,
      dailyRate: 150_000,
      ...fields,
    }),
  );
  return room.id;
}

/** By default Monday 09:00–12:00 in 30-minute slots, in the first branch. */
export function buildSlot(business: TestBusiness, fields: object = {}) {
  const defaults = { weekday: 1, start: '09:00', end: '12:00', slotMin: 30 };
  return { branchId: business.branchId, ...defaults, ...fields };
}

export async function addDoctorSlot(business: TestBusiness, staffId: string, fields: object = {}) {
  const { slots } = await expectSuccess(
    business.owner.post('/doctor-slots', { staffId, slots: [buildSlot(business, fields)] }),
  );
  return slots[0].id;
}

/** Saves `payload` and returns the booking's id. */
export async function addBooking(client: StaffClient, payload: { id: string }, envelope?: object) {
  await expectSuccess(client.push('booking.create', payload, envelope));
  return payload.id;
}

export async function setStatuses(client: StaffClient, id: string, statuses: string[]) {
  for (const status of statuses) {
    await expectSuccess(client.push('booking.setStatus', { id, status }));
  }
}

/** Returns a builder of `booking.create` payloads for Bruno, each with a new id. */
async function createPayloadBuilder(business: TestBusiness, defaults: object) {
  const petId = await addPet(business);
  const emptyFields = { serviceId: null, staffId: null, roomId: null, note: '' };
  return (fields: object = {}) => ({
    id: randomUUID(),
    branchId: business.branchId,
    petId,
    ...emptyFields,
    ...defaults,
    ...fields,
  });
}

/** A doctor with the default slot. Bookings default to Monday 23 March, 09:00–09:30. */
export async function createClinicScenario(settings?: object) {
  const business = await createTestBusiness(settings);
  const doctor = await addStaff(business, 'doctor');
  const serviceId = await createService(business);
  const slotId = await addDoctorSlot(business, doctor.staffId);
  const buildPayload = await createPayloadBuilder(business, {
    type: 'clinic',
    serviceId,
    staffId: doctor.staffId,
    start: '2026-03-23T09:00',
    end: '2026-03-23T09:30',
  });
  return { business, owner: business.owner, doctor, serviceId, slotId, buildPayload };
}

/** A groomer and a groom at 180,000. Bookings default to today, 10:00–11:00. */
export async function createGroomingScenario() {
  const business = await createTestBusiness();
  const groomer = await addStaff(business, 'groomer');
  const serviceId = await createService(business, {
    name: 'Full groom',
    serviceCategory: 'groom',
    price: 180_000,
    durationMin: 60,
  });
  const buildPayload = await createPayloadBuilder(business, {
    type: 'groom',
    serviceId,
    staffId: groomer.staffId,
    start: '2026-03-16T10:00',
    end: '2026-03-16T11:00',
  });
  return { business, owner: business.owner, groomer, serviceId, buildPayload };
}

/** One room at 150,000 a night. `buildStay` takes the dates of arrival and departure. */
export async function createHotelScenario(roomFields?: object) {
  const business = await createTestBusiness();
  const roomId = await createRoom(business, roomFields);
  const buildPayload = await createPayloadBuilder(business, { type: 'hotel', roomId });
  const buildStay = (from: string, to: string, fields: object = {}) =>
    buildPayload({ start: `${from}T14:00`, end: `${to}T12:00`, ...fields });
  return { business, owner: business.owner, roomId, buildStay };
}
