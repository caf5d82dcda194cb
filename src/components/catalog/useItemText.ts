import { isStockedType } from '@domain/catalog/itemRules';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';

const QTY_DECIMALS = 6;

interface ItemText {
  /** `12 bag`, or just `12` without a unit. */
  formatQty: (qty: number, unit: string, options?: { signed?: boolean }) => string;
  /** The line below an item's name. */
  describeItem: (item: Item) => string;
}

export function useItemText(): ItemText {
  const { t } = useTranslation();
  const { quantity } = useFormat();

  function describeItem(item: Item): string {
    if (isStockedType(item.type)) return joinDetails([item.category, item.sku]);
    if (item.type === 'service') {
      const kind = t(`common.serviceCategories.${item.serviceCategory ?? 'other'}`);
      return joinDetails([kind, t('catalog.minutes', { count: item.durationMin ?? 0 })]);
    }
    if (item.type === 'compound') {
      return t('catalog.ingredientCount', { count: item.components.length });
    }
    const count = item.components.reduce((sum, component) => sum + component.qty, 0);
    return t('catalog.serviceCount', { count });
  }

  return {
    formatQty: (qty, unit, options) =>
      `${quantity(qty, { ...options, maxDecimals: QTY_DECIMALS })} ${unit}`.trim(),
    describeItem,
  };
}
