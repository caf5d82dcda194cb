import { createCart, type Cart } from './cart';

export interface HeldCart {
  cart: Cart;
  heldAt: string;
}

export interface BranchCarts {
  activeCart: Cart;
  /** Newest first. */
  heldCarts: HeldCart[];
}

/** An empty cart is not kept. */
export function holdActiveCart({ activeCart, heldCarts }: BranchCarts, now: Date): BranchCarts {
  const newHeldCarts =
    activeCart.lines.length > 0 ? [{ cart: activeCart, heldAt: now.toISOString() }] : [];
  return { activeCart: createCart(), heldCarts: [...newHeldCarts, ...heldCarts] };
}

export function removeHeldCart(carts: BranchCarts, cartId: string): BranchCarts {
  return { ...carts, heldCarts: carts.heldCarts.filter(({ cart }) => cart.id !== cartId) };
}

/** The cart that was active is held in its place. */
export function resumeHeldCart(carts: BranchCarts, cart: Cart, now: Date): BranchCarts {
  return { ...removeHeldCart(holdActiveCart(carts, now), cart.id), activeCart: cart };
}
