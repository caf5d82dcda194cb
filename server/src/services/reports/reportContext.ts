import { max } from 'date-fns';

import { executeStatement, selectRow, selectRows } from '../../database/queries';
import { addDaysToDate, fromWallClockTime } from '../../domain/dates';
import {
  findPeriodError,
  getComparisonPeriod,
  type Comparison,
  type Period,
} from '../../domain/reports/periods';
import type { ScopeQuery } from '../../schemas/reports/commonReportSchemas';
import { isWriteLoadHigh } from '../concurrency';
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

// For the transaction only. With PostgreSQL's defaults, compiling a report's query takes longer
// than it saves, grouping by customer spills to disk, and a large business's rows are read by a
// scan of the whole table instead of its covering index, with three processes at most.
const PLANNER_SETTINGS = `
  SET LOCAL jit = off; SET LOCAL work_mem = '64MB'; SET LOCAL random_page_cost = 1.1;
  SET LOCAL max_parallel_workers_per_gather = 3`;
const SINGLE_PROCESS_SETTING = 'SET LOCAL max_parallel_workers_per_gather = 0';

/** Returns the instant at which `period` ends in `branch`. */
function getPeriodEnd(period: Period, branch: ActorBranch): Date {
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
    if (isWriteLoadHigh()) await executeStatement(readContext, SINGLE_PROCESS_SETTING, {});
    const branchEnds = branches.map((branch) => getPeriodEnd(period, branch));
    const parameters = {
      businessId: readContext.business.id,
      branchIds: branches.map((branch) => branch.id),
      branchEnds,
      periodEnd: branchEnds.length > 0 ? max(branchEnds) : null,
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
