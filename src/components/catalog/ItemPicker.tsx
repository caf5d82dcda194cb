import { getItemPermission, isStockedType } from '@domain/catalog/itemRules';
import type { ItemType } from '@domain/enums';
import { getStockId } from '@domain/ids';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import {
  Button,
  EmptyState,
  Icon,
  ListRow,
  NoMatchState,
  Sheet,
  VirtualList,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { findItemByCode, getItemSearchFields } from '@/search/itemSearch';
import { useSearch } from '@/search/useSearch';
import { useRecords, useTable } from '@/sync/hooks';

import { ItemIcon } from './ItemIcon';
import { ItemSearchField } from './ItemSearchField';
import { useItemText } from './useItemText';

export interface ItemPickerProps {
  visible: boolean;
  title: string;
  types: readonly ItemType[];
  filter?: (item: Item) => boolean;
  /** The branch whose stock is shown; by default the active one. */
  branchId?: string;
  selectedIds?: readonly string[];
  /** Also reports a tap on a selected item. The sheet stays open. */
  onSelect: (item: Item) => void;
  onClose: () => void;
}

function ItemChoices({
  types,
  filter,
  branchId,
  selectedIds = [],
  onSelect,
  onClose,
}: ItemPickerProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { formatQty, describeItem } = useItemText();
  const navigation = useNavigation();
  const { branch, can } = useSession();
  const stockTable = useTable('stock');
  const [query, setQuery] = useState('');
  const allItems = useRecords('item');
  const isOffered = (item: Item): boolean =>
    !item.archived && types.includes(item.type) && (filter?.(item) ?? true);
  const items = useSearch(allItems, getItemSearchFields, query).filter(isOffered);

  const addableType = types.find((type) => can(getItemPermission(type)));
  const addAction = addableType && {
    label: t(`catalog.types.${addableType}.add`),
    onPress: () => {
      onClose();
      // `navigate` would replace the params of a package's or compound's form, which is this route.
      navigation.dispatch(StackActions.push('ItemForm', { type: addableType }));
    },
  };

  function selectByCode(code: string): void {
    const item = findItemByCode(allItems.filter(isOffered), code);
    if (!item) return;
    setQuery('');
    if (!selectedIds.includes(item.id)) onSelect(item);
  }

  function getSubtitle(item: Item): string {
    if (!isStockedType(item.type)) return joinDetails([money(item.price), describeItem(item)]);
    const qty = stockTable.get(getStockId(branchId ?? branch.id, item.id))?.qty ?? 0;
    return joinDetails([money(item.price), t('stock.onHand', { qty: formatQty(qty, item.unit) })]);
  }

  function renderItem(item: Item): ReactElement {
    const isSelected = selectedIds.includes(item.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        leading={<ItemIcon item={item} />}
        title={item.name}
        subtitle={getSubtitle(item)}
        chevron={false}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'add-circle-outline'}
            size={24}
            tone={isSelected ? 'brand' : 'muted'}
          />
        }
        onPress={() => onSelect(item)}
      />
    );
  }

  return (
    <>
      <ItemSearchField value={query} onChange={setQuery} onCode={selectByCode} keepFocusOnSubmit />
      <VirtualList
        variant="plain"
        items={items}
        getKey={(item) => item.id}
        renderItem={renderItem}
        empty={
          query ? (
            <NoMatchState query={query} onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              icon="cube-outline"
              title={t('common.noOptions')}
              message={t('catalog.picker.empty')}
              action={addAction}
            />
          )
        }
      />
    </>
  );
}

/** A searchable sheet of unarchived items. It indexes the catalog only while it is open. */
export function ItemPicker(props: ItemPickerProps): ReactElement {
  const { t } = useTranslation();
  const { visible, title, selectedIds = [], onClose } = props;
  const doneLabel =
    selectedIds.length > 0
      ? t('catalog.picker.done', { count: selectedIds.length })
      : t('common.done');

  return (
    <Sheet
      visible={visible}
      title={title}
      scroll={false}
      footer={<Button label={doneLabel} onPress={onClose} />}
      onClose={onClose}
    >
      <ItemChoices {...props} />
    </Sheet>
  );
}
