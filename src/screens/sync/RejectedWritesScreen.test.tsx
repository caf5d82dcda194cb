import { fireEvent, screen } from '@testing-library/react-native';

import { createSale } from '@test/mutations';
import { buildRecord, TEST_ITEM_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { RejectedWritesScreen } from './RejectedWritesScreen';

const rejection = buildRecord('rejectedMutation', {
  type: 'sale.complete',
  payload: { ...createSale(30_000, { qty: 2 }), number: 'KMG-B-0007' },
  error: { code: 'staff_deactivated', message: 'staff is deactivated', details: {} },
});
const records = {
  item: [buildRecord('item', { id: TEST_ITEM_ID })],
  rejectedMutation: [rejection],
};

it('shows what was sold and why it was rejected', async () => {
  await renderScreen(<RejectedWritesScreen />, { records });

  expect(screen.getByText('2 × Kibble · Rp 30,000')).toBeOnTheScreen();
  expect(screen.getByText('It arrived after this staff member was deactivated.')).toBeOnTheScreen();
});

it('shows a write whose type and payload it cannot read', async () => {
  const unreadable = { ...rejection, type: 'future.type', payload: 'text' };

  await renderScreen(<RejectedWritesScreen />, { records: { rejectedMutation: [unreadable] } });

  expect(screen.getByText('Change')).toBeOnTheScreen();
});

it.each([
  ['Record', 'record', 'recorded'],
  ['Dismiss', 'dismiss', 'dismissed'],
])('takes a write off the list on %s', async (name, action, status) => {
  const { server } = await renderScreen(<RejectedWritesScreen />, { records });
  server.routes[`POST /rejected-mutations/${rejection.id}/${action}`] = () =>
    server.putRecord('rejectedMutation', { ...rejection, status });

  fireEvent.press(screen.getByRole('button', { name }));
  await screen.findByText('Cancel');
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

it('needs a connection to decide', async () => {
  await renderScreen(<RejectedWritesScreen />, { records, isOffline: true });

  expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
});
