import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuditEntries } from '@/api/settings';
import { AuditEntryRow } from '@/components/settings/AuditEntryRow';
import { ChipRow, EmptyState, NoMatchState, QueryView, Screen, VirtualList } from '@/components/ui';

const FILTERS = ['all', 'item', 'doctorFee', 'staff', 'business', 'branch', 'room'] as const;

export function ChangeLogScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useAuditEntries(filter === 'all' ? undefined : filter);
  const options = FILTERS.map((value) => ({ value, label: t(`settings.log.filters.${value}`) }));

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Screen
      title={t('settings.log.title')}
      width="form"
      scroll={false}
      toolbar={
        <ChipRow
          label={t('settings.log.filterLabel')}
          options={options}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <QueryView query={query}>
        {(entries) => (
          <VirtualList
            items={entries}
            getKey={(entry) => entry.id}
            renderItem={(entry) => <AuditEntryRow entry={entry} />}
            onRefresh={query.refetch}
            onEndReached={loadNextPage}
            isLoadingMore={query.isFetchingNextPage}
            empty={
              filter === 'all' ? (
                <EmptyState
                  icon="document-text-outline"
                  title={t('settings.log.emptyTitle')}
                  message={t('settings.log.emptyMessage')}
                />
              ) : (
                <NoMatchState onClear={() => setFilter('all')} />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
