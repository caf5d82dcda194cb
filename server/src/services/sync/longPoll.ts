import { setTimeout as delay } from 'node:timers/promises';

import type { PullQuery, PullResponse } from '../../schemas/syncSchemas';
import { reauthenticate } from '../account/authentication';
import type { StaffContext } from '../context';
import { runReadTransaction } from '../transactions';
import { decodeCursor } from './cursor';
import { markDeviceSynced } from './deviceService';
import { pullChanges } from './pullService';

/** Like `pullChanges`, but when nothing is new it waits for a change, up to `timeoutSeconds`. */
export async function pollChanges(
  context: StaffContext,
  { since, timeoutSeconds = 0, deviceId, isQueueEmpty }: PullQuery,
): Promise<PullResponse> {
  const wakeController = new AbortController();
  // Subscribe before reading, or a commit between the two would be missed.
  const unsubscribe = context.changeListener.subscribe(context.actor.businessId, () =>
    wakeController.abort(),
  );
  try {
    const page = await runReadTransaction(context, (readContext) =>
      pullChanges(readContext, since),
    );
    if (!since || page.requiresReset) return page;

    // A device that is still loading a new copy has yet to replay its recent mutations.
    const cursor = decodeCursor(since);
    const hasCompleteCopy = cursor.version >= cursor.baseVersion;
    if (deviceId && isQueueEmpty && hasCompleteCopy) await markDeviceSynced(context, deviceId);

    const isUnchanged = page.version === cursor.version;
    if (isUnchanged && timeoutSeconds > 0) {
      await waitForAbort(wakeController.signal, timeoutSeconds * 1_000);
    } else if (!page.records.some(({ id }) => id === context.actor.staffId)) {
      return page;
    }
    // This user's own access may have changed since the request was authorized.
    const currentContext = await reauthenticate(context);
    return await runReadTransaction(currentContext, (readContext) =>
      pullChanges(readContext, since),
    );
  } finally {
    unsubscribe();
  }
}

async function waitForAbort(signal: AbortSignal, timeoutMs: number): Promise<void> {
  try {
    await delay(timeoutMs, undefined, { signal });
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}
