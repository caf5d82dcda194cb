import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { printDocument } from '@/platform/print';
import {
  amoxicillin,
  buildAdmittedVisit,
  buildConsultationCharge,
  buildVisit,
  patient,
} from '@test/clinicRecords';
import { buildRecord, TEST_NOW, TEST_STAFF_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { VisitScreen } from './VisitScreen';

jest.mock('@/platform/print');

const room = buildRecord('room', { name: 'Ward 1', dailyRate: 150_000 });

/** Offline, which every step of a visit must survive. */
async function renderVisit(visit = buildVisit(), records = {}, options = {}) {
  const rendered = await renderScreen(VisitScreen, {
    role: 'doctor',
    isOffline: true,
    params: { visitId: visit.id },
    records: { pet: [patient], item: [amoxicillin], room: [room], visit: [visit], ...records },
    ...options,
  });
  const { view } = rendered.engine.database;
  return { ...rendered, view, getVisit: () => view.get('visit', visit.id) };
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function openStep(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('tab', { name })));
}

/** A dialog's button comes after the button of the same name that opened it. */
async function confirmDialog(title: string, buttonName: string) {
  await screen.findByText(title);
  fireEvent.press(screen.getAllByRole('button', { name: buttonName }).at(-1)!);
}

describe('the examination', () => {
  it('gives a waiting pet to the doctor who begins to examine it', async () => {
    const { getVisit } = await renderVisit();
    fireEvent.changeText(screen.getByLabelText('Complaint and history'), 'Vomiting');

    await openStep('Vital signs');

    expect(getVisit()).toMatchObject({ anamnesis: 'Vomiting', doctorId: TEST_STAFF_ID });
  });

  it("keeps the pet's allergies in view on a later step", async () => {
    await renderVisit();

    await openStep('Treatment');

    expect(screen.getByText('Allergic to penicillin')).toBeOnTheScreen();
  });

  it('refuses 385 °C at the field and stays on the step', async () => {
    await renderVisit();
    await openStep('Vital signs');

    fireEvent.changeText(screen.getByLabelText('Temperature'), '385');
    pressButton('Next: physical exam');

    expect(screen.getByText('Enter a value from 10 to 46.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Vital signs' })).toBeOnTheScreen();
  });

  it.each([
    ['Temperature', '38,5', { tempC: 38.5 }],
    ['Weight', '1,250', { weightKg: 1.25 }],
  ])('reads the decimal comma in %s %s', async (label, text, expectedVitals) => {
    const { getVisit } = await renderVisit();
    await openStep('Vital signs');

    fireEvent.changeText(screen.getByLabelText(label), text);
    await openStep('Physical exam');

    expect(getVisit()?.vitals).toMatchObject(expectedVitals);
  });

  it("compares a vital sign with the last visit's", async () => {
    const visit = buildVisit();
    const earlierVisit = buildVisit({
      status: 'finished',
      createdAt: '2026-03-01T03:00:00.000Z',
      vitals: { weightKg: null, tempC: 38.5, heartRate: null, respRate: null },
    });
    await renderVisit(visit, { visit: [visit, earlierVisit] });
    await openStep('Vital signs');

    fireEvent.changeText(screen.getByLabelText('Temperature'), '39.8');

    expect(screen.getByText('Up from 38.5 last visit')).toBeOnTheScreen();
  });

  it('marks the other body systems normal in one tap and keeps a finding', async () => {
    const { getVisit } = await renderVisit(
      buildVisit({ exam: [{ system: 'ears', finding: 'Red' }] }),
    );
    await openStep('Physical exam');

    pressButton('All others normal');
    await openStep('Diagnosis');

    expect(getVisit()?.exam).toHaveLength(12);
    expect(getVisit()?.exam).toContainEqual({ system: 'ears', finding: 'Red' });
  });

  it('shows the stock of a prescribed drug and adds it to the running total', async () => {
    const stock = buildRecord('stock', { itemId: amoxicillin.id, qty: 4 });
    await renderVisit(buildVisit(), { stock: [stock] });
    await openStep('Treatment');
    pressButton('Add prescription');
    pressButton('Drug or compound');
    fireEvent.press(screen.getByRole('radio', { name: /Amoxicillin/ }));
    fireEvent.changeText(screen.getByLabelText('Quantity'), '10');
    fireEvent.changeText(screen.getByLabelText('Dosage'), 'Twice a day');
    expect(screen.getByText('Only 4 in stock at this branch.')).toBeOnTheScreen();

    pressButton('Add');

    expect(await screen.findByLabelText(/^Running total: Rp\s100,000$/)).toBeOnTheScreen();
  });

  it('saves text that was just typed before it finishes the visit offline', async () => {
    const { getVisit } = await renderVisit(buildVisit({ diagnosis: 'Otitis' }));
    await openStep('Treatment');
    fireEvent.changeText(screen.getByLabelText('Plan and advice'), 'Recheck in a week');

    pressButton('Finish visit');
    await confirmDialog('Finish this visit?', 'Finish visit');

    expect(await screen.findByText(/^Saved here/)).toBeOnTheScreen();
    expect(getVisit()).toMatchObject({ status: 'finished', treatment: 'Recheck in a week' });
  });

  it('does not offer a room that is full', async () => {
    const visit = buildVisit();
    const otherStay = { ...buildAdmittedVisit(room, '2026-03-15'), petId: buildRecord('pet').id };
    await renderVisit(visit, { visit: [visit, otherStay] });
    await openStep('Treatment');

    pressButton('Admit');

    expect(await screen.findByText('Every room is full tonight.')).toBeOnTheScreen();
  });

  it('is read-only for a cashier', async () => {
    await renderVisit(buildVisit({ anamnesis: 'Vomiting' }), {}, { role: 'cashier' });

    expect(screen.getByText('Vomiting')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Complaint and history')).toBeNull();
  });
});

