import Big from 'big.js';

import { sumAmounts } from '../money';

/**
 * Splits `amount` in proportion to `weights` by largest remainder; the lowest index wins ties.
 * All-zero weights get zeros.
 */
export function allocateAmount(amount: number, weights: readonly number[]): number[] {
  const totalWeight = sumAmounts(weights);
  if (amount === 0 || totalWeight === 0) return weights.map(() => 0);

  const shares = weights.map((weight, index) => {
    const product = new Big(amount).times(weight);
    const remainder = product.mod(totalWeight);
    const quotient = product.minus(remainder).div(totalWeight).toNumber();
    return { index, quotient, remainder: remainder.toNumber() };
  });

  const unallocatedAmount = amount - sumAmounts(shares.map((share) => share.quotient));
  const roundedUpShares = new Set(
    [...shares]
      .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
      .slice(0, unallocatedAmount),
  );
  return shares.map((share) => share.quotient + (roundedUpShares.has(share) ? 1 : 0));
}
