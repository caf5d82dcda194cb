import { z } from 'zod';

import { CHECK_NAMES, REPORT_NAMES } from '../../domain/reports/definitions';
import { recordPageQuery, scopeQuery } from './commonReportSchemas';

/** With `report`, only the checks that concern that report. */
export const reconciliationQuery = scopeQuery.extend({ report: z.enum(REPORT_NAMES).optional() });
export type ReconciliationQuery = z.infer<typeof reconciliationQuery>;

const checkResult = z
  .object({
    name: z.enum(CHECK_NAMES),
    status: z.enum(['passed', 'warning', 'failed']),
    failureCount: z.number(),
  })
  .meta({ id: 'ReconciliationCheck' });
export type CheckResult = z.infer<typeof checkResult>;

export const reconciliationResponse = z
  .object({
    status: checkResult.shape.status,
    /** Sales, voids and refunds of the period. Absent for those who may not see sales. */
    receiptCount: z.number().optional(),
    deviceCount: z.number(),
    checks: z.array(checkResult),
  })
  .meta({ id: 'Reconciliation' });
export type ReconciliationResponse = z.infer<typeof reconciliationResponse>;

export const failuresQuery = recordPageQuery.extend({ check: z.enum(CHECK_NAMES) });
export type FailuresQuery = z.infer<typeof failuresQuery>;

const failure = z
  .object({
    /** `type` and `id` name the record to open. */
    type: z.enum(['sale', 'item', 'charge', 'shift', 'device', 'rejectedMutation']),
    id: z.string(),
    branchId: z.string().nullable(),
    businessDate: z.string().nullable(),
    label: z.string(),
    detail: z.string(),
    expected: z.number().nullable(),
    actual: z.number().nullable(),
  })
  .meta({ id: 'ReconciliationFailure' });
export type Failure = z.infer<typeof failure>;

export const failuresResponse = z
  .object({ failureCount: z.number(), failures: z.array(failure) })
  .meta({ id: 'ReconciliationFailures' });
export type FailuresResponse = z.infer<typeof failuresResponse>;
