import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { printDocument } from '@/platform/print';
import { buildVisit, patient } from '@test/clinicRecords';
import { buildRecord, TEST_NOW } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { MedicalRecordScreen } from './MedicalRecordScreen';

jest.mock('@/platform/print');

const EMPTY_PAGE = {
  visits: [],
  treatments: [],
  prescriptions: [],
  notes: [],
  attachments: [],
  nextCursor: null,
};

function buildFinishedVisit(diagnosis: string, createdAt = TEST_NOW) {
  return {
    ...buildVisit({ status: 'finished', startedAt: createdAt, createdAt, diagnosis }),
    branchName: 'Pluit',
  };
}

function renderRecord(getPage: (cursor?: string) => object, records = {}, isOffline = false) {
  return renderScreen(MedicalRecordScreen, {
    isOffline,
    params: { petId: patient.id },
    records: { pet: [patient], ...records },
    routes: {
      'GET /pets/:id/vitals': () => ({ readings: [] }),
      'GET /pets/:id/medical-record': ({ query }) => ({ ...EMPTY_PAGE, ...getPage(query.cursor) }),
    },
  });
}

it("merges the server's visits with the local ones, newest first and each once", async () => {
  const recentVisit = buildFinishedVisit('Case Otitis');
  const oldVisit = buildFinishedVisit('Case Fracture', '2024-01-05T03:00:00.000Z');

  await renderRecord(() => ({ visits: [oldVisit, recentVisit] }), { visit: [recentVisit] });

  await screen.findByText('Case Fracture');
  expect(screen.getAllByText(/^Case /).map((title) => title.props.children)).toEqual([
    'Case Otitis',
    'Case Fracture',
  ]);
});

it('shows offline a drug that another branch prescribed, and says what may be missing', async () => {
  const prescription = buildRecord('prescription', {
    petId: patient.id,
    name: 'Meloxicam',
    qty: 5,
  });

  await renderRecord(() => ({}), { prescription: [prescription] }, true);

  expect(await screen.findByText(/Older entries may be missing/)).toBeOnTheScreen();
  expect(screen.getByText('Meloxicam × 5')).toBeOnTheScreen();
});

it('adds a note to an empty record', async () => {
  await renderRecord(() => ({}));
  await screen.findByText('No history yet');
  fireEvent.press(screen.getByRole('button', { name: 'Add note' }));
  fireEvent.changeText(screen.getByLabelText('Note'), 'Owner called: eating again');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Owner called: eating again')).toBeOnTheScreen();
});

it('prints the pages that were not scrolled to', async () => {
  const firstPage = { visits: [buildFinishedVisit('Otitis')], nextCursor: 'second' };
  const secondPage = { visits: [buildFinishedVisit('Fracture', '2024-01-05T03:00:00.000Z')] };
  await renderRecord((cursor) => (cursor ? secondPage : firstPage));
  fireEvent.press(screen.getByRole('button', { name: 'Print or share' }));

  fireEvent.press(screen.getByRole('button', { name: 'Print' }));

  await waitFor(() => expect(printDocument).toHaveBeenCalled());
  expect(jest.mocked(printDocument).mock.lastCall?.[0].html).toMatch(/Otitis[\s\S]*Fracture/);
});
