import type { UseMutationResult } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { useApiMutation } from './useApiMutation';

export function useResolveRejection(
  id: string,
): UseMutationResult<unknown, Error, 'record' | 'dismiss'> {
  const api = useApi();
  return useApiMutation((action: 'record' | 'dismiss') =>
    api.POST(`/rejected-mutations/{id}/${action}`, { params: { path: { id } } }),
  );
}
