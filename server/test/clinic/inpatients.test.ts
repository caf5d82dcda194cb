import { createRoom } from '../support/bookingFixtures';
import {
  admitPet,
  buildNotePayload,
  buildTreatmentPayload,
  createTestClinic,
  startVisit,
} from '../support/clinicFixtures';
import { addPet } from '../support/customerFixtures';
import { addStaff } from '../support/testBusiness';
import { setTime } from '../support/testServer';

function buildAdmission(id: string, roomId: string, admittedAt = '2026-03-16T03:00:00Z') {
  return { id, roomId, dailyRate: 150_000, admittedAt };
}

it('bills two days from 3 May 09:00 to 5 May 09:20', async () => {
  const clinic = await createTestClinic();
  setTime('2026-05-03T09:00:00+07:00');
  const id = await admitPet(clinic, await createRoom(clinic.business));
  setTime('2026-05-05T09:20:00+07:00');

  await clinic.doctor.push('visit.discharge', { id });

  const roomCharge = { kind: 'room', department: 'clinic', price: 150_000, billable: true };
  expect(await clinic.owner.pullRecords('charge')).toMatchObject([roomCharge, roomCharge]);
});

it('bills from an earlier admission time', async () => {
  const clinic = await createTestClinic();
  const roomId = await createRoom(clinic.business);
  const id = await admitPet(clinic, roomId, { admittedAt: '2026-03-13T18:00:00+07:00' });

  await clinic.doctor.push('visit.discharge', { id });

  expect(await clinic.owner.pullRecords('charge')).toHaveLength(3);
});

it('refuses an admission dated a year ago', async () => {
  const clinic = await createTestClinic();
  const roomId = await createRoom(clinic.business);
  const admission = buildAdmission(await startVisit(clinic), roomId, '2025-03-16T03:00:00Z');

  const response = await clinic.doctor.push('visit.admit', admission);

  expect(response).toMatchObject({ status: 422, body: { code: 'admission_too_early' } });
});

it("bills each night at the rate of that night's room", async () => {
  const clinic = await createTestClinic();
  const id = await admitPet(clinic, await createRoom(clinic.business));
  const icuId = await createRoom(clinic.business, { name: 'ICU', dailyRate: 400_000 });
  setTime('2026-03-17T03:00:00Z');
  await clinic.doctor.push('visit.changeRoom', { id, roomId: icuId, dailyRate: 400_000 });
  setTime('2026-03-18T03:00:00Z');

  await clinic.doctor.push('visit.discharge', { id });

  expect(await clinic.owner.pullRecords('charge')).toMatchObject([
    { name: 'Suite 1', price: 150_000 },
    { name: 'ICU', price: 400_000 },
  ]);
});

it.each([
  [false, 409],
  [true, 200],
])('answers an admission to a full room, offline %s, with %i', async (offlineCreated, status) => {
  const clinic = await createTestClinic();
  const roomId = await createRoom(clinic.business);
  await admitPet(clinic, roomId);
  const id = await startVisit(clinic, { petId: await addPet(clinic.business) });

  const response = await clinic.doctor.push('visit.admit', buildAdmission(id, roomId), {
    offlineCreated,
  });

  expect(response.status).toBe(status);
});

it('refuses to admit a pet twice', async () => {
  const clinic = await createTestClinic();
  const roomId = await createRoom(clinic.business, { capacity: 2 });
  await admitPet(clinic, roomId);

  const response = await clinic.doctor.push(
    'visit.admit',
    buildAdmission(await startVisit(clinic), roomId),
  );

  expect(response.body.code).toBe('pet_already_admitted');
});

it('lets a groomer add a charge for an inpatient', async () => {
  const clinic = await createTestClinic();
  const groomer = await addStaff(clinic.business, 'groomer');
  const id = await admitPet(clinic, await createRoom(clinic.business));

  await groomer.push('charge.add', buildTreatmentPayload(id, clinic.serviceId));

  expect(await groomer.pullRecords('charge')).toMatchObject([{ visitId: id, billable: false }]);
});

describe('the local copy', () => {
  async function admitWithNoteAndCharge() {
    const clinic = await createTestClinic();
    const id = await admitPet(clinic, await createRoom(clinic.business));
    await clinic.doctor.push('note.add', buildNotePayload(clinic.petId, { visitId: id }));
    await clinic.doctor.push('charge.add', buildTreatmentPayload(id, clinic.serviceId));
    return { doctor: clinic.doctor, id };
  }

  it('holds the notes and charges of a stay of three months', async () => {
    const { doctor } = await admitWithNoteAndCharge();

    setTime('2026-06-16T03:00:00Z');

    expect(await doctor.pullRecords('visitNote')).toHaveLength(1);
    expect(await doctor.pullRecords('charge')).toHaveLength(1);
  });

  it('drops the notes after the retention period that follows the discharge', async () => {
    const { doctor, id } = await admitWithNoteAndCharge();
    await doctor.push('visit.discharge', { id });

    setTime('2026-06-16T03:00:00Z');

    expect(await doctor.pullRecords('visitNote')).toEqual([]);
  });
});
