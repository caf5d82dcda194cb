import type { ReactElement } from 'react';

import { ReportShell } from '@/components/reports/ReportShell';
import { StatementCard } from '@/components/reports/StatementCard';
import type { PanelProps, ReportDefinition } from '@/reports/definition';
import { GROSS_PROFIT_STATEMENT, SALES_STATEMENT } from '@/reports/statements';

import { SALES_BREAKDOWNS } from './salesBreakdowns';
import { SalesHeadline } from './SalesHeadline';
import { SalesHeatmap } from './SalesHeatmap';
import { SalesMovers } from './SalesMovers';

function SalesStatement(props: PanelProps<'sales'>): ReactElement {
  const hasCosts = props.report.totals.grossProfit !== undefined;
  return (
    <>
      <StatementCard {...props} name="sales" lines={SALES_STATEMENT} />
      {hasCosts && <StatementCard {...props} name="sales" lines={GROSS_PROFIT_STATEMENT} />}
    </>
  );
}

const salesReport: ReportDefinition<'sales'> = {
  name: 'sales',
  Headline: SalesHeadline,
  keyFigures: [
    { figure: 'grossProfit' },
    { figure: 'averageSale' },
    { figure: 'transactionCount', view: 'day' },
    { figure: 'marginPercent' },
    { figure: 'total' },
    { figure: 'discounts' },
  ],
  phoneKeyFigureCount: 4,
  views: [
    { name: 'department', breakdown: SALES_BREAKDOWNS.department },
    { name: 'item', breakdown: SALES_BREAKDOWNS.item },
    { name: 'method', breakdown: SALES_BREAKDOWNS.method },
    { name: 'branch', breakdown: SALES_BREAKDOWNS.branch },
    { name: 'hour', Panel: SalesHeatmap, breakdown: SALES_BREAKDOWNS.hour },
    { name: 'movers', Panel: SalesMovers },
    { name: 'statement', Panel: SalesStatement },
    { name: 'category', breakdown: SALES_BREAKDOWNS.category },
    { name: 'cashier', breakdown: SALES_BREAKDOWNS.cashier },
    { name: 'customer', breakdown: SALES_BREAKDOWNS.customer },
    { name: 'day', breakdown: SALES_BREAKDOWNS.day },
    { name: 'week', breakdown: SALES_BREAKDOWNS.week },
    { name: 'month', breakdown: SALES_BREAKDOWNS.month },
    { name: 'discounts', breakdown: SALES_BREAKDOWNS.discounts },
    { name: 'returns', breakdown: SALES_BREAKDOWNS.returns },
    { name: 'belowCost', permission: 'viewCosts', breakdown: SALES_BREAKDOWNS.belowCost },
    { name: 'taxRate', breakdown: SALES_BREAKDOWNS.taxRate },
  ],
};

export function SalesReportScreen(): ReactElement {
  return <ReportShell definition={salesReport} />;
}
