import type { ReactElement } from 'react';

import type { Account } from '@/api/account';
import { useWorkplace } from '@/contexts/SessionContext';
import { SessionProvider } from '@/contexts/SessionProvider';
import { useSignOut } from '@/contexts/useSignOut';
import { useStoredBranchId } from '@/contexts/useStoredBranchId';
import { AppNavigator } from '@/navigation/AppNavigator';
import { useSyncState } from '@/sync/hooks';

import { DeactivatedScreen } from './DeactivatedScreen';
import { FirstBranchScreen } from './FirstBranchScreen';
import { FirstSyncScreen } from './FirstSyncScreen';
import { LaunchScreen } from './LaunchScreen';

/** Opens the app once there is a local copy and a branch to work in. */
export function SessionGate({ account }: { account: Account }): ReactElement {
  const access = useSyncState((state) => state.access);
  const hasCopy = useSyncState((state) => state.hasCopy);
  const workplace = useWorkplace();
  const { branchId, selectBranch } = useStoredBranchId(account.user.id);
  const signOut = useSignOut(account);

  if (access === 'sessionEnded' || branchId === undefined) return <LaunchScreen />;
  if (access === 'deactivated') return <DeactivatedScreen signOut={signOut} />;
  if (!hasCopy || !workplace) return <FirstSyncScreen signOut={signOut} />;

  const branch = workplace.branches.find(({ id }) => id === branchId);
  if (!branch) {
    return <FirstBranchScreen workplace={workplace} onSelect={selectBranch} signOut={signOut} />;
  }
  return (
    <SessionProvider
      workplace={workplace}
      user={account.user}
      branch={branch}
      selectBranch={selectBranch}
      signOut={signOut}
    >
      <AppNavigator />
    </SessionProvider>
  );
}
