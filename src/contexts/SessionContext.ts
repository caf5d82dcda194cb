import { compareByName } from '@domain/compare';
import { hasPermission, worksInBranch, type Permission } from '@domain/permissions';
import { createContext, useContext, useMemo } from 'react';

import type { Branch, Business, Staff, User } from '@/api/types';
import { useRecord, useRecords } from '@/sync/hooks';
import { useSyncEngine } from '@/sync/SyncContext';

export interface Session {
  user: User;
  staff: Staff;
  business: Business;
  /** The branch in which the user is working now. */
  branch: Branch;
  /** The active branches in which the user may work, by name. */
  branches: Branch[];
  can: (permission: Permission) => boolean;
  selectBranch: (branchId: string) => void;
  signOut: () => Promise<void>;
}

export type Workplace = Pick<Session, 'staff' | 'business' | 'branches' | 'can'>;

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('SessionContext has no provider');
  return session;
}

/** The part of the session that follows the local copy. Null until there is a copy. */
export function useWorkplace(): Workplace | null {
  const { staffId, businessId } = useSyncEngine().options;
  const staff = useRecord('staff', staffId);
  const business = useRecord('business', businessId);
  const allBranches = useRecords('branch');

  return useMemo(() => {
    if (!staff || !business) return null;
    const branches = allBranches
      .filter((branch) => branch.active && worksInBranch(staff, branch.id))
      .sort(compareByName);
    return { staff, business, branches, can: (permission) => hasPermission(staff, permission) };
  }, [staff, business, allBranches]);
}
