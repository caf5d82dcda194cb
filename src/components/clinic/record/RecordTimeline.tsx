import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, ErrorBanner, SkeletonList, VirtualList } from '@/components/ui';
import type { ButtonProps } from '@/components/ui';

import { TimelineRow } from './TimelineRow';
import { useTimeline } from './useTimeline';

interface RecordTimelineProps {
  petId: string;
  /** The visit that is open beside the timeline. */
  hiddenVisitId?: string;
  header?: ReactNode;
  emptyAction?: ButtonProps;
}

export function RecordTimeline({
  petId,
  hiddenVisitId,
  header,
  emptyAction,
}: RecordTimelineProps): ReactElement {
  const { t } = useTranslation();
  const timeline = useTimeline(petId);
  const isComplete = !timeline.isLoading && !timeline.isOffline && !timeline.error;

  const emptyState = (
    <EmptyState
      icon="document-text-outline"
      tone="clinic"
      title={t('clinic.record.emptyTitle')}
      message={t('clinic.record.emptyMessage')}
      action={emptyAction}
    />
  );

  return (
    <VirtualList
      variant="spaced"
      items={timeline.entries.filter((entry) => entry.id !== hiddenVisitId)}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <TimelineRow entry={entry} />}
      header={
        <>
          {header}
          {timeline.isOffline && (
            <Banner
              tone="warning"
              icon="cloud-offline-outline"
              message={t('clinic.record.offline')}
            />
          )}
          <ErrorBanner error={timeline.error} onRetry={timeline.refetch} />
        </>
      }
      empty={isComplete ? emptyState : null}
      footer={
        timeline.isLoading ? (
          <SkeletonList rowCount={3} />
        ) : (
          <ErrorBanner error={timeline.olderError} onRetry={timeline.loadOlder} />
        )
      }
      isLoadingMore={timeline.isLoadingOlder}
      onEndReached={timeline.olderError ? undefined : timeline.loadOlder}
      onRefresh={timeline.refetch}
    />
  );
}
