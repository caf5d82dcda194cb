import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, TEST_BRANCH_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { buildDoctorStatement, FEE_TOTALS } from '@test/reports';

import { DoctorPayoutScreen } from './DoctorPayoutScreen';

async function renderPayout() {
  const rendered = await renderScreen(DoctorPayoutScreen, {
    params: { doctorId: 'doctor-1' },
    routes: {
      'GET /reports/doctor-fees/statement': () => buildDoctorStatement(),
      'POST /doctor-payouts': () => ({}),
    },
  });
  await screen.findByText('Dr Sari');
  return rendered;
}

function listPayouts(server) {
  return server.requests.filter(({ path }) => path === '/doctor-payouts').map(({ body }) => body);
}

function submitPayout() {
  fireEvent.press(screen.getByRole('button', { name: 'Record payout' }));
}

it('pays what is owed today from the bank by default', async () => {
  const { server } = await renderPayout();

  submitPayout();

  await screen.findByText('Payout recorded');
  expect(listPayouts(server)).toMatchObject([
    {
      doctorId: 'doctor-1',
      branchId: TEST_BRANCH_ID,
      account: 'bank',
      amount: 50_000,
      shiftId: null,
    },
  ]);
});

it('starts with the branch that still owes the doctor', async () => {
  const owingBranch = buildRecord('branch', { name: 'Tebet' });
  const settledStatement = buildDoctorStatement({ totals: { ...FEE_TOTALS, closingPayable: 0 } });

  await renderScreen(DoctorPayoutScreen, {
    params: { doctorId: 'doctor-1' },
    records: { branch: [buildRecord('branch', { id: TEST_BRANCH_ID }), owingBranch] },
    routes: {
      'GET /reports/doctor-fees/statement': ({ query }) =>
        query.branch === owingBranch.id ? buildDoctorStatement() : settledStatement,
    },
  });

  expect(await screen.findByRole('button', { name: 'Branch: Tebet' })).toBeOnTheScreen();
});

it('warns about paying more than is owed', async () => {
  await renderPayout();

  fireEvent.changeText(screen.getByLabelText('Amount'), '60000');

  expect(
    await screen.findByText('This is more than the Rp 50,000 owed at this branch.'),
  ).toBeOnTheScreen();
});

it('sends the same id again after a lost answer', async () => {
  const { server } = await renderPayout();
  server.routes['POST /doctor-payouts'] = () => {
    throw new TypeError('The reply was lost');
  };
  submitPayout();
  await screen.findByText(/Can't reach the server/);

  submitPayout();

  await waitFor(() => expect(listPayouts(server)).toHaveLength(2));
  const [first, second] = listPayouts(server);
  expect(second.id).toBe(first.id);
});
