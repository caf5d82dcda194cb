import Big from 'big.js';

import { ValidationError } from '../errors';
import { assertAmountWithinLimit, multiplyAmount, prorateAmount, sumAmounts } from '../money';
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

interface PricedSale<Line> extends TaxSettings {
  lines: readonly Line[];
  orderDiscount: number;
}

export interface AmountDue {
  /** After every discount; includes tax when prices do. */
  subtotal: number;
  tax: number;
  rounding: number;
  total: number;
}

export interface SaleTotals<Line> extends AmountDue, SalesFigures {
  lines: (Line & SalesFigures)[];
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

function assertValidDiscount(field: string, discount: number, amount: number): void {
  if (discount > amount) {
    throw new ValidationError(
      'discount_too_large',
      `${field} ${discount} exceeds the amount ${amount} that it applies to`,
      { field, amount },
    );
  }
}

/** A price as a percentage of its own amount before tax. */
function getPricePercent({ taxRate, pricesIncludeTax }: TaxSettings): Big {
  return new Big(100).plus(pricesIncludeTax ? taxRate : 0);
}

/** All that a cart needs; it skips the slower allocation to lines. */
export function calculateAmountDue(sale: PricedSale<PricedLine>): AmountDue {
  const lineAmounts = sale.lines.map((line, index) => {
    const undiscountedAmount = multiplyAmount(line.price, line.qty);
    assertAmountWithinLimit(`lines.${index} amount`, undiscountedAmount);
    assertValidDiscount(`lines.${index}.discount`, line.discount, undiscountedAmount);
    return undiscountedAmount - line.discount;
  });
  assertValidDiscount('orderDiscount', sale.orderDiscount, sumAmounts(lineAmounts));

  const subtotal = sumAmounts(lineAmounts) - sale.orderDiscount;
  const tax = prorateAmount(subtotal, sale.taxRate, getPricePercent(sale));
  const unroundedTotal = sale.pricesIncludeTax ? subtotal : subtotal + tax;
  const total = roundToIncrement(unroundedTotal, sale.roundingIncrement);
  assertAmountWithinLimit('total', total);
  return { subtotal, tax, rounding: total - unroundedTotal, total };
}

export function calculateSaleTotals<Line extends PricedLine>(
  sale: PricedSale<Line>,
): SaleTotals<Line> {
  const amountDue = calculateAmountDue(sale);
  const lineAmounts = sale.lines.map(calculateLineAmount);
  const discountShares = allocateAmount(sale.orderDiscount, lineAmounts);
  const lineSubtotals = lineAmounts.map((amount, index) => amount - (discountShares[index] ?? 0));
  const taxShares = allocateAmount(amountDue.tax, lineSubtotals);

  const lines = sale.lines.map((line, index) => {
    const tax = taxShares[index] ?? 0;
    const netSales = (lineSubtotals[index] ?? 0) - (sale.pricesIncludeTax ? tax : 0);
    const discount = line.discount + (discountShares[index] ?? 0);
    const discounts = prorateAmount(discount, 100, getPricePercent(sale));
    return { ...line, grossSales: netSales + discounts, discounts, returns: 0, netSales, tax };
  });
  return { ...amountDue, ...sumFigures(lines), lines };
}
