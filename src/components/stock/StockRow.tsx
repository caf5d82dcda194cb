import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemIcon } from '@/components/catalog/ItemIcon';
import { useItemText } from '@/components/catalog/useItemText';
import { ListRow } from '@/components/ui';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';

import { StockStatusBadge } from './StockBadge';
import type { ItemLevel } from './stockLevels';

export function StockRow({
  level,
  onPress,
}: {
  level: ItemLevel;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { money, quantity } = useFormat();
  const { formatQty } = useItemText();
  const { item } = level;

  return (
    <ListRow
      leading={<ItemIcon item={item} />}
      title={item.name}
      subtitle={joinDetails([
        money(level.value),
        level.minQty > 0 && t('stock.minimum', { qty: quantity(level.minQty) }),
        item.archived && t('common.archived'),
      ])}
      value={formatQty(level.qty, item.unit)}
      valueTone={level.status === 'negative' ? 'error' : 'default'}
      trailing={<StockStatusBadge level={level} />}
      chevron={false}
      onPress={onPress}
    />
  );
}
