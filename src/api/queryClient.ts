import type { RecordType } from '@domain/records';
import { QueryClient, type Query } from '@tanstack/react-query';

import type { Unsubscribe } from '@/platform/types';
import type { SyncEngine } from '@/sync/SyncEngine';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query refetches when records of these types are pulled. */
      refreshOn?: readonly RecordType[];
    };
  }
}

export function createQueryClient(): QueryClient {
  // Without a connection a request fails at once, so that the screen can say so.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Keeps the queries current with what `engine` pulls. */
export function refreshQueriesOnSync(queryClient: QueryClient, engine: SyncEngine): Unsubscribe {
  const scheduledQueries = new Set<Query>();

  // A fetch in progress may predate the change, but cancelling it on every change would starve a
  // slow report in a busy shop. So it finishes, and one more follows.
  async function refreshQuery(query: Query): Promise<void> {
    if (scheduledQueries.has(query)) return;
    scheduledQueries.add(query);
    if (query.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
    scheduledQueries.delete(query);
    await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  }

  return engine.client.subscribeToPulls(({ changedTypes, isReset, isReconnect }) => {
    // A reset can mean that the user lost access to what the cached results show.
    if (isReset) {
      void queryClient.resetQueries();
      return;
    }
    for (const query of queryClient.getQueryCache().getAll()) {
      const isOutdated = query.meta?.refreshOn?.some((type) => changedTypes.has(type));
      const canRecover = isReconnect && query.state.status === 'error';
      if (isOutdated || canRecover) void refreshQuery(query);
    }
  });
}
