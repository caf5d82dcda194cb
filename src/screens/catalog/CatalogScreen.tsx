import { getItemPermission } from '@domain/catalog/itemRules';
import { ITEM_TYPES, type ItemType } from '@domain/enums';
import { groupBy } from '@domain/groupBy';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { CatalogRow } from '@/components/catalog/CatalogRow';
import { CategoryPill } from '@/components/catalog/CategoryPill';
import { EmptyCatalog } from '@/components/catalog/EmptyCatalog';
import { ItemDetail } from '@/components/catalog/ItemDetail';
import { ItemSearchField } from '@/components/catalog/ItemSearchField';
import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  NoMatchState,
  Row,
  Screen,
  SplitView,
  VirtualList,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { findItemByCode, getItemSearchFields } from '@/search/itemSearch';
import { useSearch } from '@/search/useSearch';
import { useRecord, useRecords, useRecordsBy, useSyncActions } from '@/sync/hooks';
import { useIsWideLayout } from '@/theme';

const NO_FILTERS = { category: '', showsArchived: false };

export function CatalogScreen({ navigation, route }: ScreenProps<'Catalog'>): ReactElement {
  const { t } = useTranslation();
  const { quantity } = useFormat();
  const { can } = useSession();
  const { refresh } = useSyncActions();
  const isWide = useIsWideLayout();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const type = ITEM_TYPES.find((name) => name === route.params?.type) ?? 'product';

  const allItems = useRecords('item');
  const itemsOfType = useRecordsBy('item', 'type', type);
  const matches = useSearch(allItems, getItemSearchFields, query);
  const matchesByType = useMemo(() => {
    const visibleMatches = matches.filter((item) => item.archived === filters.showsArchived);
    return groupBy(visibleMatches, (item) => item.type);
  }, [matches, filters.showsArchived]);
  const items = (matchesByType.get(type) ?? []).filter(
    (item) => filters.category === '' || item.category === filters.category,
  );
  const selectedItem = useRecord('item', selectedId) ?? items[0];

  function selectType(nextType: ItemType): void {
    setFilters({ ...filters, category: '' });
    setSelectedId(null);
    navigation.setParams({ type: nextType });
  }

  function openItem(item: Item | undefined): void {
    if (!item) return;
    if (isWide) setSelectedId(item.id);
    else navigation.navigate('ItemDetail', { itemId: item.id });
  }

  function clearFilters(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  // While searching, each tab shows its match count, so a match in another tab is not missed.
  const typeOptions = ITEM_TYPES.map((value) => {
    const name = t(`common.itemTypesPlural.${value}`);
    const matchCount = matchesByType.get(value)?.length;
    return { value, label: query && matchCount ? `${name} · ${quantity(matchCount)}` : name };
  });

  const actions = (
    <>
      <IconButton
        icon="swap-vertical"
        label={t('imports.title')}
        onPress={() => navigation.navigate('Import', { kind: 'items' })}
      />
      {can(getItemPermission(type)) && (
        <IconButton
          icon="add"
          variant="primary"
          label={t(`catalog.types.${type}.new`)}
          onPress={() => navigation.navigate('ItemForm', { type })}
        />
      )}
    </>
  );
  const filterRow = (
    <Row wrap style={{ rowGap: 0 }}>
      <CategoryPill
        items={itemsOfType}
        value={filters.category}
        onChange={(category) => setFilters({ ...filters, category })}
      />
      <Chip
        icon="archive-outline"
        label={t('common.archived')}
        selected={filters.showsArchived}
        onPress={() => setFilters({ ...filters, showsArchived: !filters.showsArchived })}
      />
    </Row>
  );

  function renderEmptyState(): ReactElement {
    const otherType = ITEM_TYPES.find((name) => matchesByType.has(name));
    if (query && otherType && !matchesByType.has(type)) {
      const tab = t(`common.itemTypesPlural.${otherType}`);
      return (
        <EmptyState
          icon="search-outline"
          title={t('catalog.otherTabMatch', { tab: t(`common.itemTypesPlural.${type}`) })}
          action={{
            label: t('catalog.showOtherTab', { tab }),
            variant: 'secondary',
            onPress: () => selectType(otherType),
          }}
        />
      );
    }
    if (query || filters.category || filters.showsArchived) {
      return <NoMatchState query={query} onClear={clearFilters} />;
    }
    return <EmptyCatalog type={type} />;
  }

  const list = (
    <Screen
      title={t('navigation.destinations.Catalog')}
      subtitle={t(`catalog.types.${type}.count`, { count: items.length })}
      scroll={false}
      actions={actions}
      toolbar={
        <>
          <ItemSearchField
            value={query}
            onChange={setQuery}
            onCode={(code) => openItem(findItemByCode(allItems, code))}
          />
          <ChipRow
            label={t('catalog.fields.type')}
            options={typeOptions}
            value={type}
            onChange={selectType}
          />
        </>
      }
    >
      <VirtualList
        key={type}
        items={items}
        getKey={(item) => item.id}
        renderItem={(item) => (
          <CatalogRow
            item={item}
            selected={isWide && item.id === selectedItem?.id}
            onPress={() => openItem(item)}
          />
        )}
        header={itemsOfType.length > 0 ? filterRow : null}
        empty={renderEmptyState()}
        onRefresh={refresh}
      />
    </Screen>
  );
  const detail = selectedItem ? (
    <ItemDetail key={selectedItem.id} item={selectedItem} />
  ) : (
    <EmptyState icon="reader-outline" title={t('catalog.detail.placeholder')} />
  );
  return <SplitView list={list} detail={detail} />;
}
