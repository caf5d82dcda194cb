import type { Sale } from '@/api/types';

import { buildRecord, TEST_ITEM_ID } from './records';

export const TEST_SALE_LINE_ID = '00000000-0000-4000-8000-0000000000f1';

/** Two of Kibble for 222,000 with tax, paid with 250,000 in cash. */
export function buildSaleRecord(fields: Partial<Sale> = {}): Sale {
  const figures = { netSales: 200_000, tax: 22_000 };
  return buildRecord('sale', {
    ...figures,
    taxRate: 11,
    roundingIncrement: 1,
    subtotal: 200_000,
    total: 222_000,
    lines: [
      {
        ...figures,
        id: TEST_SALE_LINE_ID,
        itemType: 'product',
        itemId: TEST_ITEM_ID,
        name: 'Kibble',
        category: '',
        department: 'shop',
        qty: 2,
        price: 100_000,
        discount: 0,
        chargeId: null,
        packageCreditId: null,
        doctorId: null,
        originalLineId: null,
      },
    ],
    payments: [{ method: 'cash', amount: 250_000, change: 28_000, reference: '' }],
    ...fields,
  });
}
