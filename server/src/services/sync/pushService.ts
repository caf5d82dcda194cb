import { toApiError } from '../../database/constraintErrors';
import { ForbiddenError, type ApiError } from '../../domain/errors';
import type { MutationEnvelope } from '../../domain/mutations';
import type { Device } from '../../models/Device';
import type { MutationResult, PushBody, PushResponse } from '../../schemas/syncSchemas';
import type { WriteContext } from '../context';
import { isOperationApplied } from '../idempotency';
import { applyMutation } from './applyMutation';
import { saveChanges } from './changeLog';
import { getDevice } from './deviceService';
import { resolveAcceptedRejections, storeRejectedMutation } from './rejectedMutations';

/** Applies `mutation` under a savepoint. Returns its rejection, or null when it was accepted. */
async function tryMutation(
  context: WriteContext,
  device: Device,
  mutation: MutationEnvelope,
): Promise<ApiError | null> {
  try {
    await context.database.transaction({ transaction: context.transaction }, async (savepoint) => {
      const savepointContext: WriteContext = { ...context, transaction: savepoint, changes: [] };
      await applyMutation(savepointContext, device, mutation);
      context.changes.push(...savepointContext.changes);
    });
    return null;
  } catch (error) {
    const rejection = toApiError(error);
    if (!rejection) throw error;
    return rejection;
  }
}

async function rejectMutation(
  context: WriteContext,
  device: Device,
  mutation: MutationEnvelope,
  error: ApiError,
): Promise<MutationResult> {
  if (mutation.offlineCreated || mutation.shownAsSaved) {
    await storeRejectedMutation(context, device, mutation, error);
  }
  return { id: mutation.id, status: error.status, error: error.toBody() };
}

async function applyUntilRejection(
  context: WriteContext,
  device: Device,
  mutations: MutationEnvelope[],
): Promise<MutationResult[]> {
  const results: MutationResult[] = [];
  for (const mutation of mutations) {
    const rejection = await tryMutation(context, device, mutation);
    if (rejection) return [...results, await rejectMutation(context, device, mutation, rejection)];
    results.push({ id: mutation.id, status: 200 });
  }
  return results;
}

/** A deactivated user may have taken money before the device knew, so the Owner decides. */
async function rejectAll(
  context: WriteContext,
  device: Device,
  mutations: MutationEnvelope[],
): Promise<MutationResult[]> {
  const error = new ForbiddenError(
    'staff_deactivated',
    `staff ${context.actor.staffId} is deactivated`,
  );
  const results: MutationResult[] = [];
  for (const mutation of mutations) {
    // Its first answer may have been lost, before the deactivation.
    if (await isOperationApplied(context, mutation.id))
      results.push({ id: mutation.id, status: 200 });
    else results.push(await rejectMutation(context, device, mutation, error));
  }
  return results;
}

export async function pushMutations(
  context: WriteContext,
  { deviceId, mutations }: PushBody,
): Promise<PushResponse> {
  const device = await getDevice(context, deviceId);
  const results = context.actor.active
    ? await applyUntilRejection(context, device, mutations)
    : await rejectAll(context, device, mutations);

  const acceptedIds = results.filter((result) => !result.error).map((result) => result.id);
  await resolveAcceptedRejections(context, acceptedIds);
  await saveChanges(context);
  return {
    version: context.business.version,
    results,
    ...results.find((result) => result.error)?.error,
  };
}
