import type { PaymentInput } from '@domain/mutations/saleMutations';

import type { UnnumberedSale } from '@/sync/MutationWriter';

import type { Cart } from './cart';
import type { CartTotals, PricedCartLine } from './priceCart';

const QUICK_CASH_COUNT = 4;
/** In tenths of the amount's leading power of ten; most currencies have notes of these sizes. */
const QUICK_CASH_STEPS = [1, 5, 10, 50, 100];

interface Checkout {
  cart: Cart;
  lines: readonly PricedCartLine[];
  totals: CartTotals;
  payments: PaymentInput[];
  branchId: string;
  shiftId: string | null;
}

export function buildSalePayload({ cart, lines, totals, ...fields }: Checkout): UnnumberedSale {
  const { taxRate, pricesIncludeTax, roundingIncrement, orderDiscount, total } = totals;
  return {
    ...fields,
    id: cart.id,
    customerId: cart.customerId,
    petId: cart.petId,
    taxRate,
    pricesIncludeTax,
    roundingIncrement,
    orderDiscount,
    total,
    lines: lines.map(({ line, price, discount }) => {
      const { itemType, itemId, qty, chargeId, packageCreditId, doctorId } = line;
      return { itemType, itemId, qty, price, discount, chargeId, packageCreditId, doctorId };
    }),
  };
}

/** Returns the round amounts above `dueAmount` that a customer is likely to hand over. */
export function suggestCashAmounts(dueAmount: number): number[] {
  const unit = 10 ** Math.max(0, String(dueAmount).length - 2);
  const amounts = QUICK_CASH_STEPS.map(
    (step) => Math.ceil(dueAmount / (step * unit)) * step * unit,
  );
  return [...new Set(amounts)].filter((amount) => amount > dueAmount).slice(0, QUICK_CASH_COUNT);
}
