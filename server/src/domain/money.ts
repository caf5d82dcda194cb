import Big from 'big.js';

import { ValidationError } from './errors';
import { LIMITS } from './limits';

// Every amount is an integer in the currency's minor unit.

/** Rounds half away from zero. */
export function roundAmount(value: Big): number {
  // Adding zero turns -0 into 0.
  return value.round(0, Big.roundHalfUp).toNumber() + 0;
}

export function multiplyAmount(amount: number, factor: number): number {
  return roundAmount(new Big(amount).times(factor));
}

/** Returns `amount` × `numerator` ÷ `denominator`, rounded once. */
export function prorateAmount(
  amount: number,
  numerator: Big.BigSource,
  denominator: Big.BigSource,
): number {
  return roundAmount(new Big(amount).times(numerator).div(denominator));
}

/** For a calculated amount; an input field checks its own limit. */
export function assertAmountWithinLimit(field: string, amount: number): void {
  if (amount > LIMITS.amount) {
    throw new ValidationError(
      'amount_too_large',
      `${field} ${amount} exceeds the limit of ${LIMITS.amount}`,
      { field, limit: LIMITS.amount },
    );
  }
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/** Adds decimal quantities without floating-point error. */
export function sumQuantities(quantities: readonly number[]): number {
  return quantities.reduce((sum, qty) => sum.plus(qty), new Big(0)).toNumber() + 0;
}

/** Returns a plain decimal such as `12.50`. */
export function toMajorUnits(amount: number, currencyExponent: number): string {
  // An exponent instead of a division, because an export converts millions of amounts.
  return new Big(amount).times(`1e-${currencyExponent}`).toFixed(currencyExponent);
}

export function toMinorUnits(majorUnits: Big.BigSource, currencyExponent: number): number {
  return roundAmount(new Big(majorUnits).times(10 ** currencyExponent));
}

export function countDecimals(value: Big.BigSource): number {
  const [, fraction = ''] = new Big(value).toFixed().split('.');
  return fraction.length;
}
