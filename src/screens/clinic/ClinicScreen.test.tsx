import { screen, within } from '@testing-library/react-native';

import { buildConsultationCharge, buildVisit, patient } from '@test/clinicRecords';
import { buildRecord, TEST_NOW } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { ClinicScreen } from './ClinicScreen';

it('offers a walk-in when there are no patients', async () => {
  await renderScreen(<ClinicScreen />);

  expect(screen.getByText('No patients right now')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'New walk-in' })).toHaveLength(2);
});

it('separates the pets that wait from those in examination', async () => {
  const luna = buildRecord('pet', { name: 'Luna' });
  const visits = [buildVisit(), buildVisit({ petId: luna.id, startedAt: TEST_NOW })];

  await renderScreen(<ClinicScreen />, { records: { pet: [patient, luna], visit: visits } });

  expect(within(screen.getByLabelText('Waiting')).getByText('Bruno')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('In examination')).getByText('Luna')).toBeOnTheScreen();
});

it('totals the unpaid charges of a visit that has left the local copy', async () => {
  const fields = { visitId: buildVisit().id, billable: true };
  const charges = [
    buildConsultationCharge(fields),
    buildConsultationCharge({ ...fields, paid: true }),
  ];

  await renderScreen(<ClinicScreen />, { records: { pet: [patient], charge: charges } });

  expect(within(screen.getByLabelText('Ready to bill')).getByText('Rp 200,000')).toBeOnTheScreen();
});
