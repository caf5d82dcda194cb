import type { ProfitBreakdown } from '../../../domain/reports/definitions';
import type { Period } from '../../../domain/reports/periods';
import { calculatePercent } from '../../../domain/reports/ratios';
import type { RecordsResponse } from '../../../schemas/reports/commonReportSchemas';
import type {
  ProfitQuery,
  ProfitRecordsQuery,
  ProfitResponse,
  ProfitRow,
  ProfitTotals,
} from '../../../schemas/reports/profitReportSchemas';
import { selectBreakdownPage, type Breakdown } from '../breakdown';
import {
  buildTrend,
  compareTimeRows,
  compareTotals,
  sumFigure,
  sumFigures,
  type DailySums,
} from '../dailySums';
import { listLedgerRecords } from '../drillDown';
import { buildDailySql, buildPeriodSql, type Ledger } from '../ledger';
import { selectReportRows, type ReportContext } from '../reportContext';
import { getSalesLedger } from '../sales/salesRecords';
import {
  addLabels,
  BRANCH_NAMES,
  IN_PERIOD,
  selectPercent,
  SINCE_COMPARISON,
} from '../sqlFragments';
import { PROFIT_LEDGERS, type ProfitFigure } from './profitLedgers';

const GROSS_FIGURES = ['netSales', 'costOfGoods', 'grossProfit'] as const;
const FIGURES = [
  ...GROSS_FIGURES,
  'doctorFees',
  'stockLosses',
  'stockAdjustments',
  'operatingExpenses',
  'otherIncome',
  'rounding',
  'drawerDifference',
  'netProfit',
] as const;
const PROFIT_COLUMNS = [...FIGURES, 'marginPercent', 'netMarginPercent'] as const;

const DEPARTMENT_LEDGERS: Ledger<ProfitFigure>[] = [
  { ...getSalesLedger('department'), keys: { department: 'sale_lines.department' } },
];

const MARGIN_SQL = `${selectPercent('"grossProfit"', '"netSales"')} AS "marginPercent"`;

type ProfitDay = DailySums<ProfitFigure>;

function buildProfitRowsSql(groupBy: ProfitBreakdown, datePredicate: string): string {
  const dailySql = buildDailySql(PROFIT_LEDGERS, { figures: FIGURES, groupBy, datePredicate });
  return `
    SELECT *, ${MARGIN_SQL}, ${selectPercent('"netProfit"', '"netSales"')} AS "netMarginPercent"
    FROM (${buildPeriodSql(dailySql, { figures: FIGURES, comparedFigure: 'netProfit' })}) AS sums`;
}

const DEPARTMENT_SUMS_SQL = buildPeriodSql(
  buildDailySql(DEPARTMENT_LEDGERS, {
    figures: GROSS_FIGURES,
    groupBy: 'department',
    datePredicate: SINCE_COMPARISON,
  }),
  { figures: GROSS_FIGURES, comparedFigure: 'grossProfit' },
);

export const PROFIT_BREAKDOWN_QUERIES: Record<ProfitBreakdown, Breakdown<ProfitRow>> = {
  month: {
    sql: addLabels(buildProfitRowsSql('month', IN_PERIOD)),
    columns: PROFIT_COLUMNS,
    defaultSort: 'key',
  },
  branch: {
    sql: addLabels(buildProfitRowsSql('branch', SINCE_COMPARISON), BRANCH_NAMES),
    columns: [...PROFIT_COLUMNS, 'comparisonValue'],
    defaultSort: 'netProfit',
  },
  department: {
    sql: addLabels(`SELECT *, ${MARGIN_SQL} FROM (${DEPARTMENT_SUMS_SQL}) AS sums`),
    columns: [...GROSS_FIGURES, 'marginPercent', 'comparisonValue'],
    defaultSort: 'grossProfit',
  },
};

export function selectProfitDays(context: ReportContext): Promise<ProfitDay[]> {
  const options = { figures: FIGURES, groupBy: 'day', datePredicate: SINCE_COMPARISON };
  return selectReportRows(context, buildDailySql(PROFIT_LEDGERS, options));
}

export function sumProfitTotals(days: readonly ProfitDay[], period: Period): ProfitTotals {
  const sums = sumFigures(days, FIGURES, period);
  return {
    ...sums,
    marginPercent: calculatePercent(sums.grossProfit, sums.netSales),
    netMarginPercent: calculatePercent(sums.netProfit, sums.netSales),
  };
}

export async function getProfitReport(
  context: ReportContext,
  query: ProfitQuery,
): Promise<ProfitResponse> {
  const { groupBy } = query;
  const breakdown = PROFIT_BREAKDOWN_QUERIES[groupBy];
  const { rowCount, rows } = await selectBreakdownPage(context, breakdown, query);
  const days = await selectProfitDays(context);
  const sumNetProfit = (period: Period): number => sumFigure(days, 'netProfit', period);
  return {
    ...compareTotals(context, (period) => sumProfitTotals(days, period)),
    trend: buildTrend(context, sumNetProfit),
    rowCount,
    rows:
      groupBy === 'month'
        ? compareTimeRows(context, { rows, interval: groupBy }, sumNetProfit)
        : rows,
  };
}

export function listProfitRecords(
  context: ReportContext,
  query: ProfitRecordsQuery,
): Promise<RecordsResponse> {
  const { groupBy, key, figure } = query;
  if (groupBy === 'department' && key !== undefined) {
    const departmentQuery = { ...query, figure: figure ?? 'grossProfit' };
    return listLedgerRecords(context, DEPARTMENT_LEDGERS, departmentQuery);
  }
  return listLedgerRecords(context, PROFIT_LEDGERS, { ...query, figure: figure ?? 'netProfit' });
}
