import { sumAmounts } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemIcon } from '@/components/catalog/ItemIcon';
import { useItemText } from '@/components/catalog/useItemText';
import { Badge, DataTable, Row, Stack, Text, type DataColumn } from '@/components/ui';
import { useFormat } from '@/i18n';

import { StockStatusBadge } from './StockBadge';
import { getAverageCost, type ItemLevel } from './stockLevels';

const NO_VALUE = '–';

interface StockTableProps {
  levels: readonly ItemLevel[];
  onPress: (level: ItemLevel) => void;
}

export function StockTable({ levels, onPress }: StockTableProps): ReactElement {
  const { t } = useTranslation();
  const { amount, quantity } = useFormat();
  const { formatQty, describeItem } = useItemText();

  const columns: DataColumn<ItemLevel>[] = [
    {
      key: 'name',
      title: t('stock.item'),
      flex: 8,
      minWidth: 200,
      total: t('common.total'),
      getSortValue: ({ item }) => item.name,
      renderCell: ({ item }) => (
        <Row gap="md" style={{ alignSelf: 'stretch' }}>
          <ItemIcon item={item} size={36} />
          <Stack flex gap="none">
            <Text weight="medium">{item.name}</Text>
            <Text variant="caption" tone="muted">
              {item.archived ? t('common.archived') : describeItem(item)}
            </Text>
          </Stack>
        </Row>
      ),
    },
    {
      key: 'status',
      title: t('common.status'),
      minWidth: 90,
      renderCell: (level) =>
        level.status === 'ok' ? (
          <Badge tone="success" label={t('stock.statuses.ok')} />
        ) : (
          <StockStatusBadge level={level} />
        ),
    },
    {
      key: 'qty',
      title: t('stock.columns.onHand'),
      numeric: true,
      minWidth: 110,
      getSortValue: (level) => level.qty,
      renderCell: (level) => formatQty(level.qty, level.item.unit),
    },
    {
      key: 'minQty',
      title: t('stock.columns.minimum'),
      numeric: true,
      minWidth: 90,
      getSortValue: (level) => level.minQty,
      renderCell: (level) => (level.minQty > 0 ? quantity(level.minQty) : NO_VALUE),
    },
    {
      key: 'averageCost',
      title: t('stock.averageCost'),
      numeric: true,
      getSortValue: (level) => getAverageCost(level) ?? 0,
      renderCell: (level) => {
        const averageCost = getAverageCost(level);
        return averageCost === null ? NO_VALUE : amount(averageCost);
      },
    },
    {
      key: 'value',
      title: t('stock.value'),
      numeric: true,
      total: amount(sumAmounts(levels.map((level) => level.value))),
      getSortValue: (level) => level.value,
      renderCell: (level) => amount(level.value),
    },
  ];

  return (
    <DataTable
      label={t('navigation.destinations.Stock')}
      columns={columns}
      rows={levels}
      getKey={(level) => level.item.id}
      onRowPress={onPress}
    />
  );
}
