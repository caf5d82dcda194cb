import { selectRow } from '../../database/queries';
import { Customer } from '../../models/Customer';
import type { CustomerSummary } from '../../schemas/customerSchemas';
import type { ReadContext } from '../context';
import { getBranchIds, getOwnedRow } from '../scope';

/**
 * One row for each sale, reversal, clinic visit and attended booking in `$branchIds`.
 * `visit_date` is null for a reversal and for a voided sale.
 */
export const ACTIVITY_SQL = `
  SELECT customer_id, total AS amount,
         CASE WHEN kind = 'sale' AND status = 'completed' THEN business_date END AS visit_date
  FROM sales
  WHERE branch_id = ANY($branchIds::uuid[]) AND customer_id IS NOT NULL
  UNION ALL
  SELECT pets.customer_id, 0::bigint, visits.business_date
  FROM visits JOIN pets ON pets.id = visits.pet_id
  WHERE visits.branch_id = ANY($branchIds::uuid[])
  UNION ALL
  SELECT pets.customer_id, 0::bigint, left(bookings.start, 10)::date
  FROM bookings JOIN pets ON pets.id = bookings.pet_id
  WHERE bookings.branch_id = ANY($branchIds::uuid[])
    AND bookings.type <> 'clinic' AND bookings.status IN ('checked_in', 'in_service', 'done')`;

/** Aggregates rows of `ACTIVITY_SQL`. */
export const SUMMARY_COLUMNS = `
  COUNT(DISTINCT visit_date) AS "visitCount",
  COALESCE(SUM(amount), 0) AS "totalSpend",
  MAX(visit_date)::text AS "lastVisitDate"`;

export async function getCustomerSummary(
  context: ReadContext,
  customerId: string,
): Promise<CustomerSummary> {
  await getOwnedRow(context, Customer, customerId);
  return selectRow(
    context,
    `SELECT ${SUMMARY_COLUMNS} FROM (${ACTIVITY_SQL}) activity WHERE customer_id = $customerId`,
    { customerId, branchIds: getBranchIds(context.actor) },
  );
}
