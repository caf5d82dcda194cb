import { MemoryStorage } from '@test/MemoryStorage';
import { buildRecord, TEST_BRANCH_ID } from '@test/records';

import { addItem } from './cart';
import { CartStore } from './CartStore';

async function openStore(storage: MemoryStorage, userId: string) {
  const store = new CartStore(storage, userId);
  await new Promise<void>((resolve) => {
    store.state.subscribe(({ status }) => status === 'ready' && resolve());
    store.attachScreen();
  });
  return store;
}

async function createStorageWithCart() {
  const storage = new MemoryStorage();
  const store = await openStore(storage, 'ayu');
  store.updateCarts(TEST_BRANCH_ID, (carts) => ({
    ...carts,
    activeCart: addItem(carts.activeCart, buildRecord('item')),
  }));
  return storage;
}

it('restores the cart after a restart', async () => {
  const store = await openStore(await createStorageWithCart(), 'ayu');

  expect(store.state.getState().cartsByBranch[TEST_BRANCH_ID]?.activeCart.lines).toHaveLength(1);
});

it("does not show one user's cart to another", async () => {
  const store = await openStore(await createStorageWithCart(), 'budi');

  expect(store.state.getState().cartsByBranch).toEqual({});
});
