import { prorateAmount } from '../../../domain/money';
import { hasPermission } from '../../../domain/permissions';
import type { Period } from '../../../domain/reports/periods';
import { calculatePercent } from '../../../domain/reports/ratios';
import type {
  SalesQuery,
  SalesResponse,
  SalesTotals,
} from '../../../schemas/reports/salesReportSchemas';
import { selectBreakdownPage } from '../breakdown';
import {
  buildTrend,
  compareTimeRows,
  compareTotals,
  sumFigure,
  sumFigures,
  type DailySums,
} from '../dailySums';
import { isInterval } from '../ledger';
import { selectReportRows, type ReportContext } from '../reportContext';
import { filterScope, IN_COMPARISON, IN_PERIOD } from '../sqlFragments';
import { getSalesBreakdown, SALE_SUMS } from './salesBreakdowns';

const SUMMED_FIGURES = [
  'discounts',
  'returns',
  'netSales',
  'tax',
  'rounding',
  'costOfGoods',
  'transactionCount',
  'voidCount',
  'refundCount',
] as const;

type SalesDay = DailySums<(typeof SUMMED_FIGURES)[number]>;

function buildDaysSql(datePredicate: string): string {
  return `
    SELECT business_date AS date, ${SALE_SUMS}
    FROM sales WHERE ${filterScope('sales', datePredicate)} GROUP BY business_date`;
}

export function selectSalesDays(context: ReportContext): Promise<SalesDay[]> {
  // A period of over a year overlaps the same period last year.
  const earlierDates = `${IN_COMPARISON} AND business_date < $from::date`;
  return selectReportRows(
    context,
    `${buildDaysSql(IN_PERIOD)} UNION ALL ${buildDaysSql(earlierDates)}`,
  );
}

export function sumSalesTotals(
  { actor }: ReportContext,
  days: readonly SalesDay[],
  period: Period,
): SalesTotals {
  const { costOfGoods, ...sums } = sumFigures(days, SUMMED_FIGURES, period);
  const { netSales, transactionCount } = sums;
  const totals = {
    ...sums,
    grossSales: netSales + sums.discounts + sums.returns,
    total: netSales + sums.tax + sums.rounding,
    averageSale: transactionCount > 0 ? prorateAmount(netSales, 1, transactionCount) : null,
  };
  if (!hasPermission(actor, 'viewCosts')) return totals;

  const grossProfit = netSales - costOfGoods;
  const marginPercent = calculatePercent(grossProfit, netSales);
  return { ...totals, costOfGoods, grossProfit, marginPercent };
}

export async function getSalesReport(
  context: ReportContext,
  query: SalesQuery,
): Promise<SalesResponse> {
  const { groupBy } = query;
  const breakdown = getSalesBreakdown(context.actor, groupBy);
  const { rowCount, rows } = await selectBreakdownPage(context, breakdown, query);
  const days = await selectSalesDays(context);
  const sumNetSales = (period: Period): number => sumFigure(days, 'netSales', period);
  return {
    ...compareTotals(context, (period) => sumSalesTotals(context, days, period)),
    trend: buildTrend(context, sumNetSales),
    rowCount,
    rows: isInterval(groupBy)
      ? compareTimeRows(context, { rows, interval: groupBy }, sumNetSales)
      : rows,
  };
}
