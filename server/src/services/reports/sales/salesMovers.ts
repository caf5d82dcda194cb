import type {
  Mover,
  MoversQuery,
  MoversResponse,
} from '../../../schemas/reports/salesReportSchemas';
import { selectReportRows, type ReportContext } from '../reportContext';
import { addLabels, IN_COMPARISON } from '../sqlFragments';
import { buildSumsSql } from './salesBreakdowns';
import { SALES_DIMENSIONS } from './salesDimensions';

const MOVER_COUNT = 5;
const NET_SALES_SUM = 'sum(net_sales) AS amount';

/** Unlike a breakdown, this includes what sold in the comparison period only. */
export async function getSalesMovers(
  context: ReportContext,
  { groupBy }: MoversQuery,
): Promise<MoversResponse> {
  const dimension = SALES_DIMENSIONS[groupBy];
  const changesSql = `
    SELECT key, coalesce(sums.amount, 0) AS "netSales",
      coalesce(comparison.amount, 0) AS "comparisonValue",
      coalesce(sums.amount, 0) - coalesce(comparison.amount, 0) AS change
    FROM (${buildSumsSql(dimension, NET_SALES_SUM)}) AS sums
    FULL JOIN (${buildSumsSql(dimension, NET_SALES_SUM, IN_COMPARISON)}) AS comparison USING (key)`;
  const movers = await selectReportRows<Mover>(
    context,
    `SELECT * FROM (
       SELECT *, row_number() OVER (PARTITION BY change > 0 ORDER BY abs(change) DESC, key) AS rank
       FROM (${addLabels(changesSql, dimension.namesSql)}) AS changes WHERE change <> 0
     ) AS ranked
     WHERE rank <= ${MOVER_COUNT} ORDER BY rank`,
  );
  return {
    period: context.period,
    comparisonPeriod: context.comparisonPeriod,
    risers: movers.filter((mover) => mover.change > 0),
    fallers: movers.filter((mover) => mover.change < 0),
  };
}
