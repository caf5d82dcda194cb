import { segmentFilter } from '@domain/customers/segmentInputs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSegmentExportPath, useSegment, type SegmentFilter } from '@/api/customers';
import { DownloadSheet } from '@/components/download/DownloadSheet';
import { useDownload } from '@/components/download/useDownload';
import { SegmentCount } from '@/components/marketing/SegmentCount';
import { SegmentFilters } from '@/components/marketing/SegmentFilters';
import { TopContacts } from '@/components/marketing/TopContacts';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import { ErrorBanner, NoMatchState, Screen, SkeletonCard } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useToday';
import { useDebouncedValue } from '@/search/useDebouncedValue';

function isValidSpend(filter: SegmentFilter): boolean {
  return segmentFilter.shape.spendAbove.optional().safeParse(filter.spendAbove).success;
}

export function MarketingScreen(): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const today = useToday();
  const download = useDownload();
  const [filter, setFilter] = useState<SegmentFilter>({});
  const settledFilter = useDebouncedValue(filter);
  const {
    data: segment,
    error,
    refetch,
  } = useSegment(
    isValidSpend(settledFilter) ? settledFilter : { ...settledFilter, spendAbove: undefined },
  );
  const isFiltered = Object.values(filter).some((value) => value !== undefined);

  function downloadContacts(): Promise<void> {
    return download.start({
      path: getSegmentExportPath(filter),
      fileName: `pawtally-marketing-${today}.csv`,
      mimeType: 'text/csv',
    });
  }

  return (
    <Screen
      title={t('customers.marketing.title')}
      subtitle={can('viewAllBranches') ? undefined : t('customers.detail.ownBranches')}
      width="form"
      footer={
        <OnlineSubmitButton
          icon="download-outline"
          label={t('customers.marketing.download')}
          disabled={!segment?.contactCount || !isValidSpend(filter)}
          onPress={downloadContacts}
        />
      }
      onRefresh={refetch}
    >
      <ErrorBanner error={error} onRetry={refetch} />
      {segment && <SegmentCount segment={segment} />}
      {!segment && !error && <SkeletonCard bodyHeight={56} />}
      <SegmentFilters
        filter={filter}
        spendError={isValidSpend(filter) ? undefined : t('customers.marketing.invalidSpend')}
        onChange={(changes) => setFilter({ ...filter, ...changes })}
      />
      {segment && segment.contactCount > 0 && <TopContacts contacts={segment.topContacts} />}
      {segment?.contactCount === 0 && isFiltered && <NoMatchState onClear={() => setFilter({})} />}
      <DownloadSheet download={download} />
    </Screen>
  );
}
