import { assertPermission } from '../../../domain/permissions';
import { ROUNDING_KEY, type SalesBreakdown } from '../../../domain/reports/definitions';
import type { RecordsResponse } from '../../../schemas/reports/commonReportSchemas';
import type { SalesAmount, SalesRecordsQuery } from '../../../schemas/reports/salesReportSchemas';
import { listLedgerRecords } from '../drillDown';
import type { Ledger } from '../ledger';
import { PAYMENT_RECORD, SALE_LINE_RECORD, SALE_RECORD } from '../recordColumns';
import type { ReportContext } from '../reportContext';
import { getSalesKeySql, SALES_DIMENSIONS, type SalesDimension } from './salesDimensions';

type SalesLedger = Ledger<SalesAmount>;

function listSharedAmounts(table: string): SalesLedger['amounts'] {
  return {
    grossSales: `${table}.gross_sales`,
    discounts: `${table}.discounts`,
    returns: `${table}.returns`,
    netSales: `${table}.net_sales`,
    tax: `${table}.tax`,
    costOfGoods: `${table}.cost_of_goods`,
    grossProfit: `${table}.net_sales - ${table}.cost_of_goods`,
  };
}

const SALES_LEDGERS: Record<SalesDimension['table'], SalesLedger> = {
  sales: {
    table: 'sales',
    amounts: { ...listSharedAmounts('sales'), rounding: 'sales.rounding', total: 'sales.total' },
    record: SALE_RECORD,
  },
  sale_lines: {
    table: 'sale_lines',
    amounts: { ...listSharedAmounts('sale_lines'), total: 'sale_lines.net_sales + sale_lines.tax' },
    record: SALE_LINE_RECORD,
  },
  payments: {
    table: 'payments',
    amounts: { total: 'payments.net_amount' },
    record: PAYMENT_RECORD,
  },
};

const ROUNDING_LEDGER: SalesLedger = {
  table: 'sales',
  condition: 'sales.rounding <> 0',
  amounts: { rounding: 'sales.rounding', total: 'sales.rounding' },
  record: SALE_RECORD,
};

export function getSalesLedger(groupBy: SalesBreakdown): SalesLedger {
  const dimension = SALES_DIMENSIONS[groupBy];
  return {
    ...SALES_LEDGERS[dimension.table],
    condition: dimension.condition,
    keys: { [groupBy]: getSalesKeySql(dimension) },
  };
}

export function listSalesRecords(
  context: ReportContext,
  query: SalesRecordsQuery,
): Promise<RecordsResponse> {
  const { groupBy, key, figure } = query;
  const revealsCosts =
    groupBy === 'belowCost' || figure === 'costOfGoods' || figure === 'grossProfit';
  if (revealsCosts) assertPermission(context.actor, 'viewCosts');

  if (key === ROUNDING_KEY) {
    const roundingQuery = { ...query, key: undefined, figure: figure ?? 'total' };
    return listLedgerRecords(context, [ROUNDING_LEDGER], roundingQuery);
  }
  const ledger = key === undefined ? SALES_LEDGERS.sales : getSalesLedger(groupBy);
  return listLedgerRecords(context, [ledger], {
    ...query,
    figure: figure ?? (ledger.amounts.netSales ? 'netSales' : 'total'),
    includesZero: !figure,
  });
}
