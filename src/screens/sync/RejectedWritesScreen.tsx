import { compareStrings } from '@domain/compare';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnerRejectionCard } from '@/components/sync/OwnerRejectionCard';
import { Banner, EmptyState, Screen, Text, VirtualList } from '@/components/ui';
import { useIsOnline, useRecordsBy, useSyncActions } from '@/sync/hooks';

export function RejectedWritesScreen(): ReactElement {
  const { t } = useTranslation();
  const { refresh } = useSyncActions();
  const isOnline = useIsOnline();
  const pendingRejections = useRecordsBy('rejectedMutation', 'status', 'pending');
  // Oldest first: a later write may depend on an earlier one.
  const rejections = useMemo(
    () => [...pendingRejections].sort((a, b) => compareStrings(a.createdAt, b.createdAt)),
    [pendingRejections],
  );

  const header = (
    <>
      <Text tone="muted">{t('sync.review.explanation')}</Text>
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('common.needsConnection')} />
      )}
    </>
  );

  return (
    <Screen title={t('sync.review.title')} width="form" scroll={false}>
      <VirtualList
        variant="spaced"
        items={rejections}
        getKey={(rejection) => rejection.id}
        renderItem={(rejection) => <OwnerRejectionCard rejection={rejection} />}
        header={rejections.length > 0 ? header : null}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('sync.review.emptyTitle')}
            message={t('sync.review.emptyMessage')}
          />
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
