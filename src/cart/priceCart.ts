import { isAwaitingPayment } from '@domain/charges/chargeAmounts';
import { compareStrings } from '@domain/compare';
import { ApiError } from '@domain/errors';
import { multiplyAmount, prorateAmount, sumAmounts, sumQuantities } from '@domain/money';
import type { Permission } from '@domain/permissions';
import { getRemainingQty } from '@domain/sales/packageCredits';
import { calculateAmountDue, type AmountDue, type TaxSettings } from '@domain/sales/saleTotals';

import type { Charge, Item, PackageCredit } from '@/api/types';
import type { TableReader } from '@/sync/RecordTable';

import type { Cart, CartLine, Discount } from './cart';

/** Why a line cannot be sold any longer. */
export type LineProblem = 'unavailable' | 'chargeSettled' | 'creditUsedUp';

export interface PricedCartLine {
  line: CartLine;
  item?: Item;
  charge?: Charge;
  name: string;
  qty: number;
  /** The price of the item or charge, before an override or a credit. */
  listPrice: number;
  price: number;
  discount: number;
  amount: number;
  problem?: LineProblem;
}

export interface CartTotals extends TaxSettings, AmountDue {
  orderDiscount: number;
}

export interface PricedCart {
  lines: PricedCartLine[];
  /** The sum of the lines, to which the order discount applies. */
  lineTotal: number;
  /** Null when `error` says why the cart has no valid total. */
  totals: CartTotals | null;
  error?: ApiError;
}

export interface PricingContext {
  items: TableReader<Item>;
  charges: TableReader<Charge>;
  credits: TableReader<PackageCredit>;
  settings: TaxSettings;
  can: (permission: Permission) => boolean;
}

/** Never exceeds `amount`, which may have shrunk since the discount was entered. */
function calculateDiscount(discount: Discount | undefined, amount: number): number {
  if (!discount) return 0;
  if (discount.type === 'percent') return prorateAmount(amount, discount.value, 100);
  return Math.min(discount.value, amount);
}

function sumCreditUse(cart: Cart, creditId: string): number {
  const lines = cart.lines.filter((line) => line.packageCreditId === creditId);
  return sumQuantities(lines.map((line) => line.qty));
}

function findProblem(
  cart: Cart,
  { line, item, charge }: Pick<PricedCartLine, 'line' | 'item' | 'charge'>,
  credits: PricingContext['credits'],
): LineProblem | undefined {
  if (line.chargeId && !(charge && isAwaitingPayment(charge))) return 'chargeSettled';
  if (line.packageCreditId) {
    const credit = credits.get(line.packageCreditId);
    const isCovered = credit && sumCreditUse(cart, credit.id) <= getRemainingQty(credit);
    return isCovered ? undefined : 'creditUsedUp';
  }
  return charge || (item && !item.archived) ? undefined : 'unavailable';
}

function priceLine(cart: Cart, line: CartLine, context: PricingContext): PricedCartLine {
  const { items, charges, credits, can } = context;
  const item = items.get(line.itemId);
  const charge = line.chargeId ? charges.get(line.chargeId) : undefined;
  const { name = '', price: listPrice = 0 } = charge ?? item ?? {};
  const priceOverride = can('overridePrices') ? line.priceOverride : undefined;
  const price = line.packageCreditId ? 0 : (priceOverride ?? listPrice);
  const undiscountedAmount = multiplyAmount(price, line.qty);
  const discount = can('giveDiscounts') ? calculateDiscount(line.discount, undiscountedAmount) : 0;
  return {
    line,
    item,
    charge,
    name,
    qty: line.qty,
    listPrice,
    price,
    discount,
    amount: undiscountedAmount - discount,
    problem: findProblem(cart, { line, item, charge }, credits),
  };
}

export function priceCart(cart: Cart, context: PricingContext): PricedCart {
  const lines = cart.lines.map((line) => priceLine(cart, line, context));
  const lineTotal = sumAmounts(lines.map((line) => line.amount));
  const orderDiscount = context.can('giveDiscounts')
    ? calculateDiscount(cart.orderDiscount, lineTotal)
    : 0;
  const { taxRate, pricesIncludeTax, roundingIncrement } = context.settings;
  const terms = { taxRate, pricesIncludeTax, roundingIncrement, orderDiscount };

  try {
    return { lines, lineTotal, totals: { ...terms, ...calculateAmountDue({ ...terms, lines }) } };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { lines, lineTotal, totals: null, error };
  }
}

export function isReadyForPayment({ lines, totals }: PricedCart): boolean {
  return totals !== null && lines.length > 0 && lines.every((line) => !line.problem);
}

/** Returns the oldest of `credits` that can still cover the whole line. */
export function findUsableCredit(
  cart: Cart,
  line: CartLine,
  credits: readonly PackageCredit[],
): PackageCredit | undefined {
  return credits
    .filter((credit) => credit.serviceId === line.itemId)
    .sort((a, b) => compareStrings(a.createdAt, b.createdAt))
    .find(
      (credit) =>
        sumQuantities([sumCreditUse(cart, credit.id), line.qty]) <= getRemainingQty(credit),
    );
}
