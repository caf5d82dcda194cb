import type { ReportRecord } from '../../schemas/reports/commonReportSchemas';

/** The SQL that describes a ledger's row in a drill-down. */
export interface RecordColumns {
  type: ReportRecord['type'];
  /** Joins that only the description needs. */
  joins: string;
  id: string;
  key: string;
  occurredAt: string;
  kind: string;
  label: string;
  detail: string;
  qty?: string;
}

export const SALE_RECORD: RecordColumns = {
  type: 'sale',
  joins: 'LEFT JOIN customers ON customers.id = sales.customer_id',
  id: 'sales.id',
  key: 'sales.id',
  occurredAt: 'sales.created_at',
  kind: 'sales.kind',
  label: 'sales.number',
  detail: `coalesce(customers.name, '')`,
};

export const SALE_LINE_RECORD: RecordColumns = {
  ...SALE_RECORD,
  joins: 'JOIN sales ON sales.id = sale_lines.sale_id',
  key: 'sale_lines.id',
  detail: 'sale_lines.name',
  qty: 'sale_lines.qty',
};

export const PAYMENT_RECORD: RecordColumns = {
  ...SALE_RECORD,
  joins: `JOIN sales ON sales.id = payments.sale_id ${SALE_RECORD.joins}`,
  key: `sales.id || ':' || payments.payment_index`,
};

/** A payout's note is left out, because it may name the doctor. */
export const ANONYMOUS_CASH_ENTRY_RECORD: RecordColumns = {
  type: 'cashEntry',
  joins: '',
  id: 'cash_entries.id',
  key: 'cash_entries.id',
  occurredAt: 'cash_entries.created_at',
  kind: 'cash_entries.cash_class',
  label: 'cash_entries.category',
  detail: `CASE WHEN cash_entries.doctor_id IS NULL THEN cash_entries.note ELSE '' END`,
};

export const CASH_ENTRY_RECORD: RecordColumns = {
  ...ANONYMOUS_CASH_ENTRY_RECORD,
  joins: 'LEFT JOIN staff ON staff.id = cash_entries.doctor_id',
  detail: 'coalesce(staff.name, cash_entries.note)',
};

export const SHIFT_RECORD: RecordColumns = {
  type: 'shift',
  joins: 'JOIN staff ON staff.id = shifts.staff_id',
  id: 'shifts.id',
  key: 'shifts.id',
  occurredAt: 'shifts.closed_at',
  kind: `'drawer'`,
  label: 'staff.name',
  detail: `''`,
};

export const FEE_ENTRY_RECORD: RecordColumns = {
  type: 'charge',
  joins: 'JOIN staff ON staff.id = fee_entries.doctor_id',
  id: 'fee_entries.charge_id',
  key: 'fee_entries.id',
  occurredAt: 'fee_entries.created_at',
  kind: 'fee_entries.kind',
  label: 'fee_entries.service_name',
  detail: 'staff.name',
};

export const MOVEMENT_RECORD: RecordColumns = {
  type: 'movement',
  joins: 'JOIN items AS moved_items ON moved_items.id = stock_movements.item_id',
  id: 'stock_movements.id',
  key: 'stock_movements.id',
  occurredAt: 'stock_movements.occurred_at',
  kind: 'stock_movements.reason',
  label: 'moved_items.name',
  detail: `coalesce(nullif(stock_movements.supplier, ''), stock_movements.note)`,
  qty: 'stock_movements.qty',
};
