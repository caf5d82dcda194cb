import fc from 'fast-check';

import { multiplyAmount, sumAmounts } from '../money';
import type { SaleRecord } from './buildSale';
import {
  calculateReversal,
  getRefundableQty,
  resolveReversedRanges,
  type SaleWithReversals,
} from './reversal';
import { calculateLineAmount, calculateSaleTotals } from './saleTotals';

const OPTIONS = { seed: 20_260_316, numRuns: 500 };

const percentArbitrary = fc.integer({ min: 0, max: 100 });

const lineArbitrary = fc
  .record({
    qty: fc.oneof(
      fc.integer({ min: 1, max: 9 }),
      fc.integer({ min: 1, max: 9_999 }).map((value) => value / 1_000),
    ),
    price: fc.oneof(fc.nat(20), fc.nat(1e6), fc.integer({ min: 0, max: 5e9 })),
    discountPercent: percentArbitrary,
  })
  .map(({ qty, price, discountPercent }) => {
    return {
      qty,
      price,
      discount: Math.floor((multiplyAmount(price, qty) * discountPercent) / 100),
    };
  });

const saleArbitrary = fc
  .record({
    lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 8 }),
    discountPercent: percentArbitrary,
    taxRate: fc.constantFrom(0, 5, 8.875, 11, 100),
    pricesIncludeTax: fc.boolean(),
    roundingIncrement: fc.constantFrom(1, 5, 100, 500),
  })
  .map(({ discountPercent, ...fields }) => {
    const lineTotal = sumAmounts(fields.lines.map(calculateLineAmount));
    const orderDiscount = Math.floor((lineTotal * discountPercent) / 100);
    const lines = fields.lines.map((line, index) => ({ ...line, id: String(index) }));
    const totals = calculateSaleTotals({ ...fields, orderDiscount, lines });
    return { ...fields, ...totals, orderDiscount, reversals: [] } as unknown as SaleWithReversals;
  });

/** Each step refunds a percentage of what is left of one line. */
const stepsArbitrary = fc.array(fc.tuple(fc.nat(), percentArbitrary), { maxLength: 8 });

/** Applies `steps`, then refunds the rest, and returns the refunds. */
function refundInSteps(original: SaleWithReversals, steps: [number, number][]) {
  const sale = { ...original, reversals: [] as SaleRecord[] };
  const finalSteps = sale.lines.map((_line, index) => [index, 100]);
  for (const [index, percent] of [...steps, ...finalSteps]) {
    const line = sale.lines[index % sale.lines.length];
    const qty = Math.round(getRefundableQty(sale, line) * percent * 10) / 1_000;
    if (qty === 0) continue;
    const refund = calculateReversal(sale, resolveReversedRanges(sale, [{ lineId: line.id, qty }]));
    sale.reversals.push(refund as unknown as SaleRecord);
  }
  return sale.reversals;
}

it('allocates every sale to lines that sum to its total', () => {
  const property = fc.property(saleArbitrary, (sale) => {
    const lineTotal = sumAmounts(sale.lines.map((line) => line.netSales + line.tax));

    expect(lineTotal + sale.rounding).toBe(sale.total);
  });

  fc.assert(property, OPTIONS);
});

it('allocates the whole order discount', () => {
  const property = fc.property(saleArbitrary, (sale) => {
    expect(sale.subtotal).toBe(
      sumAmounts(sale.lines.map(calculateLineAmount)) - sale.orderDiscount,
    );
  });

  fc.assert(property, OPTIONS);
});

it('gives no line a negative figure', () => {
  const property = fc.property(saleArbitrary, (sale) => {
    expect(
      Math.min(...sale.lines.flatMap((line) => [line.netSales, line.tax])),
    ).toBeGreaterThanOrEqual(0);
  });

  fc.assert(property, OPTIONS);
});

it('refunds every figure exactly, in any number of parts', () => {
  const property = fc.property(saleArbitrary, stepsArbitrary, (sale, steps) => {
    const rows = [sale, ...refundInSteps(sale, steps)];

    for (const figure of ['netSales', 'tax', 'rounding', 'total', 'subtotal', 'orderDiscount']) {
      expect(sumAmounts(rows.map((row) => row[figure]))).toBe(0);
    }
  });

  fc.assert(property, OPTIONS);
});

it('never takes money in a refund', () => {
  const property = fc.property(saleArbitrary, stepsArbitrary, (sale, steps) => {
    const totals = refundInSteps(sale, steps).map((refund) => refund.total);

    expect(Math.max(...totals)).toBeLessThanOrEqual(0);
  });

  fc.assert(property, OPTIONS);
});
