import { findLargestOutgoing, groupCashLines } from './cashGroups';

it('merges returns into sales, and the minor classes into one group', () => {
  const groups = groupCashLines([
    { cashClass: 'sales', amount: 1_000 },
    { cashClass: 'returns', amount: -100 },
    { cashClass: 'tax_payment', amount: -80 },
    { cashClass: 'drawer', amount: -5 },
  ]);

  expect(groups).toEqual([
    { group: 'sales', amount: 900 },
    { group: 'other', amount: -85 },
  ]);
});

it('does not count a transfer as an outgoing', () => {
  const outgoing = findLargestOutgoing([
    { cashClass: 'transfer', amount: -900 },
    { cashClass: 'equipment', amount: -200 },
  ]);

  expect(outgoing.cashClass).toBe('equipment');
});
