import { settlePayments } from './payments';

it('takes the change out of cash, wherever it comes in the list', () => {
  const payments = settlePayments(210_900, [
    { method: 'cash', amount: 150_000 },
    { method: 'ewallet', amount: 100_000 },
  ]);

  expect(payments.map((payment) => payment.change)).toEqual([39_100, 0]);
});

it('never gives more change than a cash payment tendered', () => {
  const payments = settlePayments(30_000, [
    { method: 'cash', amount: 50_000 },
    { method: 'cash', amount: 10_000 },
  ]);

  expect(payments.map((payment) => payment.change)).toEqual([20_000, 10_000]);
});

it('stores no payment of zero', () => {
  expect(settlePayments(0, [{ method: 'cash', amount: 0 }])).toEqual([]);
});
