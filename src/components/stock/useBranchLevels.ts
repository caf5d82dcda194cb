import { useMemo } from 'react';

import { getItemSearchFields } from '@/search/itemSearch';
import { useSearch } from '@/search/useSearch';
import { useRecords, useTable } from '@/sync/hooks';

import { listItemLevels, type ItemLevel } from './stockLevels';

/** Returns every level of a branch, and those that match `query` in name order. */
export function useBranchLevels(
  branchId: string,
  query: string,
): { levels: ItemLevel[]; matches: ItemLevel[] } {
  const items = useRecords('item');
  const stockTable = useTable('stock');
  // Items are searched before the join, so that a sale does not rebuild the search index.
  const matchingItems = useSearch(items, getItemSearchFields, query);

  const levels = useMemo(
    () => listItemLevels(items, stockTable, branchId),
    [items, stockTable, branchId],
  );
  const matches = useMemo(
    () => listItemLevels(matchingItems, stockTable, branchId),
    [matchingItems, stockTable, branchId],
  );
  return { levels, matches };
}
