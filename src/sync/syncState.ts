import type { RecordType } from '@domain/records';

import { isFailing, type QueuedMutation } from './queuedMutation';
import type { RecordView } from './reducers/reducer';

export interface SyncState {
  /** True once there is a complete copy to work from. */
  hasCopy: boolean;
  /** False from a request that got no answer until the next that gets one. */
  isOnline: boolean;
  /** Why the last pull failed, or null if it succeeded. */
  pullError: unknown;
  /** The records received so far by a pull of several pages. */
  pulledRecordCount: number;
  lastSyncedAt: string | null;
  isStorageFull: boolean;
  access: 'granted' | 'sessionEnded' | 'deactivated';
  waitingMutations: readonly QueuedMutation[];
  waitingPhotoIds: readonly string[];
  /** Also holds those that fail repeatedly. */
  rejectedMutations: readonly QueuedMutation[];
}

export const INITIAL_SYNC_STATE: SyncState = {
  hasCopy: false,
  isOnline: true,
  pullError: null,
  pulledRecordCount: 0,
  lastSyncedAt: null,
  isStorageFull: false,
  access: 'granted',
  waitingMutations: [],
  waitingPhotoIds: [],
  rejectedMutations: [],
};

export interface PullEvent {
  changedTypes: ReadonlySet<RecordType>;
  /** An earlier copy was replaced. */
  isReset: boolean;
  isReconnect: boolean;
}

export function isWaiting(mutation: QueuedMutation): boolean {
  return mutation.state.status === 'waiting' && !isFailing(mutation);
}

/** A rejection needs no attention on the device once an Owner has recorded or dismissed it. */
export function needsAttention(mutation: QueuedMutation, view: RecordView): boolean {
  if (mutation.state.status !== 'rejected') return isFailing(mutation);
  return (view.get('rejectedMutation', mutation.id)?.status ?? 'pending') === 'pending';
}
