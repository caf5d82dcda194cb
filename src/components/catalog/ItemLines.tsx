import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { Button, Card, IconButton, Row, SectionHeader, Stack, Text } from '@/components/ui';
import { useTable } from '@/sync/hooks';

import { ItemIcon } from './ItemIcon';
import { ItemPicker, type ItemPickerProps } from './ItemPicker';

interface ItemLinesProps extends Pick<ItemPickerProps, 'types' | 'filter' | 'branchId'> {
  title: string;
  addLabel: string;
  emptyMessage: string;
  error?: string;
  lines: readonly { itemId: string }[];
  getCaption: (item: Item, index: number) => string;
  renderFields: (item: Item, index: number) => ReactNode;
  onAdd: (item: Item) => void;
  onRemove: (index: number) => void;
}

/** An editable list in which each item appears once: a recipe, a delivery or a transfer. */
export function ItemLines({
  title,
  addLabel,
  emptyMessage,
  error,
  lines,
  getCaption,
  renderFields,
  onAdd,
  onRemove,
  ...pickerProps
}: ItemLinesProps): ReactElement {
  const { t } = useTranslation();
  const itemTable = useTable('item');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const itemIds = lines.map((line) => line.itemId);

  function toggleItem(item: Item): void {
    const index = itemIds.indexOf(item.id);
    if (index >= 0) onRemove(index);
    else onAdd(item);
  }

  function renderLine(itemId: string, index: number): ReactElement | null {
    const item = itemTable.get(itemId);
    if (!item) return null;
    return (
      <Card key={itemId} aria-label={item.name}>
        <Row gap="md">
          <ItemIcon item={item} />
          <Stack flex gap="none">
            <Text weight="medium">{item.name}</Text>
            <Text variant="caption" tone="muted">
              {getCaption(item, index)}
            </Text>
          </Stack>
          <IconButton
            variant="plain"
            tone="muted"
            icon="trash-outline"
            label={t('catalog.removeLine', { name: item.name })}
            onPress={() => onRemove(index)}
          />
        </Row>
        {renderFields(item, index)}
      </Card>
    );
  }

  const addButton = (
    <Button variant="secondary" icon="add" label={addLabel} onPress={() => setIsPickerOpen(true)} />
  );
  return (
    <>
      <SectionHeader title={title} />
      {itemIds.map(renderLine)}
      {lines.length > 0 ? (
        addButton
      ) : (
        <Card>
          <Text tone="muted" align="center">
            {emptyMessage}
          </Text>
          {addButton}
        </Card>
      )}
      {error ? (
        <Text variant="caption" tone="error" role="alert">
          {error}
        </Text>
      ) : null}
      <ItemPicker
        {...pickerProps}
        visible={isPickerOpen}
        title={addLabel}
        selectedIds={itemIds}
        onSelect={toggleItem}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