describe('an inpatient', () => {
  it('gets a room charge per night when discharged offline', async () => {
    const { view } = await renderVisit(buildAdmittedVisit(room, '2026-03-14'));

    pressButton('Discharge');
    await confirmDialog('Discharge Bruno?', 'Discharge');

    expect(await screen.findByLabelText(/^To pay: Rp\s300,000$/)).toBeOnTheScreen();
    expect(view.list('charge')).toHaveLength(2);
  });

  it("stops asking for today's progress note once it is written", async () => {
    await renderVisit(buildAdmittedVisit(room, '2026-03-14'));
    pressButton("Today's progress note is missing");
    fireEvent.changeText(screen.getByLabelText('Progress note'), 'Ate half a meal');

    pressButton('Save');

    expect(await screen.findByText('Ate half a meal')).toBeOnTheScreen();
    expect(screen.queryByText("Today's progress note is missing")).toBeNull();
  });

  it('cannot be discharged by a groomer', async () => {
    await renderVisit(buildAdmittedVisit(room, '2026-03-14'), {}, { role: 'groomer' });

    expect(screen.getByRole('button', { name: 'Add treatment' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Discharge' })).toBeNull();
  });
});

describe('a finished visit', () => {
  const visit = buildVisit({ status: 'finished', startedAt: TEST_NOW, diagnosis: '<b>Otitis</b>' });

  it('takes a correction with its author', async () => {
    await renderVisit(visit);
    pressButton('Add correction');
    fireEvent.changeText(screen.getByLabelText('Correction'), 'Left ear, not right');

    pressButton('Save');

    expect(await screen.findByText('Left ear, not right')).toBeOnTheScreen();
    expect(screen.getByText(/10:00.*Ayu Pratama/)).toBeOnTheScreen();
  });

  it('prints its prescriptions, with typed markup escaped and no prices', async () => {
    const ofVisit = { visitId: visit.id, petId: patient.id };
    const prescription = buildRecord('prescription', {
      ...ofVisit,
      name: 'Otomax',
      qty: 1,
      dosage: 'Twice a day',
    });
    await renderVisit(visit, {
      prescription: [prescription],
      charge: [buildConsultationCharge(ofVisit)],
    });
    pressButton('Print or share');

    pressButton('Print');

    await waitFor(() => expect(printDocument).toHaveBeenCalled());
    const html = jest.mocked(printDocument).mock.lastCall?.[0].html;
    expect(html).toContain('Otomax × 1: Twice a day');
    expect(html).toContain('&lt;b&gt;Otitis&lt;/b&gt;');
    expect(html).not.toContain('200,000');
  });
});
