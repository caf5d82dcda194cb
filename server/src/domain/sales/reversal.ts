import type { PaymentMethod } from '../enums';
import { NotFoundError, ValidationError } from '../errors';
import { deriveId } from '../ids';
import { prorateAmount, sumAmounts, sumQuantities } from '../money';
import type { SaleLineRecord, SaleRecord } from './buildSale';
import { sumByMethod, type SalePayment } from './payments';
import {
  calculateLineAmount,
  roundToIncrement,
  sumFigures,
  type SalesFigures,
  type SaleTotals,
} from './saleTotals';

// Each figure of a reversal is its value for the cumulative reversed quantity minus its value for
// the earlier one. So the parts never exceed the sale, and add up to it exactly.

export interface SaleWithReversals extends SaleRecord {
  reversals: SaleRecord[];
}

export interface ReversedQty {
  lineId: string;
  qty: number;
}

/** The range of a line's quantity that one reversal takes back. */
export interface ReversedRange {
  line: SaleLineRecord;
  fromQty: number;
  toQty: number;
}

type ReversalLine = Omit<SaleLineRecord, 'id'> & { originalLineId: string };

export interface ReversalTotals extends SaleTotals<ReversalLine> {
  orderDiscount: number;
}

export function getReversalLineId(reversalId: string, originalLineId: string): string {
  return deriveId('reversalLine', reversalId, originalLineId);
}

function getReversedQty(sale: SaleWithReversals, lineId: string): number {
  const lines = sale.reversals.flatMap((reversal) => reversal.lines);
  return sumQuantities(
    lines.filter((line) => line.originalLineId === lineId).map((line) => -line.qty),
  );
}

export function getRefundableQty(sale: SaleWithReversals, line: SaleLineRecord): number {
  return sumQuantities([line.qty, -getReversedQty(sale, line.id)]);
}

export function resolveReversedRanges(
  sale: SaleWithReversals,
  quantities: readonly ReversedQty[],
): ReversedRange[] {
  return quantities.map(({ lineId, qty }) => {
    const line = sale.lines.find((candidate) => candidate.id === lineId);
    if (!line) throw new NotFoundError('SaleLine', lineId);
    const refundableQty = getRefundableQty(sale, line);
    if (qty > refundableQty) {
      throw new ValidationError(
        'refund_exceeds_sale',
        `qty ${qty} exceeds the refundable qty ${refundableQty} of line ${lineId}`,
        { name: line.name, qty: refundableQty },
      );
    }
    const fromQty = getReversedQty(sale, lineId);
    return { line, fromQty, toQty: sumQuantities([fromQty, qty]) };
  });
}

/** Returns the part of the line's `amount` that `range` takes back, negated. */
function reverseAmount(amount: number, { line, fromQty, toQty }: ReversedRange): number {
  return prorateAmount(amount, fromQty, line.qty) - prorateAmount(amount, toQty, line.qty);
}

function getLineSubtotal(sale: SaleRecord, line: { netSales: number; tax: number }): number {
  return line.netSales + (sale.pricesIncludeTax ? line.tax : 0);
}

function reverseLine(sale: SaleRecord, range: ReversedRange): ReversalLine & SalesFigures {
  const { id, ...line } = range.line;
  // Prorating the subtotal returns an inclusive price whole; net and tax could both round up.
  const subtotal = reverseAmount(getLineSubtotal(sale, line), range);
  const tax = reverseAmount(line.tax, range);
  const netSales = subtotal - (sale.pricesIncludeTax ? tax : 0);
  return {
    ...line,
    originalLineId: id,
    qty: sumQuantities([range.fromQty, -range.toQty]),
    discount: reverseAmount(line.discount, range),
    grossSales: 0,
    discounts: 0,
    returns: 0 - netSales,
    netSales,
    tax,
  };
}

export function calculateReversal(
  sale: SaleWithReversals,
  ranges: readonly ReversedRange[],
): ReversalTotals {
  const lines = ranges.map((range) => reverseLine(sale, range));
  const figures = sumFigures(lines);
  const orderDiscounts = ranges.map((range) =>
    reverseAmount(calculateLineAmount(range.line) - getLineSubtotal(sale, range.line), range),
  );

  const unroundedTotal = figures.netSales + figures.tax;
  const earlierAmount = sumAmounts(sale.reversals.map(({ netSales, tax }) => netSales + tax));
  const total =
    roundToIncrement(earlierAmount + unroundedTotal, sale.roundingIncrement) -
    roundToIncrement(earlierAmount, sale.roundingIncrement);
  return {
    ...figures,
    lines,
    orderDiscount: sumAmounts(orderDiscounts),
    subtotal: getLineSubtotal(sale, figures),
    rounding: total - unroundedTotal,
    total,
  };
}

/** Pays the negative `total` back by `method`, or else by the sale's own methods in their order. */
export function buildReversalPayments(
  sale: SaleWithReversals,
  total: number,
  method?: PaymentMethod,
): SalePayment[] {
  let dueAmount = -total;
  const earlierPayments = [sale, ...sale.reversals].flatMap(({ payments }) => payments);
  const availableAmounts = method ? new Map([[method, dueAmount]]) : sumByMethod(earlierPayments);

  const payments: SalePayment[] = [];
  for (const [paymentMethod, availableAmount] of availableAmounts) {
    const amount = Math.min(dueAmount, availableAmount);
    if (amount <= 0) continue;
    payments.push({ method: paymentMethod, amount: -amount, change: 0, reference: '' });
    dueAmount -= amount;
  }
  return payments;
}
