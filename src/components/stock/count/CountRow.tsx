import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useItemText } from '@/components/catalog/useItemText';
import { Badge, DecimalField, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { spacing } from '@/theme';

import type { ItemLevel } from '../stockLevels';
import { getDifference, isValidEntry, type CountEntry } from './countDraft';

function DifferenceBadge({ difference }: { difference: number }): ReactElement {
  const { t } = useTranslation();
  const qty = useFormat().quantity(Math.abs(difference), { maxDecimals: 6 });

  if (difference < 0) return <Badge tone="error" label={t('stock.count.short', { qty })} />;
  if (difference > 0) return <Badge tone="warning" label={t('stock.count.over', { qty })} />;
  return <Badge tone="success" icon="checkmark" label={t('stock.count.matches')} />;
}

interface CountRowProps {
  level: ItemLevel;
  entry: CountEntry | undefined;
  onChange: (countedQty: number | null, isMalformed: boolean) => void;
}

export function CountRow({ level, entry, onChange }: CountRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatQty } = useItemText();
  const { item } = level;
  const expectedQty = formatQty(entry?.expectedQty ?? level.qty, item.unit);

  return (
    <Row gap="md" style={styles.row}>
      <Stack flex gap="xs">
        <Stack gap="none">
          <Text weight="medium">{item.name}</Text>
          <Text variant="caption" tone="muted">
            {`${item.sku}\n${t('stock.count.expected', { qty: expectedQty })}`.trim()}
          </Text>
        </Stack>
        {entry && isValidEntry(entry) && <DifferenceBadge difference={getDifference(entry)} />}
      </Stack>
      <Stack style={styles.field}>
        <DecimalField
          label={t('stock.count.counted')}
          aria-label={t('stock.count.countedItem', { name: item.name })}
          value={entry?.countedQty}
          error={entry && !isValidEntry(entry) ? t('validation.number') : undefined}
          onChange={onChange}
        />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  field: { width: 104 },
});
