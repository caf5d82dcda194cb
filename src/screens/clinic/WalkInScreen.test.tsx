import { fireEvent, screen } from '@testing-library/react-native';

import { buildVisit, consultation, patient } from '@test/clinicRecords';
import { renderScreen } from '@test/renderScreen';

import { WalkInScreen } from './WalkInScreen';

const params = { petId: patient.id };

it('lets a cashier add a pet to the waiting list offline, with its service charged', async () => {
  const { engine } = await renderScreen(WalkInScreen, {
    role: 'cashier',
    isOffline: true,
    params,
    records: { pet: [patient], item: [consultation] },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Service' }));
  fireEvent.press(screen.getByRole('radio', { name: /Consultation/ }));

  fireEvent.press(screen.getByRole('button', { name: 'Add to the waiting list' }));

  expect(await screen.findByText('Added to the waiting list')).toBeOnTheScreen();
  expect(engine.database.view.list('charge')).toMatchObject([
    { petId: patient.id, price: 200_000 },
  ]);
});

it('leads to the visit that the pet already has', async () => {
  await renderScreen(WalkInScreen, { params, records: { pet: [patient], visit: [buildVisit()] } });

  expect(screen.getByRole('button', { name: 'Go to that visit' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open visit' })).toBeNull();
});
