import { ValidationError } from '../../domain/errors';
import type { RecordsResponse, ReportRecord } from '../../schemas/reports/commonReportSchemas';
import { filterLedger, getDateSql, getKeySql, type Ledger } from './ledger';
import { selectReportRow, selectReportRows, type ReportContext } from './reportContext';
import { IN_PERIOD } from './sqlFragments';

export interface DrillDownQuery<Figure> {
  groupBy: string;
  key?: string;
  figure: Figure;
  /** Also lists records that add nothing to `figure`, such as a free sale. */
  includesZero?: boolean;
  datePredicate?: string;
  offset: number;
  limit: number;
}

interface RecordSource {
  ledger: Ledger<string>;
  amountSql: string;
  filterSql: string;
}

type StoredRecord = Omit<ReportRecord, 'occurredAt'> & { occurredAt: Date };

const NEWEST_FIRST = '"businessDate" DESC, "occurredAt" DESC, key DESC';

function listRecordSources<Figure extends string>(
  ledgers: readonly Ledger<Figure>[],
  { groupBy, key, figure, includesZero, datePredicate = IN_PERIOD }: DrillDownQuery<Figure>,
): RecordSource[] {
  return ledgers.flatMap((ledger) => {
    const amountSql = ledger.amounts[figure];
    if (!amountSql) return [];

    const filters = [filterLedger(ledger, datePredicate)];
    if (!includesZero) filters.push(`(${amountSql}) <> 0`);
    if (key !== undefined) {
      const keySql = getKeySql(ledger, groupBy);
      if (!keySql) return [];
      filters.push(`coalesce((${keySql})::text, '') = $key`);
    }
    return { ledger, amountSql, filterSql: filters.join(' AND ') };
  });
}

function buildSummarySql({ ledger, amountSql, filterSql }: RecordSource): string {
  return `
    SELECT count(*) AS record_count, sum(${amountSql}) AS amount
    FROM ${ledger.table} ${ledger.joins ?? ''} WHERE ${filterSql}`;
}

/** Each source stops at the end of the page, so that no more rows are described than needed. */
function buildRecordsSql({ ledger, amountSql, filterSql }: RecordSource): string {
  const { table, record } = ledger;
  return `(
    SELECT '${record.type}' AS type, ${record.id}::text AS id, (${record.key})::text AS key,
      ${getDateSql(ledger)} AS "businessDate", ${record.occurredAt} AS "occurredAt",
      ${table}.branch_id AS "branchId", ${record.kind} AS kind, ${record.label} AS label,
      ${record.detail} AS detail, ${record.qty ?? 'NULL'}::numeric AS qty, ${amountSql} AS amount
    FROM ${table} ${ledger.joins ?? ''} ${record.joins}
    WHERE ${filterSql}
    ORDER BY ${NEWEST_FIRST} LIMIT $offset::bigint + $limit::bigint)`;
}

/** Lists the records behind `query.figure` of one row, or of the whole report without a key. */
export async function listLedgerRecords<Figure extends string>(
  context: ReportContext,
  ledgers: readonly Ledger<Figure>[],
  query: DrillDownQuery<Figure>,
): Promise<RecordsResponse> {
  const { groupBy, figure, key, offset, limit } = query;
  const sources = listRecordSources(ledgers, query);
  if (sources.length === 0) {
    throw new ValidationError('invalid_figure', `groupBy ${groupBy} has no figure ${figure}`);
  }

  const summary = await selectReportRow<Omit<RecordsResponse, 'records'>>(
    context,
    `SELECT sum(record_count) AS "recordCount", coalesce(sum(amount), 0) AS "totalAmount"
     FROM (${sources.map(buildSummarySql).join(' UNION ALL ')}) AS summaries`,
    { key },
  );
  const records = await selectReportRows<StoredRecord>(
    context,
    `SELECT * FROM (${sources.map(buildRecordsSql).join(' UNION ALL ')}) AS records
     ORDER BY ${NEWEST_FIRST} LIMIT $limit OFFSET $offset`,
    { key, offset, limit },
  );
  return {
    ...summary,
    records: records.map((record) => ({ ...record, occurredAt: record.occurredAt.toISOString() })),
  };
}
