import { v4 as createUuid } from 'uuid';

import type { UnnumberedSale } from '@/sync/MutationWriter';

import { TEST_BRANCH_ID, TEST_ITEM_ID } from './records';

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
