import type { Branch } from '@/api/types';
import { useSession } from '@/contexts/SessionContext';

/** Returns the branch that a route names, or else the active one. */
export function useStockBranch(branchId: string | undefined): Branch {
  const { branch, branches } = useSession();
  return branches.find(({ id }) => id === branchId) ?? branch;
}
