import type { ErrorBody } from '@domain/errors';
import type { MutationType, PayloadOf } from '@domain/mutations';

import type { ReducerContext } from './reducers/reducer';

/** After this many 500s when sent alone, a mutation stops holding up the rest. */
const MAX_SERVER_ERROR_COUNT = 5;

export type MutationState =
  | { status: 'waiting'; serverErrorCount: number }
  /** The server's records include the effect from `version` on. */
  | { status: 'accepted'; version: number; acceptedAt: number }
  /** Accepted before a reset, and sent again in case the server was restored from a backup. */
  | { status: 'replaying'; serverErrorCount: number; acceptedAt: number }
  | { status: 'rejected'; httpStatus: number; error: ErrorBody }
  /** Rejected, and then removed from the list. */
  | { status: 'dismissed' };

/** The stored form of a mutation. It may only gain optional fields, as queues outlive upgrades. */
export interface QueuedMutation extends ReducerContext {
  id: string;
  /** The device's time in milliseconds, made strictly increasing. Orders the queue. */
  sequence: number;
  type: MutationType;
  payload: PayloadOf<MutationType>;
  /** False while the user waits for the server's answer. */
  shownAsSaved: boolean;
  state: MutationState;
}

export function isOutstanding({ state }: QueuedMutation): boolean {
  return state.status === 'waiting' || state.status === 'replaying';
}

export function getServerErrorCount({ state }: QueuedMutation): number {
  return 'serverErrorCount' in state ? state.serverErrorCount : 0;
}

/** A failing mutation is listed with the rejected ones, but is still retried. */
export function isFailing(mutation: QueuedMutation): boolean {
  return getServerErrorCount(mutation) >= MAX_SERVER_ERROR_COUNT;
}

/** True while the UI must apply the mutation on top of a copy at `copyVersion`. */
export function isUnconfirmed(mutation: QueuedMutation, copyVersion: number): boolean {
  const { state } = mutation;
  if (state.status === 'accepted') return state.version > copyVersion;
  return state.status === 'waiting' && mutation.shownAsSaved;
}
