import { RETENTION_DAYS } from '../../../domain/limits';
import type { REVIEW_CHECKS } from '../../../domain/reports/definitions';
import { filterBranches, filterScope, IN_PERIOD, UP_TO_END } from '../sqlFragments';
import { NUMBER_GAPS_SQL } from './numberGaps';

// Each query selects the records that need a review, with the columns of `Failure`.

const NO_AMOUNTS = 'NULL::numeric AS expected, NULL::numeric AS actual';

const PERIOD_END_SQL = '$periodEnd::timestamptz';

/** The business date of an instant, measured from the end of the period. */
function selectLocalDate(instantSql: string): string {
  return `($to::date + 1 + (${instantSql} - ${PERIOD_END_SQL}))::date`;
}

/**
 * The devices that may hold writes of the period. One that fell silent long before the period is
 * taken to be retired.
 */
export const DEVICES_SQL = `
  SELECT devices.id, devices.name, staff.name AS staff_name, devices.last_synced_at
  FROM devices JOIN staff ON staff.id = devices.staff_id
  WHERE devices.business_id = $businessId AND staff.role <> 'inventory'
    AND (staff.role = 'owner' OR staff.branch_ids && $branchIds::uuid[])
    AND devices.created_at < ${PERIOD_END_SQL}
    AND coalesce(devices.last_synced_at, devices.created_at) >= $from::date - ${RETENTION_DAYS}`;

/** While the period is running, a device is behind after an hour without a sync. */
const UNSYNCED_DEVICES_SQL = `
  SELECT 'device' AS type, id, NULL::uuid AS "branchId",
    ${selectLocalDate('last_synced_at')} AS "businessDate", name AS label,
    CASE WHEN $maySeeStaff THEN staff_name ELSE '' END AS detail, ${NO_AMOUNTS}
  FROM (${DEVICES_SQL}) AS devices
  WHERE last_synced_at IS NULL
    OR last_synced_at < least(${PERIOD_END_SQL}, $now::timestamptz - interval '1 hour')`;

// A rejected payload may have any shape, and escapes that PostgreSQL's JSON operators refuse.
const READABLE_PAYLOAD_SQL = String.raw`
  regexp_replace(payload::text, '\\u(0000|d[89a-f]..)', '\\ufffd', 'gi')::json`;

const REJECTED_SALES_SQL = `
  SELECT 'rejectedMutation' AS type, rejections.id, branches.id AS "branchId",
    business_date AS "businessDate", coalesce(sale ->> 'number', '') AS label, '' AS detail,
    NULL::numeric AS expected,
    CASE WHEN json_typeof(sale -> 'total') = 'number' THEN (sale ->> 'total')::numeric END AS actual
  FROM (
    SELECT id, ${selectLocalDate('created_at')} AS business_date, ${READABLE_PAYLOAD_SQL} AS sale
    FROM rejected_mutations
    WHERE business_id = $businessId AND status = 'pending' AND type = 'sale.complete'
  ) AS rejections
  LEFT JOIN branches ON branches.business_id = $businessId AND branches.id::text = sale ->> 'branchId'
  WHERE business_date ${IN_PERIOD} AND (branches.id IS NULL OR branches.id = ANY($branchIds::uuid[]))`;

const FLAGGED_SALES_SQL = `
  SELECT 'sale' AS type, id, branch_id AS "branchId", business_date AS "businessDate",
    number AS label, array_to_string(flags, ',') AS detail, NULL::numeric AS expected, total AS actual
  FROM sales WHERE ${filterScope('sales')} AND flags <> '{}' AND reviewed_at IS NULL`;

const OPEN_SHIFTS_SQL = `
  SELECT 'shift' AS type, shifts.id, branch_id AS "branchId",
    ${selectLocalDate('opened_at')} AS "businessDate", staff.name AS label, '' AS detail, ${NO_AMOUNTS}
  FROM shifts JOIN staff ON staff.id = shifts.staff_id
  WHERE ${filterBranches('shifts')} AND closed_date IS NULL AND opened_at < ${PERIOD_END_SQL}`;

const UNBILLED_CHARGES_SQL = `
  SELECT 'charge' AS type, charges.id, branch_id AS "branchId", business_date AS "businessDate",
    charges.name AS label, coalesce(customers.name, '') AS detail, NULL::numeric AS expected,
    round(qty * price) AS actual
  FROM charges LEFT JOIN customers ON customers.id = charges.customer_id
  WHERE ${filterScope('charges', UP_TO_END)} AND billable AND NOT paid AND reversal IS NULL`;

export const REVIEW_CHECK_SQL: Record<(typeof REVIEW_CHECKS)[number], string> = {
  unsyncedDevices: UNSYNCED_DEVICES_SQL,
  rejectedSales: REJECTED_SALES_SQL,
  flaggedSales: FLAGGED_SALES_SQL,
  numberGaps: NUMBER_GAPS_SQL,
  openShifts: OPEN_SHIFTS_SQL,
  unbilledCharges: UNBILLED_CHARGES_SQL,
};
