import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_BRANCH_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { StaffScreen } from './StaffScreen';

const invite = {
  id: 'invite-1',
  email: 'putri@example.com',
  role: 'cashier',
  branchIds: [TEST_BRANCH_ID],
  isSent: true,
  expiresAt: '2026-03-23T03:00:00Z',
};

function renderWithInvites(invites, routes = {}) {
  return renderScreen(<StaffScreen />, {
    routes: { 'GET /invites': () => ({ invites }), ...routes },
  });
}

async function sendInvite(email) {
  fireEvent.press(await screen.findByRole('button', { name: 'Invite someone' }));
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send invite' }));
}

it('invites a cashier to the active branch by default', async () => {
  const createInvite = jest.fn(() => invite);
  await renderWithInvites([], { 'POST /invites': createInvite });

  await sendInvite(' Putri@Example.com ');

  await screen.findByText('Invite sent to putri@example.com');
  expect(createInvite.mock.calls[0][0].body).toEqual({
    email: 'putri@example.com',
    role: 'cashier',
    branchIds: [TEST_BRANCH_ID],
  });
});

it('tells the Owner when the e-mail did not go out', async () => {
  await renderWithInvites([], { 'POST /invites': () => ({ ...invite, isSent: false }) });

  await sendInvite('putri@example.com');

  expect(await screen.findByText(/didn't go out/)).toBeOnTheScreen();
});

it.each([
  [{}, 'Valid until 23 Mar'],
  [{ isSent: false }, 'E-mail not sent'],
  [{ expiresAt: '2026-03-15T03:00:00Z' }, 'Expired'],
])('labels an invite with %j as "%s"', async (fields, expectedLabel) => {
  await renderWithInvites([{ ...invite, ...fields }]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
