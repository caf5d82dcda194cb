import { z } from 'zod';

import { CASH_BREAKDOWNS, CASH_FLOW_CLASSES } from '../../domain/reports/definitions';
import {
  breakdownQuery,
  recordsQuery,
  reportFields,
  rowFields,
  rowPageFields,
  scopeQuery,
} from './commonReportSchemas';

const cashFlows = z.object({
  cashInflow: z.number(),
  cashOutflow: z.number(),
  transfers: z.number(),
  drawerDifference: z.number(),
  netCashFlow: z.number(),
});
export type CashFlows = z.infer<typeof cashFlows>;

const cashTotals = z
  .object({ openingBalance: z.number(), ...cashFlows.shape, closingBalance: z.number() })
  .meta({ id: 'CashFlowTotals' });
export type CashTotals = z.infer<typeof cashTotals>;

const cashRow = z
  .object({
    ...rowFields,
    ...cashTotals.partial({ openingBalance: true, closingBalance: true }).shape,
    cashClass: z.enum(CASH_FLOW_CLASSES).optional(),
  })
  .meta({ id: 'CashFlowRow' });
export type CashRow = z.infer<typeof cashRow>;

const groupBy = z.enum(CASH_BREAKDOWNS).default('class');

export const cashQuery = breakdownQuery.extend({ groupBy, sort: cashRow.keyof().optional() });
export type CashQuery = z.infer<typeof cashQuery>;

export const cashResponse = z
  .object({
    ...reportFields,
    totals: cashTotals,
    comparisonTotals: cashTotals,
    /** The non-zero net cash flow of each class, whatever `groupBy` is. */
    statement: z.array(z.object({ cashClass: z.enum(CASH_FLOW_CLASSES), amount: z.number() })),
    rows: z.array(cashRow),
  })
  .meta({ id: 'CashFlowReport' });
export type CashResponse = z.infer<typeof cashResponse>;

export const cashRecordsQuery = recordsQuery.extend({
  groupBy,
  figure: cashFlows.keyof().default('netCashFlow'),
});
export type CashRecordsQuery = z.infer<typeof cashRecordsQuery>;

const shiftRow = z
  .object({
    key: z.string(),
    /** The cashier's name. */
    label: z.string(),
    branchId: z.string(),
    closedDate: z.string(),
    openedAt: z.string(),
    closedAt: z.string(),
    openingCash: z.number(),
    expectedCash: z.number(),
    countedCash: z.number(),
    difference: z.number(),
  })
  .meta({ id: 'ShiftReportRow' });
export type ShiftRow = z.infer<typeof shiftRow>;

export const shiftsQuery = scopeQuery.extend({
  ...rowPageFields,
  sort: shiftRow.keyof().optional(),
});
export type ShiftsQuery = z.infer<typeof shiftsQuery>;

export const shiftsResponse = z
  .object({ rowCount: z.number(), rows: z.array(shiftRow) })
  .meta({ id: 'ShiftReport' });
export type ShiftsResponse = z.infer<typeof shiftsResponse>;
