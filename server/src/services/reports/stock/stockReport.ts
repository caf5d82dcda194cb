import { sumAmounts } from '../../../domain/money';
import type { Period } from '../../../domain/reports/periods';
import type { RecordsResponse } from '../../../schemas/reports/commonReportSchemas';
import type {
  StockQuery,
  StockRecordsQuery,
  StockResponse,
  StockStatement,
  StockTotals,
} from '../../../schemas/reports/stockReportSchemas';
import { selectBreakdownPage } from '../breakdown';
import { buildTrend, compareTotals, sumFigures, type DailySums } from '../dailySums';
import { listLedgerRecords } from '../drillDown';
import type { Ledger } from '../ledger';
import { MOVEMENT_RECORD } from '../recordColumns';
import { selectReportRow, selectReportRows, type ReportContext } from '../reportContext';
import { filterBranches, filterScope, IN_PERIOD, UP_TO_END } from '../sqlFragments';
import { STOCK_BREAKDOWN_QUERIES } from './stockBreakdowns';
import { STOCK_AMOUNTS, STOCK_FIGURES, sumStockFigures, type StockFigure } from './stockChanges';
import { ALERTS_SQL } from './stockPositions';

export interface StockHistory {
  currentValue: number;
  /** From the start of the comparison period to the latest movement. */
  days: DailySums<StockFigure>[];
}

const POSITION_KEY_SQL = `stock_movements.branch_id || ':' || stock_movements.item_id`;

const MOVEMENT_LEDGER: Ledger<StockRecordsQuery['figure']> = {
  table: 'stock_movements',
  joins: 'LEFT JOIN items ON items.id = stock_movements.item_id',
  amounts: { ...STOCK_AMOUNTS, closingValue: 'stock_movements.value' },
  keys: {
    item: 'stock_movements.item_id',
    category: 'items.category',
    negative: POSITION_KEY_SQL,
    low: POSITION_KEY_SQL,
    dead: POSITION_KEY_SQL,
  },
  record: MOVEMENT_RECORD,
};

export async function selectStockHistory(context: ReportContext): Promise<StockHistory> {
  const { currentValue } = await selectReportRow<{ currentValue: number }>(
    context,
    `SELECT coalesce(sum(value), 0) AS "currentValue"
     FROM stock_levels WHERE ${filterBranches('stock_levels')}`,
  );
  const days = await selectReportRows<DailySums<StockFigure>>(
    context,
    `SELECT business_date AS date, ${sumStockFigures()}
     FROM (
       SELECT business_date, reason, sum(value) AS value
       FROM stock_movements WHERE ${filterScope('stock_movements', '>= $comparisonFrom::date')}
       GROUP BY business_date, reason
     ) AS stock_movements
     GROUP BY business_date`,
  );
  return { currentValue, days };
}

export function getClosingValue({ currentValue, days }: StockHistory, lastDate: string): number {
  const laterDays = days.filter((day) => day.date > lastDate);
  return currentValue - sumAmounts(laterDays.map((day) => day.valueChange));
}

export function sumStockStatement(history: StockHistory, period: Period): StockStatement {
  const changes = sumFigures(history.days, STOCK_FIGURES, period);
  const closingValue = getClosingValue(history, period.to);
  return { openingValue: closingValue - changes.valueChange, ...changes, closingValue };
}

export function selectStockAlerts(
  context: ReportContext,
): Promise<Omit<StockTotals, keyof StockStatement>> {
  return selectReportRow(
    context,
    `SELECT coalesce(sum(retail_value), 0) AS "retailValue",
       count(*) FILTER (WHERE is_negative) AS "negativeCount",
       count(*) FILTER (WHERE is_low) AS "lowCount", count(*) FILTER (WHERE is_dead) AS "deadCount",
       coalesce(sum(value) FILTER (WHERE is_dead), 0) AS "deadValue"
     FROM (${ALERTS_SQL}) AS alerts`,
  );
}

export async function getStockReport(
  context: ReportContext,
  query: StockQuery,
): Promise<StockResponse> {
  const page = await selectBreakdownPage(context, STOCK_BREAKDOWN_QUERIES[query.groupBy], query);
  const history = await selectStockHistory(context);
  const statements = compareTotals(context, (period) => sumStockStatement(history, period));
  return {
    ...statements,
    totals: { ...statements.totals, ...(await selectStockAlerts(context)) },
    trend: buildTrend(context, ({ to }) => getClosingValue(history, to)),
    ...page,
  };
}

export function listStockRecords(
  context: ReportContext,
  query: StockRecordsQuery,
): Promise<RecordsResponse> {
  const isBalance = query.figure === 'closingValue';
  return listLedgerRecords(context, [MOVEMENT_LEDGER], {
    ...query,
    datePredicate: isBalance ? UP_TO_END : IN_PERIOD,
    // A movement without value still changes the quantity.
    includesZero: isBalance || query.figure === 'valueChange',
  });
}
