import { createStore } from 'zustand';

import { acquirePosLock } from '@/platform/posLock';
import type { KeyValueStorage, PosLock, Unsubscribe } from '@/platform/types';
import { readJson, writeJson } from '@/sync/jsonStorage';

import { createCart } from './cart';
import type { BranchCarts } from './heldCarts';

type CartsByBranch = Record<string, BranchCarts>;

export interface CartState {
  /** `locked` while another browser tab is the POS. */
  status: 'loading' | 'ready' | 'locked';
  cartsByBranch: CartsByBranch;
}

/** One user's carts on this device. Only the tab that holds the POS lock reads or writes them. */
export class CartStore {
  readonly state = createStore<CartState>(() => ({ status: 'loading', cartsByBranch: {} }));
  private readonly storageKey: string;
  private lock: PosLock | null = null;
  private isLockHeld = false;
  private screenCount = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.storageKey = `carts/${userId}`;
  }

  /** Holds the POS lock, or queues for it, for as long as any screen is attached. */
  attachScreen(): Unsubscribe {
    this.screenCount += 1;
    this.lock ??= acquirePosLock((isHeld) => void this.handleLockChange(isHeld));
    return () => {
      this.screenCount -= 1;
      if (this.screenCount > 0) return;
      this.lock?.release();
      this.lock = null;
      this.isLockHeld = false;
      this.state.setState({ status: 'loading' });
    };
  }

  takeOver(): void {
    this.lock?.takeOver();
  }

  updateCarts(branchId: string, update: (carts: BranchCarts) => BranchCarts): void {
    const { cartsByBranch: previousCarts } = this.state.getState();
    const carts = previousCarts[branchId] ?? { activeCart: createCart(), heldCarts: [] };
    const cartsByBranch = { ...previousCarts, [branchId]: update(carts) };
    this.state.setState({ cartsByBranch });
    // Selling continues from memory if this fails; saving the sale reports full storage.
    void Promise.allSettled([writeJson(this.storage, this.storageKey, cartsByBranch)]);
  }

  private async handleLockChange(isHeld: boolean): Promise<void> {
    this.isLockHeld = isHeld;
    this.state.setState({ status: isHeld ? 'loading' : 'locked' });
    if (!isHeld) return;

    const cartsByBranch = (await readJson<CartsByBranch>(this.storage, this.storageKey)) ?? {};
    if (this.isLockHeld) this.state.setState({ status: 'ready', cartsByBranch });
  }
}
