import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportRows, type RowPage } from '@/api/reports';
import { Heatmap } from '@/components/charts';
import { ResultView } from '@/components/reports/ResultView';
import { useOpenRecords } from '@/components/reports/useOpenRecords';
import { Card, SectionHeader, SkeletonCard } from '@/components/ui';
import { useFormat } from '@/i18n';
import type { PanelProps } from '@/reports/definition';
import { formatHourRange } from '@/reports/rowLabels';

/** Monday first, indexed like Date.getDay(). */
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
const USUAL_HOURS = [9, 17];

/** A row's key is its weekday and hour: `1-09`. */
function listHours({ rows }: RowPage): string[] {
  const hours = [...USUAL_HOURS, ...rows.map((row) => Number(row.key.slice(2)))];
  const firstHour = Math.min(...hours);
  return Array.from({ length: Math.max(...hours) - firstHour + 1 }, (_, index) =>
    String(firstHour + index).padStart(2, '0'),
  );
}

export function SalesHeatmap({ query }: PanelProps<'sales'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openRecords = useOpenRecords('sales', query);
  const result = useReportRows('sales', { ...query, groupBy: 'weekdayHour' });
  const weekdayNames = t('common.shortWeekdays', { returnObjects: true });

  function renderHeatmap(page: RowPage): ReactElement {
    const hours = listHours(page);
    const salesByKey = new Map(page.rows.map((row) => [row.key, row.netSales]));
    const cells = WEEKDAYS.flatMap((weekday) =>
      hours.map((hour) => ({
        key: `${weekday}-${hour}`,
        title: `${weekdayNames[weekday]} ${formatHourRange(Number(hour))}`,
        value: salesByKey.get(`${weekday}-${hour}`) ?? 0,
      })),
    );
    return (
      <Card>
        <SectionHeader title={t('reports.sales.heatmap')} />
        <Heatmap
          label={t('reports.sales.heatmap')}
          rowLabels={WEEKDAYS.map((weekday) => weekdayNames[weekday])}
          columnLabels={hours}
          cells={cells}
          formatValue={(value) => format.money(value)}
          onOpenCell={({ key, title }) =>
            openRecords({ groupBy: 'weekdayHour', key, title, figure: 'netSales' })
          }
        />
      </Card>
    );
  }

  return (
    <ResultView result={result} skeleton={<SkeletonCard bodyHeight={200} />}>
      {renderHeatmap}
    </ResultView>
  );
}
