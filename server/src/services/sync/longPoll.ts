import { setTimeout as delay } from 'node:timers/promises';

import type { PullQuery, PullResponse } from '../../schemas/syncSchemas';
import { reauthenticate } from '../account/authentication';
import { limitLongPolls } from '../concurrency';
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
  function readPage(staffContext: StaffContext): Promise<PullResponse> {
    const read = (): Promise<PullResponse> =>
      runReadTransaction(staffContext, (readContext) => pullChanges(readContext, since));
    return timeoutSeconds > 0 ? limitLongPolls(context.actor.businessId, read) : read();
  }

  const wakeController = new AbortController();
  // Subscribe before reading, or a commit between the two would be missed.
  const unsubscribe = context.changeListener.subscribe(context.actor.businessId, () =>
    wakeController.abort(),
  );
  try {
    const page = await readPage(context);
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
    return await readPage(await reauthenticate(context));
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
