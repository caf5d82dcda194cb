import { AuditEntry } from '../../src/models/AuditEntry';
import { createDrug, listMovements, receiveStock } from '../support/catalogFixtures';
import {
  buildPrescriptionPayload,
  buildTreatmentPayload,
  createClinicWithFee,
  createFinishedVisit,
  createTestClinic,
  listFeeEntries,
  openWalkIn,
  setDoctorFee,
  startVisit,
} from '../support/clinicFixtures';
import { addStaff } from '../support/testBusiness';
import { setTime } from '../support/testServer';

async function finishConsultation() {
  const clinic = await createClinicWithFee();
  await createFinishedVisit(clinic);
  const [charge] = await clinic.owner.pullRecords('charge');
  return { ...clinic, charge };
}

it('keeps an earned fee when the rate rises', async () => {
  const { business, doctor, serviceId } = await finishConsultation();

  await setDoctorFee(business, doctor, serviceId, { feeType: 'percent', value: 25 });

  expect(await listFeeEntries(business)).toMatchObject([{ amount: 40_000, feeValue: 20 }]);
});

it('credits the doctor who examined the pet, not the one it was waiting for', async () => {
  const clinic = await createClinicWithFee();
  const locum = await addStaff(clinic.business, 'doctor');
  await setDoctorFee(clinic.business, locum, clinic.serviceId, { feeType: 'fixed', value: 55_000 });
  const id = await openWalkIn(clinic, { doctorId: clinic.doctor.staffId });

  await locum.push('visit.start', { id, doctorId: locum.staffId });
  await locum.push('visit.finish', { id });

  expect(await listFeeEntries(clinic.business)).toMatchObject([
    { doctorId: locum.staffId, amount: 55_000 },
  ]);
});

it('reverses the fee of a treatment that is removed', async () => {
  const clinic = await createClinicWithFee();
  const treatment = buildTreatmentPayload(await startVisit(clinic), clinic.serviceId, {
    qty: 2,
    doctorId: clinic.doctor.staffId,
  });
  await clinic.doctor.push('charge.add', treatment);

  await clinic.doctor.push('charge.remove', { id: treatment.id });

  expect(await listFeeEntries(clinic.business)).toMatchObject([
    { amount: 80_000 },
    { amount: -80_000 },
  ]);
});

it("shows a charge's fee entries to the Owner only", async () => {
  const { owner, doctor, charge } = await finishConsultation();

  const ownerResponse = await owner.get(`/charges/${charge.id}`);
  const doctorResponse = await doctor.get(`/charges/${charge.id}`);

  expect(ownerResponse.body.feeEntries).toMatchObject([{ amount: 40_000 }]);
  expect(doctorResponse.body.feeEntries).toEqual([]);
});

describe('fee rules', () => {
  it('syncs the service again when its last fee is removed', async () => {
    const { business, owner, doctor, serviceId } = await createClinicWithFee();
    const { cursor } = (await owner.get('/sync')).body;

    await setDoctorFee(business, doctor, serviceId, null);

    expect((await owner.get('/sync', { since: cursor })).body.records).toMatchObject([
      { type: 'doctorFee', data: null },
      { type: 'item', data: { hasDoctorFee: false } },
    ]);
  });

  it('logs a changed rate', async () => {
    const { business, doctor, serviceId } = await createClinicWithFee();
    setTime('2026-03-17T03:00:00Z');

    await setDoctorFee(business, doctor, serviceId, { feeType: 'percent', value: 25 });

    const entry = await AuditEntry.findOne({
      where: { businessId: business.id },
      order: [['createdAt', 'DESC']],
    });
    expect(entry?.changes).toEqual([
      {
        field: 'fee',
        before: { feeType: 'percent', value: 20 },
        after: { feeType: 'percent', value: 25 },
      },
    ]);
  });

  it('refuses more than 100 percent', async () => {
    const { owner, doctor, serviceId } = await createTestClinic();

    const response = await owner.patch(`/staff/${doctor.staffId}/fees`, {
      serviceIds: [serviceId],
      rule: { feeType: 'percent', value: 120 },
    });

    expect(response.status).toBe(422);
  });
});

describe('write-offs', () => {
  it('reverses the fee once, on the day of the write-off', async () => {
    const { business, owner, charge } = await finishConsultation();
    setTime('2026-04-02T03:00:00Z');

    await owner.post(`/charges/${charge.id}/write-off`, { reason: 'Goodwill' });
    await owner.post(`/charges/${charge.id}/write-off`, { reason: 'Goodwill' });

    expect(await listFeeEntries(business)).toMatchObject([
      { amount: 40_000, businessDate: '2026-03-16' },
      { amount: -40_000, businessDate: '2026-04-02' },
    ]);
  });

  it('takes an unbilled drug out of stock', async () => {
    const clinic = await createTestClinic();
    const drugId = await createDrug(clinic.business);
    await receiveStock(clinic.business, { itemId: drugId, qty: 30 });
    const id = await startVisit(clinic);
    const prescription = buildPrescriptionPayload(id, drugId);
    await clinic.doctor.push('prescription.add', prescription);
    await clinic.doctor.push('visit.finish', { id });

    await clinic.owner.post(`/charges/${prescription.id}/write-off`, { reason: 'Stray' });

    expect((await listMovements(drugId))[1]).toEqual({
      reason: 'write_off',
      qty: -10,
      value: -40_000,
    });
  });

  it('refuses a charge of a visit in progress', async () => {
    const clinic = await createTestClinic();
    await startVisit(clinic);
    const [charge] = await clinic.owner.pullRecords('charge');

    const response = await clinic.owner.post(`/charges/${charge.id}/write-off`, {
      reason: 'Stray',
    });

    expect(response.status).toBe(409);
  });

  it('refuses a doctor', async () => {
    const { doctor, charge } = await finishConsultation();

    const response = await doctor.post(`/charges/${charge.id}/write-off`, { reason: 'Goodwill' });

    expect(response.status).toBe(403);
  });
});
