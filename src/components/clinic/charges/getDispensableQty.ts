import Big from 'big.js';

import type { Item } from '@/api/types';

/** A compound is limited by its scarcest ingredient. */
export function getDispensableQty(item: Item, getStockQty: (itemId: string) => number): number {
  if (item.type !== 'compound') return getStockQty(item.id);

  const unitCounts = item.components.map(({ itemId, qty }) =>
    new Big(getStockQty(itemId)).div(qty).round(0, Big.roundDown).toNumber(),
  );
  return unitCounts.length > 0 ? Math.max(0, Math.min(...unitCounts)) : 0;
}
