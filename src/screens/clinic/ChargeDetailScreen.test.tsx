import type { Role } from '@domain/enums';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildConsultationCharge } from '@test/clinicRecords';
import { renderScreen } from '@test/renderScreen';

import { ChargeDetailScreen } from './ChargeDetailScreen';

async function renderUnpaidCharge(role: Role) {
  const charge = buildConsultationCharge({ billable: true });
  await renderScreen(ChargeDetailScreen, {
    role,
    params: { chargeId: charge.id },
    routes: {
      'GET /charges/:id': () => ({ charge, reversalReason: '', sales: [], feeEntries: [] }),
      'POST /charges/:id/write-off': () => Object.assign(charge, { reversal: 'written_off' }),
    },
  });
  await screen.findByText('Unpaid');
}

it('lets the Owner write a charge off with a reason', async () => {
  await renderUnpaidCharge('owner');
  fireEvent.press(screen.getByRole('button', { name: 'Write off' }));
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Goodwill');

  fireEvent.press(screen.getByRole('button', { name: /^Write off Rp\s200,000$/ }));

  expect(await screen.findByText('Written off')).toBeOnTheScreen();
});

it('does not offer a write-off to a cashier', async () => {
  await renderUnpaidCharge('cashier');

  expect(screen.queryByRole('button', { name: 'Write off' })).toBeNull();
});
