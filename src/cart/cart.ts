import type { LineType } from '@domain/enums';
import { ValidationError } from '@domain/errors';
import { LIMITS } from '@domain/limits';
import { sumQuantities } from '@domain/money';
import { v4 as createUuid } from 'uuid';

import type { Charge, Item } from '@/api/types';

export interface Discount {
  type: 'amount' | 'percent';
  /** Minor units for an amount. */
  value: number;
}

/** Holds no catalog price, so a cart that was held for a day still sells at the current one. */
export interface CartLine {
  id: string;
  itemType: LineType;
  itemId: string;
  qty: number;
  discount?: Discount;
  priceOverride?: number;
  chargeId?: string;
  packageCreditId?: string;
  doctorId?: string;
}

export interface Cart {
  /** Becomes the sale's id, so one cart cannot be sold twice. */
  id: string;
  lines: CartLine[];
  orderDiscount?: Discount;
  customerId: string | null;
  petId: string | null;
}

export function createCart(): Cart {
  return { id: createUuid(), lines: [], customerId: null, petId: null };
}

function appendLines(cart: Cart, lines: Omit<CartLine, 'id'>[]): Cart {
  if (cart.lines.length + lines.length > LIMITS.linesPerSale) {
    throw new ValidationError('cart_full', `a sale has at most ${LIMITS.linesPerSale} lines`, {
      limit: LIMITS.linesPerSale,
    });
  }
  const newLines = lines.map((line) => ({ ...line, id: createUuid() }));
  return { ...cart, lines: [...cart.lines, ...newLines] };
}

/** A `qty` of zero removes the line. */
export function updateLine(cart: Cart, lineId: string, fields: Partial<CartLine>): Cart {
  const lines = cart.lines.map((line) => (line.id === lineId ? { ...line, ...fields } : line));
  return { ...cart, lines: lines.filter((line) => line.qty > 0) };
}

export function addItem(cart: Cart, item: Pick<Item, 'id' | 'type'>, doctorId?: string): Cart {
  const sameLine = cart.lines.find(
    (line) =>
      line.itemId === item.id &&
      line.doctorId === doctorId &&
      !line.chargeId &&
      !line.packageCreditId,
  );
  if (!sameLine) {
    return appendLines(cart, [{ itemType: item.type, itemId: item.id, qty: 1, doctorId }]);
  }
  const qty = Math.min(sumQuantities([sameLine.qty, 1]), LIMITS.qty);
  return updateLine(cart, sameLine.id, { qty });
}

/** Charges and credits belong to one customer, so they leave the cart with that customer. */
export function setCustomer(cart: Cart, customerId: string | null, petId: string | null): Cart {
  if (customerId === cart.customerId) return { ...cart, petId };

  const lines = cart.lines
    .filter((line) => !line.chargeId)
    .map((line) => ({ ...line, packageCreditId: undefined }));
  return { ...cart, customerId, petId, lines };
}

export function excludeImportedCharges(cart: Cart, charges: readonly Charge[]): Charge[] {
  return charges.filter((charge) => !cart.lines.some((line) => line.chargeId === charge.id));
}

/** Attaches the customer of `charges`, and their pet when they are all for one. */
export function addCharges(cart: Cart, charges: readonly Charge[]): Cart {
  const [firstCharge] = charges;
  if (!firstCharge) return cart;

  const { customerId, petId } = firstCharge;
  const isOnePet = charges.every((charge) => charge.petId === petId);
  const hasOtherPet = cart.customerId === customerId && !!cart.petId && cart.petId !== petId;
  const customerCart = setCustomer(cart, customerId, isOnePet && !hasOtherPet ? petId : null);
  const lines = excludeImportedCharges(customerCart, charges).map((charge) => ({
    itemType: charge.kind,
    itemId: charge.refId,
    qty: charge.qty,
    chargeId: charge.id,
  }));
  return appendLines(customerCart, lines);
}

export function sumQtyByItem(
  lines: readonly { itemId: string; qty: number }[],
): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { itemId, qty } of lines) {
    quantities.set(itemId, sumQuantities([quantities.get(itemId) ?? 0, qty]));
  }
  return quantities;
}

/** A weighed or measured quantity counts as one item. */
export function countItems(cart: Cart): number {
  return sumQuantities(cart.lines.map(({ qty }) => (Number.isInteger(qty) ? qty : 1)));
}
