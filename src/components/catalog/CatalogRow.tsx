import { isStockedType } from '@domain/catalog/itemRules';
import { getStockId } from '@domain/ids';
import type { ReactElement } from 'react';

import type { Item } from '@/api/types';
import { StockBadge } from '@/components/stock/StockBadge';
import { ListRow } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useRecord } from '@/sync/hooks';

import { ItemIcon } from './ItemIcon';
import { useItemText } from './useItemText';

interface CatalogRowProps {
  item: Item;
  selected: boolean;
  onPress: () => void;
}

export function CatalogRow({ item, selected, onPress }: CatalogRowProps): ReactElement {
  const { amount } = useFormat();
  const { describeItem } = useItemText();
  const stock = useRecord('stock', getStockId(useSession().branch.id, item.id));

  return (
    <ListRow
      leading={<ItemIcon item={item} />}
      title={item.name}
      subtitle={describeItem(item)}
      value={amount(item.price)}
      trailing={isStockedType(item.type) && <StockBadge level={stock ?? { qty: 0, minQty: 0 }} />}
      chevron={false}
      selected={selected}
      onPress={onPress}
    />
  );
}
