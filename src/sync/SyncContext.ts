import { createContext, useContext } from 'react';

import type { SyncEngine } from './SyncEngine';

export const SyncContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncContext);
  if (!engine) throw new Error('SyncContext has no provider');
  return engine;
}
