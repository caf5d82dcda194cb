import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useItemText } from '@/components/catalog/useItemText';
import { ListCard, ListRow } from '@/components/ui';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useTable } from '@/sync/hooks';

import { StockStatusBadge } from './StockBadge';
import { useItemLevels } from './useItemLevels';

export function BranchLevelList({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money, quantity } = useFormat();
  const { formatQty } = useItemText();
  const branchTable = useTable('branch');

  return (
    <ListCard>
      {useItemLevels(item.id).map((level) => (
        <ListRow
          key={level.branchId}
          title={branchTable.get(level.branchId)?.name ?? ''}
          subtitle={joinDetails([
            money(level.value),
            level.minQty > 0 && t('stock.minimum', { qty: quantity(level.minQty) }),
          ])}
          value={formatQty(level.qty, item.unit)}
          trailing={<StockStatusBadge level={level} />}
          onPress={() =>
            navigation.navigate('ItemMovements', { itemId: item.id, branchId: level.branchId })
          }
        />
      ))}
    </ListCard>
  );
}
