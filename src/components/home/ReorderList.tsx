import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemIcon } from '@/components/catalog/ItemIcon';
import { StockBadge } from '@/components/stock/StockBadge';
import { ListCard, ListRow, SectionHeader, Stack } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useTable } from '@/sync/hooks';

import type { HomeScope } from './useBranchRecords';
import { useStockAlerts } from './useStockAlerts';

const MAX_ROW_COUNT = 8;

/** The low items, those furthest below their minimum first. */
export function ReorderList({ branchIds }: HomeScope): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const items = useTable('item');
  const { low } = useStockAlerts(branchIds);
  const levels = [...low]
    .sort((a, b) => a.qty / a.minQty - b.qty / b.minQty)
    .slice(0, MAX_ROW_COUNT);

  return (
    <Stack gap="sm">
      <SectionHeader
        title={t('dashboard.stock.lowCount', { total: low.length })}
        action={{
          label: t('dashboard.agenda.seeAll'),
          onPress: () => navigate('Stock', { filter: 'low' }),
        }}
      />
      <ListCard>
        {levels.map((level) => {
          const item = items.get(level.itemId);
          return (
            item && (
              <ListRow
                key={level.id}
                leading={<ItemIcon item={item} />}
                title={item.name}
                subtitle={t('dashboard.stock.minimum', { qty: format.quantity(level.minQty) })}
                trailing={<StockBadge level={level} />}
                onPress={() => navigate('ItemDetail', { itemId: item.id })}
              />
            )
          );
        })}
        {levels.length === 0 && (
          <ListRow
            icon="checkmark-circle-outline"
            tone="success"
            title={t('dashboard.stock.noneLow')}
          />
        )}
      </ListCard>
    </Stack>
  );
}
