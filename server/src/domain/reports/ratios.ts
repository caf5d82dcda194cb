import Big from 'big.js';

/** Returns `part` as a percentage of `whole` with one decimal, or null unless `whole` is positive. */
export function calculatePercent(part: number, whole: number): number | null {
  if (whole <= 0) return null;
  // Adding zero turns -0 into 0.
  return new Big(part).times(100).div(whole).round(1, Big.roundHalfUp).toNumber() + 0;
}

/** A rise is positive also from a negative base. A zero base has no percentage. */
export function calculateChangePercent(value: number, comparisonValue: number): number | null {
  return calculatePercent(value - comparisonValue, Math.abs(comparisonValue));
}
