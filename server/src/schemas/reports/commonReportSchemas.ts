import { z } from 'zod';

import { createTextField, dateField, idField, shortTextField } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { EXPORT_NAMES } from '../../domain/reports/definitions';
import { COMPARISONS, INTERVALS } from '../../domain/reports/periods';

/** Holds ten years of days, and the items of most shops. */
const DEFAULT_ROW_LIMIT = 5_000;
const MAX_ROW_LIMIT = 10_000;
const DEFAULT_RECORD_LIMIT = 50;
const MAX_OFFSET = 10_000_000;

const limitField = z.coerce.number().int().min(1).max(MAX_ROW_LIMIT);
const offsetField = z.coerce.number().int().min(0).max(MAX_OFFSET).default(0);

export const scopeQuery = z.object({
  from: dateField,
  to: dateField,
  branch: z.union([z.literal('all'), idField], 'must be a branch id or "all"').default('all'),
});
export type ScopeQuery = z.infer<typeof scopeQuery>;

export const comparedQuery = scopeQuery.extend({
  comparison: z.enum(COMPARISONS).default('previousPeriod'),
});
export type ComparedQuery = z.infer<typeof comparedQuery>;

export const exportParams = z.object({ name: z.enum(EXPORT_NAMES) });
export type ExportParams = z.infer<typeof exportParams>;

export const rowPageFields = {
  search: shortTextField.default(''),
  direction: z.enum(['asc', 'desc']).optional(),
  offset: offsetField,
  limit: limitField.default(DEFAULT_ROW_LIMIT),
};

export const breakdownQuery = comparedQuery.extend(rowPageFields);

export const recordPageQuery = scopeQuery.extend({
  offset: offsetField,
  limit: limitField.default(DEFAULT_RECORD_LIMIT),
});

/** Without `key`, the records of the whole report. */
export const recordsQuery = recordPageQuery.extend({
  key: createTextField(2 * LIMITS.nameLength).optional(),
});

const period = z.object({ from: z.string(), to: z.string() }).meta({ id: 'ReportPeriod' });

const trend = z
  .object({
    interval: z.enum(INTERVALS),
    points: z.array(
      z.object({
        from: z.string(),
        to: z.string(),
        value: z.number(),
        comparisonValue: z.number().nullable(),
      }),
    ),
  })
  .meta({ id: 'ReportTrend' });
export type Trend = z.infer<typeof trend>;

export const periodFields = { period, comparisonPeriod: period };

export const reportFields = {
  ...periodFields,
  trend,
  /** How many rows match `search`, on all pages. */
  rowCount: z.number(),
};

export const rowFields = {
  key: z.string(),
  label: z.string(),
  /** The breakdown's main figure in the comparison period. */
  comparisonValue: z.number().nullable(),
};

const reportRecord = z
  .object({
    type: z.enum(['sale', 'cashEntry', 'shift', 'charge', 'movement']),
    id: z.string(),
    /** Unique in the list, where one sale or charge can appear more than once. */
    key: z.string(),
    businessDate: z.string(),
    occurredAt: z.string(),
    branchId: z.string(),
    kind: z.string(),
    label: z.string(),
    detail: z.string(),
    qty: z.number().nullable(),
    amount: z.number(),
  })
  .meta({ id: 'ReportRecord' });
export type ReportRecord = z.infer<typeof reportRecord>;

export const recordsResponse = z
  .object({ recordCount: z.number(), totalAmount: z.number(), records: z.array(reportRecord) })
  .meta({ id: 'ReportRecords' });
export type RecordsResponse = z.infer<typeof recordsResponse>;
