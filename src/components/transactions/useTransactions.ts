import { addDaysToDate } from '@domain/dates';
import { RETENTION_DAYS } from '@domain/limits';
import { useMemo } from 'react';

import { useSalePages, type SaleQuery } from '@/api/sales';
import type { Sale } from '@/api/types';
import { useToday } from '@/contexts/useToday';
import { useDebouncedValue } from '@/search/useDebouncedValue';
import { useRecords, useTable } from '@/sync/hooks';

import { filterSales, mergeSales } from './filterSales';

/** Branches in other time zones reach the end of the retention period on another date. */
const OVERLAP_DAYS = 2;

interface Transactions {
  sales: Sale[];
  isLoadingOlder: boolean;
  /** Why the sales that are older than the local copy are missing. */
  olderError: Error | null;
  loadOlder: () => void;
  retryOlder: () => Promise<unknown>;
}

/** Recent sales come from the local copy, and older ones in pages from the server. Memoise `query`. */
export function useTransactions(query: SaleQuery): Transactions {
  const localSales = useRecords('sale');
  const customers = useTable('customer');
  const lastOlderDate = addDaysToDate(useToday(), OVERLAP_DAYS - RETENTION_DAYS);
  const needsOlder = !query.from || query.from <= lastOlderDate;

  const search = useDebouncedValue(query.search);
  const isTyping = search !== query.search;
  const to = query.to && query.to < lastOlderDate ? query.to : lastOlderDate;
  const pages = useSalePages({ ...query, to }, needsOlder && !isTyping);

  const sales = useMemo(
    () =>
      mergeSales(
        filterSales(localSales, query, (id) => customers.get(id)),
        pages.data ?? [],
      ),
    [localSales, customers, query, pages.data],
  );
  return {
    sales,
    isLoadingOlder: needsOlder && (pages.isPending || pages.isFetchingNextPage),
    olderError: pages.error,
    loadOlder: () => {
      if (pages.hasNextPage && !pages.isFetching && !pages.error) void pages.fetchNextPage();
    },
    retryOlder: pages.isFetchNextPageError ? pages.fetchNextPage : pages.refetch,
  };
}
