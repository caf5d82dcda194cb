import { createContext, useContext, useMemo } from 'react';

import {
  createApiClient,
  type ApiClient,
  type ApiClientOptions,
  type ApiConnection,
} from './client';

export const ApiContext = createContext<ApiClientOptions | null>(null);

function useApiClientOptions(): ApiClientOptions {
  const options = useContext(ApiContext);
  if (!options) throw new Error('ApiContext has no provider');
  return options;
}

/** For requests whose body is not JSON: downloads and photos. */
export function useApiConnection(): ApiConnection {
  return useApiClientOptions();
}

export function useApi({ timeoutMs }: { timeoutMs?: number } = {}): ApiClient {
  const options = useApiClientOptions();
  return useMemo(() => createApiClient({ ...options, timeoutMs }), [options, timeoutMs]);
}
