import type { CashReversalInput } from '@domain/cash/cashInputs';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';

interface QueryOptions {
  enabled: boolean;
}

export function useCashEntryDetail(
  id: string,
  { enabled }: QueryOptions,
): UseQueryResult<Schemas['CashEntryDetail']> {
  const api = useApi();
  return useQuery({
    queryKey: ['cashEntry', id],
    queryFn: ({ signal }) =>
      readData(api.GET('/cash-entries/{id}', { params: { path: { id } }, signal })),
    enabled,
  });
}

export function useShiftDetail(
  id: string,
  { enabled }: QueryOptions,
): UseQueryResult<Schemas['ShiftDetail']> {
  const api = useApi();
  return useQuery({
    queryKey: ['shift', id],
    queryFn: ({ signal }) =>
      readData(api.GET('/shifts/{id}', { params: { path: { id } }, signal })),
    enabled,
  });
}

export function useOpeningBalances(
  branchId: string,
  { enabled }: QueryOptions,
): UseQueryResult<Schemas['OpeningBalances']> {
  const api = useApi();
  return useQuery({
    queryKey: ['openingBalances', branchId],
    queryFn: ({ signal }) =>
      readData(
        api.GET('/branches/{id}/opening-balances', { params: { path: { id: branchId } }, signal }),
      ),
    meta: { refreshOn: ['cashEntry'] },
    enabled,
  });
}

export function useReverseCashEntry(
  id: string,
): UseMutationResult<unknown, Error, CashReversalInput> {
  const api = useApi();
  return useApiMutation((body) =>
    api.POST('/cash-entries/{id}/reversal', { params: { path: { id } }, body }),
  );
}

export function useReviewShift(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useApiMutation(() => api.POST('/shifts/{id}/review', { params: { path: { id } } }));
}
