import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ConflictError, ValidationError } from '@domain/errors';
import { buildRecord, TEST_NOW, TEST_STAFF_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { AccountScreen } from './AccountScreen';
import { BranchesScreen } from './BranchesScreen';
import { BusinessSettingsScreen } from './BusinessSettingsScreen';
import { CashCategoriesScreen } from './CashCategoriesScreen';
import { ChangeLogScreen } from './ChangeLogScreen';
import { TaxSettingsScreen } from './TaxSettingsScreen';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

it('previews a tax rate before it is saved', async () => {
  await renderScreen(<TaxSettingsScreen />);

  fireEvent.changeText(screen.getByLabelText('Tax rate'), '12');

  expect(screen.getByText('Rp 53,200')).toBeOnTheScreen();
});

it('keeps the receipt text when saving it needs a connection', async () => {
  await renderScreen(<BusinessSettingsScreen />, { isOffline: true });

  fireEvent.changeText(screen.getByLabelText('Receipt text'), 'Thank you');
  pressButton('Save');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Thank you')).toBeOnTheScreen();
});

it('names a branch code that is in use', async () => {
  const createBranch = () => {
    throw new ConflictError('branch_code_taken', 'code KMG is in use', { code: 'KMG' });
  };
  await renderScreen(<BranchesScreen />, { routes: { 'POST /branches': createBranch } });

  pressButton('Add a branch');
  fireEvent.changeText(screen.getByLabelText('Branch name'), 'Second');
  fireEvent.changeText(screen.getByLabelText('Branch code'), 'kmg');
  pressButton('Save');

  expect(await screen.findByText('Another branch already uses the code KMG.')).toBeOnTheScreen();
});

it('archives a cash category', async () => {
  const updateCategory = jest.fn();
  await renderScreen(<CashCategoriesScreen />, {
    records: { cashCategory: [buildRecord('cashCategory', { name: 'Courier' })] },
    routes: { 'PATCH /cash-categories/:id': updateCategory },
  });

  fireEvent.press(screen.getByText('Courier'));
  pressButton('Archive');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Archive' })).not.toBeOnTheScreen(),
  );
  expect(updateCategory.mock.calls[0][0].body).toEqual({ archived: true });
});

it.each([
  [{ field: 'price', before: 100_000, after: 120_000 }, 'Price: Rp 100,000 → Rp 120,000'],
  [{ field: 'role', before: 'cashier', after: 'owner' }, 'Role: Cashier → Owner'],
  [{ field: 'fee', before: null, after: { feeType: 'percent', value: 20 } }, 'Fee: None → 20%'],
])('words the logged change %j', async (change, expectedText) => {
  const entry = {
    id: 'entry-1',
    actorId: TEST_STAFF_ID,
    subjectType: 'item',
    subjectName: 'Kibble',
    changes: [change],
    createdAt: new Date(TEST_NOW).toISOString(),
  };

  await renderScreen(<ChangeLogScreen />, {
    routes: { 'GET /audit-entries': () => ({ entries: [entry], nextCursor: null }) },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says when the current password is wrong', async () => {
  const changePassword = () => {
    throw new ValidationError('wrong_password', 'currentPassword is wrong');
  };
  await renderScreen(<AccountScreen />, {
    routes: { 'GET /me/sessions': () => ({ sessions: [] }), 'POST /me/password': changePassword },
  });

  fireEvent.press(screen.getByText('Change password'));
  fireEvent.changeText(screen.getByLabelText('Current password'), 'wrong horse');
  fireEvent.changeText(screen.getByLabelText('New password'), 'battery staple');
  pressButton('Save');

  expect(await screen.findByText('Your current password is wrong.')).toBeOnTheScreen();
});
