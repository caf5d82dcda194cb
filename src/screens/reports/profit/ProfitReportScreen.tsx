import type { ReactElement } from 'react';

import { HeadlineFigure } from '@/components/reports/HeadlineFigure';
import { ReportShell } from '@/components/reports/ReportShell';
import { StatementCard } from '@/components/reports/StatementCard';
import { TrendChart } from '@/components/reports/TrendChart';
import { useWording } from '@/components/reports/useWording';
import { Card } from '@/components/ui';
import type { PanelProps, ReportDefinition } from '@/reports/definition';
import { createTimeLabel, getDepartmentLabel, getDepartmentTone } from '@/reports/rowLabels';
import { describeProfit } from '@/reports/sentences';
import { PROFIT_STATEMENT } from '@/reports/statements';

import { TopEarners } from './TopEarners';

function ProfitHeadline({ report, query, onExplain }: PanelProps<'profit'>): ReactElement {
  const sentence = describeProfit(report, useWording(report.period));
  return (
    <Card grow>
      <HeadlineFigure figure="netProfit" report={report} sentence={sentence} onPress={onExplain} />
      <TrendChart
        kind="runningTotal"
        name="profit"
        figure="netProfit"
        report={report}
        scope={query}
      />
    </Card>
  );
}

function ProfitStatement(props: PanelProps<'profit'>): ReactElement {
  return <StatementCard {...props} name="profit" lines={PROFIT_STATEMENT} />;
}

const BY_NET_PROFIT = {
  columns: [
    'netSales',
    'grossProfit',
    'doctorFees',
    'stockLosses',
    'operatingExpenses',
    'netProfit',
    'netMarginPercent',
  ],
  mainFigure: 'netProfit',
  comparedFigure: 'netProfit',
  captionFigures: ['netMarginPercent'],
} as const;

const profitReport: ReportDefinition<'profit'> = {
  name: 'profit',
  Headline: ProfitHeadline,
  keyFigures: [
    { figure: 'grossProfit' },
    { figure: 'netMarginPercent' },
    { figure: 'netSales' },
    { figure: 'operatingExpenses' },
  ],
  phoneKeyFigureCount: 2,
  views: [
    { name: 'statement', Panel: ProfitStatement },
    { name: 'earners', Panel: TopEarners },
    {
      name: 'month',
      breakdown: {
        ...BY_NET_PROFIT,
        groupBy: 'month',
        timeField: 'key',
        getLabel: createTimeLabel('month'),
      },
    },
    { name: 'branch', breakdown: { ...BY_NET_PROFIT, groupBy: 'branch', isSearchable: true } },
    {
      name: 'department',
      breakdown: {
        groupBy: 'department',
        columns: ['netSales', 'costOfGoods', 'grossProfit', 'marginPercent'],
        mainFigure: 'grossProfit',
        comparedFigure: 'grossProfit',
        captionFigures: ['marginPercent'],
        getLabel: getDepartmentLabel,
        getTone: getDepartmentTone,
      },
    },
  ],
};

export function ProfitReportScreen(): ReactElement {
  return <ReportShell definition={profitReport} />;
}
