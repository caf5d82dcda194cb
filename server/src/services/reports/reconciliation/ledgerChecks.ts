import type { LEDGER_CHECKS } from '../../../domain/reports/definitions';
import { filterBranches, filterScope } from '../sqlFragments';

// Each query selects the records on which two tables disagree, with the columns of `Failure`.
// A correlated subquery or window function in a count would keep the checks from running in parallel.

const SALE_DESCRIPTION = `'sale' AS type, id, branch_id AS "branchId",
  business_date AS "businessDate", number AS label, '' AS detail`;

/** Joins each sale of the period to the sums of its rows in `table`, as `parts`. */
function joinParts(table: string, sumsSql: string, condition = 'true'): string {
  return `
    FROM sales
    LEFT JOIN (
      SELECT business_date, sale_id AS id, ${sumsSql}
      FROM ${table} WHERE ${filterScope(table)} AND ${condition}
      GROUP BY business_date, sale_id
    ) AS parts USING (business_date, id)
    WHERE ${filterScope('sales')}`;
}

const LINE_SUMS = `sum(net_sales) AS net_sales, sum(tax) AS tax, sum(discounts) AS discounts,
  sum(returns) AS returns, sum(cost_of_goods) AS cost_of_goods`;

const SALE_LINES_SQL = `
  SELECT ${SALE_DESCRIPTION}, sales.net_sales + sales.tax + sales.rounding AS expected,
    coalesce(parts.net_sales + parts.tax, 0) + sales.rounding AS actual
  ${joinParts('sale_lines', LINE_SUMS)}
    AND (sales.net_sales, sales.tax, sales.discounts, sales.returns, sales.cost_of_goods)
      IS DISTINCT FROM (parts.net_sales, parts.tax, parts.discounts, parts.returns, parts.cost_of_goods)`;

const SALE_PAYMENTS_SQL = `
  SELECT ${SALE_DESCRIPTION}, net_sales + tax + rounding AS expected, coalesce(parts.amount, 0) AS actual
  ${joinParts('payments', 'sum(net_amount) AS amount')}
    AND net_sales + tax + rounding <> coalesce(parts.amount, 0)`;

// The header's cost stands for its lines' costs, with which the first check compares it.
const SALE_COSTS_SQL = `
  SELECT ${SALE_DESCRIPTION}, cost_of_goods AS expected, coalesce(parts.cost, 0) AS actual
  ${joinParts('stock_movements', '-sum(value) AS cost', `reason IN ('sale', 'return')`)}
    AND cost_of_goods <> coalesce(parts.cost, 0)`;

/** A level has no date, so it is compared with the whole history. */
const STOCK_LEVELS_SQL = `
  SELECT 'item' AS type, item_id AS id, branch_id AS "branchId", NULL::date AS "businessDate",
    items.name AS label, '' AS detail,
    coalesce(moved.value, 0) AS expected, coalesce(levels.value, 0) AS actual
  FROM (
    SELECT branch_id, item_id, qty, value FROM stock_levels WHERE ${filterBranches('stock_levels')}
  ) AS levels
  FULL JOIN (
    SELECT branch_id, item_id, sum(qty) AS qty, sum(value) AS value
    FROM stock_movements WHERE branch_id = ANY($branchIds::uuid[])
      AND item_id IN (SELECT id FROM items WHERE business_id = $businessId)
    GROUP BY item_id, branch_id
  ) AS moved USING (branch_id, item_id)
  JOIN items ON items.id = item_id
  WHERE coalesce(levels.qty, 0) <> coalesce(moved.qty, 0)
    OR coalesce(levels.value, 0) <> coalesce(moved.value, 0)`;

/** An entry must follow from its frozen rule, and be reversed if and only if its charge is. */
const FEE_ENTRIES_SQL = `
  SELECT 'charge' AS type, id, branch_id AS "branchId", business_date AS "businessDate",
    name AS label, '' AS detail, expected, actual
  FROM (
    SELECT charges.id, charges.branch_id, charges.business_date, charges.name,
      charges.doctor_id IS DISTINCT FROM fee_entries.doctor_id AS has_other_doctor,
      fee_entries.amount + coalesce(reversals.amount, 0) AS actual,
      CASE
        WHEN charges.reversal IS NOT NULL THEN 0
        WHEN fee_entries.fee_type = 'fixed' THEN round(fee_entries.fee_value * charges.qty)
        ELSE round(fee_entries.fee_value * charges.qty * charges.price * 0.01)
      END AS expected
    FROM fee_entries
    JOIN charges ON charges.id = fee_entries.charge_id
    LEFT JOIN fee_entries AS reversals ON reversals.charge_id = fee_entries.charge_id
      AND reversals.business_id = $businessId AND reversals.kind = 'reversal'
    WHERE ${filterScope('fee_entries')} AND fee_entries.kind = 'accrual'
  ) AS fees
  WHERE expected <> actual OR has_other_doctor`;

export const LEDGER_CHECK_SQL: Record<(typeof LEDGER_CHECKS)[number], string> = {
  saleLines: SALE_LINES_SQL,
  salePayments: SALE_PAYMENTS_SQL,
  saleCosts: SALE_COSTS_SQL,
  stockLevels: STOCK_LEVELS_SQL,
  feeEntries: FEE_ENTRIES_SQL,
};
