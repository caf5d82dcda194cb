import type { PaymentInput } from '@domain/mutations/saleMutations';
import { sumTendered } from '@domain/sales/payments';

/** What the payment being entered does to the sale. */
export type TenderOutcome =
  | { status: 'empty' }
  | { status: 'exceedsDue' }
  | { status: 'partial'; remainingAmount: number }
  | { status: 'complete'; change: number };

export function getDueAmount(total: number, earlierPayments: readonly PaymentInput[]): number {
  return total - sumTendered(earlierPayments);
}

export function evaluateTender(dueAmount: number, { method, amount }: PaymentInput): TenderOutcome {
  if (amount > dueAmount && method !== 'cash') return { status: 'exceedsDue' };
  if (amount >= dueAmount) return { status: 'complete', change: amount - dueAmount };
  if (amount === 0) return { status: 'empty' };
  return { status: 'partial', remainingAmount: dueAmount - amount };
}
