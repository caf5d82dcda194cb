import { useSession } from '@/contexts/SessionContext';
import { useTable } from '@/sync/hooks';

import { readLevel, type StockLevel } from './stockLevels';

/** Returns the item's level in each of the user's branches, the active branch first. */
export function useItemLevels(itemId: string): StockLevel[] {
  const { branch, branches } = useSession();
  const stockTable = useTable('stock');
  const otherBranches = branches.filter(({ id }) => id !== branch.id);
  return [branch, ...otherBranches].map(({ id }) => readLevel(stockTable, id, itemId));
}
