import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMovements } from '@/api/stock';
import { MissingItemScreen } from '@/components/catalog/MissingItemScreen';
import { BranchPill } from '@/components/stock/BranchPill';
import { ItemStockSummary } from '@/components/stock/ItemStockSummary';
import { MovementDetailView } from '@/components/stock/MovementDetailView';
import { MovementRow } from '@/components/stock/MovementRow';
import { StockActions } from '@/components/stock/StockActions';
import {
  EmptyState,
  ErrorBanner,
  IconButton,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  SplitView,
  VirtualList,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { ScreenProps } from '@/navigation/types';
import { useRecord } from '@/sync/hooks';
import { useIsWideLayout } from '@/theme';

export function ItemMovementsScreen({
  navigation,
  route,
}: ScreenProps<'ItemMovements'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { branches } = useSession();
  const { itemId, branchId = 'all' } = route.params;
  const item = useRecord('item', itemId);
  const query = useMovements(itemId, branchId);
  const [selectedId, setSelectedId] = useState<number | null>(null);
  if (!item) return <MissingItemScreen />;

  const movements = query.data ?? [];
  const detailId = (movements.find(({ id }) => id === selectedId) ?? movements[0])?.id;
  const hasManyBranches = branches.length > 1;
  const actionBranch = hasManyBranches ? branches.find(({ id }) => id === branchId) : branches[0];

  function openMovement(movementId: number): void {
    if (isWide) setSelectedId(movementId);
    else navigation.navigate('MovementDetail', { movementId });
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const header = (
    <>
      {hasManyBranches && (
        <Row>
          <BranchPill
            offersAll
            value={branchId}
            onChange={(id) => navigation.setParams({ branchId: id })}
          />
        </Row>
      )}
      <ItemStockSummary item={item} branch={branchId} />
      {actionBranch && <StockActions branchId={actionBranch.id} itemId={itemId} />}
      <SectionHeader title={t('stock.history.title')} />
      {movements.length > 0 && <ErrorBanner error={query.error} onRetry={query.refetch} />}
    </>
  );
  const list = (
    <Screen
      title={item.name}
      scroll={false}
      actions={
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ItemForm', { itemId })}
        />
      }
    >
      <VirtualList
        items={movements}
        getKey={(movement) => String(movement.id)}
        renderItem={(movement) => (
          <MovementRow
            movement={movement}
            unit={item.unit}
            showsBranch={hasManyBranches && branchId === 'all'}
            selected={isWide && movement.id === detailId}
            onPress={() => openMovement(movement.id)}
          />
        )}
        header={header}
        empty={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="time-outline"
                title={t('stock.history.emptyTitle')}
                message={t('stock.history.emptyMessage')}
              />
            )}
          </QueryView>
        }
        isLoadingMore={query.isFetchingNextPage}
        onEndReached={loadNextPage}
        onRefresh={query.refetch}
      />
    </Screen>
  );
  const detail = detailId ? (
    <MovementDetailView movementId={detailId} />
  ) : (
    <EmptyState icon="reader-outline" title={t('stock.movement.placeholder')} />
  );
  return <SplitView list={list} detail={detail} />;
}
