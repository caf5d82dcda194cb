import type { RecordOf } from '@domain/records';

import { buildRecord, TEST_TODAY } from './records';

type Booking = RecordOf<'booking'>;

export const doctor = buildRecord('staff', { name: 'Dr Sari', role: 'doctor' });
export const groomer = buildRecord('staff', { name: 'Rina', role: 'groomer' });
export const customer = buildRecord('customer');
export const bruno = buildRecord('pet', { customerId: customer.id, alerts: 'Bites when nervous' });
export const mochi = buildRecord('pet', { customerId: customer.id, name: 'Mochi' });
export const room = buildRecord('room', { name: 'Suite 1' });
export const secondRoom = buildRecord('room', { name: 'Suite 2', dailyRate: 200_000 });
/** Monday 09:00–12:00, in slots of 30 minutes. */
export const mondaySlot = buildRecord('doctorSlot', { staffId: doctor.id });

export const consultation = buildRecord('item', {
  type: 'service',
  name: 'Consultation',
  serviceCategory: 'clinic',
  department: 'clinic',
  durationMin: 30,
  price: 200_000,
});

const fullGroom = buildRecord('item', {
  type: 'service',
  name: 'Full groom',
  serviceCategory: 'groom',
  department: 'grooming',
  durationMin: 60,
  price: 180_000,
});

/** Bruno with Dr Sari, today from 11:00 to 11:30. */
export function buildAppointment(fields: Partial<Booking> = {}): Booking {
  const ids = { petId: bruno.id, staffId: doctor.id, serviceId: consultation.id };
  return buildRecord('booking', { type: 'clinic', ...ids, ...fields });
}

export function buildGroom(fields: Partial<Booking> = {}): Booking {
  return buildAppointment({
    type: 'groom',
    staffId: groomer.id,
    serviceId: fullGroom.id,
    ...fields,
  });
}

/** Bruno in Suite 1. */
export function buildStay(from: string, to = TEST_TODAY, fields: Partial<Booking> = {}): Booking {
  const period = { start: `${from}T14:00`, end: `${to}T12:00` };
  const ids = { petId: bruno.id, roomId: room.id };
  return buildRecord('booking', { type: 'hotel', ...ids, ...period, ...fields });
}

/** The records of a branch with a doctor, a groomer, two rooms and `bookings`. */
export function buildBookingRecords(...bookings: Booking[]) {
  return {
    staff: [doctor, groomer],
    customer: [customer],
    pet: [bruno, mochi],
    item: [consultation, fullGroom],
    room: [room, secondRoom],
    doctorSlot: [mondaySlot],
    booking: bookings,
  };
}
