import { toBusinessDate } from '@domain/dates';

import { useSession } from '@/contexts/SessionContext';
import { useNow, useRecord } from '@/sync/hooks';

/** An Owner can open a visit of a branch in another time zone than the active one. */
export function useBranchTimeZone(branchId: string | undefined): string {
  const activeBranch = useSession().branch;
  return (useRecord('branch', branchId) ?? activeBranch).timeZone;
}

export function useBranchToday(branchId: string | undefined): string {
  return toBusinessDate(useNow(), useBranchTimeZone(branchId));
}
