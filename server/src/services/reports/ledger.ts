import { INTERVALS, type Interval } from '../../domain/reports/periods';
import type { RecordColumns } from './recordColumns';
import { filterBranches, IN_COMPARISON, IN_PERIOD, truncateDate } from './sqlFragments';

/**
 * How one table contributes to a report. The sums and the drill-down are both built from it, so
 * the records of a row add up to that row.
 */
export interface Ledger<Figure extends string> {
  table: string;
  /** Joins that `amounts`, `keys` or `condition` refer to. */
  joins?: string;
  /** Defaults to `business_date`. */
  dateColumn?: string;
  condition?: string;
  /** What a row adds to each figure. */
  amounts: Partial<Record<Figure, string>>;
  /** A row's key in each breakdown other than by date or branch. */
  keys?: Partial<Record<string, string>>;
  record: RecordColumns;
}

export function isInterval(groupBy: string): groupBy is Interval {
  return INTERVALS.some((interval) => interval === groupBy);
}

export function getDateSql({ table, dateColumn = 'business_date' }: Ledger<string>): string {
  return `${table}.${dateColumn}`;
}

/** Returns undefined if the ledger has no part in that breakdown. */
export function getKeySql(ledger: Ledger<string>, groupBy: string): string | undefined {
  if (isInterval(groupBy)) return truncateDate(getDateSql(ledger), groupBy);
  return groupBy === 'branch' ? `${ledger.table}.branch_id` : ledger.keys?.[groupBy];
}

export function filterLedger(ledger: Ledger<string>, datePredicate: string): string {
  const { table, condition = 'true' } = ledger;
  return `${filterBranches(table)} AND ${getDateSql(ledger)} ${datePredicate} AND (${condition})`;
}

export interface DailySqlOptions<Figure> {
  figures: readonly Figure[];
  groupBy: string;
  datePredicate: string;
}

/** Selects `key`, `date` and the sum of each figure, for each ledger, key and date. */
export function buildDailySql<Figure extends string>(
  ledgers: readonly Ledger<Figure>[],
  { figures, groupBy, datePredicate }: DailySqlOptions<Figure>,
): string {
  const selects = ledgers.flatMap((ledger) => {
    const keySql = getKeySql(ledger, groupBy);
    if (!keySql) return [];
    const dateSql = getDateSql(ledger);
    const sums = figures.map((figure) => {
      const amountSql = ledger.amounts[figure];
      return `${amountSql ? `sum(${amountSql})` : '0'} AS "${figure}"`;
    });
    return `
      SELECT (${keySql})::text AS key, ${dateSql} AS date, ${sums.join(', ')}
      FROM ${ledger.table} ${ledger.joins ?? ''}
      WHERE ${filterLedger(ledger, datePredicate)}
      GROUP BY ${isInterval(groupBy) ? dateSql : `${dateSql}, ${keySql}`}`;
  });
  return selects.join(' UNION ALL ');
}

export interface PeriodSqlOptions<Figure> {
  figures: readonly Figure[];
  comparedFigure: Figure;
  /** The figure that changes a balance, and the names of that balance's columns. */
  balance?: { change: Figure; opening: string; closing: string };
}

function sumDates(figure: string, datePredicate: string): string {
  return `coalesce(sum("${figure}") FILTER (WHERE date ${datePredicate}), 0)`;
}

/** Sums `dailySql` by key, keeping the keys with activity in the period or with a balance. */
export function buildPeriodSql<Figure extends string>(
  dailySql: string,
  { figures, comparedFigure, balance }: PeriodSqlOptions<Figure>,
): string {
  const columns = figures.map((figure) => `${sumDates(figure, IN_PERIOD)} AS "${figure}"`);
  const conditions = [`bool_or(date ${IN_PERIOD})`];
  if (balance) {
    columns.push(
      `${sumDates(balance.change, '< $from::date')} AS "${balance.opening}"`,
      `sum("${balance.change}") AS "${balance.closing}"`,
    );
    conditions.push(`sum("${balance.change}") <> 0`);
  }
  return `
    SELECT key, ${sumDates(comparedFigure, IN_COMPARISON)} AS "comparisonValue", ${columns.join(', ')}
    FROM (${dailySql}) AS daily
    GROUP BY key
    HAVING ${conditions.join(' OR ')}`;
}
