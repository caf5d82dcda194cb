import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord, TEST_NOW } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { CashEntryDetailScreen } from './CashEntryDetailScreen';
import { CashScreen } from './CashScreen';
import { ShiftDetailScreen } from './ShiftDetailScreen';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

it('opens a shift without a connection', async () => {
  await renderScreen(<CashScreen />, { role: 'cashier', isOffline: true });

  pressButton('Open a shift');
  fireEvent.changeText(screen.getByLabelText('Cash in the drawer'), '500000');
  pressButton('Start shift');

  expect(await screen.findByText('0 transactions · opened with Rp 500,000')).toBeOnTheScreen();
});

it('marks a deposit made offline as saved here', async () => {
  await renderScreen(<CashScreen />, { role: 'cashier', isOffline: true });

  pressButton('Bank deposit');
  fireEvent.changeText(screen.getByLabelText('Amount'), '300000');
  pressButton('Save');

  expect(await screen.findAllByText('Saved here')).toHaveLength(2);
});

it('offers no expense to a cashier whose switch is off', async () => {
  await renderScreen(<CashScreen />, {
    role: 'cashier',
    permissionOverrides: { recordExpenses: false },
  });

  expect(screen.queryByText('Expense')).not.toBeOnTheScreen();
});

it('hides the expected cash from a cashier until the count', async () => {
  const shift = buildRecord('shift', { openedAt: new Date(TEST_NOW).toISOString() });

  await renderScreen(ShiftDetailScreen, {
    role: 'cashier',
    params: { shiftId: shift.id },
    records: { shift: [shift] },
  });

  expect(screen.getByLabelText('Expected: After the count')).toBeOnTheScreen();
});

it('loads an entry that is older than the local copy', async () => {
  const entry = buildRecord('cashEntry', { amount: -25_000 });

  await renderScreen(CashEntryDetailScreen, {
    params: { entryId: entry.id },
    routes: { 'GET /cash-entries/:id': () => ({ entry, reversalId: null }) },
  });

  expect(await screen.findByText('−Rp 25,000')).toBeOnTheScreen();
});
