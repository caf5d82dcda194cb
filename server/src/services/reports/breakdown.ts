import { ValidationError } from '../../domain/errors';
import {
  selectReportRow,
  selectReportRows,
  type ReportContext,
  type SqlParameters,
} from './reportContext';
import { quoteColumns } from './sqlFragments';

type Direction = 'asc' | 'desc';

/** One query that serves both a page on screen and a whole CSV file. */
export interface Breakdown<Row> {
  /** Returns `key`, `label` and at least `columns`. */
  sql: string;
  /** What the actor may see and sort by. */
  columns: readonly (keyof Row & string)[];
  defaultSort: keyof Row & string;
  defaultDirection?: Direction;
  /** Orders rows that the sort leaves equal, if not by `label`. */
  tieBreakSql?: string;
  /** The text that a search looks in, if not `label`. */
  searchSql?: string;
}

export interface PageQuery {
  search: string;
  sort?: string;
  direction?: Direction;
  offset: number;
  limit: number;
}

export interface Page<Row> {
  rowCount: number;
  rows: Row[];
}

export function buildOrderSql<Row>(
  breakdown: Breakdown<Row>,
  query: Pick<PageQuery, 'sort' | 'direction'> = {},
): string {
  const sort = query.sort ?? breakdown.defaultSort;
  const sortableColumns: string[] = ['key', 'label', ...breakdown.columns];
  if (!sortableColumns.includes(sort)) {
    throw new ValidationError('invalid_sort', `sort ${sort} is not one of ${sortableColumns}`);
  }

  const naturalDirection = sort === 'key' || sort === 'label' ? 'asc' : 'desc';
  const presetDirection = sort === breakdown.defaultSort ? breakdown.defaultDirection : undefined;
  const direction = query.direction ?? presetDirection ?? naturalDirection;
  const sortSql = sort === 'label' ? 'lower(label)' : `"${sort}"`;
  return `${sortSql} ${direction} NULLS LAST, ${breakdown.tieBreakSql ?? 'label'}, key`;
}

export async function countRows(
  context: ReportContext,
  sql: string,
  parameters?: SqlParameters,
): Promise<number> {
  const countSql = `SELECT count(*) AS "rowCount" FROM (${sql}) AS counted`;
  const { rowCount } = await selectReportRow<{ rowCount: number }>(context, countSql, parameters);
  return rowCount;
}

/** Returns one page of `sql` and the number of its rows, from a single scan. */
export async function selectPage<Row extends object>(
  context: ReportContext,
  { sql, orderSql }: { sql: string; orderSql: string },
  parameters: SqlParameters & { offset: number; limit: number },
): Promise<Page<Row>> {
  const rows = await selectReportRows<Row & { rowCount: number }>(
    context,
    `SELECT *, count(*) OVER () AS "rowCount" FROM (${sql}) AS unpaged
     ORDER BY ${orderSql} LIMIT $limit OFFSET $offset`,
    parameters,
  );
  const isPastEnd = rows.length === 0 && parameters.offset > 0;
  if (isPastEnd) return { rowCount: await countRows(context, sql, parameters), rows };
  return { rowCount: rows[0]?.rowCount ?? 0, rows };
}

export function selectBreakdownPage<Row extends object>(
  context: ReportContext,
  breakdown: Breakdown<Row>,
  { search, offset, limit, ...order }: PageQuery,
): Promise<Page<Row>> {
  const sql = `
    SELECT key, label, ${quoteColumns(breakdown.columns)} FROM (${breakdown.sql}) AS breakdown
    WHERE $search = '' OR strpos(lower(${breakdown.searchSql ?? 'label'}), lower($search)) > 0`;
  const orderSql = buildOrderSql(breakdown, order);
  return selectPage(context, { sql, orderSql }, { search, offset, limit });
}
