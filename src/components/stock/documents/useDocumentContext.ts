import type { Branch, Item } from '@/api/types';
import type { StockDocumentParams } from '@/navigation/features/stock';
import { useRecord, useTable } from '@/sync/hooks';

import { readLevel, type StockLevel } from '../stockLevels';
import { useStockBranch } from '../useStockBranch';

interface DocumentContext {
  branch: Branch;
  /** The item from which the user started, if any. */
  initialItems: Item[];
  getLevel: (itemId: string) => StockLevel;
}

export function useDocumentContext(params: StockDocumentParams): DocumentContext {
  const branch = useStockBranch(params?.branchId);
  const item = useRecord('item', params?.itemId);
  const stockTable = useTable('stock');
  return {
    branch,
    initialItems: item ? [item] : [],
    getLevel: (itemId) => readLevel(stockTable, branch.id, itemId),
  };
}
