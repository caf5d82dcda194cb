import type { SalesBreakdown } from '../../../domain/reports/definitions';
import type { Interval } from '../../../domain/reports/periods';
import {
  BRANCH_NAMES,
  CUSTOMER_NAMES,
  ITEM_NAMES,
  STAFF_NAMES,
  truncateDate,
} from '../sqlFragments';

/** The table that a breakdown sums, and how it groups that table's rows. */
export interface SalesDimension {
  table: 'sales' | 'sale_lines' | 'payments';
  groupSql: string;
  /** Formats the grouped values, if their text is not the key already. */
  keySql?: string;
  condition?: string;
  namesSql?: string;
}

const WEEKDAY_SQL = `date_part('dow', sales.business_date)`;
const HOUR_SQL = `to_char(sales.local_hour, 'FM00')`;

function groupByDate(interval: Interval): SalesDimension {
  return { table: 'sales', groupSql: truncateDate('sales.business_date', interval) };
}

const ITEM_DIMENSION: SalesDimension = {
  table: 'sale_lines',
  groupSql: 'sale_lines.item_id',
  namesSql: ITEM_NAMES,
};

export const SALES_DIMENSIONS: Record<SalesBreakdown, SalesDimension> = {
  day: groupByDate('day'),
  week: groupByDate('week'),
  month: groupByDate('month'),
  item: ITEM_DIMENSION,
  category: { table: 'sale_lines', groupSql: 'sale_lines.category' },
  department: { table: 'sale_lines', groupSql: 'sale_lines.department' },
  belowCost: {
    ...ITEM_DIMENSION,
    // Absolute values, so that the reversal of such a line cancels it.
    condition: 'abs(sale_lines.net_sales) < abs(sale_lines.cost_of_goods)',
  },
  method: { table: 'payments', groupSql: 'payments.method' },
  branch: { table: 'sales', groupSql: 'sales.branch_id', namesSql: BRANCH_NAMES },
  cashier: { table: 'sales', groupSql: 'sales.cashier_id', namesSql: STAFF_NAMES },
  customer: { table: 'sales', groupSql: 'sales.customer_id', namesSql: CUSTOMER_NAMES },
  hour: { table: 'sales', groupSql: 'sales.local_hour', keySql: HOUR_SQL },
  weekdayHour: {
    table: 'sales',
    groupSql: `${WEEKDAY_SQL}, sales.local_hour`,
    keySql: `${WEEKDAY_SQL} || '-' || ${HOUR_SQL}`,
  },
  taxRate: { table: 'sales', groupSql: 'sales.tax_rate', keySql: 'trim_scale(sales.tax_rate)' },
};

export function getSalesKeySql({ groupSql, keySql = groupSql }: SalesDimension): string {
  return `coalesce((${keySql})::text, '')`;
}
