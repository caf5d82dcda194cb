import { max } from 'date-fns';

import { ValidationError } from '../../domain/errors';
import type { PayloadOf } from '../../domain/mutations';
import { assertPermission } from '../../domain/permissions';
import { Shift } from '../../models/Shift';
import type { ReadContext, WriteContext } from '../context';
import { getBranch, getBusinessDate, getOwnedRow } from '../scope';
import { trackChange } from '../sync/changeLog';
import type { MutationContext } from '../sync/mutationHandler';

function trackShift(context: WriteContext, shift: Shift): void {
  trackChange(context, {
    type: 'shift',
    id: shift.id,
    branchId: shift.branchId,
    closedOn: shift.closedDate,
  });
}

export async function openShift(
  context: MutationContext,
  payload: PayloadOf<'shift.open'>,
): Promise<void> {
  await getBranch(context, payload.branchId);
  const shift = await Shift.create(
    {
      ...payload,
      businessId: context.business.id,
      staffId: context.actor.staffId,
      deviceId: context.device.id,
      openedAt: context.occurredAt,
    },
    { transaction: context.transaction },
  );
  trackShift(context, shift);
}

/** The first count stands; closing a closed shift changes nothing. */
export async function closeShift(
  context: MutationContext,
  { id, countedCash, note }: PayloadOf<'shift.close'>,
): Promise<void> {
  const shift = await getOwnedRow(context, Shift, id);
  const isOwnDrawer =
    shift.deviceId === context.device.id || shift.staffId === context.actor.staffId;
  if (!isOwnDrawer) assertPermission(context.actor, 'manageCash');
  if (shift.closedAt) return;

  const closedAt = max([context.occurredAt, shift.openedAt]);
  const closedDate = await getBusinessDate(context, shift.branchId, closedAt);
  await shift.update(
    { closedAt, closedDate, countedCash, note },
    { transaction: context.transaction },
  );
  trackShift(context, shift);
}

/** Takes a drawer difference off the Owner's attention list; the figures stay. */
export async function reviewShift(context: WriteContext, shiftId: string): Promise<void> {
  const shift = await getOwnedRow(context, Shift, shiftId);
  if (!shift.closedAt) throw new ValidationError('shift_open', `shift ${shiftId} is still open`);
  await shift.update({ reviewedAt: context.now }, { transaction: context.transaction });
  trackShift(context, shift);
}

/**
 * Returns `shiftId` when it is a shift of the branch, otherwise null: money that moved offline is
 * recorded even when its shift was rejected.
 */
export async function resolveShiftId(
  context: ReadContext,
  branchId: string,
  shiftId: string | null | undefined,
): Promise<string | null> {
  if (!shiftId) return null;
  const shift = await Shift.findOne({
    attributes: ['id'],
    where: { id: shiftId, branchId, businessId: context.business.id },
    transaction: context.transaction,
  });
  return shift?.id ?? null;
}

/** For online writes, in which the user picks one of the branch's open shifts, or none. */
export async function assertShiftIsOpen(
  context: ReadContext,
  branchId: string,
  shiftId: string | null | undefined,
): Promise<void> {
  await getBranch(context, branchId);
  if (!shiftId) return;
  const shift = await getOwnedRow(context, Shift, shiftId);
  if (shift.branchId !== branchId || shift.closedAt) {
    throw new ValidationError(
      'shift_not_open',
      `shiftId ${shiftId} is not an open shift of branch ${branchId}`,
    );
  }
}
