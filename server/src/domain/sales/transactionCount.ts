import type { SaleKind } from '../enums';

const COUNT_BY_KIND: Record<SaleKind, number> = { sale: 1, void: -1, refund: 0 };

/** Sales minus voids. */
export function countTransactions(sales: readonly { kind: SaleKind }[]): number {
  return sales.reduce((count, sale) => count + COUNT_BY_KIND[sale.kind], 0);
}
