import { buildRecord } from './records';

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
