import { screen } from '@testing-library/react-native';

import { buildAdmittedVisit, patient } from '@test/clinicRecords';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { fixedClock } from '@test/TestServer';

import { InpatientsScreen } from './InpatientsScreen';

const room = buildRecord('room', { dailyRate: 150_000 });

it('shows two days and 300,000 from 3 May 09:00 to 5 May 09:20', async () => {
  await renderScreen(<InpatientsScreen />, {
    clock: { ...fixedClock, now: () => Date.parse('2026-05-05T09:20:00+07:00') },
    records: { pet: [patient], room: [room], visit: [buildAdmittedVisit(room, '2026-05-03')] },
  });

  expect(screen.getByText('2 days')).toBeOnTheScreen();
  expect(screen.getByText('Rp 300,000')).toBeOnTheScreen();
});

it("marks a pet whose last progress note is yesterday's", async () => {
  const visit = buildAdmittedVisit(room, '2026-03-14');
  const note = buildRecord('visitNote', {
    visitId: visit.id,
    kind: 'progress',
    date: '2026-03-15',
  });

  await renderScreen(<InpatientsScreen />, {
    records: { pet: [patient], room: [room], visit: [visit], visitNote: [note] },
  });

  expect(screen.getByText('Note due')).toBeOnTheScreen();
});
