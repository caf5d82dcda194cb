import type { ReportName } from '@domain/reports/definitions';
import type { Period } from '@domain/reports/periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportScope, Reports } from '@/api/reports';
import { BarChart, LineChart } from '@/components/charts';
import { useFormat } from '@/i18n';
import type { FigureName } from '@/reports/figures';
import { formatBucket, formatComparisonPeriod } from '@/reports/periodLabels';
import { accumulatePoints } from '@/reports/runningTotals';
import { useIsWideLayout, type Tone } from '@/theme';

import { useOpenRecords } from './useOpenRecords';

export const WIDE_CHART_HEIGHT = 236;

interface TrendChartProps {
  name: ReportName;
  report: Reports[ReportName];
  scope: ReportScope;
  figure: FigureName;
  /** `sums` are bars that open their records; `levels` and `runningTotal` are lines. */
  kind?: 'sums' | 'levels' | 'runningTotal';
  tone?: Tone;
}

export function TrendChart({
  name,
  report,
  scope,
  figure,
  kind = 'sums',
  tone,
}: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWideLayout();
  const openRecords = useOpenRecords(name, scope);
  const { interval } = report.trend;
  const points =
    kind === 'runningTotal' ? accumulatePoints(report.trend.points) : report.trend.points;
  const axisStyle = points.length > 12 ? 'shortMonthYear' : 'shortMonth';

  function formatTitle(point: Period): string {
    if (kind === 'sums') return formatBucket(format, point, interval);
    const date = format.date(point.to);
    return kind === 'levels' ? date : t('reports.records.upTo', { date });
  }

  const chartProps = {
    label: t(`reports.figures.${figure}`),
    points: points.map((point) => ({
      label: format.date(point.from, interval === 'month' ? axisStyle : 'dayMonth'),
      title: formatTitle(point),
      value: point.value,
      comparisonValue: point.comparisonValue,
    })),
    formatValue: (value: number) => format.money(value),
    formatAxisValue: (value: number) => format.amount(Math.round(value), { compact: true }),
    comparisonLabel: formatComparisonPeriod(format, report),
    height: isWide ? WIDE_CHART_HEIGHT : undefined,
    tone,
  };

  function openPoint(index: number): void {
    const point = points[index];
    if (point) openRecords({ figure, from: point.from, to: point.to });
  }

  return kind !== 'sums' ? (
    <LineChart {...chartProps} includeZero={kind === 'runningTotal'} />
  ) : (
    <BarChart {...chartProps} onOpenPoint={openPoint} />
  );
}
