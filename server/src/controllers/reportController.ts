import type { ControllerRequest } from '../http/route';
import type { ScopeQuery } from '../schemas/reports/commonReportSchemas';
import { runReport, type ReportContext } from '../services/reports/reportContext';

/** Returns the controller that answers a query with `readReport`, in one snapshot. */
export function createReportController<Query extends ScopeQuery, Result>(
  readReport: (context: ReportContext, query: Query) => Promise<Result>,
): (request: ControllerRequest<{ query: Query }>) => Promise<Result> {
  return ({ context, query }) =>
    runReport(context, query, (reportContext) => readReport(reportContext, query));
}
