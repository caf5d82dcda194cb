import { createRoom } from '../support/bookingFixtures';
import { createDrug } from '../support/catalogFixtures';
import {
  admitPet,
  buildPrescriptionPayload,
  createFinishedVisit,
  createTestClinic,
  startVisit,
} from '../support/clinicFixtures';
import { setTime } from '../support/testServer';

const OFFLINE = { offlineCreated: true };

function buildDiagnosisEdit(id: string, base: string, text: string) {
  return { id, texts: { diagnosis: { base, text } } };
}

it('stores each room charge once when both discharge the same pet', async () => {
  const clinic = await createTestClinic();
  const id = await admitPet(clinic, await createRoom(clinic.business));
  setTime('2026-03-18T03:00:00Z');

  const responses = await Promise.all([
    clinic.doctor.push('visit.discharge', { id }, OFFLINE),
    clinic.owner.push('visit.discharge', { id }, OFFLINE),
  ]);

  expect(responses.map((response) => response.status)).toEqual([200, 200]);
  expect(await clinic.owner.pullRecords('charge')).toMatchObject([
    { businessDate: '2026-03-16' },
    { businessDate: '2026-03-17' },
  ]);
});

it('keeps both texts when both edit the same field', async () => {
  const clinic = await createTestClinic();
  const id = await startVisit(clinic);

  await clinic.doctor.push('visit.update', buildDiagnosisEdit(id, '', 'Gastritis'), OFFLINE);
  await clinic.owner.push('visit.update', buildDiagnosisEdit(id, '', 'Otitis'), OFFLINE);

  expect((await clinic.owner.pullRecord('visit', id)).diagnosis).toBe('Gastritis\nOtitis');
});

it('keeps both vital signs when each records one', async () => {
  const clinic = await createTestClinic();
  const id = await startVisit(clinic);

  await clinic.doctor.push('visit.update', { id, vitals: { tempC: 38.5 } }, OFFLINE);
  await clinic.owner.push('visit.update', { id, vitals: { heartRate: 96 } }, OFFLINE);

  const { vitals } = await clinic.owner.pullRecord('visit', id);
  expect(vitals).toMatchObject({ tempC: 38.5, heartRate: 96 });
});

it('keeps a finding that the other device marked as normal', async () => {
  const clinic = await createTestClinic();
  const id = await startVisit(clinic);

  await clinic.doctor.push('visit.update', { id, exam: { ears: { base: '', text: 'Red' } } });
  await clinic.owner.push('visit.update', { id, exam: { ears: { base: '', text: '' } } }, OFFLINE);

  const { exam } = await clinic.owner.pullRecord('visit', id);
  expect(exam).toEqual([{ system: 'ears', finding: 'Red' }]);
});

describe('after the other device finished the visit', () => {
  it('appends text as a correction and leaves the visit unchanged', async () => {
    const clinic = await createTestClinic();
    const id = await createFinishedVisit(clinic);

    await clinic.doctor.push('visit.update', buildDiagnosisEdit(id, '', 'Otitis'), OFFLINE);

    expect((await clinic.owner.pullRecord('visit', id)).diagnosis).toBe('');
    expect(await clinic.owner.pullRecords('visitNote')).toMatchObject([
      { kind: 'correction', field: 'diagnosis', text: 'Otitis', authorId: clinic.doctor.staffId },
    ]);
  });

  it('makes one correction of the saves of one typed text', async () => {
    const clinic = await createTestClinic();
    const id = await createFinishedVisit(clinic);

    await clinic.doctor.push('visit.update', buildDiagnosisEdit(id, '', 'Oti'), OFFLINE);
    await clinic.doctor.push('visit.update', buildDiagnosisEdit(id, 'Oti', 'Otitis'), OFFLINE);

    expect(await clinic.owner.pullRecords('visitNote')).toMatchObject([{ text: 'Otitis' }]);
  });

  it('bills an offline prescription and records it as a correction', async () => {
    const clinic = await createTestClinic();
    const id = await createFinishedVisit(clinic, { serviceId: null });
    const prescription = buildPrescriptionPayload(id, await createDrug(clinic.business));

    await clinic.doctor.push('prescription.add', prescription, OFFLINE);

    expect(await clinic.owner.pullRecords('charge')).toMatchObject([{ qty: 10, billable: true }]);
    expect(await clinic.owner.pullRecords('visitNote')).toMatchObject([
      { text: 'Amoxicillin × 10: One tablet twice a day' },
    ]);
  });
});
