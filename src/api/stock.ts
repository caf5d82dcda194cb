import {
  MAX_DOCUMENT_LINES,
  type CountInput,
  type DeliveryInput,
  type RevaluationInput,
  type TransferInput,
  type WriteOffInput,
} from '@domain/stock/stockInputs';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { useRetrySafePost, type RetrySafePost } from './useRetrySafePost';

export type MovementSummary = Schemas['MovementSummary'];
export type MovementDetail = Schemas['MovementDetail'];

export function usePostDelivery(): RetrySafePost<DeliveryInput> {
  const api = useApi();
  return useRetrySafePost<DeliveryInput>((body) =>
    readData(api.POST('/stock/deliveries', { body })),
  );
}

export function usePostWriteOff(): RetrySafePost<WriteOffInput> {
  const api = useApi();
  return useRetrySafePost<WriteOffInput>((body) =>
    readData(api.POST('/stock/write-offs', { body })),
  );
}

export function usePostTransfer(): RetrySafePost<TransferInput> {
  const api = useApi();
  return useRetrySafePost<TransferInput>((body) =>
    readData(api.POST('/stock/transfers', { body })),
  );
}

// A count or revaluation states a result, so repeating it changes nothing and each attempt can
// have its own id.

export function usePostCount(): (body: Omit<CountInput, 'id'>) => Promise<unknown> {
  const api = useApi();
  return useApiMutation(async (body: Omit<CountInput, 'id'>) => {
    for (let start = 0; start < body.lines.length; start += MAX_DOCUMENT_LINES) {
      const lines = body.lines.slice(start, start + MAX_DOCUMENT_LINES);
      await api.POST('/stock/counts', { body: { ...body, id: createUuid(), lines } });
    }
  }).mutateAsync;
}

export function usePostRevaluation(): (body: Omit<RevaluationInput, 'id'>) => Promise<unknown> {
  const api = useApi();
  return useApiMutation((body: Omit<RevaluationInput, 'id'>) =>
    api.POST('/stock/revaluations', { body: { ...body, id: createUuid() } }),
  ).mutateAsync;
}

/** `branch` is an id or `all`. */
export function useMovements(
  itemId: string,
  branch: string,
): UseInfiniteQueryResult<MovementSummary[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['movements', itemId, branch],
    queryFn: ({ pageParam, signal }) => {
      const query = { itemId, branch, before: pageParam ?? undefined };
      return readData(api.GET('/stock-movements', { params: { query }, signal }));
    },
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.movements),
    meta: { refreshOn: ['stock'] },
  });
}

export function useMovement(id: number): UseQueryResult<MovementDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['movement', id],
    queryFn: ({ signal }) =>
      readData(api.GET('/stock-movements/{id}', { params: { path: { id } }, signal })),
  });
}
