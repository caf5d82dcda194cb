import { executeStatement, selectRow, selectRows } from '../../database/queries';
import { addDaysToDate, fromWallClockTime } from '../../domain/dates';
import {
  findPeriodError,
  getComparisonPeriod,
  type Comparison,
  type Period,
} from '../../domain/reports/periods';
import type { ScopeQuery } from '../../schemas/reports/commonReportSchemas';
import type { ActorBranch, ActorContext, ReadContext } from '../context';
import { resolveBranches } from '../scope';
import { runReadTransaction } from '../transactions';

export type SqlParameters = Record<string, unknown>;

export interface ReportContext extends ReadContext {
  period: Period;
  comparisonPeriod: Period;
  branches: ActorBranch[];
  /** What every report query may refer to as `$name`. */
  parameters: SqlParameters;
}

// Compiling a report's query takes longer than it saves, and grouping by customer or item spills
// to disk with the default 4 MB.
const PLANNER_SETTINGS = `SELECT set_config('jit', 'off', true), set_config('work_mem', '64MB', true)`;

/** Returns the instant at which `period` ends in `branch`. */
export function getPeriodEnd(period: Period, branch: ActorBranch): Date {
  return fromWallClockTime(`${addDaysToDate(period.to, 1)}T00:00`, branch.timeZone);
}

/** Checks the period and branch of `query`, and runs `read` in one snapshot. */
export async function runReport<Result>(
  context: ActorContext,
  query: ScopeQuery & { comparison?: Comparison },
  read: (context: ReportContext) => Promise<Result>,
): Promise<Result> {
  const period = { from: query.from, to: query.to };
  const periodError = findPeriodError(period);
  if (periodError) throw periodError;
  const comparisonPeriod = getComparisonPeriod(period, query.comparison ?? 'previousPeriod');

  return runReadTransaction(context, async (readContext) => {
    const branches = await resolveBranches(readContext, query.branch);
    await executeStatement(readContext, PLANNER_SETTINGS, {});
    const parameters = {
      businessId: readContext.business.id,
      branchIds: branches.map((branch) => branch.id),
      branchEnds: branches.map((branch) => getPeriodEnd(period, branch)),
      ...period,
      comparisonFrom: comparisonPeriod.from,
      comparisonTo: comparisonPeriod.to,
    };
    return read({ ...readContext, period, comparisonPeriod, branches, parameters });
  });
}

export function selectReportRows<Row extends object>(
  context: ReportContext,
  sql: string,
  parameters: SqlParameters = {},
): Promise<Row[]> {
  return selectRows<Row>(context, sql, { ...context.parameters, ...parameters });
}

export function selectReportRow<Row extends object>(
  context: ReportContext,
  sql: string,
  parameters: SqlParameters = {},
): Promise<Row> {
  return selectRow<Row>(context, sql, { ...context.parameters, ...parameters });
}
