import fc from 'fast-check';

import { sumQuantities } from '../money';
import {
  calculateIssue,
  calculateReceipt,
  calculateRevaluation,
  calculateValueAtAverageCost,
  type StockBalance,
} from './costing';

const EMPTY_BALANCE = { qty: 0, value: 0, lastUnitCost: null };

describe('calculateIssue', () => {
  it('gives the last unit all the value that is left', () => {
    const { balance } = calculateIssue({ qty: 3, value: 100, lastUnitCost: 33.3 }, 2, 0);

    expect(calculateIssue(balance, 1, 0).cost).toBe(33);
  });

  it('costs the quantity beyond stock at the last inbound average', () => {
    const { cost } = calculateIssue({ qty: 1, value: 1_000, lastUnitCost: 1_200 }, 3, 9_000);

    expect(cost).toBe(3_400);
  });

  it("costs an item that was never received at the item's cost", () => {
    expect(calculateIssue(EMPTY_BALANCE, 1.5, 9_000).cost).toBe(13_500);
  });
});

describe('calculateReceipt', () => {
  it('corrects only the negative quantity that it covers', () => {
    const result = calculateReceipt({ qty: -5, value: -50_000, lastUnitCost: null }, 2, 24_000);

    expect(result).toEqual({
      balance: { qty: -3, value: -30_000, lastUnitCost: 12_000 },
      costCorrection: -4_000,
    });
  });
});

describe('calculateRevaluation', () => {
  it('replaces the average that prices issues beyond stock', () => {
    const balance = calculateRevaluation({ qty: 4, value: 4_000, lastUnitCost: 1_000 }, 400);

    expect(calculateIssue(balance, 5, 0).cost).toBe(500);
  });
});

describe('calculateValueAtAverageCost', () => {
  it('uses the last inbound average when nothing is on hand', () => {
    expect(calculateValueAtAverageCost({ qty: 0, value: 0, lastUnitCost: 700 }, 2, 900)).toBe(
      1_400,
    );
  });
});

describe('any history of receipts and issues', () => {
  const operations = fc.array(
    fc.record({
      isReceipt: fc.boolean(),
      // Few distinct quantities, so that the level often passes through zero.
      qty: fc.constantFrom(0.1, 0.2, 0.3, 1, 2, 3, 0.041625),
      totalCost: fc.integer({ min: 0, max: 1_000_000 }),
    }),
    { minLength: 1, maxLength: 40 },
  );

  /** Checks `predicate` after every operation. */
  function assertAlways(
    predicate: (balance: StockBalance, movementSums: { qty: number; value: number }) => boolean,
  ) {
    const property = fc.property(operations, (history) => {
      let balance = EMPTY_BALANCE;
      const sums = { qty: 0, value: 0 };
      return history.every(({ isReceipt, qty, totalCost }) => {
        if (isReceipt) {
          const receipt = calculateReceipt(balance, qty, totalCost);
          balance = receipt.balance;
          sums.value += totalCost + receipt.costCorrection;
        } else {
          const issue = calculateIssue(balance, qty, 777);
          balance = issue.balance;
          sums.value -= issue.cost;
        }
        sums.qty = sumQuantities([sums.qty, isReceipt ? qty : -qty]);
        return predicate(balance, sums);
      });
    });
    fc.assert(property, { seed: 20_260_316, numRuns: 500 });
  }

  it('keeps the level equal to the sum of its movements', () => {
    assertAlways((balance, sums) => balance.qty === sums.qty && balance.value === sums.value);
  });

  it('gives zero quantity zero value', () => {
    assertAlways((balance) => balance.qty !== 0 || balance.value === 0);
  });

  it('never gives the value the opposite sign of the quantity', () => {
    assertAlways((balance) => balance.qty * balance.value >= 0);
  });
});
