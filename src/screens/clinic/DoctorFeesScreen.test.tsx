import { fireEvent, screen } from '@testing-library/react-native';

import { consultation } from '@test/clinicRecords';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { DoctorFeesScreen } from './DoctorFeesScreen';

const doctor = buildRecord('staff', { name: 'Dr Sari', role: 'doctor' });
const grooming = buildRecord('item', { type: 'service', name: 'Bath', serviceCategory: 'groom' });

async function renderFees() {
  const saveFees = jest.fn(() => ({}));
  await renderScreen(DoctorFeesScreen, {
    records: { staff: [doctor], item: [consultation, grooming] },
    routes: { 'PATCH /staff/:id/fees': saveFees },
  });
  return saveFees;
}

it('previews what a percentage earns', async () => {
  await renderFees();
  fireEvent.press(screen.getByRole('button', { name: /Consultation/ }));

  fireEvent.changeText(screen.getByLabelText('Fee'), '20');

  expect(screen.getByText('The doctor earns Rp 40,000 of Rp 200,000.')).toBeOnTheScreen();
});

it('applies one rule to the clinic services only', async () => {
  const saveFees = await renderFees();
  fireEvent.press(screen.getByRole('button', { name: 'Apply to all clinic services' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Fixed amount' }));
  fireEvent.changeText(screen.getByLabelText('Fee'), '35000');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Saved');
  const body = { serviceIds: [consultation.id], rule: { feeType: 'fixed', value: 35_000 } };
  expect(saveFees).toHaveBeenCalledWith(expect.objectContaining({ body }));
});

it('refuses more than 100 percent at the field', async () => {
  await renderFees();
  fireEvent.press(screen.getByRole('button', { name: /Consultation/ }));
  fireEvent.changeText(screen.getByLabelText('Fee'), '120');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter 100 or less.')).toBeOnTheScreen();
});
