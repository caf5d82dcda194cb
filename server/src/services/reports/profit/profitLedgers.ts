import type { ProfitAmounts } from '../../../schemas/reports/profitReportSchemas';
import { DRAWER_LEDGER } from '../cashflow/cashLedgers';
import type { Ledger } from '../ledger';
import {
  CASH_ENTRY_RECORD,
  FEE_ENTRY_RECORD,
  MOVEMENT_RECORD,
  SALE_RECORD,
} from '../recordColumns';
import { selectValue } from '../stock/stockChanges';

export type ProfitFigure = keyof ProfitAmounts;

/** The movements that change profit other than through cost of goods. */
export const IS_ADJUSTMENT = `
  stock_movements.reason IN ('count', 'write_off', 'revaluation', 'cost_correction')`;

function selectEntryAmount(cashClass: string): string {
  return `CASE WHEN cash_entries.cash_class = '${cashClass}' THEN cash_entries.amount ELSE 0 END`;
}

export const PROFIT_LEDGERS: Ledger<ProfitFigure>[] = [
  {
    table: 'sales',
    amounts: {
      netSales: 'sales.net_sales',
      costOfGoods: 'sales.cost_of_goods',
      grossProfit: 'sales.net_sales - sales.cost_of_goods',
      rounding: 'sales.rounding',
      netProfit: 'sales.net_sales - sales.cost_of_goods + sales.rounding',
    },
    record: SALE_RECORD,
  },
  {
    table: 'fee_entries',
    amounts: { doctorFees: 'fee_entries.amount', netProfit: '-fee_entries.amount' },
    record: FEE_ENTRY_RECORD,
  },
  {
    table: 'stock_movements',
    condition: IS_ADJUSTMENT,
    amounts: {
      stockLosses: `-${selectValue('count', 'write_off')}`,
      stockAdjustments: selectValue('revaluation', 'cost_correction'),
      netProfit: 'stock_movements.value',
    },
    record: MOVEMENT_RECORD,
  },
  {
    table: 'cash_entries',
    condition: `cash_entries.cash_class IN ('operating_expense', 'other_income')`,
    amounts: {
      operatingExpenses: `-${selectEntryAmount('operating_expense')}`,
      otherIncome: selectEntryAmount('other_income'),
      netProfit: 'cash_entries.amount',
    },
    record: CASH_ENTRY_RECORD,
  },
  {
    ...DRAWER_LEDGER,
    amounts: { drawerDifference: 'drawer.difference', netProfit: 'drawer.difference' },
  },
];
