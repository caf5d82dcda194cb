import Big from 'big.js';

import { ValidationError } from '../errors';
import { LIMITS } from '../limits';
import { multiplyAmount, prorateAmount, sumAmounts } from '../money';
import { allocateAmount } from './allocateAmount';

export interface TaxSettings {
  taxRate: number;
  pricesIncludeTax: boolean;
  roundingIncrement: number;
}

export interface PricedLine {
  qty: number;
  price: number;
  discount: number;
}

/** What reports sum. All but `tax` exclude tax, in both tax modes. */
export interface SalesFigures {
  grossSales: number;
  discounts: number;
  returns: number;
  netSales: number;
  tax: number;
}

export interface SaleTotals<Line> extends SalesFigures {
  lines: (Line & SalesFigures)[];
  /** After every discount; includes tax when prices do. */
  subtotal: number;
  rounding: number;
  total: number;
}

/** Before the order discount. */
export function calculateLineAmount({ qty, price, discount }: PricedLine): number {
  return multiplyAmount(price, qty) - discount;
}

export function roundToIncrement(amount: number, roundingIncrement: number): number {
  return prorateAmount(amount, 1, roundingIncrement) * roundingIncrement;
}

export function sumFigures(rows: readonly SalesFigures[]): SalesFigures {
  const sumField = (field: keyof SalesFigures): number => sumAmounts(rows.map((row) => row[field]));
  return {
    grossSales: sumField('grossSales'),
    discounts: sumField('discounts'),
    returns: sumField('returns'),
    netSales: sumField('netSales'),
    tax: sumField('tax'),
  };
}

function assertWithinLimit(field: string, amount: number): void {
  if (amount > LIMITS.amount) {
    throw new ValidationError(
      'amount_too_large',
      `${field} ${amount} exceeds the limit of ${LIMITS.amount}`,
      { field, limit: LIMITS.amount },
    );
  }
}

function assertValidDiscount(field: string, discount: number, amount: number): void {
  if (discount > amount) {
    throw new ValidationError(
      'discount_too_large',
      `${field} ${discount} exceeds the amount ${amount} that it applies to`,
      { field, amount },
    );
  }
}

export function calculateSaleTotals<Line extends PricedLine>(
  sale: TaxSettings & { lines: readonly Line[]; orderDiscount: number },
): SaleTotals<Line> {
  const { taxRate, pricesIncludeTax, orderDiscount } = sale;
  const lineAmounts = sale.lines.map((line, index) => {
    const undiscountedAmount = multiplyAmount(line.price, line.qty);
    assertWithinLimit(`lines.${index} amount`, undiscountedAmount);
    assertValidDiscount(`lines.${index}.discount`, line.discount, undiscountedAmount);
    return undiscountedAmount - line.discount;
  });
  assertValidDiscount('orderDiscount', orderDiscount, sumAmounts(lineAmounts));

  const discountShares = allocateAmount(orderDiscount, lineAmounts);
  const lineSubtotals = lineAmounts.map((amount, index) => amount - (discountShares[index] ?? 0));
  const subtotal = sumAmounts(lineSubtotals);

  // A price as a percentage of its own amount before tax.
  const pricePercent = new Big(100).plus(pricesIncludeTax ? taxRate : 0);
  const taxShares = allocateAmount(prorateAmount(subtotal, taxRate, pricePercent), lineSubtotals);

  const lines = sale.lines.map((line, index) => {
    const tax = taxShares[index] ?? 0;
    const netSales = (lineSubtotals[index] ?? 0) - (pricesIncludeTax ? tax : 0);
    const discount = line.discount + (discountShares[index] ?? 0);
    const discounts = prorateAmount(discount, 100, pricePercent);
    return { ...line, grossSales: netSales + discounts, discounts, returns: 0, netSales, tax };
  });

  const figures = sumFigures(lines);
  const unroundedTotal = figures.netSales + figures.tax;
  const total = roundToIncrement(unroundedTotal, sale.roundingIncrement);
  assertWithinLimit('total', total);
  return { ...figures, lines, subtotal, rounding: total - unroundedTotal, total };
}
