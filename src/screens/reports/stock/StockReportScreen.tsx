import type { ReactElement } from 'react';

import type { ReportRow } from '@/api/reports';
import { HeadlineFigure } from '@/components/reports/HeadlineFigure';
import { ReportShell } from '@/components/reports/ReportShell';
import { StatementCard } from '@/components/reports/StatementCard';
import { TrendChart } from '@/components/reports/TrendChart';
import { useWording } from '@/components/reports/useWording';
import { Card } from '@/components/ui';
import type { PanelProps, ReportDefinition, Wording } from '@/reports/definition';
import { getCategoryLabel } from '@/reports/rowLabels';
import { describeStock } from '@/reports/sentences';
import { STOCK_STATEMENT } from '@/reports/statements';

function StockHeadline({ report, query, onExplain }: PanelProps<'stock'>): ReactElement {
  const wording = useWording(report.period);
  const { t, format } = wording;
  return (
    <Card grow>
      <HeadlineFigure
        figure="closingValue"
        report={report}
        label={t('reports.stock.valueOn', { date: format.date(report.period.to, 'dayMonth') })}
        comparisonLabel={format.date(report.comparisonPeriod.to)}
        sentence={describeStock(report, wording)}
        onPress={onExplain}
      />
      <TrendChart kind="levels" name="stock" figure="closingValue" report={report} scope={query} />
    </Card>
  );
}

function StockStatement(props: PanelProps<'stock'>): ReactElement {
  return <StatementCard {...props} name="stock" lines={STOCK_STATEMENT} />;
}

function describeLastSale({ branchId, lastSoldDate }: ReportRow, wording: Wording): string {
  const { t, format, getBranchName } = wording;
  const lastSale = lastSoldDate
    ? t('reports.stock.lastSold', { date: format.date(lastSoldDate) })
    : t('reports.stock.neverSold');
  return `${getBranchName(branchId)} · ${lastSale}`;
}

const BY_VALUE = {
  columns: [
    'openingValue',
    'receivedValue',
    'soldValue',
    'writeOffValue',
    'closingValue',
    'retailValue',
  ],
  mainFigure: 'closingValue',
  comparedFigure: 'closingValue',
  isSearchable: true,
} as const;

/** These lists have a row for each item in each branch, which opens that item's movements there. */
const ALERT_LIST = {
  isSearchable: true,
  isSelection: true,
  getDetail: ({ branchId }: ReportRow, { getBranchName }: Wording) => getBranchName(branchId),
  getRecordQuery: ({ itemId, branchId }: ReportRow) => ({
    groupBy: 'item',
    key: itemId,
    branch: branchId,
    figure: 'closingValue',
  }),
};

const stockReport: ReportDefinition<'stock'> = {
  name: 'stock',
  Headline: StockHeadline,
  keyFigures: [
    { figure: 'retailValue', view: 'item' },
    { figure: 'deadValue', view: 'dead' },
    { figure: 'lowCount', view: 'low' },
    { figure: 'negativeCount', view: 'negative' },
  ],
  phoneKeyFigureCount: 4,
  views: [
    { name: 'statement', Panel: StockStatement },
    {
      name: 'item',
      breakdown: {
        ...BY_VALUE,
        groupBy: 'item',
        columns: ['closingQty', ...BY_VALUE.columns],
        captionFigures: ['closingQty'],
      },
    },
    {
      name: 'dead',
      breakdown: {
        ...ALERT_LIST,
        groupBy: 'dead',
        columns: ['closingQty', 'closingValue', 'retailValue'],
        mainFigure: 'closingValue',
        captionFigures: ['closingQty'],
        emptyMessage: 'dead',
        getDetail: describeLastSale,
        getTone: () => 'warning',
      },
    },
    {
      name: 'low',
      breakdown: {
        ...ALERT_LIST,
        groupBy: 'low',
        columns: ['closingQty', 'minQty', 'daysOfCover', 'closingValue'],
        mainFigure: 'daysOfCover',
        defaultDirection: 'asc',
        captionFigures: ['closingQty', 'minQty'],
        emptyMessage: 'low',
        getTone: () => 'warning',
      },
    },
    {
      name: 'negative',
      breakdown: {
        ...ALERT_LIST,
        groupBy: 'negative',
        columns: ['closingQty', 'closingValue'],
        mainFigure: 'closingQty',
        defaultDirection: 'asc',
        captionFigures: ['closingValue'],
        emptyMessage: 'negative',
      },
    },
    {
      name: 'category',
      breakdown: { ...BY_VALUE, groupBy: 'category', getLabel: getCategoryLabel },
    },
    { name: 'branch', breakdown: { ...BY_VALUE, groupBy: 'branch' } },
  ],
};

export function StockReportScreen(): ReactElement {
  return <ReportShell definition={stockReport} />;
}
