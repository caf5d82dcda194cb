import { randomUUID } from 'node:crypto';

import { FeeEntry } from '../../src/models/FeeEntry';
import { createService } from './catalogFixtures';
import { addPet } from './customerFixtures';
import { addStaff, createTestBusiness, type TestBusiness } from './testBusiness';
import { expectSuccess, type StaffClient } from './testClient';
import { appContext } from './testServer';

/** A business with a doctor, a pet and a consultation priced 200,000. */
export async function createTestClinic() {
  const business = await createTestBusiness();
  return {
    business,
    owner: business.owner,
    doctor: await addStaff(business, 'doctor', { name: 'Dr Sari' }),
    petId: await addPet(business),
    serviceId: await createService(business),
  };
}

export type TestClinic = Awaited<ReturnType<typeof createTestClinic>>;

export async function setDoctorFee(
  business: TestBusiness,
  doctor: StaffClient,
  serviceId: string,
  rule: object | null = { feeType: 'percent', value: 20 },
) {
  await expectSuccess(
    business.owner.patch(`/staff/${doctor.staffId}/fees`, { serviceIds: [serviceId], rule }),
  );
}

/** The doctor earns 20% of the consultation. */
export async function createClinicWithFee() {
  const clinic = await createTestClinic();
  await setDoctorFee(clinic.business, clinic.doctor, clinic.serviceId);
  return clinic;
}

export async function openWalkIn(clinic: TestClinic, fields: object = {}) {
  const id = randomUUID();
  await expectSuccess(
    clinic.owner.push('visit.open', {
      id,
      branchId: clinic.business.branchId,
      petId: clinic.petId,
      doctorId: null,
      serviceId: clinic.serviceId,
      ...fields,
    }),
  );
  return id;
}

/** Opens a walk-in that the clinic's doctor has begun to examine. */
export async function startVisit(clinic: TestClinic, fields: object = {}) {
  const id = await openWalkIn(clinic, fields);
  await expectSuccess(clinic.owner.push('visit.start', { id, doctorId: clinic.doctor.staffId }));
  return id;
}

export async function createFinishedVisit(clinic: TestClinic, fields: object = {}) {
  const id = await startVisit(clinic, fields);
  await expectSuccess(clinic.owner.push('visit.finish', { id }));
  return id;
}

/** Admits now, at 150,000 a night, with no service charge. */
export async function admitPet(clinic: TestClinic, roomId: string, fields: object = {}) {
  const id = await startVisit(clinic, { serviceId: null });
  const admittedAt = appContext.clock.now().toISOString();
  await expectSuccess(
    clinic.doctor.push('visit.admit', { id, roomId, dailyRate: 150_000, admittedAt, ...fields }),
  );
  return id;
}

export function buildPrescriptionPayload(visitId: string, itemId: string, fields: object = {}) {
  const defaults = { qty: 10, price: 10_000, dosage: 'One tablet twice a day' };
  return { id: randomUUID(), visitId, itemId, ...defaults, ...fields };
}

export function buildTreatmentPayload(visitId: string, itemId: string, fields: object = {}) {
  return { id: randomUUID(), visitId, itemId, qty: 1, price: 200_000, doctorId: null, ...fields };
}

export function buildNotePayload(petId: string, fields: object = {}) {
  const defaults = { visitId: null, kind: 'note', date: '2026-03-16', text: 'Eating well' };
  return { id: randomUUID(), petId, ...defaults, ...fields };
}

/** Returns accruals before reversals. */
export function listFeeEntries(business: TestBusiness) {
  return FeeEntry.findAll({ where: { businessId: business.id }, order: ['kind'], raw: true });
}
