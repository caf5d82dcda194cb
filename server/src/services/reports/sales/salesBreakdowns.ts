import { assertPermission, hasPermission } from '../../../domain/permissions';
import { ROUNDING_KEY, type SalesBreakdown } from '../../../domain/reports/definitions';
import type { SalesRow } from '../../../schemas/reports/salesReportSchemas';
import type { Actor } from '../../context';
import type { Breakdown } from '../breakdown';
import { isInterval } from '../ledger';
import { addLabels, filterScope, IN_COMPARISON, IN_PERIOD, selectPercent } from '../sqlFragments';
import { getSalesKeySql, SALES_DIMENSIONS, type SalesDimension } from './salesDimensions';

type SalesColumn = keyof SalesRow;

const AMOUNT_COLUMNS = [
  'grossSales',
  'discounts',
  'returns',
  'netSales',
  'tax',
  'rounding',
  'total',
] as const;
const COUNT_COLUMNS = ['transactionCount', 'averageSale', 'voidCount', 'refundCount'] as const;
const COST_COLUMNS = ['costOfGoods', 'grossProfit', 'marginPercent'] as const;

/** The sums that `sales` and `sale_lines` have in common. */
const SHARED_SUMS = `
  sum(discounts) AS discounts, sum(returns) AS returns, sum(net_sales) AS "netSales",
  sum(tax) AS tax, sum(cost_of_goods) AS "costOfGoods"`;

export const SALE_SUMS = `${SHARED_SUMS}, sum(rounding) AS rounding,
  count(*) FILTER (WHERE kind = 'sale') - count(*) FILTER (WHERE kind = 'void') AS "transactionCount",
  count(*) FILTER (WHERE kind = 'void') AS "voidCount",
  count(*) FILTER (WHERE kind = 'refund') AS "refundCount"`;

// The tables' CHECK constraints guarantee the first two, so they need no sum of their own.
const DERIVED_FIGURES = `
  "netSales" + discounts + returns AS "grossSales", "netSales" + tax + rounding AS total,
  "netSales" - "costOfGoods" AS "grossProfit",
  ${selectPercent('"netSales" - "costOfGoods"', '"netSales"')} AS "marginPercent"`;

export function buildSumsSql(
  dimension: SalesDimension,
  sumsSql: string,
  datePredicate: string = IN_PERIOD,
): string {
  const { table, groupSql, condition = 'true' } = dimension;
  return `
    SELECT ${getSalesKeySql(dimension)} AS key, ${sumsSql}
    FROM ${table} WHERE ${filterScope(table, datePredicate)} AND ${condition}
    GROUP BY ${groupSql}`;
}

function addComparison(rowsSql: string, dimension: SalesDimension, amountColumn: string): string {
  const comparisonSql = buildSumsSql(dimension, `sum(${amountColumn}) AS amount`, IN_COMPARISON);
  return `
    SELECT sums.*, coalesce(comparison.amount, 0) AS "comparisonValue"
    FROM (${rowsSql}) AS sums LEFT JOIN (${comparisonSql}) AS comparison USING (key)`;
}

function buildSaleRowsSql(dimension: SalesDimension): string {
  return `
    SELECT *, ${DERIVED_FIGURES},
      CASE WHEN "transactionCount" > 0 THEN round("netSales" / "transactionCount") END AS "averageSale"
    FROM (${buildSumsSql(dimension, SALE_SUMS)}) AS sums`;
}

const ROUNDING_ROW_SQL = `
  SELECT '${ROUNDING_KEY}', 0, 0, 0, 0, 0, 0, sum(rounding)
  FROM sales WHERE ${filterScope('sales')} AND rounding <> 0
  HAVING sum(rounding) <> 0`;

function buildLineRowsSql(groupBy: SalesBreakdown): string {
  const lineSums = `${SHARED_SUMS}, sum(qty) AS qty, 0 AS rounding`;
  const sumsSql = buildSumsSql(SALES_DIMENSIONS[groupBy], lineSums);
  const rowsSql =
    groupBy === 'belowCost'
      ? `${sumsSql} HAVING sum(net_sales) < sum(cost_of_goods)`
      : `${sumsSql} UNION ALL ${ROUNDING_ROW_SQL}`;
  return `SELECT *, ${DERIVED_FIGURES} FROM (${rowsSql}) AS sums`;
}

/** A sale counts once for each method that paid part of it, and its void takes that count back. */
const METHOD_ROWS_SQL = `
  SELECT method AS key, sum(amount) AS total,
    count(*) FILTER (WHERE amount > 0) - count(*) FILTER (WHERE amount < 0 AND sale_id IN (
      SELECT id FROM sales WHERE ${filterScope('sales')} AND kind = 'void'
    )) AS "transactionCount"
  FROM (
    SELECT sale_id, method, sum(net_amount) AS amount
    FROM payments WHERE ${filterScope('payments')}
    GROUP BY business_date, sale_id, method
  ) AS sale_methods
  GROUP BY method`;

export function getSalesBreakdown(actor: Actor, groupBy: SalesBreakdown): Breakdown<SalesRow> {
  if (groupBy === 'belowCost') assertPermission(actor, 'viewCosts');
  const dimension = SALES_DIMENSIONS[groupBy];
  const costColumns = hasPermission(actor, 'viewCosts') ? COST_COLUMNS : [];
  const compareRows = (rowsSql: string, amountColumn: string): string =>
    addLabels(addComparison(rowsSql, dimension, amountColumn), dimension.namesSql);

  if (dimension.table === 'payments') {
    return {
      sql: compareRows(METHOD_ROWS_SQL, 'net_amount'),
      columns: ['total', 'transactionCount', 'comparisonValue'],
      defaultSort: 'total',
    };
  }
  if (dimension.table === 'sale_lines') {
    return {
      sql: compareRows(buildLineRowsSql(groupBy), 'net_sales'),
      columns: ['qty', ...AMOUNT_COLUMNS, ...costColumns, 'comparisonValue'],
      defaultSort: groupBy === 'belowCost' ? 'grossProfit' : 'netSales',
      defaultDirection: groupBy === 'belowCost' ? 'asc' : 'desc',
    };
  }

  const columns: SalesColumn[] = [...AMOUNT_COLUMNS, ...costColumns, ...COUNT_COLUMNS];
  if (isInterval(groupBy)) {
    return { sql: addLabels(buildSaleRowsSql(dimension)), columns, defaultSort: 'key' };
  }
  return {
    sql: compareRows(buildSaleRowsSql(dimension), 'net_sales'),
    columns: [...columns, 'comparisonValue'],
    defaultSort: groupBy === 'hour' || groupBy === 'weekdayHour' ? 'key' : 'netSales',
  };
}
