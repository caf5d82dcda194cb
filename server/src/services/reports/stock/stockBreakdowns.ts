import { SALES_RATE_DAYS, type StockBreakdown } from '../../../domain/reports/definitions';
import type { StockRow } from '../../../schemas/reports/stockReportSchemas';
import type { Breakdown } from '../breakdown';
import { filterScope } from '../sqlFragments';
import { STOCK_FIGURES, sumStockFigures } from './stockChanges';
import { ALERTS_SQL, POSITIONS_SQL } from './stockPositions';

const VALUE_COLUMNS = [
  'openingValue',
  ...STOCK_FIGURES,
  'closingValue',
  'closingQty',
  'retailValue',
] as const;
const SUMMED_COLUMNS = [...VALUE_COLUMNS, 'comparisonValue'] as const;
const ITEM_SEARCH_SQL = `label || ' ' || sku`;

/** Selects the statement of each item or branch, by `id`, that had stock or movements. */
function buildStatementsSql(idColumn: 'item_id' | 'branch_id'): string {
  const movedDates = 'BETWEEN least($from::date, $comparisonTo::date + 1) AND $to::date';
  const changes = STOCK_FIGURES.map((figure) => `coalesce("${figure}", 0) AS "${figure}"`);
  return `
    SELECT id, ${changes.join(', ')}, qty AS "closingQty", value AS "closingValue",
      retail_value AS "retailValue", qty - coalesce(qty_change, 0) AS "openingQty",
      value - coalesce("valueChange", 0) AS "openingValue",
      value - coalesce(change_since_comparison, 0) AS "comparisonValue"
    FROM (
      SELECT ${idColumn} AS id, sum(qty) AS qty, sum(value) AS value, sum(retail_value) AS retail_value
      FROM (${POSITIONS_SQL}) AS positions GROUP BY ${idColumn}
    ) AS closing
    LEFT JOIN (
      SELECT id, ${sumStockFigures('is_in_period')}, sum(qty) FILTER (WHERE is_in_period) AS qty_change,
        sum(value) FILTER (WHERE is_after_comparison) AS change_since_comparison
      FROM (
        SELECT ${idColumn} AS id, reason, business_date >= $from::date AS is_in_period,
          business_date > $comparisonTo::date AS is_after_comparison,
          sum(qty) AS qty, sum(value) AS value
        FROM stock_movements WHERE ${filterScope('stock_movements', movedDates)}
        GROUP BY 1, 2, 3, 4
      ) AS stock_movements
      GROUP BY id
    ) AS changes USING (id)
    WHERE qty <> 0 OR value <> 0 OR qty_change IS NOT NULL`;
}

const ITEM_ROWS_SQL = `
  SELECT statements.*, id::text AS key, name AS label, sku, unit, category
  FROM (${buildStatementsSql('item_id')}) AS statements JOIN items USING (id)
  WHERE items.business_id = $businessId`;

const LAST_SOLD_SQL = `(
  SELECT business_date FROM stock_movements
  WHERE item_id = alerts.item_id AND branch_id = alerts.branch_id
    AND reason = 'sale' AND business_date <= $to::date
  ORDER BY occurred_at DESC LIMIT 1)`;

function defineAlertList(
  condition: string,
  order: Pick<Breakdown<StockRow>, 'defaultSort' | 'defaultDirection'>,
): Breakdown<StockRow> {
  return {
    sql: `
      SELECT branch_id || ':' || item_id AS key, name AS label, sku, unit, item_id AS "itemId",
        branch_id AS "branchId", qty AS "closingQty", value AS "closingValue",
        retail_value AS "retailValue", min_qty AS "minQty", NULL::bigint AS "comparisonValue",
        CASE WHEN sold_qty > 0 THEN floor(greatest(qty, 0) * ${SALES_RATE_DAYS} / sold_qty) END
          AS "daysOfCover",
        ${LAST_SOLD_SQL} AS "lastSoldDate"
      FROM (${ALERTS_SQL}) AS alerts WHERE ${condition}`,
    columns: [
      'sku',
      'unit',
      'itemId',
      'branchId',
      'closingQty',
      'closingValue',
      'retailValue',
      'minQty',
      'daysOfCover',
      'lastSoldDate',
      'comparisonValue',
    ],
    searchSql: ITEM_SEARCH_SQL,
    ...order,
  };
}

export const STOCK_BREAKDOWN_QUERIES: Record<StockBreakdown, Breakdown<StockRow>> = {
  item: {
    sql: ITEM_ROWS_SQL,
    columns: ['sku', 'unit', 'openingQty', ...SUMMED_COLUMNS],
    defaultSort: 'closingValue',
    searchSql: ITEM_SEARCH_SQL,
  },
  category: {
    sql: `
      SELECT category AS key, category AS label,
        ${SUMMED_COLUMNS.map((column) => `sum("${column}") AS "${column}"`).join(', ')}
      FROM (${ITEM_ROWS_SQL}) AS item_rows GROUP BY category`,
    columns: SUMMED_COLUMNS,
    defaultSort: 'closingValue',
  },
  branch: {
    sql: `
      SELECT statements.*, id::text AS key, name AS label
      FROM (${buildStatementsSql('branch_id')}) AS statements JOIN branches USING (id)`,
    columns: SUMMED_COLUMNS,
    defaultSort: 'closingValue',
  },
  negative: defineAlertList('is_negative', { defaultSort: 'closingQty', defaultDirection: 'asc' }),
  low: defineAlertList('is_low', { defaultSort: 'daysOfCover', defaultDirection: 'asc' }),
  dead: defineAlertList('is_dead', { defaultSort: 'closingValue' }),
};
