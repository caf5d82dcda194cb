import { hasPermission } from '../../../domain/permissions';
import type { Actor } from '../../context';
import { PAYMENT_ACCOUNT_SQL } from '../cashflow/cashLedgers';
import { STATEMENT_ENTRIES_SQL, STATEMENT_ORDER_SQL } from '../fees/doctorStatement';
import { IS_ADJUSTMENT } from '../profit/profitLedgers';
import { filterScope } from '../sqlFragments';
import type { QueryFile } from './csvFiles';

// The detail rows of the exports, oldest first.

/** `columns` maps each header to its SQL, and `sourceSql` is the query from its FROM clause on. */
function defineRecordFile(
  name: string,
  columns: Record<string, string>,
  sourceSql: string,
): QueryFile {
  const selections = Object.entries(columns).map(([header, sql]) => `${sql} AS "${header}"`);
  return {
    name,
    columns: Object.keys(columns),
    sql: `SELECT ${selections.join(', ')} ${sourceSql}`,
  };
}

const RECEIPT_COLUMNS = {
  date: 'sales.business_date',
  branchId: 'sales.branch_id',
  number: 'sales.number',
  kind: 'sales.kind',
};
const RECEIPT_ORDER_SQL = 'sales.business_date, sales.created_at, sales.id';

function listAmountColumns(actor: Actor, table: string): Record<string, string> {
  return {
    grossSales: `${table}.gross_sales`,
    discounts: `${table}.discounts`,
    returns: `${table}.returns`,
    netSales: `${table}.net_sales`,
    tax: `${table}.tax`,
    ...(hasPermission(actor, 'viewCosts') && { costOfGoods: `${table}.cost_of_goods` }),
  };
}

export function defineReceiptsFile(actor: Actor): QueryFile {
  return defineRecordFile(
    'receipts.csv',
    {
      ...RECEIPT_COLUMNS,
      status: 'sales.status',
      createdAt: 'sales.created_at',
      cashier: 'staff.name',
      customer: 'customers.name',
      taxRate: 'sales.tax_rate',
      ...listAmountColumns(actor, 'sales'),
      rounding: 'sales.rounding',
      total: 'sales.total',
      reason: 'sales.reason',
    },
    `FROM sales
     JOIN staff ON staff.id = sales.cashier_id
     LEFT JOIN customers ON customers.id = sales.customer_id
     WHERE ${filterScope('sales')} ORDER BY ${RECEIPT_ORDER_SQL}`,
  );
}

export function defineLinesFile(actor: Actor): QueryFile {
  return defineRecordFile(
    'receipt-lines.csv',
    {
      ...RECEIPT_COLUMNS,
      item: 'sale_lines.name',
      sku: 'items.sku',
      category: 'sale_lines.category',
      department: 'sale_lines.department',
      qty: 'sale_lines.qty',
      price: 'sale_lines.price',
      ...listAmountColumns(actor, 'sale_lines'),
    },
    `FROM sales
     JOIN sale_lines ON sale_lines.sale_id = sales.id
     LEFT JOIN items ON items.id = sale_lines.item_id
     WHERE ${filterScope('sales')} ORDER BY ${RECEIPT_ORDER_SQL}, sale_lines.line_index`,
  );
}

export const PAYMENTS_FILE = defineRecordFile(
  'payments.csv',
  {
    ...RECEIPT_COLUMNS,
    method: 'payments.method',
    account: PAYMENT_ACCOUNT_SQL,
    tendered: 'payments.amount',
    change: 'payments.change',
    amount: 'payments.net_amount',
    reference: 'payments.reference',
  },
  `FROM sales JOIN payments ON payments.sale_id = sales.id
   WHERE ${filterScope('sales')} ORDER BY ${RECEIPT_ORDER_SQL}, payments.payment_index`,
);

export function defineCashEntriesFile(actor: Actor): QueryFile {
  const doctorColumns: Record<string, string> = hasPermission(actor, 'manageBusiness')
    ? { note: 'note', doctor: 'doctors.name' }
    : { note: 'CASE WHEN doctor_id IS NULL THEN note END' };
  return defineRecordFile(
    'cash-entries.csv',
    {
      date: 'business_date',
      branchId: 'branch_id',
      createdAt: 'created_at',
      account: 'account',
      cashClass: 'cash_class',
      category: 'category',
      amount: 'amount',
      isReversal: 'original_entry_id IS NOT NULL',
      recordedBy: 'actors.name',
      ...doctorColumns,
    },
    `FROM cash_entries
     JOIN staff AS actors ON actors.id = actor_id
     LEFT JOIN staff AS doctors ON doctors.id = doctor_id
     WHERE ${filterScope('cash_entries')} ORDER BY business_date, created_at, cash_entries.id`,
  );
}

export const FEE_ENTRIES_FILE = defineRecordFile(
  'fee-entries.csv',
  {
    date: '"businessDate"',
    branchId: '"branchId"',
    doctor: '(SELECT name FROM staff WHERE staff.id = "doctorId")',
    kind: 'kind',
    service: '"serviceName"',
    pet: '"petName"',
    qty: 'qty',
    price: 'price',
    feePercent: `CASE WHEN "feeType" = 'percent' THEN "feeValue" END`,
    fixedFee: `CASE WHEN "feeType" = 'fixed' THEN "feeValue" END`,
    amount: 'amount',
    chargeState: '"chargeState"',
    note: 'note',
  },
  `FROM (${STATEMENT_ENTRIES_SQL}) AS entries ORDER BY ${STATEMENT_ORDER_SQL}`,
);

function defineMovementsFile(name: string, condition: string): QueryFile {
  return defineRecordFile(
    name,
    {
      date: 'stock_movements.business_date',
      branchId: 'stock_movements.branch_id',
      createdAt: 'occurred_at',
      item: 'items.name',
      sku: 'items.sku',
      reason: 'stock_movements.reason',
      qty: 'qty',
      value: 'value',
      number: 'sales.number',
      supplier: 'supplier',
      note: 'note',
      recordedBy: 'staff.name',
    },
    `FROM stock_movements
     JOIN items ON items.id = item_id
     JOIN staff ON staff.id = actor_id
     LEFT JOIN sales ON sales.id = sale_id
     WHERE ${filterScope('stock_movements')} AND ${condition}
     ORDER BY stock_movements.business_date, stock_movements.id`,
  );
}

export const MOVEMENTS_FILE = defineMovementsFile('stock-movements.csv', 'true');
export const ADJUSTMENTS_FILE = defineMovementsFile('stock-adjustments.csv', IS_ADJUSTMENT);
