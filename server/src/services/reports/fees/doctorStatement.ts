import { Staff } from '../../../models/Staff';
import type {
  StatementEntry,
  StatementQuery,
  StatementResponse,
} from '../../../schemas/reports/feeReportSchemas';
import { getOwnedRow } from '../../scope';
import { selectPage } from '../breakdown';
import type { ReportContext } from '../reportContext';
import { filterScope } from '../sqlFragments';
import { selectFeeDays, sumFeeTotals } from './feeReport';

/** The fee entries and payouts of the period, of every doctor. */
export const STATEMENT_ENTRIES_SQL = `
  SELECT fee_entries.id, fee_entries.doctor_id AS "doctorId", fee_entries.kind,
    fee_entries.business_date AS "businessDate", fee_entries.created_at AS "createdAt",
    fee_entries.branch_id AS "branchId", charges.id AS "chargeId",
    CASE WHEN charges.paid THEN 'paid' WHEN charges.reversal IS NULL THEN 'awaiting'
      ELSE 'reversed' END AS "chargeState",
    service_name AS "serviceName", coalesce(pets.name, '') AS "petName", charges.qty, charges.price,
    fee_type AS "feeType", fee_value AS "feeValue",
    CASE WHEN fee_entries.kind = 'reversal' THEN charges.reversal_reason ELSE '' END AS note, amount
  FROM fee_entries
  JOIN charges ON charges.id = fee_entries.charge_id
  LEFT JOIN pets ON pets.id = charges.pet_id
  WHERE ${filterScope('fee_entries')}
  UNION ALL
  SELECT id, doctor_id, 'payout', business_date, created_at, branch_id, NULL, NULL, '', '', NULL,
    NULL, NULL, NULL, note, amount
  FROM cash_entries WHERE ${filterScope('cash_entries')} AND cash_class = 'doctor_payout'`;

export const STATEMENT_ORDER_SQL = '"businessDate", "createdAt", kind, id';

export async function getDoctorStatement(
  context: ReportContext,
  { doctorId, offset, limit }: StatementQuery,
): Promise<StatementResponse> {
  const doctor = await getOwnedRow(context, Staff, doctorId);
  const days = await selectFeeDays(context, doctorId);
  const sql = `SELECT * FROM (${STATEMENT_ENTRIES_SQL}) AS entries WHERE "doctorId" = $doctorId`;
  const { rowCount, rows } = await selectPage<StatementEntry>(
    context,
    { sql, orderSql: STATEMENT_ORDER_SQL },
    { doctorId, offset, limit },
  );
  return {
    doctorName: doctor.name,
    totals: sumFeeTotals(days, context.period),
    entryCount: rowCount,
    entries: rows,
  };
}
