import { compareStrings } from '@domain/compare';
import type { RefundInput, VoidInput } from '@domain/sales/saleInputs';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsPending, useRecord, useRecordsBy } from '@/sync/hooks';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { paths } from './generated';
import type { Sale, Schemas } from './types';
import { useApiMutation } from './useApiMutation';

export type SaleWithReversals = Schemas['SaleWithReversals'];
export type SaleQuery = NonNullable<paths['/sales']['get']['parameters']['query']>;

interface SaleResult {
  data: SaleWithReversals | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Reads any sale: from the local copy when it is there, and otherwise from the server. */
export function useSale(saleId: string): SaleResult {
  const api = useApi();
  const localSale = useRecord('sale', saleId);
  const localReversals = useRecordsBy('sale', 'originalSaleId', saleId);
  const isPending = useIsPending(saleId);
  // A flagged sale outlives the retention period, and so may outlive its refunds.
  const isCopyComplete = localSale !== undefined && localSale.flags.length === 0;

  const query = useQuery({
    queryKey: ['sale', saleId],
    queryFn: ({ signal }) =>
      readData(api.GET('/sales/{id}', { params: { path: { id: saleId } }, signal })),
    enabled: !isCopyComplete && !isPending,
    meta: { refreshOn: ['sale'] },
  });

  const localData = useMemo(() => {
    const reversals = [...localReversals].sort((a, b) => compareStrings(a.createdAt, b.createdAt));
    return localSale && { ...localSale, reversals };
  }, [localSale, localReversals]);

  return {
    data: isCopyComplete ? localData : (query.data ?? localData),
    error: localSale ? null : query.error,
    refetch: query.refetch,
  };
}

export function useSalePages(query: SaleQuery, enabled: boolean): UseInfiniteQueryResult<Sale[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['sales', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET('/sales', { params: { query: { ...query, cursor } }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.sales),
    enabled,
  });
}

export function useVoidSale(id: string): UseMutationResult<unknown, Error, VoidInput> {
  const api = useApi();
  return useApiMutation((body: VoidInput) =>
    api.POST('/sales/{id}/void', { params: { path: { id } }, body }),
  );
}

export function useRefundSale(id: string): UseMutationResult<unknown, Error, RefundInput> {
  const api = useApi();
  return useApiMutation((body: RefundInput) =>
    api.POST('/sales/{id}/refunds', { params: { path: { id } }, body }),
  );
}

export function useReviewSale(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useApiMutation(() => api.POST('/sales/{id}/review', { params: { path: { id } } }));
}
