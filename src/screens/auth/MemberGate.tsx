import type { ReactElement } from 'react';

import type { Account } from '@/api/account';
import { SyncProvider } from '@/contexts/SyncProvider';
import { useRunningEngine } from '@/contexts/useRunningEngine';

import { LaunchScreen } from './LaunchScreen';
import { SessionGate } from './SessionGate';

interface MemberGateProps {
  account: Account;
  membership: NonNullable<Account['membership']>;
}

export function MemberGate({ account, membership }: MemberGateProps): ReactElement {
  const engine = useRunningEngine({ token: account.token, userId: account.user.id, ...membership });
  if (!engine) return <LaunchScreen />;

  return (
    <SyncProvider engine={engine}>
      <SessionGate account={account} />
    </SyncProvider>
  );
}
