import { z } from 'zod';

import { STOCK_BREAKDOWNS } from '../../domain/reports/definitions';
import { breakdownQuery, recordsQuery, reportFields, rowFields } from './commonReportSchemas';

/** `soldValue` and `writeOffValue` are positive when stock left; the others when it grew. */
const stockChanges = z.object({
  receivedValue: z.number(),
  soldValue: z.number(),
  transferValue: z.number(),
  countValue: z.number(),
  writeOffValue: z.number(),
  revaluationValue: z.number(),
  costCorrectionValue: z.number(),
  valueChange: z.number(),
});
export type StockChanges = z.infer<typeof stockChanges>;

const stockStatement = z
  .object({ openingValue: z.number(), ...stockChanges.shape, closingValue: z.number() })
  .meta({ id: 'StockStatement' });
export type StockStatement = z.infer<typeof stockStatement>;

const stockTotals = stockStatement
  .extend({
    retailValue: z.number(),
    negativeCount: z.number(),
    lowCount: z.number(),
    deadCount: z.number(),
    deadValue: z.number(),
  })
  .meta({ id: 'StockTotals' });
export type StockTotals = z.infer<typeof stockTotals>;

const stockRow = z
  .object({
    ...rowFields,
    ...stockStatement.partial().shape,
    closingQty: z.number(),
    closingValue: z.number(),
    retailValue: z.number(),
    openingQty: z.number().optional(),
    sku: z.string().optional(),
    unit: z.string().optional(),
    // The negative, low and dead lists have a row for each item in each branch.
    itemId: z.string().optional(),
    branchId: z.string().optional(),
    minQty: z.number().optional(),
    daysOfCover: z.number().nullable().optional(),
    lastSoldDate: z.string().nullable().optional(),
  })
  .meta({ id: 'StockRow' });
export type StockRow = z.infer<typeof stockRow>;

const groupBy = z.enum(STOCK_BREAKDOWNS).default('item');

export const stockQuery = breakdownQuery.extend({ groupBy, sort: stockRow.keyof().optional() });
export type StockQuery = z.infer<typeof stockQuery>;

export const stockResponse = z
  .object({
    ...reportFields,
    totals: stockTotals,
    comparisonTotals: stockStatement,
    rows: z.array(stockRow),
  })
  .meta({ id: 'StockReport' });
export type StockResponse = z.infer<typeof stockResponse>;

export const stockRecordsQuery = recordsQuery.extend({
  groupBy,
  figure: z.enum([...stockChanges.keyof().options, 'closingValue']).default('closingValue'),
});
export type StockRecordsQuery = z.infer<typeof stockRecordsQuery>;
