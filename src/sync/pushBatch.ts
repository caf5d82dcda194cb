import { LIMITS } from '@domain/limits';
import type { MutationEnvelope } from '@domain/mutations';

import { getServerErrorCount, type QueuedMutation } from './queuedMutation';

// Leaves room for the device id and the commas between mutations.
export const MAX_BATCH_BYTES = LIMITS.jsonBodyBytes - 1024;

export function toEnvelope(mutation: QueuedMutation): MutationEnvelope {
  const { id, type, createdAt, offlineCreated, shownAsSaved, payload } = mutation;
  return { id, type, createdAt, offlineCreated, shownAsSaved, payload };
}

export function countEnvelopeBytes(mutation: QueuedMutation): number {
  return new TextEncoder().encode(JSON.stringify(toEnvelope(mutation))).length;
}

/** Returns the leading mutations that fit in one push. One that has caused a 500 goes alone. */
export function takeBatch(mutations: QueuedMutation[], maxCount: number): QueuedMutation[] {
  const batch: QueuedMutation[] = [];
  let byteCount = 0;
  for (const mutation of mutations.slice(0, maxCount)) {
    if (getServerErrorCount(mutation) > 0) return batch.length > 0 ? batch : [mutation];
    byteCount += countEnvelopeBytes(mutation);
    if (batch.length > 0 && byteCount > MAX_BATCH_BYTES) break;
    batch.push(mutation);
  }
  return batch;
}
