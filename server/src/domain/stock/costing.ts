import Big from 'big.js';

import { multiplyAmount, prorateAmount, sumQuantities } from '../money';

// Moving average cost of one item in one branch. Values are in minor units.

const QTY_DECIMALS = 6;

export interface StockBalance {
  qty: number;
  value: number;
  /** The average after the last inbound movement or revaluation; null before the first. */
  lastUnitCost: number | null;
}

export function subtractQty(minuend: number, subtrahend: number): number {
  return sumQuantities([minuend, -subtrahend]);
}

/** Returns `qty` × `numerator` ÷ `denominator`, at the precision of a movement. */
export function scaleQty(qty: number, numerator: number, denominator = 1): number {
  return new Big(qty).times(numerator).div(denominator).round(QTY_DECIMALS).toNumber();
}

export function calculateIssue(
  balance: StockBalance,
  qty: number,
  defaultUnitCost: number,
): { balance: StockBalance; cost: number } {
  const coveredQty = Math.min(qty, Math.max(balance.qty, 0));
  const coveredCost = coveredQty > 0 ? prorateAmount(balance.value, coveredQty, balance.qty) : 0;
  const excessQty = subtractQty(qty, coveredQty);
  const cost = coveredCost + multiplyAmount(balance.lastUnitCost ?? defaultUnitCost, excessQty);
  return {
    balance: { ...balance, qty: subtractQty(balance.qty, qty), value: balance.value - cost },
    cost,
  };
}

/** Returns the change in value that prices the negative quantity covered at the inbound cost. */
function calculateCostCorrection(balance: StockBalance, qty: number, totalCost: number): number {
  if (balance.qty >= 0) return 0;

  const coveredQty = Math.min(qty, -balance.qty);
  const estimatedCost = prorateAmount(-balance.value, coveredQty, -balance.qty);
  return estimatedCost - prorateAmount(totalCost, coveredQty, qty);
}

export function calculateReceipt(
  balance: StockBalance,
  qty: number,
  totalCost: number,
): { balance: StockBalance; costCorrection: number } {
  const costCorrection = calculateCostCorrection(balance, qty, totalCost);
  const newQty = sumQuantities([balance.qty, qty]);
  const value = balance.value + totalCost + costCorrection;
  const unitCost = newQty > 0 ? new Big(value).div(newQty) : new Big(totalCost).div(qty);
  return { balance: { qty: newQty, value, lastUnitCost: unitCost.toNumber() }, costCorrection };
}

/** `balance.qty` must be positive. */
export function calculateRevaluation(balance: StockBalance, value: number): StockBalance {
  return { qty: balance.qty, value, lastUnitCost: new Big(value).div(balance.qty).toNumber() };
}

/** Returns how much the value of the stock on hand changes when it is revalued at `unitCost`. */
export function calculateRevaluationChange(
  { qty, value }: Pick<StockBalance, 'qty' | 'value'>,
  unitCost: number,
): number {
  return multiplyAmount(unitCost, qty) - value;
}

/** Values `qty` units that have no cost of their own, such as those that a count finds. */
export function calculateValueAtAverageCost(
  balance: StockBalance,
  qty: number,
  defaultUnitCost: number,
): number {
  if (balance.qty === 0) return multiplyAmount(balance.lastUnitCost ?? defaultUnitCost, qty);
  return prorateAmount(balance.value, qty, balance.qty);
}
