import { ITEM_TYPES, type ItemType } from '@domain/enums';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { addItem, sumQtyByItem } from '@/cart/cart';
import { useDoctorOptions } from '@/components/clinic/useDoctorOptions';
import { ChipRow, EmptyState, NoMatchState, OptionSheet, Screen } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useCart } from '@/contexts/useCart';
import { playSelectionHaptic } from '@/platform/haptics';
import { getItemSearchFields } from '@/search/itemSearch';
import { useSearch } from '@/search/useSearch';
import { useRecords } from '@/sync/hooks';
import { useIsWideLayout } from '@/theme';

import { CartBar } from './CartBar';
import { ItemGrid } from './ItemGrid';
import { SellSearchField } from './SellSearchField';
import { SellActions } from './SellActions';
import { SellBanners } from './SellBanners';

/** The Sell screen's catalog: search, type chips and the grid that fills the cart. */
export function ItemBrowser(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { branch, can } = useSession();
  const { cart, updateCart } = useCart();
  const doctorOptions = useDoctorOptions(branch.id);
  const [query, setQuery] = useState('');
  const [type, setType] = useState<ItemType | 'all'>('all');
  const [serviceAwaitingDoctor, setServiceAwaitingDoctor] = useState<Item | null>(null);

  const allItems = useRecords('item');
  const items = useMemo(() => allItems.filter((item) => !item.archived), [allItems]);
  const types = useMemo(
    () => ITEM_TYPES.filter((itemType) => items.some((item) => item.type === itemType)),
    [items],
  );
  const searchedItems = useSearch(items, getItemSearchFields, query);
  const matches = useMemo(
    () => (type === 'all' ? searchedItems : searchedItems.filter((item) => item.type === type)),
    [searchedItems, type],
  );

  const hasDoctors = doctorOptions.length > 0;
  const handleItemPress = useCallback(
    (item: Item) => {
      playSelectionHaptic();
      if (item.hasDoctorFee && hasDoctors) setServiceAwaitingDoctor(item);
      else updateCart((current) => addItem(current, item));
    },
    [hasDoctors, updateCart],
  );

  function clearFilters(): void {
    setQuery('');
    setType('all');
  }

  const addProductAction = {
    label: t('pos.empty.addProduct'),
    icon: 'add' as const,
    onPress: () => navigation.navigate('ItemForm', { type: 'product' }),
  };
  const noItemsState = (
    <EmptyState
      icon="pricetags-outline"
      title={t('pos.empty.title')}
      message={t(can('manageStock') ? 'pos.empty.ownerMessage' : 'pos.empty.cashierMessage')}
      action={can('manageStock') ? addProductAction : undefined}
    />
  );
  const toolbar = items.length > 0 && (
    <>
      <SellSearchField
        items={items}
        matches={matches}
        query={query}
        onQueryChange={setQuery}
        onItemFound={handleItemPress}
      />
      {types.length > 1 && (
        <ChipRow
          label={t('pos.itemType')}
          value={type}
          onChange={setType}
          options={[
            { value: 'all', label: t('common.all') },
            ...types.map((value) => ({ value, label: t(`common.itemTypesPlural.${value}`) })),
          ]}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('navigation.destinations.Sell')}
      width="full"
      scroll={false}
      actions={<SellActions />}
      toolbar={toolbar}
      footer={!isWide && cart.lines.length > 0 && <CartBar />}
    >
      <ItemGrid
        items={matches}
        cartQuantities={sumQtyByItem(cart.lines)}
        header={query === '' ? <SellBanners /> : null}
        empty={
          items.length > 0 ? <NoMatchState query={query} onClear={clearFilters} /> : noItemsState
        }
        onItemPress={handleItemPress}
      />
      {serviceAwaitingDoctor && (
        <OptionSheet
          visible
          title={t('pos.chooseDoctor', { name: serviceAwaitingDoctor.name })}
          options={doctorOptions}
          onSelect={(doctorId) =>
            updateCart((current) => addItem(current, serviceAwaitingDoctor, doctorId))
          }
          onClose={() => setServiceAwaitingDoctor(null)}
        />
      )}
    </Screen>
  );
}
