import type { BranchChanges, BranchInput, BusinessChanges } from '@domain/accountInputs';
import type { CashCategoryChanges, CashCategoryInput } from '@domain/cash/cashInputs';
import {
  useInfiniteQuery,
  type UseMutationResult,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';

export type AuditEntry = Schemas['AuditEntry'];

export function useUpdateBusiness(): UseMutationResult<unknown, Error, BusinessChanges> {
  const api = useApi();
  return useApiMutation((body) => api.PATCH('/business', { body }));
}

export function useCreateBranch(): UseMutationResult<unknown, Error, BranchInput> {
  const api = useApi();
  return useApiMutation((body) => api.POST('/branches', { body }));
}

export function useUpdateBranch(): UseMutationResult<
  unknown,
  Error,
  BranchChanges & { id: string }
> {
  const api = useApi();
  return useApiMutation(({ id, ...body }) =>
    api.PATCH('/branches/{id}', { params: { path: { id } }, body }),
  );
}

export function useCreateCashCategory(): UseMutationResult<unknown, Error, CashCategoryInput> {
  const api = useApi();
  return useApiMutation((body) => api.POST('/cash-categories', { body }));
}

export function useUpdateCashCategory(): UseMutationResult<
  unknown,
  Error,
  CashCategoryChanges & { id: string }
> {
  const api = useApi();
  return useApiMutation(({ id, ...body }) =>
    api.PATCH('/cash-categories/{id}', { params: { path: { id } }, body }),
  );
}

export function useAuditEntries(
  subjectType?: AuditEntry['subjectType'],
): UseInfiniteQueryResult<AuditEntry[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['auditEntries', subjectType],
    queryFn: ({ pageParam, signal }) =>
      readData(
        api.GET('/audit-entries', {
          params: { query: { subjectType, cursor: pageParam } },
          signal,
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
  });
}
