import { SALE_FLAGS } from '@domain/enums';
import { CHECK_NAMES, type CheckName } from '@domain/reports/definitions';
import type { ReactElement } from 'react';

import { useCheckFailures } from '@/api/reports';
import type { Schemas } from '@/api/types';
import { useRecordLink } from '@/components/reports/useRecordLink';
import { useWording } from '@/components/reports/useWording';
import { Banner, EmptyState, ListRow, QueryView, Screen, VirtualList } from '@/components/ui';
import { joinDetails } from '@/i18n/joinDetails';
import type { ScreenProps } from '@/navigation/types';
import type { Wording } from '@/reports/definition';
import { formatPeriod } from '@/reports/periodLabels';
import { findEnumValue } from '@/reports/rowLabels';
import { useReportFilters } from '@/reports/useReportFilters';

type Failure = Schemas['ReconciliationFailure'];

function describeFailure(
  check: CheckName,
  failure: Failure,
  wording: Wording,
): { title: string; details: string[] } {
  const { t, format, getBranchName } = wording;
  const { label, detail, businessDate } = failure;
  const date = businessDate ? format.date(businessDate) : '';
  const context = [date, getBranchName(failure.branchId ?? undefined)];

  switch (check) {
    case 'unsyncedDevices': {
      const lastSync = date
        ? t('reports.reconciliation.lastSynced', { date })
        : t('reports.reconciliation.neverSynced');
      return { title: label, details: [detail, lastSync] };
    }
    case 'numberGaps':
      return { title: label === detail ? label : `${label} – ${detail}`, details: context };
    case 'flaggedSales': {
      const flags = SALE_FLAGS.filter((flag) => detail.split(',').includes(flag));
      return {
        title: label,
        details: [...context, ...flags.map((flag) => t(`transactions.flags.${flag}`))],
      };
    }
    default:
      return { title: label, details: [detail, ...context] };
  }
}

export function CheckFailuresScreen({ route }: ScreenProps<'CheckFailures'>): ReactElement {
  const check = findEnumValue(CHECK_NAMES, route.params.check) ?? CHECK_NAMES[0];
  const { from, to, branch } = useReportFilters();
  const wording = useWording({ from, to });
  const { t, format, period, getBranchName } = wording;
  const getRecordLink = useRecordLink();
  const result = useCheckFailures({ from, to, branch, check });

  function renderFailure(failure: Failure): ReactElement {
    const { title, details } = describeFailure(check, failure, wording);
    const { actual, expected } = failure;
    return (
      <ListRow
        title={title}
        subtitle={joinDetails(details)}
        value={actual === null ? undefined : format.amount(actual)}
        valueCaption={
          expected === null
            ? undefined
            : t('reports.reconciliation.expected', { amount: format.amount(expected) })
        }
        onPress={getRecordLink(failure)}
      />
    );
  }

  return (
    <Screen
      title={t(`reports.checkTitles.${check}`)}
      subtitle={`${formatPeriod(format, period)} · ${getBranchName(branch)}`}
      width="form"
      scroll={false}
    >
      <QueryView query={result}>
        {({ pages }) => (
          <VirtualList
            items={pages.flatMap((page) => page.failures)}
            getKey={(failure) => `${failure.id}:${failure.branchId}`}
            renderItem={renderFailure}
            header={
              pages[0]?.failureCount ? <Banner message={t(`reports.checkAdvice.${check}`)} /> : null
            }
            empty={
              <EmptyState
                icon="checkmark-circle-outline"
                tone="success"
                title={t(`reports.checkPasses.${check}`)}
              />
            }
            isLoadingMore={result.isFetchingNextPage}
            onEndReached={() => result.fetchNextPage({ cancelRefetch: false })}
            onRefresh={result.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
