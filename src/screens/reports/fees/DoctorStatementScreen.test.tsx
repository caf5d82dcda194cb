import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { printDocument } from '@/platform/print';
import { renderScreen } from '@test/renderScreen';
import { buildDoctorStatement } from '@test/reports';

import { DoctorStatementScreen } from './DoctorStatementScreen';

jest.mock('@/platform/print', () => ({ printDocument: jest.fn(), shareDocument: jest.fn() }));

function renderStatement(statement = buildDoctorStatement()) {
  return renderScreen(DoctorStatementScreen, {
    params: { doctorId: 'doctor-1' },
    routes: { 'GET /reports/doctor-fees/statement': () => statement },
  });
}

it('shows each fee with its rule', async () => {
  await renderStatement();

  expect(await screen.findByText('2 Mar · 20% of 200,000')).toBeOnTheScreen();
});

it("opens a fee's charge", async () => {
  const { navigation } = await renderStatement();

  fireEvent.press(await screen.findByRole('button', { name: /Consultation · Bruno/ }));

  expect(navigation.actions.at(-1).payload).toMatchObject({
    name: 'ChargeDetail',
    params: { chargeId: 'charge-1' },
  });
});

it('leads to the payout while fees are owed', async () => {
  const { navigation } = await renderStatement();

  fireEvent.press(await screen.findByRole('button', { name: 'Record payout' }));

  expect(navigation.actions.at(-1).payload).toMatchObject({
    name: 'DoctorPayout',
    params: { doctorId: 'doctor-1' },
  });
});

it('prints markup in a name as text', async () => {
  await renderStatement(buildDoctorStatement({ doctorName: '<b>Sari</b> & Co' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Print' }));

  await waitFor(() => expect(printDocument).toHaveBeenCalled());
  expect(printDocument.mock.calls[0][0].html).toContain(
    '<h1>Fee statement for &lt;b&gt;Sari&lt;/b&gt; &amp; Co</h1>',
  );
});
