import { isStockedType } from '@domain/catalog/itemRules';
import { getStockId } from '@domain/ids';
import type { RecordOf } from '@domain/records';
import { scaleQty, subtractQty } from '@domain/stock/costing';

import type { RecordView } from './reducer';

interface ItemQty {
  itemId: string;
  qty: number;
}

function listConsumedItems(view: RecordView, { itemId, qty }: ItemQty): ItemQty[] {
  const item = view.get('item', itemId);
  if (item?.type === 'compound') {
    return item.components.map((drug) => ({ itemId: drug.itemId, qty: scaleQty(drug.qty, qty) }));
  }
  return item && isStockedType(item.type) ? [{ itemId, qty }] : [];
}

/** Returns each stock record that selling `lines` changes, as it is after the sale. */
export function predictStockAfterSale(
  view: RecordView,
  branchId: string,
  lines: readonly ItemQty[],
): RecordOf<'stock'>[] {
  const levels = new Map<string, RecordOf<'stock'>>();
  for (const { itemId, qty } of lines.flatMap((line) => listConsumedItems(view, line))) {
    const id = getStockId(branchId, itemId);
    const level = levels.get(id) ??
      view.get('stock', id) ?? { id, branchId, itemId, qty: 0, minQty: 0 };
    levels.set(id, { ...level, qty: subtractQty(level.qty, qty) });
  }
  return [...levels.values()];
}
