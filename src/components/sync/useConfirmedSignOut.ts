import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useSyncEngine } from '@/sync/SyncContext';

/** Returns a function that calls `signOut`, after a confirmation if there are unsent writes. */
export function useSignOutWarning(signOut: () => Promise<void>): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { queue, store } = useSyncEngine().client;

  return async () => {
    const mutationCount = queue.list().filter(({ state }) => state.status === 'waiting').length;
    const count = mutationCount + store.getState().waitingPhotoIds.length;
    const needsConfirmation = count > 0 || !store.getState().isOnline;
    const isConfirmed =
      !needsConfirmation ||
      (await confirm({
        title: count > 0 ? t('sync.signOut.title', { count }) : t('sync.signOut.offlineTitle'),
        message:
          count > 0 ? t('sync.signOut.message', { count }) : t('sync.signOut.offlineMessage'),
        confirmLabel: t('sync.signOut.confirm'),
        destructive: true,
      }));
    if (isConfirmed) await signOut();
  };
}

export function useConfirmedSignOut(): () => Promise<void> {
  return useSignOutWarning(useSession().signOut);
}
