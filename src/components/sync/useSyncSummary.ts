import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui';
import { useSyncState, useSyncStatus } from '@/sync/hooks';
import type { Tone } from '@/theme';

export interface SyncSummary {
  kind: 'storageFull' | 'rejected' | 'offline' | 'failing' | 'sending' | 'synced';
  label: string;
  tone: Tone;
  icon: IconName;
}

/** The most urgent fact about the device's sync, in a few words. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { isOnline, isStorageFull, waitingCount, rejectedCount } = useSyncStatus();
  const hasPullError = useSyncState((state) => state.pullError !== null);

  if (isStorageFull) {
    const label = t('sync.badge.storageFull');
    return { kind: 'storageFull', label, tone: 'error', icon: 'alert-circle-outline' };
  }
  if (!isOnline) {
    const label =
      waitingCount > 0
        ? t('sync.badge.offlineWithWaiting', { count: waitingCount })
        : t('sync.badge.offline');
    return { kind: 'offline', label, tone: 'warning', icon: 'cloud-offline-outline' };
  }
  if (rejectedCount > 0) {
    const label = t('sync.badge.rejected', { count: rejectedCount });
    return { kind: 'rejected', label, tone: 'error', icon: 'alert-circle-outline' };
  }
  if (hasPullError) {
    const label = t('sync.badge.failing');
    return { kind: 'failing', label, tone: 'warning', icon: 'warning-outline' };
  }
  if (waitingCount > 0) {
    const label = t('sync.badge.sending', { count: waitingCount });
    return { kind: 'sending', label, tone: 'brand', icon: 'cloud-upload-outline' };
  }
  return {
    kind: 'synced',
    label: t('sync.badge.synced'),
    tone: 'success',
    icon: 'cloud-done-outline',
  };
}
