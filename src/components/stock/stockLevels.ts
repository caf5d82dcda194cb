import { isStockedType } from '@domain/catalog/itemRules';
import { getStockId } from '@domain/ids';
import { prorateAmount } from '@domain/money';
import { getStockStatus, type StockStatus } from '@domain/stock/stockStatus';

import type { Item, Stock } from '@/api/types';

export interface StockLevel {
  branchId: string;
  qty: number;
  minQty: number;
  value: number;
  status: StockStatus;
}

export type ItemLevel = StockLevel & { item: Item };

interface StockReader {
  get(id: string): Stock | undefined;
}

/** An item that never moved in a branch has no stock record there. */
export function readLevel(stockTable: StockReader, branchId: string, itemId: string): StockLevel {
  const { qty = 0, minQty = 0, value = 0 } = stockTable.get(getStockId(branchId, itemId)) ?? {};
  return { branchId, qty, minQty, value, status: getStockStatus({ qty, minQty }) };
}

/** An archived item is listed only while it has stock, and is never low. */
export function listItemLevels(
  items: readonly Item[],
  stockTable: StockReader,
  branchId: string,
): ItemLevel[] {
  return items.flatMap((item) => {
    if (!isStockedType(item.type)) return [];
    const level = readLevel(stockTable, branchId, item.id);
    if (!item.archived) return [{ ...level, item }];
    if (level.qty === 0) return [];
    return [{ ...level, item, minQty: 0, status: getStockStatus({ qty: level.qty, minQty: 0 }) }];
  });
}

export function getAverageCost({ qty, value }: { qty: number; value: number }): number | null {
  return qty === 0 ? null : prorateAmount(value, 1, qty);
}
