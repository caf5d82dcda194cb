import type { ReportName } from '@domain/reports/definitions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportScope, Reports } from '@/api/reports';
import { BarChart, LineChart } from '@/components/charts';
import { useFormat } from '@/i18n';
import type { FigureName } from '@/reports/figures';
import { formatBucket, formatComparisonPeriod } from '@/reports/periodLabels';
import { useIsWideLayout, type Tone } from '@/theme';

import { useOpenRecords } from './useOpenRecords';

export const WIDE_CHART_HEIGHT = 236;

interface TrendChartProps {
  name: ReportName;
  report: Reports[ReportName];
  scope: ReportScope;
  figure: FigureName;
  /** A level is drawn as a line; a sum as bars that open their records. */
  isLevel?: boolean;
  tone?: Tone;
}

export function TrendChart({
  name,
  report,
  scope,
  figure,
  isLevel,
  tone,
}: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWideLayout();
  const openRecords = useOpenRecords(name, scope);
  const { interval, points } = report.trend;
  const axisStyle = points.length > 12 ? 'shortMonthYear' : 'shortMonth';

  const chartProps = {
    label: t(`reports.figures.${figure}`),
    points: points.map((point) => ({
      label: format.date(point.from, interval === 'month' ? axisStyle : 'dayMonth'),
      title: formatBucket(format, isLevel ? { from: point.to, to: point.to } : point, interval),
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

  return isLevel ? (
    <LineChart {...chartProps} />
  ) : (
    <BarChart {...chartProps} onOpenPoint={openPoint} />
  );
}
