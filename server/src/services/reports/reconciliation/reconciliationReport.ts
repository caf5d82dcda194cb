import { assertPermission, hasPermission, type Permission } from '../../../domain/permissions';
import {
  CHECK_NAMES,
  REPORT_PERMISSIONS,
  type CheckName,
  type ReportName,
} from '../../../domain/reports/definitions';
import type {
  CheckResult,
  Failure,
  FailuresQuery,
  FailuresResponse,
  ReconciliationQuery,
  ReconciliationResponse,
} from '../../../schemas/reports/reconciliationSchemas';
import type { Actor } from '../../context';
import { countRows, selectPage } from '../breakdown';
import { selectReportRows, type ReportContext, type SqlParameters } from '../reportContext';
import { filterScope } from '../sqlFragments';
import { LEDGER_CHECK_SQL } from './ledgerChecks';
import { DEVICES_SQL, REVIEW_CHECK_SQL } from './reviewChecks';

export const CHECK_SQL: Record<CheckName, string> = { ...LEDGER_CHECK_SQL, ...REVIEW_CHECK_SQL };
export const FAILURE_ORDER_SQL = '"businessDate" DESC NULLS LAST, label, id, "branchId"';

/** Null opens a check to whoever may read any report. */
const CHECK_PERMISSIONS: Record<CheckName, Permission | null> = {
  saleLines: 'viewSalesReports',
  salePayments: 'viewSalesReports',
  saleCosts: 'manageBusiness',
  stockLevels: 'manageStock',
  feeEntries: 'manageBusiness',
  unsyncedDevices: null,
  rejectedSales: 'manageBusiness',
  flaggedSales: 'viewSalesReports',
  numberGaps: 'viewSalesReports',
  openShifts: 'viewSalesReports',
  unbilledCharges: 'viewSalesReports',
};

const REPORT_CHECKS: Record<ReportName, readonly CheckName[]> = {
  sales: [
    'saleLines',
    'salePayments',
    'saleCosts',
    'unsyncedDevices',
    'rejectedSales',
    'flaggedSales',
    'numberGaps',
    'unbilledCharges',
  ],
  cashflow: ['salePayments', 'unsyncedDevices', 'rejectedSales', 'numberGaps', 'openShifts'],
  'doctor-fees': ['feeEntries', 'unsyncedDevices', 'unbilledCharges'],
  stock: ['saleCosts', 'stockLevels', 'unsyncedDevices'],
  profit: CHECK_NAMES,
};

export function getCheckParameters({ actor, now }: ReportContext): SqlParameters {
  return { now, maySeeStaff: hasPermission(actor, 'manageBusiness') };
}

/** One statement, so that PostgreSQL runs the checks side by side. */
async function runChecks(context: ReportContext, names: CheckName[]): Promise<CheckResult[]> {
  const countSqls = names.map(
    (name, index) =>
      `SELECT ${index} AS index, '${name}' AS name, count(*) AS "failureCount"
       FROM (${CHECK_SQL[name]}) AS failures`,
  );
  const counts = await selectReportRows<Omit<CheckResult, 'status'>>(
    context,
    `${countSqls.join(' UNION ALL ')} ORDER BY index`,
    getCheckParameters(context),
  );
  return counts.map(({ name, failureCount }) => {
    const failureStatus = name in LEDGER_CHECK_SQL ? 'failed' : 'warning';
    return { name, status: failureCount === 0 ? 'passed' : failureStatus, failureCount };
  });
}

function canViewCheck(actor: Actor, name: CheckName): boolean {
  const permission = CHECK_PERMISSIONS[name];
  return !permission || hasPermission(actor, permission);
}

function getWorstStatus(checks: readonly CheckResult[]): CheckResult['status'] {
  const statuses = checks.map((check) => check.status);
  if (statuses.includes('failed')) return 'failed';
  return statuses.includes('warning') ? 'warning' : 'passed';
}

export async function getReconciliation(
  context: ReportContext,
  { report }: Partial<ReconciliationQuery> = {},
): Promise<ReconciliationResponse> {
  const { actor } = context;
  assertPermission(actor, REPORT_PERMISSIONS[report ?? 'reconciliation']);

  const names = report ? REPORT_CHECKS[report] : CHECK_NAMES;
  const checks = await runChecks(
    context,
    names.filter((name) => canViewCheck(actor, name)),
  );
  const receiptCount = hasPermission(actor, 'viewSalesReports')
    ? await countRows(context, `SELECT FROM sales WHERE ${filterScope('sales')}`)
    : undefined;
  const deviceCount = await countRows(context, DEVICES_SQL);
  return { status: getWorstStatus(checks), receiptCount, deviceCount, checks };
}

export async function listFailures(
  context: ReportContext,
  { check, offset, limit }: FailuresQuery,
): Promise<FailuresResponse> {
  const permission = CHECK_PERMISSIONS[check];
  if (permission) assertPermission(context.actor, permission);

  const { rowCount, rows } = await selectPage<Failure>(
    context,
    { sql: CHECK_SQL[check], orderSql: FAILURE_ORDER_SQL },
    { ...getCheckParameters(context), offset, limit },
  );
  return { failureCount: rowCount, failures: rows };
}
