import { CASH_FLOW_CLASSES, type CashBreakdown } from '../../../domain/reports/definitions';
import type { Period } from '../../../domain/reports/periods';
import type {
  CashQuery,
  CashRecordsQuery,
  CashResponse,
  CashRow,
  CashTotals,
} from '../../../schemas/reports/cashReportSchemas';
import type { RecordsResponse } from '../../../schemas/reports/commonReportSchemas';
import type { Actor } from '../../context';
import { selectBreakdownPage, type Breakdown } from '../breakdown';
import {
  buildTrend,
  compareTimeRows,
  compareTotals,
  sumBalance,
  sumFigure,
  sumFigures,
  type DailySums,
} from '../dailySums';
import { listLedgerRecords } from '../drillDown';
import { buildDailySql, buildPeriodSql } from '../ledger';
import { selectReportRows, type ReportContext } from '../reportContext';
import { addLabels, BRANCH_NAMES, IN_PERIOD, SINCE_COMPARISON, UP_TO_END } from '../sqlFragments';
import { listCashLedgers, type CashFigure } from './cashLedgers';

const FIGURES = [
  'cashInflow',
  'cashOutflow',
  'transfers',
  'drawerDifference',
  'netCashFlow',
] as const;
const BALANCE_COLUMNS = ['openingBalance', ...FIGURES, 'closingBalance'] as const;
const PERIOD_SUMS = { figures: FIGURES, comparedFigure: 'netCashFlow' } as const;

/** `key` is the class. */
type CashDay = DailySums<CashFigure> & { key: string };

function buildCashDailySql(actor: Actor, groupBy: CashBreakdown, datePredicate: string): string {
  return buildDailySql(listCashLedgers(actor), { figures: FIGURES, groupBy, datePredicate });
}

function buildDayRowsSql(actor: Actor): string {
  const sums = FIGURES.map((figure) => `sum("${figure}") AS "${figure}"`);
  return `
    SELECT *, "closingBalance" - "netCashFlow" AS "openingBalance"
    FROM (
      SELECT date, date::text AS key, ${sums.join(', ')},
        sum(sum("netCashFlow")) OVER (ORDER BY date) AS "closingBalance"
      FROM (${buildCashDailySql(actor, 'day', UP_TO_END)}) AS daily GROUP BY date
    ) AS days
    WHERE date ${IN_PERIOD}`;
}

export function getCashBreakdown(actor: Actor, groupBy: CashBreakdown): Breakdown<CashRow> {
  if (groupBy === 'day') {
    return { sql: addLabels(buildDayRowsSql(actor)), columns: BALANCE_COLUMNS, defaultSort: 'key' };
  }
  if (groupBy === 'account' || groupBy === 'branch') {
    const rowsSql = buildPeriodSql(buildCashDailySql(actor, groupBy, UP_TO_END), {
      ...PERIOD_SUMS,
      balance: { change: 'netCashFlow', opening: 'openingBalance', closing: 'closingBalance' },
    });
    return {
      sql: addLabels(rowsSql, groupBy === 'branch' ? BRANCH_NAMES : undefined),
      columns: [...BALANCE_COLUMNS, 'comparisonValue'],
      defaultSort: 'closingBalance',
    };
  }

  // A category's key is `class:name`.
  const rowsSql = buildPeriodSql(buildCashDailySql(actor, groupBy, SINCE_COMPARISON), PERIOD_SUMS);
  return {
    sql: `
      SELECT *, split_part(key, ':', 1) AS "cashClass", substr(key, strpos(key, ':') + 1) AS label
      FROM (${rowsSql}) AS sums`,
    columns: ['cashClass', ...FIGURES, 'comparisonValue'],
    defaultSort: 'netCashFlow',
  };
}

export function selectCashDays(context: ReportContext): Promise<CashDay[]> {
  return selectReportRows(context, buildCashDailySql(context.actor, 'class', UP_TO_END));
}

export function sumCashTotals(days: readonly CashDay[], period: Period): CashTotals {
  const flows = sumFigures(days, FIGURES, period);
  const closingBalance = sumBalance(days, 'netCashFlow', period.to);
  return { openingBalance: closingBalance - flows.netCashFlow, ...flows, closingBalance };
}

function buildStatement(days: readonly CashDay[], period: Period): CashResponse['statement'] {
  const lines = CASH_FLOW_CLASSES.map((cashClass) => {
    const classDays = days.filter((day) => day.key === cashClass);
    return { cashClass, amount: sumFigure(classDays, 'netCashFlow', period) };
  });
  return lines.filter((line) => line.amount !== 0);
}

export async function getCashReport(
  context: ReportContext,
  query: CashQuery,
): Promise<CashResponse> {
  const { groupBy } = query;
  const breakdown = getCashBreakdown(context.actor, groupBy);
  const { rowCount, rows } = await selectBreakdownPage(context, breakdown, query);
  const days = await selectCashDays(context);
  const sumNetCashFlow = (period: Period): number => sumFigure(days, 'netCashFlow', period);
  return {
    ...compareTotals(context, (period) => sumCashTotals(days, period)),
    trend: buildTrend(context, ({ to }) => sumBalance(days, 'netCashFlow', to)),
    statement: buildStatement(days, context.period),
    rowCount,
    rows:
      groupBy === 'day'
        ? compareTimeRows(context, { rows, interval: groupBy }, sumNetCashFlow)
        : rows,
  };
}

export function listCashRecords(
  context: ReportContext,
  query: CashRecordsQuery,
): Promise<RecordsResponse> {
  return listLedgerRecords(context, listCashLedgers(context.actor), query);
}
