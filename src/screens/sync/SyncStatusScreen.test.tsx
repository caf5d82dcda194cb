import { ForbiddenError } from '@domain/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSale } from '@test/mutations';
import { buildRecord, TEST_ITEM_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { SyncStatusScreen } from './SyncStatusScreen';

const records = { item: [buildRecord('item', { id: TEST_ITEM_ID })] };
const refusal = new ForbiddenError('permission_denied', 'role cashier lacks giveDiscounts');

it('says that everything is up to date when nothing is queued', async () => {
  await renderScreen(<SyncStatusScreen />);

  expect(screen.getByRole('heading', { name: 'Everything is up to date' })).toBeOnTheScreen();
});

it('lists a sale that was saved offline', async () => {
  const { engine } = await renderScreen(<SyncStatusScreen />, { records, isOffline: true });

  await act(() => engine.enqueueSale(createSale(30_000)));

  expect(screen.getByText('KMG-A-0001')).toBeOnTheScreen();
  expect(screen.getByText('Rp 30,000')).toBeOnTheScreen();
});

it('sends the waiting writes on Sync now', async () => {
  const { engine, server } = await renderScreen(<SyncStatusScreen />, { records, isOffline: true });
  await act(() => engine.enqueueSale(createSale(30_000)));
  server.isReachable = true;

  fireEvent.press(screen.getByRole('button', { name: 'Sync now' }));

  expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
  expect(server.mutations).toHaveLength(1);
});

it('gives the reason for a rejected write', async () => {
  const { engine, server } = await renderScreen(<SyncStatusScreen />, { records, role: 'cashier' });
  server.rejectNextMutation(refusal);

  await act(() => engine.enqueueSale(createSale(30_000)));

  expect(await screen.findByText(/don't have access to this/)).toBeOnTheScreen();
});

it('sends a rejected write again on Retry', async () => {
  const { engine, server } = await renderScreen(<SyncStatusScreen />, { records, role: 'cashier' });
  server.rejectNextMutation(refusal);
  await act(() => engine.enqueueSale(createSale(30_000)));

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
  expect(server.mutations).toHaveLength(1);
});
