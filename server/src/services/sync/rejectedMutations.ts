import { selectRows } from '../../database/queries';
import { toBusinessDate } from '../../domain/dates';
import type { ApiError } from '../../domain/errors';
import type { MutationEnvelope } from '../../domain/mutations';
import type { Device } from '../../models/Device';
import { RejectedMutation } from '../../models/RejectedMutation';
import type { WriteContext } from '../context';
import { trackChange } from './changeLog';

/** Keeps a rejected mutation for the Owner, unless it is stored or was applied already. */
export async function storeRejectedMutation(
  context: WriteContext,
  device: Device,
  mutation: MutationEnvelope,
  error: ApiError,
): Promise<void> {
  const { business, transaction } = context;
  const appliedRows = await selectRows(
    context,
    'SELECT FROM applied_operations WHERE business_id = $businessId AND id = $id',
    { businessId: business.id, id: mutation.id },
  );
  if (appliedRows.length > 0) return;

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
      where: { id: mutationIds, businessId: context.business.id, status: 'pending' },
      returning: true,
      transaction: context.transaction,
    },
  );
  for (const { id } of rejections) {
    trackChange(context, {
      type: 'rejectedMutation',
      id,
      closedOn: toBusinessDate(context.now, 'UTC'),
    });
  }
}
