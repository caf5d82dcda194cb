import Big from 'big.js';

import { multiplyAmount, roundAmount, sumAmounts } from '../money';
import type { RecordOf } from '../records';

type Charge = RecordOf<'charge'>;
type PricedCharge = Pick<Charge, 'qty' | 'price'>;

export function getChargeAmount(charge: PricedCharge): number {
  return multiplyAmount(charge.price, charge.qty);
}

/** Adds up, before tax, the charges that have not been reversed. */
export function sumCharges(charges: readonly (PricedCharge & Pick<Charge, 'reversal'>)[]): number {
  return sumAmounts(charges.filter((charge) => !charge.reversal).map(getChargeAmount));
}

/** True for a charge that the POS can import. */
export function isAwaitingPayment(charge: Pick<Charge, 'billable' | 'paid' | 'reversal'>): boolean {
  return charge.billable && !charge.paid && !charge.reversal;
}

export function calculateDoctorFee(
  rule: Pick<RecordOf<'doctorFee'>, 'feeType' | 'value'>,
  charge: PricedCharge,
): number {
  if (rule.feeType === 'fixed') return multiplyAmount(rule.value, charge.qty);
  return roundAmount(new Big(charge.price).times(charge.qty).times(rule.value).div(100));
}
