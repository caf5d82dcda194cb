import {
  assertNoSlotOverlap,
  type DoctorSlotInput,
  type DoctorSlotsInput,
} from '../../domain/bookings/doctorSlots';
import { ValidationError } from '../../domain/errors';
import { isPractisingDoctor, worksInBranch } from '../../domain/permissions';
import { DoctorSlot } from '../../models/DoctorSlot';
import { Staff } from '../../models/Staff';
import type { WriteContext } from '../context';
import { getActiveBranch, getBusinessDate, getOwnedRow } from '../scope';
import { trackChange } from '../sync/changeLog';

async function insertSlot(
  context: WriteContext,
  doctor: Staff,
  input: DoctorSlotInput,
): Promise<DoctorSlot> {
  const { business, transaction } = context;
  const branch = await getActiveBranch(context, input.branchId);
  if (!doctor.active || !isPractisingDoctor(doctor) || !worksInBranch(doctor, branch.id)) {
    throw new ValidationError(
      'staff_not_bookable',
      `staff ${doctor.id} is not an active doctor of branch ${branch.id}`,
      { name: doctor.name },
    );
  }
  const otherSlots = await DoctorSlot.findAll({ where: { staffId: doctor.id }, transaction });
  assertNoSlotOverlap(input, otherSlots);

  const slot = await DoctorSlot.create(
    { ...input, staffId: doctor.id, businessId: business.id },
    { transaction },
  );
  trackChange(context, { type: 'doctorSlot', id: slot.id, branchId: slot.branchId });
  return slot;
}

export async function createDoctorSlots(
  context: WriteContext,
  input: DoctorSlotsInput,
): Promise<DoctorSlot[]> {
  const doctor = await getOwnedRow(context, Staff, input.staffId);
  const slots: DoctorSlot[] = [];
  for (const slotInput of input.slots) {
    slots.push(await insertSlot(context, doctor, slotInput));
  }
  return slots;
}

/** Bookings in the slot's hours are kept. */
export async function deleteDoctorSlot(context: WriteContext, id: string): Promise<DoctorSlot> {
  const slot = await getOwnedRow(context, DoctorSlot, id);
  await slot.destroy({ transaction: context.transaction });
  const closedOn = await getBusinessDate(context, slot.branchId, context.now);
  trackChange(context, { type: 'doctorSlot', id, branchId: slot.branchId, closedOn });
  return slot;
}

/** The replacement has a new id, so that a move to another branch also reaches the former one. */
export async function replaceDoctorSlot(
  context: WriteContext,
  id: string,
  input: DoctorSlotInput,
): Promise<DoctorSlot> {
  const deletedSlot = await deleteDoctorSlot(context, id);
  return insertSlot(context, await getOwnedRow(context, Staff, deletedSlot.staffId), input);
}
