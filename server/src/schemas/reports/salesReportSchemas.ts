import { z } from 'zod';

import { MOVER_BREAKDOWNS, SALES_BREAKDOWNS } from '../../domain/reports/definitions';
import {
  breakdownQuery,
  comparedQuery,
  periodFields,
  recordsQuery,
  reportFields,
  rowFields,
} from './commonReportSchemas';

const salesAmounts = z.object({
  grossSales: z.number(),
  discounts: z.number(),
  returns: z.number(),
  netSales: z.number(),
  tax: z.number(),
  rounding: z.number(),
  total: z.number(),
  costOfGoods: z.number().optional(),
  grossProfit: z.number().optional(),
});
export type SalesAmount = keyof typeof salesAmounts.shape;

const salesTotals = salesAmounts
  .extend({
    marginPercent: z.number().nullable().optional(),
    transactionCount: z.number(),
    averageSale: z.number().nullable(),
    voidCount: z.number(),
    refundCount: z.number(),
  })
  .meta({ id: 'SalesTotals' });
export type SalesTotals = z.infer<typeof salesTotals>;

const salesRow = z
  .object({
    ...rowFields,
    ...salesTotals.partial().shape,
    total: z.number(),
    qty: z.number().optional(),
  })
  .meta({ id: 'SalesRow' });
export type SalesRow = z.infer<typeof salesRow>;

const groupBy = z.enum(SALES_BREAKDOWNS).default('day');

export const salesQuery = breakdownQuery.extend({ groupBy, sort: salesRow.keyof().optional() });
export type SalesQuery = z.infer<typeof salesQuery>;

export const salesResponse = z
  .object({
    ...reportFields,
    totals: salesTotals,
    comparisonTotals: salesTotals,
    rows: z.array(salesRow),
  })
  .meta({ id: 'SalesReport' });
export type SalesResponse = z.infer<typeof salesResponse>;

export const salesRecordsQuery = recordsQuery.extend({
  groupBy,
  figure: salesAmounts.keyof().optional(),
});
export type SalesRecordsQuery = z.infer<typeof salesRecordsQuery>;

export const moversQuery = comparedQuery.extend({
  groupBy: z.enum(MOVER_BREAKDOWNS).default('item'),
});
export type MoversQuery = z.infer<typeof moversQuery>;

const mover = z
  .object({
    key: z.string(),
    label: z.string(),
    netSales: z.number(),
    comparisonValue: z.number(),
    change: z.number(),
  })
  .meta({ id: 'SalesMover' });
export type Mover = z.infer<typeof mover>;

export const moversResponse = z
  .object({ ...periodFields, risers: z.array(mover), fallers: z.array(mover) })
  .meta({ id: 'SalesMovers' });
export type MoversResponse = z.infer<typeof moversResponse>;
