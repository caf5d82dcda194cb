import {
  REPORT_NAMES,
  type ExportName,
  type ReportName,
} from '../../../domain/reports/definitions';
import type { CheckResult } from '../../../schemas/reports/reconciliationSchemas';
import { encodeCsv, type CsvColumn } from '../../export/csv';
import type { ZipEntry } from '../../export/zip';
import {
  CHECK_SQL,
  FAILURE_ORDER_SQL,
  getCheckParameters,
  getReconciliation,
} from '../reconciliation/reconciliationReport';
import type { ReportContext } from '../reportContext';
import { encodeQueryFile, encodeSummary, listFigures, type QueryFile } from './csvFiles';
import { buildReadme, type ReadmeSection } from './readme';
import { REPORT_CONTENTS } from './reportContents';

const CHECK_COLUMNS: CsvColumn<CheckResult>[] = [
  { header: 'check', getValue: (check) => check.name },
  { header: 'status', getValue: (check) => check.status },
  { header: 'failureCount', getValue: (check) => check.failureCount },
];

function* listFileEntries(
  context: ReportContext,
  directory: string,
  files: Iterable<QueryFile>,
): Generator<ZipEntry> {
  for (const file of files) {
    yield { name: directory + file.name, chunks: encodeQueryFile(context, file) };
  }
}

/** Yields the summary and breakdowns of a report, and returns its section of the README. */
async function* listReportEntries(
  context: ReportContext,
  directory: string,
  name: ReportName,
): AsyncGenerator<ZipEntry, ReadmeSection> {
  const { title, getSummary, listBreakdownFiles } = REPORT_CONTENTS[name];
  const summary = await getSummary(context);
  yield { name: `${directory}summary.csv`, chunks: encodeSummary(context, summary) };
  yield* listFileEntries(context, directory, listBreakdownFiles(context.actor));
  return { title, figures: listFigures(summary.totals) };
}

async function* listReconciliationEntries(
  context: ReportContext,
  directory: string,
): AsyncGenerator<ZipEntry> {
  const { checks } = await getReconciliation(context);
  yield { name: `${directory}summary.csv`, chunks: encodeCsv(CHECK_COLUMNS, [checks]) };

  const failedChecks = checks.filter((check) => check.failureCount > 0);
  const files = failedChecks.map(({ name }) => ({
    name: `${name}.csv`,
    sql: `SELECT * FROM (${CHECK_SQL[name]}) AS failures ORDER BY ${FAILURE_ORDER_SQL}`,
    columns: ['businessDate', 'branchId', 'label', 'detail', 'expected', 'actual'],
    parameters: getCheckParameters(context),
  }));
  yield* listFileEntries(context, directory, files);
}

/** A directory for each report, and one for the records, which several reports share. */
async function* listMonthEndEntries(
  context: ReportContext,
): AsyncGenerator<ZipEntry, ReadmeSection[]> {
  const sections: ReadmeSection[] = [];
  for (const name of REPORT_NAMES)
    sections.push(yield* listReportEntries(context, `${name}/`, name));
  yield* listReconciliationEntries(context, 'reconciliation/');

  const files = REPORT_NAMES.flatMap((name) =>
    REPORT_CONTENTS[name].listRecordFiles(context.actor),
  );
  const filesByName = new Map(files.map((file) => [file.name, file]));
  yield* listFileEntries(context, 'records/', filesByName.values());
  return sections;
}

/** Yields the files of an export. Each runs its query only when it is read. */
export async function* listExportEntries(
  context: ReportContext,
  name: ExportName,
): AsyncGenerator<ZipEntry> {
  let sections: ReadmeSection[] = [];
  if (name === 'month-end') {
    sections = yield* listMonthEndEntries(context);
  } else if (name === 'reconciliation') {
    yield* listReconciliationEntries(context, '');
  } else {
    sections = [yield* listReportEntries(context, '', name)];
    yield* listFileEntries(context, '', REPORT_CONTENTS[name].listRecordFiles(context.actor));
  }
  yield { name: 'README.txt', chunks: [buildReadme(context, sections)] };
}
