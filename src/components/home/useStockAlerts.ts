import { getStockStatus } from '@domain/stock/stockStatus';
import { useMemo } from 'react';

import type { Stock } from '@/api/types';
import { useTable } from '@/sync/hooks';

import { useBranchRecords } from './useBranchRecords';

/** The low and negative stock levels of items that are not archived. */
export function useStockAlerts(branchIds: readonly string[]): Record<'low' | 'negative', Stock[]> {
  const levels = useBranchRecords('stock', branchIds);
  const items = useTable('item');

  return useMemo(() => {
    const selectLevels = (status: 'low' | 'negative'): Stock[] =>
      levels.filter(
        (level) => getStockStatus(level) === status && !items.get(level.itemId)?.archived,
      );
    return { low: selectLevels('low'), negative: selectLevels('negative') };
  }, [levels, items]);
}
