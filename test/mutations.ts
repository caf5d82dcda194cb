import type { PayloadOf } from '@domain/mutations';
import { v4 as createUuid } from 'uuid';

import type { UnnumberedSale } from '@/sync/MutationWriter';

import { TEST_BRANCH_ID, TEST_ITEM_ID } from './records';

export const SAVED_OFFLINE = { offlineCreated: true, shownAsSaved: true };

/** A cash sale of one product, without tax. */
export function createSale(
  price: number,
  { qty = 1, itemId = TEST_ITEM_ID, branchId = TEST_BRANCH_ID } = {},
): UnnumberedSale {
  const total = price * qty;
  return {
    id: createUuid(),
    branchId,
    taxRate: 0,
    pricesIncludeTax: false,
    roundingIncrement: 1,
    lines: [{ itemType: 'product', itemId, qty, price, discount: 0 }],
    orderDiscount: 0,
    total,
    payments: [{ method: 'cash', amount: total }],
  };
}

export function createCustomer(
  name: string,
  id: string = createUuid(),
): PayloadOf<'customer.create'> {
  return { id, name, phone: '', email: null, notes: '', noMarketing: false };
}
