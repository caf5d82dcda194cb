import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { createCart, type Cart } from '@/cart/cart';
import { CartStore } from '@/cart/CartStore';
import type { BranchCarts } from '@/cart/heldCarts';
import { priceCart, type PricedCart } from '@/cart/priceCart';
import { useToast } from '@/components/ui';
import { useRecord, useRecordView, useTable } from '@/sync/hooks';
import { useSyncEngine } from '@/sync/SyncContext';
import type { SyncEngine } from '@/sync/SyncEngine';

import { useSession } from './SessionContext';

const EMPTY_CARTS: BranchCarts = { activeCart: createCart(), heldCarts: [] };

// An engine lives as long as its user's session, and so do the carts in memory.
const cartStores = new WeakMap<SyncEngine, CartStore>();

function getCartStore(engine: SyncEngine): CartStore {
  const store =
    cartStores.get(engine) ?? new CartStore(engine.options.storage, engine.options.userId);
  cartStores.set(engine, store);
  return store;
}

export function useCartStore(): CartStore {
  return getCartStore(useSyncEngine());
}

interface CartAccess {
  cart: Cart;
  heldCarts: BranchCarts['heldCarts'];
  /** A refused update leaves the cart as it was and shows why. */
  updateCart: (update: (cart: Cart) => Cart) => void;
  updateCarts: (update: (carts: BranchCarts) => BranchCarts) => void;
}

/** The carts of the active branch. Use it inside a PosGate. */
export function useCart(): CartAccess {
  const store = useCartStore();
  const view = useRecordView();
  const { showError } = useToast();
  const branchId = useSession().branch.id;
  const carts = useStore(store.state, (state) => state.cartsByBranch[branchId] ?? EMPTY_CARTS);
  // The app can stop between saving a sale and emptying its cart.
  const isSold = useRecord('sale', carts.activeCart.id) !== undefined;

  const updateCarts = useCallback<CartAccess['updateCarts']>(
    (update) => {
      try {
        store.updateCarts(branchId, ({ activeCart, heldCarts }) => {
          const unsoldCart = view.get('sale', activeCart.id) ? createCart() : activeCart;
          return update({ activeCart: unsoldCart, heldCarts });
        });
      } catch (error) {
        showError(error);
      }
    },
    [store, branchId, view, showError],
  );
  const updateCart = useCallback<CartAccess['updateCart']>(
    (update) => updateCarts((current) => ({ ...current, activeCart: update(current.activeCart) })),
    [updateCarts],
  );

  const cart = isSold ? EMPTY_CARTS.activeCart : carts.activeCart;
  return { cart, heldCarts: carts.heldCarts, updateCart, updateCarts };
}

export function usePricedCart(cart: Cart): PricedCart {
  const { business, can } = useSession();
  const items = useTable('item');
  const charges = useTable('charge');
  const credits = useTable('packageCredit');

  return useMemo(
    () => priceCart(cart, { items, charges, credits, settings: business, can }),
    [cart, items, charges, credits, business, can],
  );
}
