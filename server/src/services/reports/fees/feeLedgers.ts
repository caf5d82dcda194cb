import type { FeeAmount } from '../../../schemas/reports/feeReportSchemas';
import type { Ledger } from '../ledger';
import { CASH_ENTRY_RECORD, FEE_ENTRY_RECORD } from '../recordColumns';

export type FeeFigure = FeeAmount | 'serviceCount';

function selectAccrual(condition: string): string {
  return `CASE WHEN fee_entries.kind = 'accrual' AND ${condition} THEN fee_entries.amount ELSE 0 END`;
}

const FEE_ENTRY_LEDGER: Ledger<FeeFigure> = {
  table: 'fee_entries',
  // Nearly every charge is paid, so joining the others is far cheaper than joining all.
  joins: `LEFT JOIN charges AS unpaid_charges ON unpaid_charges.id = fee_entries.charge_id
    AND unpaid_charges.business_id = $businessId AND NOT unpaid_charges.paid`,
  amounts: {
    accruedFees: selectAccrual('true'),
    reversedFees: `CASE WHEN fee_entries.kind = 'reversal' THEN -fee_entries.amount ELSE 0 END`,
    payableChange: 'fee_entries.amount',
    clientPaidFees: selectAccrual('unpaid_charges.id IS NULL'),
    awaitingFees: selectAccrual(
      'unpaid_charges.id IS NOT NULL AND unpaid_charges.reversal IS NULL',
    ),
    sinceReversedFees: selectAccrual('unpaid_charges.reversal IS NOT NULL'),
    serviceCount: `(fee_entries.kind = 'accrual')::integer`,
  },
  keys: { doctor: 'fee_entries.doctor_id', service: 'fee_entries.service_id' },
  record: FEE_ENTRY_RECORD,
};

const PAYOUT_LEDGER: Ledger<FeeFigure> = {
  table: 'cash_entries',
  condition: `cash_entries.cash_class = 'doctor_payout'`,
  amounts: { paidFees: '-cash_entries.amount', payableChange: 'cash_entries.amount' },
  keys: { doctor: 'cash_entries.doctor_id' },
  record: CASH_ENTRY_RECORD,
};

export const FEE_LEDGERS = [FEE_ENTRY_LEDGER, PAYOUT_LEDGER];
