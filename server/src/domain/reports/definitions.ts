import { CASH_CLASSES } from '../enums';
import type { Permission } from '../permissions';

export const REPORT_NAMES = ['sales', 'cashflow', 'doctor-fees', 'stock', 'profit'] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

export const REPORT_PERMISSIONS = {
  overview: 'manageBusiness',
  sales: 'viewSalesReports',
  cashflow: 'viewSalesReports',
  'doctor-fees': 'manageBusiness',
  stock: 'manageStock',
  profit: 'manageBusiness',
  reconciliation: 'manageBusiness',
  'month-end': 'manageBusiness',
} as const satisfies Record<string, Permission>;

export const EXPORT_NAMES = [...REPORT_NAMES, 'reconciliation', 'month-end'] as const;
export type ExportName = (typeof EXPORT_NAMES)[number];

/** `branchCode` is null for all branches. */
export function getExportFileName(
  name: ExportName,
  branchCode: string | null,
  { from, to }: { from: string; to: string },
): string {
  return `pawtally-${name}-${branchCode ?? 'all'}-${from}-${to}.zip`;
}

export const SALES_BREAKDOWNS = [
  'day',
  'week',
  'month',
  'item',
  'category',
  'department',
  'belowCost',
  'method',
  'branch',
  'cashier',
  'customer',
  'hour',
  'weekdayHour',
  'taxRate',
] as const;
export type SalesBreakdown = (typeof SALES_BREAKDOWNS)[number];

export const MOVER_BREAKDOWNS = ['item', 'category', 'department', 'branch'] as const;
export type MoverBreakdown = (typeof MOVER_BREAKDOWNS)[number];

/** The key of the row that holds rounding, which belongs to no item, category or department. */
export const ROUNDING_KEY = '_rounding';

export const CASH_BREAKDOWNS = ['class', 'category', 'account', 'day', 'branch'] as const;
export type CashBreakdown = (typeof CASH_BREAKDOWNS)[number];

/** The lines of the cash flow statement, in order. */
export const CASH_FLOW_CLASSES = ['sales', 'returns', ...CASH_CLASSES, 'drawer'] as const;
export type CashFlowClass = (typeof CASH_FLOW_CLASSES)[number];

export const FEE_BREAKDOWNS = ['doctor', 'service', 'branch'] as const;
export type FeeBreakdown = (typeof FEE_BREAKDOWNS)[number];

export const CHARGE_STATES = ['paid', 'awaiting', 'reversed'] as const;

export const STOCK_BREAKDOWNS = ['item', 'category', 'branch', 'negative', 'low', 'dead'] as const;
export type StockBreakdown = (typeof STOCK_BREAKDOWNS)[number];

/** Stock is dead after this many days on hand without a sale. */
export const DEAD_STOCK_DAYS = 90;
/** Days of cover assume the rate of sale of this many days. */
export const SALES_RATE_DAYS = 30;

export const PROFIT_BREAKDOWNS = ['month', 'branch', 'department'] as const;
export type ProfitBreakdown = (typeof PROFIT_BREAKDOWNS)[number];

/** A failure of one of these means that two ledgers disagree. */
export const LEDGER_CHECKS = [
  'saleLines',
  'salePayments',
  'saleCosts',
  'stockLevels',
  'feeEntries',
] as const;

/** A failure of one of these means that the figures may be incomplete or need a review. */
export const REVIEW_CHECKS = [
  'unsyncedDevices',
  'rejectedSales',
  'flaggedSales',
  'numberGaps',
  'openShifts',
  'unbilledCharges',
] as const;

export const CHECK_NAMES = [...LEDGER_CHECKS, ...REVIEW_CHECKS] as const;
export type CheckName = (typeof CHECK_NAMES)[number];
