import { z } from 'zod';

import { PROFIT_BREAKDOWNS } from '../../domain/reports/definitions';
import {
  breakdownQuery,
  periodFields,
  recordsQuery,
  reportFields,
  rowFields,
} from './commonReportSchemas';

/** Costs are positive. `stockAdjustments`, `rounding` and `drawerDifference` are signed. */
const profitAmounts = z.object({
  netSales: z.number(),
  costOfGoods: z.number(),
  grossProfit: z.number(),
  doctorFees: z.number(),
  stockLosses: z.number(),
  stockAdjustments: z.number(),
  operatingExpenses: z.number(),
  otherIncome: z.number(),
  rounding: z.number(),
  drawerDifference: z.number(),
  netProfit: z.number(),
});
export type ProfitAmounts = z.infer<typeof profitAmounts>;

const profitTotals = profitAmounts
  .extend({ marginPercent: z.number().nullable(), netMarginPercent: z.number().nullable() })
  .meta({ id: 'ProfitTotals' });
export type ProfitTotals = z.infer<typeof profitTotals>;

const profitRow = z
  .object({
    ...rowFields,
    ...profitTotals.partial().shape,
    netSales: z.number(),
    costOfGoods: z.number(),
    grossProfit: z.number(),
  })
  .meta({ id: 'ProfitRow' });
export type ProfitRow = z.infer<typeof profitRow>;

const groupBy = z.enum(PROFIT_BREAKDOWNS).default('month');

export const profitQuery = breakdownQuery.extend({ groupBy, sort: profitRow.keyof().optional() });
export type ProfitQuery = z.infer<typeof profitQuery>;

export const profitResponse = z
  .object({
    ...reportFields,
    totals: profitTotals,
    comparisonTotals: profitTotals,
    rows: z.array(profitRow),
  })
  .meta({ id: 'ProfitReport' });
export type ProfitResponse = z.infer<typeof profitResponse>;

export const profitRecordsQuery = recordsQuery.extend({
  groupBy,
  figure: profitAmounts.keyof().optional(),
});
export type ProfitRecordsQuery = z.infer<typeof profitRecordsQuery>;

const overviewTotals = z
  .object({
    netSales: z.number(),
    netProfit: z.number(),
    closingBalance: z.number(),
    closingPayable: z.number(),
    closingValue: z.number(),
  })
  .meta({ id: 'OverviewTotals' });
export type OverviewTotals = z.infer<typeof overviewTotals>;

export const overviewResponse = z
  .object({
    ...periodFields,
    totals: overviewTotals,
    comparisonTotals: overviewTotals,
    trend: reportFields.trend,
  })
  .meta({ id: 'OverviewReport' });
export type OverviewResponse = z.infer<typeof overviewResponse>;
