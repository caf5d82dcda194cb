import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocalRejectionCard } from '@/components/sync/LocalRejectionCard';
import { SyncSummaryCard } from '@/components/sync/SyncSummaryCard';
import { WaitingMutationRow } from '@/components/sync/WaitingMutationRow';
import { Banner, Screen, SectionHeader, VirtualList } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecordsBy, useSyncActions, useSyncState } from '@/sync/hooks';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useSession();
  const { refresh } = useSyncActions();
  const waitingMutations = useSyncState((state) => state.waitingMutations);
  const photoCount = useSyncState((state) => state.waitingPhotoIds.length);
  const rejectedMutations = useSyncState((state) => state.rejectedMutations);
  const reviewCount = useRecordsBy('rejectedMutation', 'status', 'pending').length;

  const header = (
    <>
      <SyncSummaryCard />
      {can('manageBusiness') && reviewCount > 0 && (
        <Banner
          tone="warning"
          message={t('sync.status.reviewRejections', { count: reviewCount })}
          onPress={() => navigation.navigate('RejectedWrites')}
        />
      )}
      {photoCount > 0 && (
        <Banner
          icon="image-outline"
          message={t('customers.photo.waiting', { count: photoCount })}
        />
      )}
      {rejectedMutations.length > 0 && <SectionHeader title={t('sync.status.rejected')} />}
      {rejectedMutations.map((mutation) => (
        <LocalRejectionCard key={mutation.id} mutation={mutation} />
      ))}
      {waitingMutations.length > 0 && (
        <SectionHeader title={t('sync.status.waiting', { count: waitingMutations.length })} />
      )}
    </>
  );

  return (
    <Screen title={t('navigation.destinations.SyncStatus')} width="form" scroll={false}>
      <VirtualList
        items={waitingMutations}
        getKey={(mutation) => mutation.id}
        renderItem={(mutation) => <WaitingMutationRow mutation={mutation} />}
        header={header}
        onRefresh={refresh}
      />
    </Screen>
  );
}
