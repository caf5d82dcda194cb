import Big from 'big.js';

import { multiplyAmount, prorateAmount, sumAmounts } from '../money';

export interface Margin {
  profit: number;
  /** Of the price before tax; null when that is zero. */
  percent: number | null;
}

/** Tax is not the business's income, so an inclusive price is reduced to its net part first. */
export function calculateMargin(
  item: { price: number; cost: number },
  taxSettings: { taxRate: number; pricesIncludeTax: boolean },
): Margin {
  const netPrice = taxSettings.pricesIncludeTax
    ? prorateAmount(item.price, 100, new Big(taxSettings.taxRate).plus(100))
    : item.price;
  const profit = netPrice - item.cost;
  if (netPrice === 0) return { profit, percent: null };
  return { profit, percent: new Big(profit).times(100).div(netPrice).round(1).toNumber() };
}

interface PricedItem {
  type: string;
  price: number;
  cost?: number;
}

/** A service counts at its price, and an ingredient at its cost. */
export function getComponentUnitAmount(component: PricedItem): number {
  return component.type === 'service' ? component.price : (component.cost ?? 0);
}

/** Returns the price of a package's services bought separately, or a compound's cost. */
export function sumComponentAmounts(
  components: readonly { itemId: string; qty: number }[],
  getItem: (id: string) => PricedItem | undefined,
): number {
  return sumAmounts(
    components.map(({ itemId, qty }) => {
      const component = getItem(itemId);
      return component ? multiplyAmount(getComponentUnitAmount(component), qty) : 0;
    }),
  );
}
