import type { Interval } from '../../domain/reports/periods';

// Report SQL is assembled from constants only. Whatever a client sends is a bound parameter, or
// selects a constant from a table.

// Predicates that follow a date column.
export const IN_PERIOD = 'BETWEEN $from::date AND $to::date';
export const IN_COMPARISON = 'BETWEEN $comparisonFrom::date AND $comparisonTo::date';
export const SINCE_COMPARISON = 'BETWEEN $comparisonFrom::date AND $to::date';
export const UP_TO_END = '<= $to::date';

export function filterBranches(table: string): string {
  return `${table}.business_id = $businessId AND ${table}.branch_id = ANY($branchIds::uuid[])`;
}

export function filterScope(table: string, datePredicate: string = IN_PERIOD): string {
  return `${filterBranches(table)} AND ${table}.business_date ${datePredicate}`;
}

/** The first date of the day, week or month that holds `dateSql`. */
export function truncateDate(dateSql: string, interval: Interval): string {
  return interval === 'day' ? dateSql : `date_trunc('${interval}', ${dateSql}::timestamp)::date`;
}

/** The SQL counterpart of `calculatePercent`. */
export function selectPercent(partSql: string, wholeSql: string): string {
  return `CASE WHEN ${wholeSql} > 0 THEN round(100 * (${partSql})::numeric / (${wholeSql}), 1) END`;
}

export function quoteColumns(columns: readonly string[]): string {
  return columns.map((column) => `"${column}"`).join(', ');
}

function selectNames(table: string): string {
  return `SELECT id::text AS key, name FROM ${table} WHERE business_id = $businessId`;
}

export const BRANCH_NAMES = selectNames('branches');
export const STAFF_NAMES = selectNames('staff');
export const CUSTOMER_NAMES = selectNames('customers');
/** A room charge's line holds the room's id as its item. Branches may share a room's name. */
export const ITEM_NAMES = `${selectNames('items')}
  UNION ALL
  SELECT rooms.id::text,
    rooms.name || CASE WHEN cardinality($branchIds::uuid[]) > 1 THEN ' (' || branches.name || ')' ELSE '' END
  FROM rooms JOIN branches ON branches.id = rooms.branch_id WHERE rooms.business_id = $businessId`;

/** Adds `label` to the rows of `rowsSql`: the name of its `key`, or else the key itself. */
export function addLabels(rowsSql: string, namesSql?: string): string {
  if (!namesSql) return `SELECT *, key AS label FROM (${rowsSql}) AS unlabelled`;
  return `
    SELECT unlabelled.*, coalesce(names.name, key) AS label
    FROM (${rowsSql}) AS unlabelled LEFT JOIN (${namesSql}) AS names USING (key)`;
}
