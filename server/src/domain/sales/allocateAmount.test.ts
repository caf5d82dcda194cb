import fc from 'fast-check';

import { sumAmounts } from '../money';
import { allocateAmount } from './allocateAmount';

it('assigns the remainder to the first line on a tie', () => {
  expect(allocateAmount(10_000, [50_000, 50_000, 50_000])).toEqual([3_334, 3_333, 3_333]);
});

it('assigns the remainder to the largest fraction', () => {
  expect(allocateAmount(10, [1, 2, 4])).toEqual([1, 3, 6]);
});

it('gives zeros to all-zero weights', () => {
  expect(allocateAmount(0, [0, 0])).toEqual([0, 0]);
});

it('is exact where the products exceed double precision', () => {
  const allocations = allocateAmount(999_999_999_999, [999_999_999_999, 1]);

  expect(allocations).toEqual([999_999_999_998, 1]);
});

it('always sums to the amount', () => {
  const amount = fc.integer({ min: 1, max: 1e12 });
  const property = fc.property(amount, fc.array(amount, { minLength: 1 }), (total, weights) => {
    expect(sumAmounts(allocateAmount(total, weights))).toBe(total);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
