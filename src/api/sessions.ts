import type { PasswordChangeInput } from '@domain/accountInputs';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';

export type SessionSummary = Schemas['SessionSummary'];

export function useSessions(): UseQueryResult<SessionSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['sessions'],
    queryFn: async ({ signal }) => (await readData(api.GET('/me/sessions', { signal }))).sessions,
  });
}

export function useEndSession(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useApiMutation((id) => api.DELETE('/me/sessions/{id}', { params: { path: { id } } }));
}

export function useChangePassword(): UseMutationResult<unknown, Error, PasswordChangeInput> {
  const api = useApi();
  return useApiMutation((body) => api.POST('/me/password', { body }));
}
