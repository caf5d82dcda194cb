import { sumAmounts } from '@domain/money';
import { calculateValueAtAverageCost } from '@domain/stock/costing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemIcon } from '@/components/catalog/ItemIcon';
import { useItemText } from '@/components/catalog/useItemText';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import { EmptyState, KeyValueRow, ListRow, Sheet, Text, VirtualList } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useTable } from '@/sync/hooks';

import { readLevel } from '../stockLevels';
import { getDifference, type CountEntry } from './countDraft';

interface CountReviewSheetProps {
  branchId: string;
  entries: readonly CountEntry[];
  onPost: () => Promise<void>;
  onClose: () => void;
}

export function CountReviewSheet({
  branchId,
  entries,
  onPost,
  onClose,
}: CountReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { amount, money } = useFormat();
  const { formatQty } = useItemText();
  const itemTable = useTable('item');
  const stockTable = useTable('stock');

  const differences = entries.flatMap((entry) => {
    const item = itemTable.get(entry.itemId);
    const qty = getDifference(entry);
    if (!item || qty === 0) return [];
    const balance = { ...readLevel(stockTable, branchId, item.id), lastUnitCost: null };
    return [{ item, qty, value: calculateValueAtAverageCost(balance, qty, item.cost ?? 0) }];
  });
  const totalValue = sumAmounts(differences.map((difference) => difference.value));

  const footer = (
    <>
      <KeyValueRow
        emphasis="strong"
        label={t('stock.valueChange')}
        value={money(totalValue, { signed: true })}
      />
      <OnlineSubmitButton label={t('stock.count.submit')} onPress={onPost} />
    </>
  );
  return (
    <Sheet
      visible
      scroll={false}
      title={t('stock.count.reviewTitle')}
      footer={footer}
      onClose={onClose}
    >
      <Text tone="muted">{t('stock.count.reviewMessage', { count: entries.length })}</Text>
      <VirtualList
        variant="plain"
        items={differences}
        getKey={({ item }) => item.id}
        renderItem={({ item, qty, value }) => (
          <ListRow
            leading={<ItemIcon item={item} />}
            title={item.name}
            value={formatQty(qty, item.unit, { signed: true })}
            valueTone={qty < 0 ? 'error' : 'success'}
            valueCaption={amount(value, { signed: true })}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t('stock.count.allMatch')}
          />
        }
      />
    </Sheet>
  );
}
