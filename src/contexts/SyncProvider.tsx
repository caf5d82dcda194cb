import type { ApiError } from '@domain/errors';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { ApiContext } from '@/api/ApiContext';
import { createQueryClient, refreshQueriesOnSync } from '@/api/queryClient';
import { SyncContext } from '@/sync/SyncContext';
import type { SyncEngine } from '@/sync/SyncEngine';

interface SyncProviderProps {
  engine: SyncEngine;
  children: ReactNode;
}

/** Gives screens the local copy, the API client and the query cache of one signed-in user. */
export function SyncProvider({ engine, children }: SyncProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const apiOptions = useMemo(() => {
    const { apiUrl, fetch, token } = engine.options;
    const onUnauthorized = (error: ApiError): void => engine.client.handleUnauthorized(error);
    return { apiUrl, fetch, token, onUnauthorized };
  }, [engine]);

  useEffect(() => {
    const unsubscribe = refreshQueriesOnSync(queryClient, engine);
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [engine, queryClient]);

  return (
    <SyncContext value={engine}>
      <ApiContext value={apiOptions}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiContext>
    </SyncContext>
  );
}
