import { subDays } from 'date-fns';
import { Op } from 'sequelize';

import type { TaxSettings } from '../../domain/sales/saleTotals';
import { ReplacedPrice } from '../../models/ReplacedPrice';
import { ReplacedTaxSettings } from '../../models/ReplacedTaxSettings';
import type { ReadContext } from '../context';

/** A device that was offline may use a replaced price or setting for this long. */
const GRACE_PERIOD_DAYS = 7;

export async function isRecentlyReplacedPrice(
  { now, transaction }: ReadContext,
  itemId: string,
  price: number,
): Promise<boolean> {
  const replacedAt = { [Op.gte]: subDays(now, GRACE_PERIOD_DAYS) };
  return (await ReplacedPrice.count({ where: { itemId, price, replacedAt }, transaction })) > 0;
}

export async function isRecentlyReplacedTaxSettings(
  { business, now, transaction }: ReadContext,
  { taxRate, pricesIncludeTax, roundingIncrement }: TaxSettings,
): Promise<boolean> {
  const replacedAt = { [Op.gte]: subDays(now, GRACE_PERIOD_DAYS) };
  const matchCount = await ReplacedTaxSettings.count({
    where: { businessId: business.id, taxRate, pricesIncludeTax, roundingIncrement, replacedAt },
    transaction,
  });
  return matchCount > 0;
}
