import { toBusinessDate } from '../../domain/dates';
import type { RejectionStatus } from '../../domain/enums';
import { ConflictError, type ApiError } from '../../domain/errors';
import type { MutationEnvelope } from '../../domain/mutations';
import type { Device } from '../../models/Device';
import { RejectedMutation } from '../../models/RejectedMutation';
import type { WriteContext } from '../context';
import { getOwnedRow } from '../scope';
import { applyMutation } from './applyMutation';
import { trackChange } from './changeLog';
import { getDevice } from './deviceService';

/** Keeps a rejected mutation for the Owner, unless it is stored already. */
export async function storeRejectedMutation(
  context: WriteContext,
  device: Device,
  mutation: MutationEnvelope,
  error: ApiError,
): Promise<void> {
  const { business, transaction } = context;
  const [, isCreated] = await RejectedMutation.findCreateFind({
    where: { id: mutation.id },
    defaults: {
      businessId: business.id,
      staffId: context.actor.staffId,
      deviceId: device.id,
      type: mutation.type,
      payload: mutation.payload ?? {},
      error: error.toBody(),
      createdAt: new Date(mutation.createdAt),
      rejectedAt: context.now,
    },
    transaction,
  });
  if (isCreated) trackChange(context, { type: 'rejectedMutation', id: mutation.id });
}

/** Takes mutations that were accepted on a later attempt off the Owner's list. */
export async function resolveAcceptedRejections(
  context: WriteContext,
  mutationIds: string[],
): Promise<void> {
  const [, rejections] = await RejectedMutation.update(
    { status: 'recorded' },
    {
      where: { id: mutationIds, businessId: context.business.id, status: ['pending', 'dismissed'] },
      returning: true,
      transaction: context.transaction,
    },
  );
  for (const { id } of rejections) trackResolvedRejection(context, id);
}

function trackResolvedRejection(context: WriteContext, id: string): void {
  const closedOn = toBusinessDate(context.now, 'UTC');
  trackChange(context, { type: 'rejectedMutation', id, closedOn });
}

/** Repeating a decision changes nothing; the opposite one is refused. */
async function resolveRejection(
  context: WriteContext,
  id: string,
  status: RejectionStatus,
): Promise<RejectedMutation> {
  const rejection = await getOwnedRow(context, RejectedMutation, id);
  if (rejection.status !== 'pending' && rejection.status !== status) {
    throw new ConflictError('rejection_resolved', `rejection ${id} is ${rejection.status}`);
  }
  await rejection.update({ status }, { transaction: context.transaction });
  trackResolvedRejection(context, id);
  return rejection;
}

/** Applies the mutation with the Owner's permissions, in its author's name and at its own time. */
export async function recordRejectedMutation(context: WriteContext, id: string): Promise<void> {
  const { staffId, deviceId, type, payload, createdAt } = await resolveRejection(
    context,
    id,
    'recorded',
  );
  const device = await getDevice(context, deviceId);
  const authorContext = { ...context, actor: { ...context.actor, staffId } };
  await applyMutation(authorContext, device, {
    id,
    type,
    payload,
    createdAt: createdAt.toISOString(),
    offlineCreated: true,
  });
}

export async function dismissRejectedMutation(context: WriteContext, id: string): Promise<void> {
  await resolveRejection(context, id, 'dismissed');
}
