export const reportIndexes = `
-- Reports read these indexes alone, never the tables. The sale's id is in the key, so that
-- reconciliation merges the tables without sorting them.
CREATE INDEX sales_report_index ON sales (business_id, business_date, id)
  INCLUDE (branch_id, cashier_id, customer_id, discounts, returns, net_sales, tax, rounding,
    cost_of_goods, local_hour, kind, tax_rate, number);

CREATE INDEX sale_lines_report_index ON sale_lines (business_id, business_date, sale_id)
  INCLUDE (branch_id, item_id, discounts, returns, net_sales, tax, cost_of_goods, qty, department,
    category);

CREATE INDEX payments_report_index ON payments (business_id, business_date, sale_id, method)
  INCLUDE (branch_id, net_amount);

CREATE INDEX repayments_report_index ON payments (business_id, business_date)
  INCLUDE (branch_id, net_amount, method) WHERE net_amount < 0;

CREATE INDEX stock_movements_report_index ON stock_movements (business_id, business_date, sale_id)
  INCLUDE (branch_id, item_id, value, qty, reason);

CREATE INDEX stock_adjustments_report_index ON stock_movements (business_id, business_date)
  INCLUDE (branch_id, value, reason)
  WHERE reason IN ('count', 'write_off', 'revaluation', 'cost_correction');

CREATE INDEX fee_reversals_report_index ON fee_entries (business_id) WHERE kind = 'reversal';

CREATE INDEX unpaid_charges_report_index ON charges (business_id) INCLUDE (id, reversal)
  WHERE NOT paid;

-- Without these the planner expects far more groups than exist, and declines to sum in parallel.
CREATE STATISTICS stock_movement_groups (ndistinct) ON branch_id, item_id, reason FROM stock_movements;

-- An index-only scan skips a table's page only after a vacuum has seen it. By default that waits
-- for a table to grow by a fifth, which is months of sales.
ALTER TABLE sales SET (autovacuum_vacuum_insert_scale_factor = 0.01);
ALTER TABLE sale_lines SET (autovacuum_vacuum_insert_scale_factor = 0.01);
ALTER TABLE payments SET (autovacuum_vacuum_insert_scale_factor = 0.01);
ALTER TABLE stock_movements SET (autovacuum_vacuum_insert_scale_factor = 0.01);
`;
