import { hasPermission } from '../../../domain/permissions';
import {
  CASH_BREAKDOWNS,
  FEE_BREAKDOWNS,
  PROFIT_BREAKDOWNS,
  SALES_BREAKDOWNS,
  STOCK_BREAKDOWNS,
  type ReportName,
} from '../../../domain/reports/definitions';
import type { Actor } from '../../context';
import type { Breakdown } from '../breakdown';
import { getCashBreakdown, selectCashDays, sumCashTotals } from '../cashflow/cashReport';
import { SHIFT_BREAKDOWN } from '../cashflow/shiftReport';
import { compareTotals } from '../dailySums';
import { FEE_BREAKDOWN_QUERIES, selectFeeDays, sumFeeTotals } from '../fees/feeReport';
import {
  PROFIT_BREAKDOWN_QUERIES,
  selectProfitDays,
  sumProfitTotals,
} from '../profit/profitReport';
import type { ReportContext } from '../reportContext';
import { getSalesBreakdown } from '../sales/salesBreakdowns';
import { selectSalesDays, sumSalesTotals } from '../sales/salesReport';
import { STOCK_BREAKDOWN_QUERIES } from '../stock/stockBreakdowns';
import { selectStockAlerts, selectStockHistory, sumStockStatement } from '../stock/stockReport';
import { defineBreakdownFile, type QueryFile, type Summary } from './csvFiles';
import {
  ADJUSTMENTS_FILE,
  defineCashEntriesFile,
  defineLinesFile,
  defineReceiptsFile,
  FEE_ENTRIES_FILE,
  MOVEMENTS_FILE,
  PAYMENTS_FILE,
} from './recordFiles';

interface ReportContents {
  title: string;
  getSummary(context: ReportContext): Promise<Summary>;
  listBreakdownFiles(actor: Actor): QueryFile[];
  listRecordFiles(actor: Actor): QueryFile[];
}

/** Breakdowns that list items, and so are not named `by-…`. */
const ITEM_LIST_NAMES: Record<string, string> = {
  belowCost: 'sold-below-cost',
  negative: 'negative-stock',
  low: 'low-stock',
  dead: 'dead-stock',
};

function defineBreakdownFiles<GroupBy extends string, Row>(
  groupBys: readonly GroupBy[],
  getBreakdown: (groupBy: GroupBy) => Breakdown<Row>,
): QueryFile[] {
  return groupBys.map((groupBy) => {
    const listName = ITEM_LIST_NAMES[groupBy];
    if (listName) return defineBreakdownFile(`${listName}.csv`, 'item', getBreakdown(groupBy));
    const kebabName = groupBy.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    return defineBreakdownFile(`by-${kebabName}.csv`, groupBy, getBreakdown(groupBy));
  });
}

const SHIFTS_FILE = defineBreakdownFile('shifts.csv', 'cashier', {
  ...SHIFT_BREAKDOWN,
  defaultDirection: 'asc',
});

export const REPORT_CONTENTS: Record<ReportName, ReportContents> = {
  sales: {
    title: 'Sales',
    async getSummary(context) {
      const days = await selectSalesDays(context);
      return compareTotals(context, (period) => sumSalesTotals(context, days, period));
    },
    listBreakdownFiles(actor) {
      const maySeeCosts = hasPermission(actor, 'viewCosts');
      const groupBys = SALES_BREAKDOWNS.filter((groupBy) => maySeeCosts || groupBy !== 'belowCost');
      return defineBreakdownFiles(groupBys, (groupBy) => getSalesBreakdown(actor, groupBy));
    },
    listRecordFiles: (actor) => [defineReceiptsFile(actor), defineLinesFile(actor), PAYMENTS_FILE],
  },
  cashflow: {
    title: 'Cash flow',
    async getSummary(context) {
      const days = await selectCashDays(context);
      return compareTotals(context, (period) => sumCashTotals(days, period));
    },
    listBreakdownFiles: (actor) =>
      defineBreakdownFiles(CASH_BREAKDOWNS, (groupBy) => getCashBreakdown(actor, groupBy)),
    listRecordFiles: (actor) => [PAYMENTS_FILE, defineCashEntriesFile(actor), SHIFTS_FILE],
  },
  'doctor-fees': {
    title: 'Doctor fees',
    async getSummary(context) {
      const days = await selectFeeDays(context);
      return compareTotals(context, (period) => sumFeeTotals(days, period));
    },
    listBreakdownFiles: () =>
      defineBreakdownFiles(FEE_BREAKDOWNS, (groupBy) => FEE_BREAKDOWN_QUERIES[groupBy]),
    listRecordFiles: () => [FEE_ENTRIES_FILE],
  },
  stock: {
    title: 'Stock valuation',
    async getSummary(context) {
      const history = await selectStockHistory(context);
      const statements = compareTotals(context, (period) => sumStockStatement(history, period));
      const alerts = await selectStockAlerts(context);
      return { ...statements, totals: { ...statements.totals, ...alerts } };
    },
    listBreakdownFiles: () =>
      defineBreakdownFiles(STOCK_BREAKDOWNS, (groupBy) => STOCK_BREAKDOWN_QUERIES[groupBy]),
    listRecordFiles: () => [MOVEMENTS_FILE],
  },
  profit: {
    title: 'Profit',
    async getSummary(context) {
      const days = await selectProfitDays(context);
      return compareTotals(context, (period) => sumProfitTotals(days, period));
    },
    listBreakdownFiles: () =>
      defineBreakdownFiles(PROFIT_BREAKDOWNS, (groupBy) => PROFIT_BREAKDOWN_QUERIES[groupBy]),
    listRecordFiles: (actor) => [
      defineReceiptsFile(actor),
      FEE_ENTRIES_FILE,
      ADJUSTMENTS_FILE,
      defineCashEntriesFile(actor),
      SHIFTS_FILE,
    ],
  },
};
