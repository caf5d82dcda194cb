import { buildRecord, TEST_BRANCH_ID, TEST_NOW, TEST_TODAY } from './records';

export const kibble = buildRecord('item', {
  name: 'Kibble',
  sku: 'K-1',
  barcode: '8991234567890',
  unit: 'bag',
  price: 100_000,
  cost: 60_000,
});

/** Ten bags, worth 600,000, in the test branch. */
export const kibbleStock = buildRecord('stock', { itemId: kibble.id, qty: 10, value: 600_000 });

export const otherBranch = buildRecord('branch', { name: 'Bintaro', code: 'BTR' });

/** A route that accepts a posting and remembers its bodies. */
export function createPostingRoute() {
  const bodies: unknown[] = [];
  const handle = ({ body }: { body: unknown }) => {
    bodies.push(body);
    return { id: 'posted', isReplay: false };
  };
  return { bodies, handle };
}

export const movement = {
  id: 7,
  itemId: kibble.id,
  itemName: 'Kibble',
  unit: 'bag',
  branchId: TEST_BRANCH_ID,
  branchName: 'Kemang',
  reason: 'sale',
  qty: -2,
  value: -120_000,
  qtyAfter: 10,
  valueAfter: 600_000,
  businessDate: TEST_TODAY,
  occurredAt: TEST_NOW,
  saleId: 'sale-1',
  saleNumber: 'KMG-A-0001',
  supplier: '',
  note: '',
  actorName: 'Ayu Pratama',
};
