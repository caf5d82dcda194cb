import { subDays } from 'date-fns';
import { Op } from 'sequelize';

import { ForbiddenError } from '../../domain/errors';
import { hasPermission } from '../../domain/permissions';
import { ReplacedPrice } from '../../models/ReplacedPrice';
import type { ReadContext } from '../context';

const REPLACED_PRICE_GRACE_DAYS = 7;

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

  const matchCount = await ReplacedPrice.count({
    where: {
      itemId: entry.id,
      price,
      replacedAt: { [Op.gte]: subDays(context.now, REPLACED_PRICE_GRACE_DAYS) },
    },
    transaction: context.transaction,
  });
  if (matchCount === 0) {
    throw new ForbiddenError(
      'charge_price_denied',
      `price ${price} of ${entry.id} differs from the catalog price ${entry.price}`,
      { name: entry.name, price, catalogPrice: entry.price },
    );
  }
}
