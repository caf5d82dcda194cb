import { hashKey, useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import { useSyncEngine } from '@/sync/SyncContext';

import { isConnectionError } from './client';

interface PersistedQueryOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  'meta' | 'enabled' | 'placeholderData'
> {
  queryKey: QueryKey;
  /** Queries that share it show each other's saved result. The default is `queryKey`. */
  savedResultKey?: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
}

export interface PersistedQueryResult<Data> {
  data: Data | undefined;
  /** Null while a saved result stands in for the answer. */
  error: Error | null;
  isLoading: boolean;
  isFetching: boolean;
  isPlaceholderData: boolean;
  refetch: () => Promise<unknown>;
  /** When `data` was fetched, if it is a saved result shown for lack of a connection. */
  savedAt: string | null;
}

/** A query that shows its last result, even after a restart, when the server is unreachable. */
export function usePersistedQuery<Data>(
  options: PersistedQueryOptions<Data>,
): PersistedQueryResult<Data> {
  const engine = useSyncEngine();
  const resultKey = hashKey(options.savedResultKey ?? options.queryKey);

  const liveQuery = useQuery({
    ...options,
    queryFn: async ({ signal }) => {
      const data = await options.queryFn({ signal });
      await engine.savedResults.write(resultKey, { data, savedAt: engine.getNow().toISOString() });
      return data;
    },
  });

  const isUnreachable = isConnectionError(liveQuery.error);
  const savedQuery = useQuery({
    queryKey: ['savedResult', resultKey, liveQuery.dataUpdatedAt],
    queryFn: () => engine.savedResults.read<Data>(resultKey),
    enabled: isUnreachable,
  });
  const savedResult = isUnreachable ? savedQuery.data : null;

  return {
    data: savedResult?.data ?? liveQuery.data,
    error: savedResult || savedQuery.isLoading ? null : liveQuery.error,
    isLoading: liveQuery.isLoading || savedQuery.isLoading,
    isFetching: liveQuery.isFetching,
    isPlaceholderData: liveQuery.isPlaceholderData,
    refetch: liveQuery.refetch,
    savedAt: savedResult?.savedAt ?? null,
  };
}
