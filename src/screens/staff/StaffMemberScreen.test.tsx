import { fireEvent, screen } from '@testing-library/react-native';

import { ConflictError } from '@domain/errors';
import { buildRecord, TEST_BRANCH_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { StaffMemberScreen } from './StaffMemberScreen';

const MEMBER_ID = '7c1f8f0e-3c55-4f0b-9d0a-5a1f6f1f0001';

function renderMember(role, updateStaff = () => undefined) {
  const member = buildRecord('staff', {
    id: MEMBER_ID,
    name: 'Putri',
    role,
    branchIds: [TEST_BRANCH_ID],
  });
  return renderScreen(StaffMemberScreen, {
    params: { staffId: MEMBER_ID },
    records: { staff: [member] },
    routes: { 'PATCH /staff/:id': updateStaff },
  });
}

it("saves a cashier's access switch", async () => {
  const updateStaff = jest.fn();
  await renderMember('cashier', updateStaff);

  fireEvent.press(screen.getByRole('switch', { name: 'Give discounts' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Saved');
  expect(updateStaff.mock.calls[0][0].body.permissionOverrides).toEqual({ giveDiscounts: false });
});

it("leads from a doctor's page to their fees", async () => {
  const { navigation } = await renderMember('doctor');

  fireEvent.press(screen.getByText('Doctor fees'));

  expect(navigation.actions).toMatchObject([
    { payload: { name: 'DoctorFees', params: { staffId: MEMBER_ID } } },
  ]);
});

it('explains why the last Owner cannot be deactivated', async () => {
  await renderMember('owner', () => {
    throw new ConflictError('last_owner', 'staff is the last active Owner');
  });

  fireEvent.press(screen.getByRole('button', { name: 'Deactivate' }));
  fireEvent.press(screen.getByRole('button', { name: 'Deactivate now' }));

  expect(await screen.findByText(/The business needs an Owner/)).toBeOnTheScreen();
});
