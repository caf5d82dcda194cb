import { buildRecord } from '@test/records';

import { getDispensableQty } from './getDispensableQty';

it('limits a compound by its scarcest ingredient', () => {
  const stock: Record<string, number> = { base: 100, active: 0.7 };
  const components = [
    { itemId: 'base', qty: 5 },
    { itemId: 'active', qty: 0.1 },
  ];

  const qty = getDispensableQty(
    buildRecord('item', { type: 'compound', components }),
    (id) => stock[id] ?? 0,
  );

  expect(qty).toBe(7);
});
