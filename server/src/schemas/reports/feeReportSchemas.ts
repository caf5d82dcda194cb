import { z } from 'zod';

import { FEE_ENTRY_KINDS, FEE_TYPES } from '../../domain/enums';
import { idField } from '../../domain/fields';
import { CHARGE_STATES, FEE_BREAKDOWNS } from '../../domain/reports/definitions';
import {
  breakdownQuery,
  recordsQuery,
  reportFields,
  rowFields,
  rowPageFields,
  scopeQuery,
} from './commonReportSchemas';

const feeAmounts = z.object({
  accruedFees: z.number(),
  reversedFees: z.number(),
  /** Paid out to doctors. */
  paidFees: z.number(),
  /** Accrued − reversed − paid. */
  payableChange: z.number(),
  // `accruedFees`, split by the current state of each charge.
  clientPaidFees: z.number(),
  awaitingFees: z.number(),
  sinceReversedFees: z.number(),
});
export type FeeAmount = keyof typeof feeAmounts.shape;

const feeTotals = z
  .object({
    openingPayable: z.number(),
    ...feeAmounts.shape,
    closingPayable: z.number(),
    serviceCount: z.number(),
  })
  .meta({ id: 'DoctorFeeTotals' });
export type FeeTotals = z.infer<typeof feeTotals>;

const feeRow = z
  .object({
    ...rowFields,
    ...feeTotals.partial({
      openingPayable: true,
      paidFees: true,
      payableChange: true,
      closingPayable: true,
    }).shape,
    /** The branches in which a doctor earned fees in the period. */
    branchIds: z.array(z.string()).optional(),
  })
  .meta({ id: 'DoctorFeeRow' });
export type FeeRow = z.infer<typeof feeRow>;

const groupBy = z.enum(FEE_BREAKDOWNS).default('doctor');

export const feeQuery = breakdownQuery.extend({ groupBy, sort: feeRow.keyof().optional() });
export type FeeQuery = z.infer<typeof feeQuery>;

export const feeResponse = z
  .object({
    ...reportFields,
    totals: feeTotals,
    comparisonTotals: feeTotals,
    rows: z.array(feeRow),
  })
  .meta({ id: 'DoctorFeeReport' });
export type FeeResponse = z.infer<typeof feeResponse>;

export const feeRecordsQuery = recordsQuery.extend({
  groupBy,
  figure: feeAmounts.keyof().default('accruedFees'),
});
export type FeeRecordsQuery = z.infer<typeof feeRecordsQuery>;

export const statementQuery = scopeQuery.extend({
  doctorId: idField,
  offset: rowPageFields.offset,
  limit: rowPageFields.limit,
});
export type StatementQuery = z.infer<typeof statementQuery>;

/** A payout has no charge, so the charge's fields are null or empty. */
const statementEntry = z
  .object({
    /** The fee entry's id, or the cash entry's for a payout. */
    id: z.string(),
    kind: z.enum([...FEE_ENTRY_KINDS, 'payout']),
    businessDate: z.string(),
    branchId: z.string(),
    chargeId: z.string().nullable(),
    chargeState: z.enum(CHARGE_STATES).nullable(),
    serviceName: z.string(),
    petName: z.string(),
    qty: z.number().nullable(),
    price: z.number().nullable(),
    feeType: z.enum(FEE_TYPES).nullable(),
    feeValue: z.number().nullable(),
    note: z.string(),
    /** The change of the payable: negative for a reversal or payout. */
    amount: z.number(),
  })
  .meta({ id: 'DoctorStatementEntry' });
export type StatementEntry = z.infer<typeof statementEntry>;

export const statementResponse = z
  .object({
    doctorName: z.string(),
    totals: feeTotals,
    entryCount: z.number(),
    entries: z.array(statementEntry),
  })
  .meta({ id: 'DoctorStatement' });
export type StatementResponse = z.infer<typeof statementResponse>;
