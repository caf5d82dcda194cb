export type StockStatus = 'negative' | 'low' | 'out' | 'ok';

/** An item is `low` only when it has a minimum; without one, zero stock is `out`. */
export function getStockStatus({ qty, minQty }: { qty: number; minQty: number }): StockStatus {
  if (qty < 0) return 'negative';
  if (minQty > 0 && qty <= minQty) return 'low';
  return qty === 0 ? 'out' : 'ok';
}
