import { ForbiddenError } from '../../domain/errors';
import { hasPermission } from '../../domain/permissions';
import type { ReadContext } from '../context';
import { isRecentlyReplacedPrice } from '../sales/replacedValues';

/** An item with its price, or a room with its daily rate. */
interface CatalogEntry {
  id: string;
  name: string;
  price: number;
}

/** Accepts the catalog's price, one replaced in the last 7 days, or any price from an Owner. */
export async function assertChargePrice(
  context: ReadContext,
  entry: CatalogEntry,
  price: number,
): Promise<void> {
  if (price === entry.price || hasPermission(context.actor, 'overridePrices')) return;

  if (!(await isRecentlyReplacedPrice(context, entry.id, price))) {
    throw new ForbiddenError(
      'charge_price_denied',
      `price ${price} of ${entry.id} differs from the catalog price ${entry.price}`,
      { name: entry.name, price, catalogPrice: entry.price },
    );
  }
}
