import { compareByName } from '@domain/compare';
import type { ChargeKind } from '@domain/enums';
import { getStockId } from '@domain/ids';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import type { Option } from '@/components/ui';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useRecords, useTable } from '@/sync/hooks';

import { getDispensableQty } from './getDispensableQty';

export const SERVICE_KINDS = ['service'] as const;
export const MEDICINE_KINDS = ['drug', 'compound'] as const;
export const TREATMENT_KINDS = [...SERVICE_KINDS, ...MEDICINE_KINDS] as const;

export interface ChargeableItem extends Option<string> {
  item: Item;
  /** Null for a service. */
  stockQty: number | null;
}

/** Lists the clinic's own items first, each with its price and the branch's stock. */
export function useChargeableItems(
  branchId: string,
  kinds: readonly ChargeKind[],
): ChargeableItem[] {
  const { t } = useTranslation();
  const format = useFormat();
  const items = useRecords('item');
  const stock = useTable('stock');

  return useMemo(() => {
    const getStockQty = (itemId: string): number =>
      stock.get(getStockId(branchId, itemId))?.qty ?? 0;
    const getRank = (item: Item): number => (item.department === 'clinic' ? 0 : 1);

    return items
      .filter((item) => !item.archived && kinds.some((kind) => kind === item.type))
      .sort((a, b) => getRank(a) - getRank(b) || compareByName(a, b))
      .map((item) => {
        const stockQty = item.type === 'service' ? null : getDispensableQty(item, getStockQty);
        const description = joinDetails([
          t(`common.itemTypes.${item.type}`),
          format.money(item.price),
          stockQty !== null && t('clinic.charges.inStock', { qty: format.quantity(stockQty) }),
        ]);
        return { value: item.id, label: item.name, description, item, stockQty };
      });
  }, [items, stock, branchId, kinds, format, t]);
}
