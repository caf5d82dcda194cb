import { fireEvent, screen } from '@testing-library/react-native';

import { useIsWideLayout } from '@/theme/useIsWideLayout';
import { buildRecord, TEST_BRANCH_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { StaffScreen } from './StaffScreen';

jest.mock('@/theme/useIsWideLayout');
beforeEach(() => jest.mocked(useIsWideLayout).mockReturnValue(true));

async function switchMemberWithUnsavedName() {
  const staff = ['Putri', 'Rina'].map((name) =>
    buildRecord('staff', { name, role: 'groomer', branchIds: [TEST_BRANCH_ID] }),
  );
  await renderScreen(<StaffScreen />, {
    records: { staff },
    routes: { 'GET /invites': () => ({ invites: [] }) },
  });

  fireEvent.press(screen.getByText('Putri'));
  fireEvent.changeText(await screen.findByDisplayValue('Putri'), 'Putri Ayu');
  fireEvent.press(screen.getByText('Rina'));
}

it('keeps the unsaved name when the Owner keeps editing', async () => {
  await switchMemberWithUnsavedName();

  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(await screen.findByDisplayValue('Putri Ayu')).toBeOnTheScreen();
});

it('shows the other member after the Owner discards the changes', async () => {
  await switchMemberWithUnsavedName();

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(await screen.findByDisplayValue('Rina')).toBeOnTheScreen();
});
