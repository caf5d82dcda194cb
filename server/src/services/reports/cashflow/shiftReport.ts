import type {
  ShiftRow,
  ShiftsQuery,
  ShiftsResponse,
} from '../../../schemas/reports/cashReportSchemas';
import { selectBreakdownPage, type Breakdown } from '../breakdown';
import type { ReportContext } from '../reportContext';
import { filterBranches, IN_PERIOD } from '../sqlFragments';
import { DRAWER_LEDGER } from './cashLedgers';

type StoredShiftRow = Omit<ShiftRow, 'openedAt' | 'closedAt'> & { openedAt: Date; closedAt: Date };

export const SHIFT_BREAKDOWN: Breakdown<StoredShiftRow> = {
  sql: `
    SELECT shifts.id::text AS key, staff.name AS label, shifts.branch_id AS "branchId",
      closed_date AS "closedDate", opened_at AS "openedAt", closed_at AS "closedAt",
      opening_cash AS "openingCash", counted_cash - difference AS "expectedCash",
      counted_cash AS "countedCash", difference
    FROM shifts ${DRAWER_LEDGER.joins} JOIN staff ON staff.id = shifts.staff_id
    WHERE ${filterBranches('shifts')} AND closed_date ${IN_PERIOD}`,
  columns: [
    'branchId',
    'closedDate',
    'openedAt',
    'closedAt',
    'openingCash',
    'expectedCash',
    'countedCash',
    'difference',
  ],
  defaultSort: 'closedAt',
  tieBreakSql: '"closedAt" DESC',
};

export async function getShiftReport(
  context: ReportContext,
  query: ShiftsQuery,
): Promise<ShiftsResponse> {
  const { rowCount, rows } = await selectBreakdownPage(context, SHIFT_BREAKDOWN, query);
  return {
    rowCount,
    rows: rows.map((row) => ({
      ...row,
      openedAt: row.openedAt.toISOString(),
      closedAt: row.closedAt.toISOString(),
    })),
  };
}
