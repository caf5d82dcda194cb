import type { RecordOf, RecordType } from '@domain/records';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { subscribeToForeground } from '@/platform/appEvents';

import { NO_ROWS, type IndexField, type TableReader } from './RecordTable';
import type { RecordView } from './reducers/reducer';
import { useSyncEngine } from './SyncContext';
import type { SyncEngine } from './SyncEngine';
import type { SyncState } from './syncState';

const MINUTE_MS = 60_000;

export type SyncActions = Pick<
  SyncEngine,
  | 'enqueueMutation'
  | 'enqueueSale'
  | 'enqueuePhoto'
  | 'submitMutation'
  | 'retryMutation'
  | 'dismissMutation'
  | 'refresh'
  | 'getNow'
>;

export interface SyncStatus extends Pick<SyncState, 'isOnline' | 'lastSyncedAt' | 'isStorageFull'> {
  waitingCount: number;
  rejectedCount: number;
}

/** Re-renders when the selected value changes, so `select` must return a stable one. */
export function useSyncState<Value>(
  select: (state: SyncState, engine: SyncEngine) => Value,
): Value {
  const engine = useSyncEngine();
  return useStore(engine.client.store, (state) => select(state, engine));
}

export function useTable<Type extends RecordType>(type: Type): TableReader<RecordOf<Type>> {
  return useSyncState((_state, { database }) => database.getReader(type));
}

/** The order is unspecified. */
export function useRecords<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
  return useSyncState((_state, { database }) => database.view.list(type));
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  return useSyncState((_state, { database }) => (id ? database.view.get(type, id) : undefined));
}

export function useRecordsBy<Type extends RecordType>(
  type: Type,
  field: IndexField<RecordOf<Type>>,
  value: string | null | undefined,
): readonly RecordOf<Type>[] {
  return useSyncState((_state, { database }) =>
    value ? database.view.listBy(type, field, value) : NO_ROWS,
  );
}

/** Reads the current records without subscribing to them, for event handlers. */
export function useRecordView(): RecordView {
  return useSyncEngine().database.view;
}

export function useIsPending(recordId: string | null | undefined): boolean {
  return useSyncState((_state, engine) => !!recordId && engine.isPending(recordId));
}

export function useSyncActions(): SyncActions {
  return useSyncEngine();
}

export function useDeviceId(): string {
  return useSyncState((_state, { client }) => client.registration.getRegistered().id);
}

export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}

export function useSyncStatus(): SyncStatus {
  return useSyncState(
    useShallow((state) => ({
      isOnline: state.isOnline,
      lastSyncedAt: state.lastSyncedAt,
      isStorageFull: state.isStorageFull,
      waitingCount: state.waitingMutations.length + state.waitingPhotoIds.length,
      rejectedCount: state.rejectedMutations.length,
    })),
  );
}

/** The server-corrected time, renewed as each minute starts. */
export function useNow(): Date {
  const { getNow } = useSyncEngine();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const updateNow = (): void => setNow(getNow());
    const timer = setTimeout(updateNow, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const unsubscribe = subscribeToForeground(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [getNow, now]);

  return now;
}
