import type { PaymentMethod } from '../enums';
import { ValidationError } from '../errors';
import { sumAmounts } from '../money';
import type { PaymentInput } from '../mutations/saleMutations';
import type { RecordOf } from '../records';

export type SalePayment = RecordOf<'sale'>['payments'][number];

export function sumTendered(payments: readonly { amount: number }[]): number {
  return sumAmounts(payments.map((payment) => payment.amount));
}

/** Checks that `payments` cover `total`, and takes the change out of the cash ones. */
export function settlePayments(total: number, payments: readonly PaymentInput[]): SalePayment[] {
  const tendered = sumTendered(payments);
  if (tendered < total) {
    throw new ValidationError(
      'payment_too_small',
      `payments sum to ${tendered}, less than total ${total}`,
      { total },
    );
  }
  const nonCashAmount = sumTendered(payments.filter((payment) => payment.method !== 'cash'));
  if (nonCashAmount > total) {
    throw new ValidationError(
      'non_cash_exceeds_total',
      `non-cash payments sum to ${nonCashAmount}, more than total ${total}`,
      { total },
    );
  }

  let cashDue = total - nonCashAmount;
  return payments
    .filter((payment) => payment.amount > 0)
    .map(({ method, amount, reference = '' }) => {
      if (method !== 'cash') return { method, amount, change: 0, reference };
      const keptAmount = Math.min(amount, cashDue);
      cashDue -= keptAmount;
      return { method, amount, change: amount - keptAmount, reference };
    });
}

/** Returns what the business kept by each method, in the order of first use. */
export function sumByMethod(payments: readonly SalePayment[]): Map<PaymentMethod, number> {
  const amounts = new Map<PaymentMethod, number>();
  for (const { method, amount, change } of payments) {
    amounts.set(method, (amounts.get(method) ?? 0) + amount - change);
  }
  return amounts;
}

export function sumChange(payments: readonly SalePayment[]): number {
  return sumAmounts(payments.map((payment) => payment.change));
}
