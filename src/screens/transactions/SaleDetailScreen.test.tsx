import { ConflictError } from '@domain/errors';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { buildRecord } from '@test/records';
import { renderScreen, type RenderScreenOptions } from '@test/renderScreen';
import { buildSaleRecord, TEST_SALE_LINE_ID } from '@test/sales';

import { SaleDetailScreen } from './SaleDetailScreen';

const sale = buildSaleRecord();

function renderSale(options: RenderScreenOptions = {}) {
  return renderScreen(SaleDetailScreen, {
    role: 'owner',
    params: { saleId: sale.id },
    records: { sale: [sale] },
    ...options,
  });
}

async function submitVoid() {
  await pressButton('Void');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong customer');
  await pressButton('Void sale');
}

it('shows a cashier the lines and payments, without Void or Refund', async () => {
  await renderSale({ role: 'cashier' });

  expect(screen.getByText('2 × 100,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cash: 250,000')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Void|Refund/ })).toBeNull();
});

it('reads a sale that is older than the local copy from the server', async () => {
  await renderSale({
    records: {},
    routes: { 'GET /sales/:id': () => ({ ...sale, reversals: [] }) },
  });

  expect(await screen.findByLabelText('Total: Rp 222,000')).toBeOnTheScreen();
});

it('offers Retry for an older sale without a connection', async () => {
  await renderSale({ records: {}, isOffline: true });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('says that a void needs a connection', async () => {
  await renderSale({ isOffline: true });

  expect(screen.getByText('Voids and refunds need a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Void' })).toBeDisabled();
});

it("voids with a reason, from the sale's open shift", async () => {
  const shift = buildRecord('shift');
  const handleVoid = jest.fn(() => ({}));
  await renderSale({
    records: { sale: [{ ...sale, shiftId: shift.id }], shift: [shift] },
    routes: { 'POST /sales/:id/void': handleVoid },
  });

  await submitVoid();

  await screen.findByText('Sale voided');
  expect(handleVoid.mock.lastCall).toMatchObject([
    { body: { reason: 'Wrong customer', shiftId: shift.id } },
  ]);
});

it('words a refused void and keeps the reason', async () => {
  const refuseVoid = () => {
    throw new ConflictError('sale_has_refund', 'sale has a refund');
  };
  await renderSale({ routes: { 'POST /sales/:id/void': refuseVoid } });

  await submitVoid();

  expect(await screen.findByText(/Refund the rest instead/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong customer');
});

it('refunds part of a line for the amount that it shows', async () => {
  const handleRefund = jest.fn(() => ({}));
  await renderSale({ routes: { 'POST /sales/:id/refunds': handleRefund } });
  await pressButton('Refund');

  await pressButton('Increase Kibble');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Torn bag');
  fireEvent.press(screen.getByRole('switch', { name: 'Put back in stock' }));
  await pressButton('Refund Rp 111,000');

  await screen.findByText('Refund recorded');
  expect(handleRefund.mock.lastCall).toMatchObject([
    { body: { lines: [{ lineId: TEST_SALE_LINE_ID, qty: 1 }], restock: false } },
  ]);
});

it('offers no void for a sale with a refund', async () => {
  const refund = buildRecord('sale', { kind: 'refund', originalSaleId: sale.id });

  await renderSale({ records: { sale: [sale, refund] } });

  expect(screen.queryByRole('button', { name: 'Void' })).toBeNull();
});

it('explains a flag and lets an Owner mark it reviewed', async () => {
  const flaggedSale = { ...sale, flags: ['negative_stock' as const] };
  const handleReview = jest.fn(() => ({}));
  await renderSale({
    records: { sale: [flaggedSale] },
    routes: {
      'GET /sales/:id': () => ({ ...flaggedSale, reversals: [] }),
      'POST /sales/:id/review': handleReview,
    },
  });

  await pressButton('Mark reviewed');

  expect(screen.getByText(/More was sold than was in stock/)).toBeOnTheScreen();
  await waitFor(() => expect(handleReview).toHaveBeenCalledTimes(1));
});
