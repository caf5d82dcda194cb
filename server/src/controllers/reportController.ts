import { assertPermission } from '../domain/permissions';
import { getExportFileName, REPORT_PERMISSIONS } from '../domain/reports/definitions';
import { sendDownload } from '../http/download';
import type { ControllerRequest } from '../http/route';
import type {
  ComparedQuery,
  ExportParams,
  ScopeQuery,
} from '../schemas/reports/commonReportSchemas';
import { limitReports } from '../services/concurrency';
import { encodeZip } from '../services/export/zip';
import { listExportEntries } from '../services/reports/export/reportExport';
import { runReport, type ReportContext } from '../services/reports/reportContext';

/** Returns the controller that answers a query with `readReport`, in one snapshot. */
export function createReportController<Query extends ScopeQuery, Result>(
  readReport: (context: ReportContext, query: Query) => Promise<Result>,
): (request: ControllerRequest<{ query: Query }>) => Promise<Result> {
  return ({ context, query }) =>
    limitReports(context.actor.businessId, () =>
      runReport(context, query, (reportContext) => readReport(reportContext, query)),
    );
}

export function exportReport({
  context,
  params: { name },
  query,
  response,
}: ControllerRequest<{ params: ExportParams; query: ComparedQuery }>): Promise<void> {
  assertPermission(context.actor, REPORT_PERMISSIONS[name]);
  return runReport(context, query, (reportContext) => {
    const branch = reportContext.branches.find(({ id }) => id === query.branch);
    const fileName = getExportFileName(name, branch?.code ?? null, query);
    return sendDownload(response, fileName, encodeZip(listExportEntries(reportContext, name)));
  });
}
