import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_BRANCH_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { CheckFailuresScreen } from './CheckFailuresScreen';

const failure = {
  type: 'sale',
  id: 'sale-1',
  branchId: TEST_BRANCH_ID,
  businessDate: '2026-03-02',
  label: 'KMG-A-0007',
  detail: '',
  expected: 111_000,
  actual: 100_000,
};

function renderFailures(check, failures) {
  return renderScreen(CheckFailuresScreen, {
    params: { check },
    routes: {
      'GET /reports/reconciliation/failures': () => ({ failureCount: failures.length, failures }),
    },
  });
}

it('links a failure to its sale', async () => {
  const { navigation } = await renderFailures('salePayments', [failure]);

  fireEvent.press(await screen.findByRole('button', { name: 'Expected 111,000' }));

  expect(navigation.actions.at(-1).payload).toMatchObject({
    name: 'SaleDetail',
    params: { saleId: 'sale-1' },
  });
});

it('shows a gap as a range of numbers', async () => {
  await renderFailures('numberGaps', [
    { ...failure, detail: 'KMG-A-0009', expected: null, actual: null },
  ]);

  expect(await screen.findByText('KMG-A-0007 – KMG-A-0009')).toBeOnTheScreen();
});

it('says so when the check passes', async () => {
  await renderFailures('openShifts', []);

  expect(await screen.findByText('Every shift is closed')).toBeOnTheScreen();
});
