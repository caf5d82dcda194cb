/**
 * The cash that should be in the drawer of the row `shifts`. It is derived when read, so a sale
 * that syncs after the close is counted.
 */
export const EXPECTED_CASH_SQL = `(
  shifts.opening_cash
  + (SELECT coalesce(sum(net_amount), 0) FROM payments WHERE shift_id = shifts.id AND method = 'cash')
  + (SELECT coalesce(sum(amount), 0) FROM cash_entries WHERE shift_id = shifts.id)
)`;
