import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useSyncEngine } from '@/sync/SyncContext';

/** A REST write. It resolves once the local copy shows the change, and refetches the queries. */
export function useApiMutation<Result, Variables = void>(
  sendRequest: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const engine = useSyncEngine();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: sendRequest,
    onSuccess: async () => {
      void queryClient.invalidateQueries();
      await engine.refresh();
    },
  });
}
