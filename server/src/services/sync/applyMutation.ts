import { differenceInMinutes, min } from 'date-fns';

import {
  mutationDefinitions,
  parseMutationType,
  parsePayload,
  type MutationEnvelope,
  type MutationType,
  type PayloadOf,
} from '../../domain/mutations';
import { assertPermission } from '../../domain/permissions';
import type { Device } from '../../models/Device';
import { bookingHandlers } from '../bookings/bookingHandlers';
import { cashHandlers } from '../cash/cashHandlers';
import { clinicHandlers } from '../clinic/clinicHandlers';
import type { WriteContext } from '../context';
import { customerHandlers } from '../customers/customerHandlers';
import { claimOperation } from '../idempotency';
import { saleHandlers } from '../sales/saleHandlers';
import type { MutationContext, MutationHandlers } from './mutationHandler';

/** A device's clock may run this far ahead before its time is reported as a future one. */
const CLOCK_TOLERANCE_MINUTES = 2;

const handlers: MutationHandlers<MutationType> = {
  ...bookingHandlers,
  ...cashHandlers,
  ...clinicHandlers,
  ...customerHandlers,
  ...saleHandlers,
};

function runHandler<Type extends MutationType>(
  context: MutationContext,
  type: Type,
  payload: PayloadOf<Type>,
): Promise<void> {
  return handlers[type](context, payload);
}

/** Checks and applies `mutation`, without recording its id. A rejection throws an ApiError. */
export async function executeMutation(
  context: WriteContext,
  device: Device,
  mutation: MutationEnvelope,
): Promise<void> {
  const type = parseMutationType(mutation.type);
  assertPermission(context.actor, mutationDefinitions[type].permission);
  const payload = parsePayload(type, mutation.payload);

  const createdAt = new Date(mutation.createdAt);
  const mutationContext: MutationContext = {
    ...context,
    device,
    occurredAt: min([createdAt, context.now]),
    hadFutureTime: differenceInMinutes(createdAt, context.now) >= CLOCK_TOLERANCE_MINUTES,
    offlineCreated: mutation.offlineCreated,
  };
  await runHandler(mutationContext, type, payload);
}

/** Executes `mutation` once; a replay changes nothing. */
export async function applyMutation(
  context: WriteContext,
  device: Device,
  mutation: MutationEnvelope,
): Promise<void> {
  const isFirstDelivery = await claimOperation(context, mutation.id, mutation.type);
  if (isFirstDelivery) await executeMutation(context, device, mutation);
}
