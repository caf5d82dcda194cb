import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportRow } from '@/api/reports';
import { ReportShell } from '@/components/reports/ReportShell';
import { TrendChart } from '@/components/reports/TrendChart';
import { Card, SectionHeader } from '@/components/ui';
import type { PanelProps, ReportDefinition, Wording } from '@/reports/definition';
import {
  createTimeLabel,
  getAccountLabel,
  getCashClassLabel,
  getMethodLabel,
} from '@/reports/rowLabels';

import { CashFlowHeadline } from './CashFlowHeadline';
import { CashStatement } from './CashStatement';

function BalanceChart({ report, query }: PanelProps<'cashflow'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader title={t('reports.figures.closingBalance')} />
      <TrendChart
        kind="levels"
        name="cashflow"
        figure="closingBalance"
        report={report}
        scope={query}
      />
    </Card>
  );
}

function getClassLabel({ cashClass }: ReportRow, { t }: Wording): string {
  return cashClass ? getCashClassLabel(cashClass, t) : '';
}

/** Payments are categorised by their method, and some entries have only a class. */
function getCashCategoryLabel(row: ReportRow, wording: Wording): string {
  const isPayment = row.cashClass === 'sales' || row.cashClass === 'returns';
  return isPayment ? getMethodLabel(row, wording) : row.label || getClassLabel(row, wording);
}

const WITH_BALANCES = {
  columns: [
    'openingBalance',
    'cashInflow',
    'cashOutflow',
    'transfers',
    'drawerDifference',
    'netCashFlow',
    'closingBalance',
  ],
  mainFigure: 'netCashFlow',
  captionFigures: ['closingBalance'],
} as const;

const cashFlowReport: ReportDefinition<'cashflow'> = {
  name: 'cashflow',
  Headline: CashFlowHeadline,
  keyFigures: [
    { figure: 'cashInflow' },
    { figure: 'cashOutflow' },
    { figure: 'closingBalance', view: 'account' },
    { figure: 'drawerDifference' },
  ],
  phoneKeyFigureCount: 2,
  isEmpty: ({ rowCount, totals }) => rowCount === 0 && totals.closingBalance === 0,
  views: [
    { name: 'statement', Panel: CashStatement },
    {
      name: 'account',
      breakdown: { ...WITH_BALANCES, groupBy: 'account', getLabel: getAccountLabel },
    },
    {
      name: 'day',
      Panel: BalanceChart,
      breakdown: {
        ...WITH_BALANCES,
        groupBy: 'day',
        timeField: 'key',
        getLabel: createTimeLabel('day'),
      },
    },
    {
      name: 'shifts',
      breakdown: {
        groupBy: 'shifts',
        columns: ['openingCash', 'expectedCash', 'countedCash', 'difference'],
        mainFigure: 'difference',
        defaultDirection: 'asc',
        captionFigures: ['expectedCash', 'countedCash'],
        isSearchable: true,
        isSelection: true,
        getDetail: ({ closedAt, branchId }, { format, getBranchName }) =>
          `${closedAt ? format.dateTime(closedAt) : ''} · ${getBranchName(branchId)}`,
      },
    },
    {
      name: 'category',
      breakdown: {
        groupBy: 'category',
        columns: ['cashInflow', 'cashOutflow', 'netCashFlow'],
        mainFigure: 'netCashFlow',
        defaultDirection: 'asc',
        isSearchable: true,
        getLabel: getCashCategoryLabel,
        getDetail: (row, wording) => (row.label ? getClassLabel(row, wording) : ''),
      },
    },
    { name: 'branch', breakdown: { ...WITH_BALANCES, groupBy: 'branch', isSearchable: true } },
  ],
};

export function CashFlowReportScreen(): ReactElement {
  return <ReportShell definition={cashFlowReport} />;
}
