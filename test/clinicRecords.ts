import type { RecordOf } from '@domain/records';

import { buildRecord, TEST_NOW } from './records';

export const patient = buildRecord('pet', { name: 'Bruno', alerts: 'Allergic to penicillin' });

export const consultation = buildRecord('item', {
  type: 'service',
  name: 'Consultation',
  price: 200_000,
  department: 'clinic',
  serviceCategory: 'clinic',
});

export const amoxicillin = buildRecord('item', {
  type: 'drug',
  name: 'Amoxicillin',
  unit: 'tablet',
  price: 10_000,
  department: 'clinic',
});

/** By default the patient is waiting. */
export function buildVisit(fields: Partial<RecordOf<'visit'>> = {}): RecordOf<'visit'> {
  return buildRecord('visit', { petId: patient.id, createdAt: TEST_NOW, ...fields });
}

export function buildAdmittedVisit(room: RecordOf<'room'>, fromDate: string): RecordOf<'visit'> {
  const admittedAt = `${fromDate}T02:00:00.000Z`;
  return buildVisit({
    mode: 'inpatient',
    status: 'admitted',
    startedAt: admittedAt,
    admittedAt,
    roomId: room.id,
    roomAssignments: [{ roomId: room.id, fromDate, dailyRate: room.dailyRate }],
  });
}

export function buildConsultationCharge(
  fields: Partial<RecordOf<'charge'>> = {},
): RecordOf<'charge'> {
  const { id: refId, name, price, department } = consultation;
  return buildRecord('charge', {
    petId: patient.id,
    refId,
    name,
    price,
    department,
    qty: 1,
    ...fields,
  });
}
