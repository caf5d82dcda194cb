import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyCatalog } from '@/components/catalog/EmptyCatalog';
import { ItemSearchField } from '@/components/catalog/ItemSearchField';
import { BranchPill } from '@/components/stock/BranchPill';
import type { ItemLevel } from '@/components/stock/stockLevels';
import { StockOverview } from '@/components/stock/StockOverview';
import { StockRow } from '@/components/stock/StockRow';
import { StockTable } from '@/components/stock/StockTable';
import { useBranchLevels } from '@/components/stock/useBranchLevels';
import { useStockBranch } from '@/components/stock/useStockBranch';
import { Banner, ChipRow, EmptyState, NoMatchState, Screen, VirtualList } from '@/components/ui';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { useSyncActions } from '@/sync/hooks';
import { useIsWideLayout } from '@/theme';

const STATUS_FILTERS = ['low', 'negative'] as const;

export function StockScreen({ navigation, route }: ScreenProps<'Stock'>): ReactElement {
  const { t } = useTranslation();
  const { quantity } = useFormat();
  const { refresh } = useSyncActions();
  const isWide = useIsWideLayout();
  const branch = useStockBranch(route.params?.branchId);
  const [query, setQuery] = useState('');
  const filter = STATUS_FILTERS.find((status) => status === route.params?.filter);
  const { levels, matches } = useBranchLevels(branch.id, query);
  const rows = filter ? matches.filter((level) => level.status === filter) : matches;
  const title = t('navigation.destinations.Stock');

  if (levels.length === 0) {
    return (
      <Screen title={title} onRefresh={refresh}>
        <EmptyCatalog
          type="product"
          title={t('stock.empty.title')}
          message={t('stock.empty.message')}
        />
      </Screen>
    );
  }

  function openMovements({ item }: ItemLevel): void {
    navigation.navigate('ItemMovements', { itemId: item.id, branchId: branch.id });
  }

  const filterOptions = STATUS_FILTERS.map((status) => {
    const levelCount = levels.filter((level) => level.status === status).length;
    return { value: status, label: `${t(`stock.statuses.${status}`)} · ${quantity(levelCount)}` };
  });
  const header = (
    <>
      {query === '' && <StockOverview branchId={branch.id} levels={levels} />}
      <ChipRow
        label={t('common.status')}
        options={[{ value: 'all' as const, label: t('common.all') }, ...filterOptions]}
        value={filter ?? 'all'}
        onChange={(value) => navigation.setParams({ filter: value === 'all' ? undefined : value })}
      />
      {filter === 'negative' && rows.length > 0 && (
        <Banner tone="warning" message={t('stock.negativeHint')} />
      )}
    </>
  );
  const empty =
    filter && query === '' ? (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t(`stock.empty.${filter}`)}
      />
    ) : (
      <NoMatchState query={query} onClear={() => setQuery('')} />
    );

  return (
    <Screen
      title={title}
      scroll={isWide}
      actions={
        <BranchPill value={branch.id} onChange={(branchId) => navigation.setParams({ branchId })} />
      }
      toolbar={<ItemSearchField value={query} onChange={setQuery} />}
      onRefresh={refresh}
    >
      {isWide ? (
        <>
          {header}
          {rows.length > 0 ? <StockTable levels={rows} onPress={openMovements} /> : empty}
        </>
      ) : (
        <VirtualList
          items={rows}
          getKey={(level) => level.item.id}
          renderItem={(level) => <StockRow level={level} onPress={() => openMovements(level)} />}
          header={header}
          empty={empty}
          onRefresh={refresh}
        />
      )}
    </Screen>
  );
}
