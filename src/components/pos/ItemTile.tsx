import { isStockedType } from '@domain/catalog/itemRules';
import { getStockId } from '@domain/ids';
import { getStockStatus } from '@domain/stock/stockStatus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/api/types';
import { ItemIcon } from '@/components/catalog/ItemIcon';
import { Badge, Card, FittedText, Row, Text } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useRecord } from '@/sync/hooks';
import { colors, radii, spacing, typography } from '@/theme';

/** A longer price gets a line of its own, and shrinks to fit it. */
const MAX_INLINE_PRICE_LENGTH = 10;

interface ItemTileProps {
  item: Item;
  cartQty: number;
  onPress: (item: Item) => void;
}

function useItemCaption(item: Item): { text: string; tone?: 'warning' | 'error' } {
  const { t } = useTranslation();
  const format = useFormat();
  const stock = useRecord('stock', getStockId(useSession().branch.id, item.id));

  if (item.durationMin) return { text: t('pos.tile.duration', { minutes: item.durationMin }) };
  if (!isStockedType(item.type)) return { text: t(`common.itemTypes.${item.type}`) };
  if (!stock || stock.qty <= 0) return { text: t('pos.tile.noStock'), tone: 'error' };
  return {
    text: t('pos.tile.stock', { qty: format.quantity(stock.qty) }),
    tone: getStockStatus(stock) === 'low' ? 'warning' : undefined,
  };
}

export const ItemTile = memo(function ItemTile({
  item,
  cartQty,
  onPress,
}: ItemTileProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const caption = useItemCaption(item);
  const priceText = format.amount(item.price);
  const qtyText = format.quantity(cartQty);
  const labelParts = [item.name, format.money(item.price), caption.text];
  if (cartQty > 0) labelParts.push(t('pos.tile.inCart', { qty: qtyText }));

  return (
    <Card
      grow
      gap="xs"
      padding="md"
      selected={cartQty > 0}
      aria-label={labelParts.join(', ')}
      onPress={() => onPress(item)}
    >
      <Row justify="space-between">
        <ItemIcon item={item} />
        {cartQty > 0 && (
          <View style={styles.cartQty}>
            <Text variant="label" weight="bold" tone="inverse" align="center">
              {qtyText}
            </Text>
          </View>
        )}
      </Row>
      <Text weight="medium" numberOfLines={2} style={styles.name}>
        {item.name}
      </Text>
      <Row wrap gap="xs" justify="space-between">
        {priceText.length > MAX_INLINE_PRICE_LENGTH ? (
          <View style={styles.longPrice}>
            <FittedText variant="card">{priceText}</FittedText>
          </View>
        ) : (
          <Text variant="card">{priceText}</Text>
        )}
        {caption.tone ? (
          <Badge label={caption.text} tone={caption.tone} />
        ) : (
          <Text variant="caption" tone="muted">
            {caption.text}
          </Text>
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  name: { flexGrow: 1, minHeight: typography.body.lineHeight * 2 },
  longPrice: { width: '100%' },
  cartQty: {
    minWidth: 28,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
