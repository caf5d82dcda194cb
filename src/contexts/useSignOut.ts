import { UnauthorizedError } from '@domain/errors';
import { useCallback, useEffect } from 'react';

import type { Account } from '@/api/account';
import { subscribeToForeground } from '@/platform/appEvents';
import { resetUrl } from '@/platform/resetUrl';
import { storage } from '@/platform/storage';
import { tokenStore } from '@/platform/tokenStore';
import { useSyncState } from '@/sync/hooks';
import { useSyncEngine } from '@/sync/SyncContext';

import { useAccount } from './AccountContext';
import { getBranchKey } from './useStoredBranchId';

/**
 * Returns the function that signs out, and signs out by itself when the server ends the session.
 * Either way the local copy is removed and the queue is kept.
 */
export function useSignOut(account: Account): () => Promise<void> {
  const engine = useSyncEngine();
  const { endSession } = useAccount();
  const hasSessionEnded = useSyncState((state) => state.access === 'sessionEnded');

  const closeSession = useCallback(
    async (error?: unknown) => {
      engine.stop();
      await endSession(account, error);
      await engine.client.eraseCopy();
    },
    [engine, endSession, account],
  );

  useEffect(() => {
    if (hasSessionEnded) {
      void closeSession(new UnauthorizedError('invalid_token', 'the server ended the session'));
    }
  }, [hasSessionEnded, closeSession]);

  useEffect(() => {
    // Another browser tab may have signed out without a connection, unknown to the server.
    async function closeIfSignedOutElsewhere(): Promise<void> {
      if ((await tokenStore.get()) !== account.token) await closeSession();
    }
    return subscribeToForeground(() => void closeIfSignedOutElsewhere());
  }, [account, closeSession]);

  return useCallback(async () => {
    await storage.remove(getBranchKey(account.user.id));
    await closeSession();
    resetUrl();
  }, [account, closeSession]);
}
