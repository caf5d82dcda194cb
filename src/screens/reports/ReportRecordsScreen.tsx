import { REPORT_NAMES } from '@domain/reports/definitions';
import type { ReactElement } from 'react';

import { useReportRecords } from '@/api/reports';
import type { Schemas } from '@/api/types';
import { useRecordLink } from '@/components/reports/useRecordLink';
import { useWording } from '@/components/reports/useWording';
import {
  Card,
  EmptyState,
  FittedText,
  ListRow,
  QueryView,
  Row,
  Screen,
  SkeletonCard,
  SkeletonList,
  Text,
  VirtualList,
} from '@/components/ui';
import { joinDetails } from '@/i18n/joinDetails';
import type { ScreenProps } from '@/navigation/types';
import { formatFigure, isFigureName } from '@/reports/figures';
import { formatPeriod } from '@/reports/periodLabels';
import { getRecordKindLabel } from '@/reports/recordLabels';
import { findEnumValue } from '@/reports/rowLabels';

const RECORD_ICONS = {
  sale: { icon: 'receipt-outline', tone: 'brand' },
  cashEntry: { icon: 'wallet-outline', tone: 'info' },
  shift: { icon: 'cash-outline', tone: 'warning' },
  charge: { icon: 'medkit-outline', tone: 'clinic' },
  movement: { icon: 'cube-outline', tone: 'hotel' },
} as const;

/** The records behind a figure or a row, and their sum. */
export function ReportRecordsScreen({ route }: ScreenProps<'ReportRecords'>): ReactElement {
  const { from, to, branch, groupBy, rowKey, title } = route.params;
  const report = findEnumValue(REPORT_NAMES, route.params.report) ?? 'sales';
  const figure = isFigureName(route.params.figure) ? route.params.figure : 'netSales';
  const { t, format, period, getBranchName } = useWording({ from, to });
  const getRecordLink = useRecordLink();
  const result = useReportRecords(report, { from, to, branch, groupBy, key: rowKey, figure });

  // A stock value is the sum of all movements so far, not of the period's.
  const formatDates = () =>
    figure === 'closingValue'
      ? t('reports.records.upTo', { date: format.date(to) })
      : formatPeriod(format, period);

  function renderSum({ recordCount, totalAmount }: Schemas['ReportRecords']): ReactElement {
    return (
      <Card gap="none" aria-label={t('common.total')}>
        <Row wrap justify="space-between">
          <Text variant="label" weight="regular" tone="muted">
            {t(`reports.figures.${figure}`)}
          </Text>
          <Text variant="label" tone="brand">
            {t('reports.records.count', {
              count: recordCount,
              countText: format.quantity(recordCount),
            })}
          </Text>
        </Row>
        <FittedText>{formatFigure(format, figure, totalAmount)}</FittedText>
        <Text variant="caption" tone="muted">
          {t(`reports.definitions.${figure}`)}
        </Text>
      </Card>
    );
  }

  function renderRecord(record: Schemas['ReportRecord']): ReactElement {
    const { label, detail, qty, amount } = record;
    const kindLabel = getRecordKindLabel(record, t);
    const description = joinDetails([label && kindLabel, detail]);
    const origin = `${format.date(record.businessDate)} · ${getBranchName(record.branchId)}`;
    return (
      <ListRow
        {...RECORD_ICONS[record.type]}
        title={label || kindLabel}
        subtitle={description ? `${origin}\n${description}` : origin}
        value={format.amount(amount)}
        valueTone={amount < 0 ? 'error' : 'default'}
        valueCaption={
          qty === null ? undefined : t('reports.rows.recordQty', { qty: format.quantity(qty) })
        }
        onPress={getRecordLink(record)}
      />
    );
  }

  const skeleton = (
    <>
      <SkeletonCard />
      <SkeletonList />
    </>
  );

  return (
    <Screen
      title={title ?? t(`reports.figures.${figure}`)}
      subtitle={result.data && `${formatDates()} · ${getBranchName(branch)}`}
      width="form"
      scroll={false}
    >
      <QueryView query={result} skeleton={skeleton}>
        {({ pages }) => (
          <VirtualList
            items={pages.flatMap((page) => page.records)}
            getKey={(record) => `${record.type}:${record.key}`}
            renderItem={renderRecord}
            header={pages[0] && renderSum(pages[0])}
            empty={<EmptyState icon="list-outline" title={t('reports.rows.none')} />}
            isLoadingMore={result.isFetchingNextPage}
            onEndReached={() => result.fetchNextPage({ cancelRefetch: false })}
            onRefresh={result.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
