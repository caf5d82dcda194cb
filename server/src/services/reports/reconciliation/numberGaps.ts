import { filterScope } from '../sqlFragments';

// This reads and writes the format of `formatSaleNumber`: a series of branch code and device
// prefix, then a counter from 1. A regular expression would take three times as long.

// Keeps a subquery's columns from being computed again for each use. Without the type, PostgreSQL
// would not run it in parallel.
const OPTIMIZATION_FENCE = `OFFSET bigint '0'`;

/** Four digits, or more without a leading zero. */
const IS_COUNTER = `ltrim(digits, '0123456789') = '' AND (
  octet_length(digits) = 4 OR (octet_length(digits) BETWEEN 5 AND 15 AND digits NOT LIKE '0%'))`;

/** The sales that meet `condition`. `counter` is null for a number that does not end in one. */
function selectNumbers(condition: string): string {
  return `
    SELECT left(number, -octet_length(digits)) COLLATE "C" AS series,
      CASE WHEN ${IS_COUNTER} THEN digits::bigint END AS counter
    FROM (
      SELECT number, split_part(number, '-', -1) AS digits
      FROM sales WHERE kind = 'sale' AND ${condition} ${OPTIMIZATION_FENCE}
    ) AS split
    ${OPTIMIZATION_FENCE}`;
}

// Series are grouped byte by byte, which is faster, and compared in the indexes' collation.
const SERIES_SQL = 'gaps.series COLLATE "default"';

function formatNumber(counterSql: string): string {
  return `${SERIES_SQL} || to_char(${counterSql}, 'FM999999999990000')`;
}

/** ANY leaves only an index lookup for each gap; with `=` the planner would read every sale. */
function matchNumber(counterSql: string): string {
  return `sales.business_id = $businessId
    AND upper(sales.number) = ANY(ARRAY[upper(${formatNumber(counterSql)})])`;
}

/** The half-open ranges of counters that each series lacks in the period. */
const GAPS_SQL = `
  SELECT series, unnest(
    int8multirange(int8range(1, greatest(max(counter), 1))) - range_agg(int8range(counter, counter + 1))
  ) AS counters
  FROM (${selectNumbers(filterScope('sales'))}) AS numbers
  WHERE counter IS NOT NULL GROUP BY series`;

// The operators of the index on upper(number). A colon sorts just after the digits.
const IN_SERIES = `business_id = $businessId
  AND upper(number) ~>=~ upper(${SERIES_SQL} || '0') AND upper(number) ~<~ upper(${SERIES_SQL} || ':')`;

/** A gap from 1 is partly filled by the sales of earlier periods. */
const FIRST_MISSING_SQL = `CASE WHEN lower(counters) > 1 THEN lower(counters) ELSE (
  SELECT coalesce(max(counter), 0) + 1 FROM (${selectNumbers(IN_SERIES)}) AS numbers
  WHERE counter < upper(counters)
) END`;

/** A gap belongs to the sale that follows it. Only a registered device promises a sequence. */
export const NUMBER_GAPS_SQL = `
  SELECT 'sale' AS type, id, branch_id AS "branchId", business_date AS "businessDate",
    ${formatNumber(FIRST_MISSING_SQL)} AS label, ${formatNumber('upper(counters) - 1')} AS detail,
    NULL::numeric AS expected, NULL::numeric AS actual
  FROM (${GAPS_SQL}) AS gaps
  LEFT JOIN sales AS next_sales ON next_sales.id = (
    SELECT id FROM sales WHERE ${matchNumber('upper(counters)')} AND ${filterScope('sales')} LIMIT 1
  )
  WHERE split_part(${SERIES_SQL}, '-', 2) IN (SELECT prefix FROM devices WHERE business_id = $businessId)
    AND NOT EXISTS (SELECT FROM sales WHERE ${matchNumber('upper(counters) - 1')})`;
