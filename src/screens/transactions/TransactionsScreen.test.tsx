import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from '@test/interactions';
import { buildRecord } from '@test/records';
import { renderScreen, type RenderScreenOptions } from '@test/renderScreen';
import { buildSaleRecord } from '@test/sales';

import { TransactionsScreen } from './TransactionsScreen';

const dewi = buildRecord('customer');
const sales = [
  buildSaleRecord({ number: 'KMG-A-0001', businessDate: '2026-03-14', customerId: dewi.id }),
  buildSaleRecord({ number: 'KMG-A-0002', businessDate: '2026-03-15', status: 'voided' }),
  buildSaleRecord({
    number: 'KMG-A-0003',
    payments: [{ method: 'debit', amount: 222_000, change: 0, reference: '' }],
  }),
];

function renderTransactions(options: RenderScreenOptions = {}) {
  return renderScreen(TransactionsScreen, {
    records: { sale: sales, customer: [dewi] },
    routes: { 'GET /sales': () => ({ sales: [], nextCursor: null }) },
    ...options,
  });
}

function listCounters() {
  return screen.getAllByText(/KMG-A-/).map((text) => /KMG-A-(\d+)/.exec(text.props.children)?.[1]);
}

it('lists the local copy offline, newest first, and says what is missing', async () => {
  await renderTransactions({ isOffline: true });

  await screen.findByText(/older than a month need a connection/);

  expect(listCounters()).toEqual(['0003', '0002', '0001']);
});

it('continues with older sales from the server', async () => {
  const olderSale = buildSaleRecord({ number: 'KMG-A-0000', businessDate: '2025-12-01' });
  await renderTransactions({
    routes: { 'GET /sales': () => ({ sales: [olderSale], nextCursor: null }) },
  });

  await screen.findByText(/KMG-A-0000/);

  expect(listCounters()).toEqual(['0003', '0002', '0001', '0000']);
});

it.each([
  [/^Date/, 'Yesterday', ['0002']],
  [/^Status/, 'Completed', ['0003', '0001']],
  [/^Payment method/, 'Debit card', ['0003']],
])('filters by %s', async (filter, option, expectedCounters) => {
  await renderTransactions();

  await pressButton(filter);
  await pressRadio(option);

  expect(listCounters()).toEqual(expectedCounters);
});

it.each([
  ['lestari', ['0001']],
  ['0002', ['0002']],
])('searches for %s', async (search, expectedCounters) => {
  await renderTransactions();

  fireEvent.changeText(screen.getByRole('searchbox'), search);

  expect(listCounters()).toEqual(expectedCounters);
});

it("opens on one customer's sales", async () => {
  await renderTransactions({ params: { customerId: dewi.id } });

  expect(listCounters()).toEqual(['0001']);
});

it('offers the first sale when there is none', async () => {
  await renderTransactions({ records: {} });

  expect(await screen.findByRole('button', { name: 'Make a sale' })).toBeOnTheScreen();
});
