import { DEAD_STOCK_DAYS, SALES_RATE_DAYS } from '../../../domain/reports/definitions';
import { filterBranches, filterScope } from '../sqlFragments';

// Stock as of a date is the sum of its movements up to that date. It is read here as the current
// level minus the later movements, which is equal and does not slow down as history grows. The
// `stockLevels` reconciliation check verifies the equality.

/** The first price replaced after the period is the one that applied at its end. */
const PAST_PRICES_SQL = `
  SELECT DISTINCT ON (branch_id, item_id) branch_id, item_id, price
  FROM unnest($branchIds::uuid[], $branchEnds::timestamptz[]) AS ends (branch_id, ends_at)
  JOIN replaced_prices ON business_id = $businessId AND replaced_at >= ends_at
  ORDER BY branch_id, item_id, replaced_at`;

/** Each item in each branch at the end of the period. */
export const POSITIONS_SQL = `
  SELECT branch_id, item_id, items.name, items.sku, items.unit, items.archived, min_qty,
    stock_levels.qty - coalesce(later.qty, 0) AS qty,
    stock_levels.value - coalesce(later.value, 0) AS value,
    round((stock_levels.qty - coalesce(later.qty, 0)) * coalesce(past_prices.price, items.price))
      AS retail_value
  FROM stock_levels
  LEFT JOIN (
    SELECT branch_id, item_id, sum(qty) AS qty, sum(value) AS value
    FROM stock_movements WHERE ${filterScope('stock_movements', '> $to::date')}
    GROUP BY branch_id, item_id
  ) AS later USING (branch_id, item_id)
  LEFT JOIN (${PAST_PRICES_SQL}) AS past_prices USING (branch_id, item_id)
  JOIN items ON items.id = item_id AND items.business_id = $businessId
  WHERE ${filterBranches('stock_levels')}`;

const RECENT_DATES = `BETWEEN $to::date - ${DEAD_STOCK_DAYS - 1} AND $to::date`;

/** Positions with their alerts. Stock that arrived within the last 90 days is not dead yet. */
export const ALERTS_SQL = `
  SELECT positions.*, sold_qty, qty < 0 AS is_negative,
    min_qty > 0 AND qty BETWEEN 0 AND min_qty AND NOT archived AS is_low,
    qty > 0 AND qty > coalesce(qty_change, 0) AND has_sale IS NOT TRUE AS is_dead
  FROM (${POSITIONS_SQL}) AS positions
  LEFT JOIN (
    SELECT branch_id, item_id, sum(qty) AS qty_change, bool_or(reason = 'sale') AS has_sale,
      -sum(qty) FILTER (
        WHERE business_date > $to::date - ${SALES_RATE_DAYS} AND reason IN ('sale', 'return')
      ) AS sold_qty
    FROM stock_movements WHERE ${filterScope('stock_movements', RECENT_DATES)}
    GROUP BY branch_id, item_id
  ) AS recent USING (branch_id, item_id)`;
