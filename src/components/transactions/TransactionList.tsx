import { LIMITS } from '@domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '@/api/client';
import { SyncBadge } from '@/components/sync/SyncBadge';
import {
  Banner,
  EmptyState,
  ErrorBanner,
  NoMatchState,
  Screen,
  SearchField,
  SkeletonList,
  VirtualList,
} from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useSyncActions } from '@/sync/hooks';
import { useIsWideLayout } from '@/theme';

import { resolveDates } from './DateFilter';
import { SaleRow } from './SaleRow';
import { TransactionFilters, type Filters } from './TransactionFilters';
import { useTransactions } from './useTransactions';

interface TransactionListProps {
  filters: Filters;
  selectedSaleId: string | null;
  onFiltersChange: (filters: Filters) => void;
  onSelect: (saleId: string) => void;
}

export function TransactionList({
  filters,
  selectedSaleId,
  onFiltersChange,
  onSelect,
}: TransactionListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const today = useToday();
  const { refresh } = useSyncActions();

  const query = useMemo(() => {
    const { dates, search, ...otherFilters } = filters;
    const searchText = search.trim().slice(0, LIMITS.nameLength);
    return { ...otherFilters, ...resolveDates(dates, today), search: searchText || undefined };
  }, [filters, today]);
  const { sales, isLoadingOlder, olderError, loadOlder, retryOlder } = useTransactions(query);

  function renderEmptyState(): ReactElement {
    if (isLoadingOlder) return <SkeletonList />;
    const { search, from, method, status, customerId, shiftId, branch } = query;
    if (search || from || method || status || customerId || shiftId) {
      return (
        <NoMatchState
          query={search}
          onClear={() => onFiltersChange({ search: '', dates: 'all', branch })}
        />
      );
    }
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('transactions.empty.title')}
        message={t('transactions.empty.message')}
        action={{
          label: t('transactions.empty.action'),
          icon: 'add',
          onPress: () => navigation.navigate('Sell'),
        }}
      />
    );
  }

  const olderNotice = isConnectionError(olderError) ? (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      message={t('transactions.olderNeedConnection')}
      action={{ label: t('common.retry'), onPress: retryOlder }}
    />
  ) : (
    <ErrorBanner error={olderError} onRetry={retryOlder} />
  );
  const toolbar = (
    <>
      <SearchField
        placeholder={t('transactions.search')}
        value={filters.search}
        onChange={(search) => onFiltersChange({ ...filters, search })}
      />
      <TransactionFilters
        filters={filters}
        onChange={(changes) => onFiltersChange({ ...filters, ...changes })}
      />
    </>
  );

  return (
    <Screen
      title={t('navigation.destinations.Transactions')}
      scroll={false}
      actions={isWide && <SyncBadge />}
      toolbar={toolbar}
    >
      <VirtualList
        items={sales}
        getKey={(sale) => sale.id}
        renderItem={(sale) => (
          <SaleRow
            sale={sale}
            selected={sale.id === selectedSaleId}
            onPress={() => onSelect(sale.id)}
          />
        )}
        empty={renderEmptyState()}
        footer={olderNotice}
        isLoadingMore={isLoadingOlder && sales.length > 0}
        onEndReached={loadOlder}
        onRefresh={refresh}
      />
    </Screen>
  );
}
