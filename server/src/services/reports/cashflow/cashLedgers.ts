import { hasPermission } from '../../../domain/permissions';
import type { CashFlowClass } from '../../../domain/reports/definitions';
import type { CashFlows } from '../../../schemas/reports/cashReportSchemas';
import { EXPECTED_CASH_SQL } from '../../cash/expectedCashSql';
import type { Actor } from '../../context';
import type { Ledger } from '../ledger';
import {
  ANONYMOUS_CASH_ENTRY_RECORD,
  CASH_ENTRY_RECORD,
  PAYMENT_RECORD,
  SHIFT_RECORD,
} from '../recordColumns';

export type CashFigure = keyof CashFlows;

export const PAYMENT_ACCOUNT_SQL = `
  CASE payments.method WHEN 'cash' THEN 'cash' WHEN 'ewallet' THEN 'ewallet' ELSE 'bank' END`;

function listPaymentKeys(cashClass: CashFlowClass): Ledger<CashFigure>['keys'] {
  return {
    class: `'${cashClass}'::text`,
    category: `'${cashClass}:' || payments.method`,
    account: PAYMENT_ACCOUNT_SQL,
  };
}

const TAKINGS_LEDGER: Ledger<CashFigure> = {
  table: 'payments',
  condition: 'payments.net_amount > 0',
  amounts: { cashInflow: 'payments.net_amount', netCashFlow: 'payments.net_amount' },
  keys: listPaymentKeys('sales'),
  record: PAYMENT_RECORD,
};

const REPAYMENTS_LEDGER: Ledger<CashFigure> = {
  table: 'payments',
  condition: 'payments.net_amount < 0',
  amounts: { cashOutflow: '-payments.net_amount', netCashFlow: 'payments.net_amount' },
  keys: listPaymentKeys('returns'),
  record: PAYMENT_RECORD,
};

const IS_TRANSFER = `cash_entries.cash_class = 'transfer'`;
// The reversal of a mistaken expense lowers the outflow; it is not money that came in.
const IS_INFLOW = '(cash_entries.amount > 0) = (cash_entries.original_entry_id IS NULL)';

const ENTRY_LEDGER: Ledger<CashFigure> = {
  table: 'cash_entries',
  amounts: {
    cashInflow: `CASE WHEN NOT ${IS_TRANSFER} AND ${IS_INFLOW} THEN cash_entries.amount ELSE 0 END`,
    cashOutflow: `CASE WHEN ${IS_TRANSFER} OR ${IS_INFLOW} THEN 0 ELSE -cash_entries.amount END`,
    transfers: `CASE WHEN ${IS_TRANSFER} THEN cash_entries.amount ELSE 0 END`,
    netCashFlow: 'cash_entries.amount',
  },
  keys: {
    class: 'cash_entries.cash_class',
    category: `cash_entries.cash_class || ':' || cash_entries.category`,
    account: 'cash_entries.account',
  },
  record: CASH_ENTRY_RECORD,
};

/** Closed shifts, dated at the close. */
export const DRAWER_LEDGER = {
  table: 'shifts',
  // OFFSET 0 keeps PostgreSQL from computing the expected cash again for each use.
  joins: `CROSS JOIN LATERAL (
    SELECT shifts.counted_cash - ${EXPECTED_CASH_SQL} AS difference OFFSET 0
  ) AS drawer`,
  dateColumn: 'closed_date',
  condition: 'drawer.difference <> 0',
  amounts: { drawerDifference: 'drawer.difference', netCashFlow: 'drawer.difference' },
  keys: { class: `'drawer'::text`, category: `'drawer:'::text`, account: `'cash'::text` },
  record: SHIFT_RECORD,
} satisfies Ledger<CashFigure>;

export function listCashLedgers(actor: Actor): Ledger<CashFigure>[] {
  const maySeeDoctors = hasPermission(actor, 'manageBusiness');
  const record = maySeeDoctors ? CASH_ENTRY_RECORD : ANONYMOUS_CASH_ENTRY_RECORD;
  return [TAKINGS_LEDGER, REPAYMENTS_LEDGER, { ...ENTRY_LEDGER, record }, DRAWER_LEDGER];
}
