import { randomUUID } from 'node:crypto';

import { createDrug } from '../support/catalogFixtures';
import {
  buildNotePayload,
  buildPrescriptionPayload,
  createFinishedVisit,
  createTestClinic,
  startVisit,
} from '../support/clinicFixtures';
import { addPet } from '../support/customerFixtures';
import { addBranch, addStaff, createTestBusiness } from '../support/testBusiness';
import { buildMutation } from '../support/testClient';

async function prescribeAtOtherBranch() {
  const clinic = await createTestClinic();
  const id = await startVisit(clinic, { branchId: await addBranch(clinic.business) });
  const drugId = await createDrug(clinic.business);
  await clinic.owner.push('prescription.add', buildPrescriptionPayload(id, drugId));
  return { ...clinic, id, path: `/pets/${clinic.petId}/medical-record` };
}

it('shows a drug given at another branch, without any price', async () => {
  const { owner, doctor, id, path } = await prescribeAtOtherBranch();
  await owner.push('visit.finish', { id });

  const response = await doctor.get(path);

  expect(response.body).toMatchObject({
    visits: [{ branchName: 'Bintaro' }],
    treatments: [{ name: 'Consultation' }],
    prescriptions: [{ name: 'Amoxicillin' }],
  });
  expect(response.text).not.toMatch(/price|dailyRate|paid/);
});

it("hides another branch's visit in progress", async () => {
  const { doctor, id, path } = await prescribeAtOtherBranch();

  expect((await doctor.get(path)).body).toMatchObject({ visits: [], prescriptions: [] });
  expect((await doctor.get(`/visits/${id}`)).status).toBe(403);
});

it("accepts a correction to another branch's finished visit", async () => {
  const { owner, doctor, petId, id } = await prescribeAtOtherBranch();
  await owner.push('visit.finish', { id });

  await doctor.push('note.add', buildNotePayload(petId, { visitId: id, kind: 'correction' }));

  expect((await doctor.get(`/visits/${id}`)).body.notes).toMatchObject([
    { kind: 'correction', authorId: doctor.staffId, createdAt: '2026-03-16T03:00:00.000Z' },
  ]);
});

it('pages through entries with the same time without a gap or a repeat', async () => {
  const { doctor, petId } = await createTestClinic();
  const notes = Array.from({ length: 25 }, () => buildNotePayload(petId));
  await doctor.pushAll(notes.map((note) => buildMutation('note.add', note)));
  const path = `/pets/${petId}/medical-record`;

  const firstPage = (await doctor.get(path)).body;
  const secondPage = (await doctor.get(path, { cursor: firstPage.nextCursor })).body;

  const noteIds = [...firstPage.notes, ...secondPage.notes].map((note) => note.id);
  expect(firstPage.notes).toHaveLength(20);
  expect(secondPage.nextCursor).toBeNull();
  expect(noteIds.sort()).toEqual(notes.map((note) => note.id).sort());
});

it('lists a photo that belongs to no visit', async () => {
  const { doctor, petId } = await createTestClinic();
  const photo = { photoUrl: `/photos/${randomUUID()}`, caption: 'Left ear' };

  await doctor.push('attachment.add', { id: randomUUID(), petId, visitId: null, ...photo });

  expect((await doctor.get(`/pets/${petId}/medical-record`)).body.attachments).toMatchObject([
    photo,
  ]);
});

it('lists only the visits that measured something', async () => {
  const clinic = await createTestClinic();
  await createFinishedVisit(clinic);
  const id = await startVisit(clinic);
  await clinic.doctor.push('visit.update', { id, vitals: { weightKg: 12.4 } });

  const response = await clinic.doctor.get(`/pets/${clinic.petId}/vitals`);

  expect(response.body.readings).toMatchObject([{ id, vitals: { weightKg: 12.4 } }]);
});

it("refuses a note on another pet's visit", async () => {
  const clinic = await createTestClinic();
  const note = buildNotePayload(await addPet(clinic.business), {
    visitId: await startVisit(clinic),
  });

  expect((await clinic.doctor.push('note.add', note)).status).toBe(422);
});

it('refuses a malformed cursor', async () => {
  const { doctor, petId } = await createTestClinic();

  const response = await doctor.get(`/pets/${petId}/medical-record`, { cursor: 'yesterday' });

  expect(response.status).toBe(422);
});

it('refuses inventory staff, and does not exist for another business', async () => {
  const { business, petId } = await createTestClinic();
  const inventory = await addStaff(business, 'inventory');
  const otherBusiness = await createTestBusiness();

  expect((await inventory.get(`/pets/${petId}/medical-record`)).status).toBe(403);
  expect((await otherBusiness.owner.get(`/pets/${petId}/medical-record`)).status).toBe(404);
});
