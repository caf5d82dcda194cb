import {
  findLargestEffect,
  findLargestMovement,
  listStatementAmounts,
  PROFIT_STATEMENT,
  STOCK_STATEMENT,
} from './statements';

it('shows a cost as a negative amount', () => {
  const amounts = listStatementAmounts(PROFIT_STATEMENT, { costOfGoods: 600 });

  expect(amounts.find(({ figure }) => figure === 'costOfGoods').amount).toBe(-600);
});

it('keeps an optional line that only the comparison period has', () => {
  const amounts = listStatementAmounts(PROFIT_STATEMENT, {}, { otherIncome: 50 });

  expect(amounts.filter((line) => line.isOptional).map(({ figure }) => figure)).toEqual([
    'otherIncome',
  ]);
});

it('finds the largest movement among changes, not balances', () => {
  const values = { openingValue: 9_000, receivedValue: 200, soldValue: 700, closingValue: 8_500 };

  expect(findLargestMovement(STOCK_STATEMENT, values)).toMatchObject({
    figure: 'soldValue',
    amount: -700,
  });
});

it('explains a fall in profit by a line that lowered it, although sales rose by more', () => {
  const values = { netSales: 1_500, costOfGoods: 700, operatingExpenses: 500 };
  const comparisonValues = { netSales: 1_000, costOfGoods: 400, operatingExpenses: 100 };

  const effect = findLargestEffect(PROFIT_STATEMENT, values, comparisonValues);

  expect(effect).toMatchObject({ figure: 'operatingExpenses', amount: -400 });
});
