import { createDrug } from '../support/catalogFixtures';
import {
  buildPrescriptionPayload,
  buildTreatmentPayload,
  createFinishedVisit,
  createTestClinic,
  openWalkIn,
  startVisit,
} from '../support/clinicFixtures';
import { addBranch, addStaff } from '../support/testBusiness';
import { setTime } from '../support/testServer';

it('makes the charges billable only when the visit is finished', async () => {
  const clinic = await createTestClinic();
  const id = await startVisit(clinic);
  const chargesBefore = await clinic.doctor.pullRecords('charge');

  await clinic.doctor.push('visit.finish', { id });

  expect(chargesBefore).toMatchObject([{ price: 200_000, billable: false }]);
  expect(await clinic.doctor.pullRecords('charge')).toMatchObject([{ billable: true }]);
});

it('keeps the first time when a visit is finished twice', async () => {
  const clinic = await createTestClinic();
  const id = await createFinishedVisit(clinic);
  setTime('2026-03-16T05:00:00Z');

  const response = await clinic.doctor.push('visit.finish', { id });

  expect(response.status).toBe(200);
  expect((await clinic.doctor.pullRecord('visit', id)).finishedAt).toBe('2026-03-16T03:00:00.000Z');
});

it('charges a prescription', async () => {
  const clinic = await createTestClinic();
  const id = await startVisit(clinic, { serviceId: null });
  const drugId = await createDrug(clinic.business);

  await clinic.doctor.push('prescription.add', buildPrescriptionPayload(id, drugId));

  expect(await clinic.doctor.pullRecords('charge')).toMatchObject([
    { kind: 'drug', name: 'Amoxicillin', qty: 10, price: 10_000 },
  ]);
});

it('removes a prescription with its charge', async () => {
  const clinic = await createTestClinic();
  const id = await startVisit(clinic, { serviceId: null });
  const prescription = buildPrescriptionPayload(id, await createDrug(clinic.business));
  await clinic.doctor.push('prescription.add', prescription);

  await clinic.doctor.push('charge.remove', { id: prescription.id });

  expect(await clinic.doctor.pullRecords('prescription')).toEqual([]);
  expect(await clinic.doctor.pullRecords('charge')).toMatchObject([{ reversal: 'cancelled' }]);
});

it('cancels the charge of a pet that leaves before its examination', async () => {
  const clinic = await createTestClinic();
  const id = await openWalkIn(clinic);

  await clinic.doctor.push('visit.dismiss', { id });

  expect(await clinic.doctor.pullRecords('charge')).toMatchObject([{ reversal: 'cancelled' }]);
});

describe('vital signs', () => {
  it("updates the pet's weight", async () => {
    const clinic = await createTestClinic();
    const id = await startVisit(clinic);

    await clinic.doctor.push('visit.update', { id, vitals: { weightKg: 12.4 } });

    expect((await clinic.doctor.pullRecord('pet', clinic.petId)).weightKg).toBe(12.4);
  });

  it('keeps the weight of a later visit when an earlier one syncs late', async () => {
    const clinic = await createTestClinic();
    const earlierId = await startVisit(clinic);
    setTime('2026-03-18T03:00:00Z');
    const laterId = await startVisit(clinic);
    await clinic.doctor.push('visit.update', { id: laterId, vitals: { weightKg: 13 } });

    await clinic.doctor.push('visit.update', { id: earlierId, vitals: { weightKg: 9.5 } });

    expect((await clinic.doctor.pullRecord('pet', clinic.petId)).weightKg).toBe(13);
  });

  it('refuses a temperature of 385', async () => {
    const clinic = await createTestClinic();
    const id = await startVisit(clinic);

    const response = await clinic.doctor.push('visit.update', { id, vitals: { tempC: 385 } });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_input' } });
  });
});

describe('a finished visit', () => {
  it('refuses a new treatment', async () => {
    const clinic = await createTestClinic();
    const id = await createFinishedVisit(clinic);

    const response = await clinic.doctor.push(
      'charge.add',
      buildTreatmentPayload(id, clinic.serviceId),
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'visit_status_changed' } });
  });

  it('refuses the removal of a charge', async () => {
    const clinic = await createTestClinic();
    await createFinishedVisit(clinic);
    const [charge] = await clinic.doctor.pullRecords('charge');

    const response = await clinic.doctor.push('charge.remove', { id: charge.id });

    expect(response.status).toBe(409);
  });
});

describe('prices', () => {
  it.each([
    ['2026-03-22T03:00:00Z', 200],
    ['2026-03-24T03:00:00Z', 403],
  ])('answers a price replaced on 16 March and sent at %s with %i', async (time, status) => {
    const clinic = await createTestClinic();
    const id = await startVisit(clinic);
    await clinic.owner.patch(`/items/${clinic.serviceId}`, { price: 250_000 });
    setTime(time);

    const response = await clinic.doctor.push(
      'charge.add',
      buildTreatmentPayload(id, clinic.serviceId),
    );

    expect(response.status).toBe(status);
  });
});

describe('access', () => {
  it('refuses a treatment from a cashier before an admission', async () => {
    const clinic = await createTestClinic();
    const cashier = await addStaff(clinic.business, 'cashier');
    const id = await startVisit(clinic);

    const response = await cashier.push('charge.add', buildTreatmentPayload(id, clinic.serviceId));

    expect(response.status).toBe(403);
  });

  it("refuses an edit of another branch's visit", async () => {
    const clinic = await createTestClinic();
    const id = await startVisit(clinic, { branchId: await addBranch(clinic.business) });

    const response = await clinic.doctor.push('visit.update', { id, vitals: { tempC: 38.5 } });

    expect(response).toMatchObject({ status: 403, body: { code: 'branch_denied' } });
  });
});
