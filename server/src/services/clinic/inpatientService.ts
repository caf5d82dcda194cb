import { min, subDays } from 'date-fns';

import { buildRoomCharges } from '../../domain/charges/chargeBuilders';
import {
  MAX_ADMISSION_BACKDATE_DAYS,
  admitVisit,
  changeVisitRoom,
  dischargeVisit,
  listInpatientNights,
} from '../../domain/clinic/inpatientStay';
import { buildVisitChargeSource } from '../../domain/clinic/visitOpening';
import { assertVisitStatus } from '../../domain/clinic/visitStatus';
import { ConflictError, ValidationError } from '../../domain/errors';
import type { PayloadOf } from '../../domain/mutations';
import { Pet } from '../../models/Pet';
import { Room } from '../../models/Room';
import { Visit } from '../../models/Visit';
import { clearResolvedConflicts } from '../bookings/bookingState';
import { refuseOrFlagFullRoom } from '../bookings/roomService';
import { assertChargePrice } from '../charges/chargePrices';
import { createCharge } from '../charges/chargeService';
import { getBranch, getBusinessDate, getOwnedRow, loadOwnedRows } from '../scope';
import type { MutationContext } from '../sync/mutationHandler';
import { closeVisit } from './closeVisit';
import { updateVisitBooking } from './visitBooking';
import { creditServiceCharge } from './visitChargeService';
import { getVisit, saveVisit, type VisitRecord } from './visitStore';

async function checkRoom(
  context: MutationContext,
  visit: VisitRecord,
  { roomId, dailyRate }: PayloadOf<'visit.changeRoom'>,
): Promise<void> {
  const room = await getOwnedRow(context, Room, roomId);
  if (room.branchId !== visit.branchId) {
    throw new ValidationError('invalid_input', `room ${roomId} is not in branch ${visit.branchId}`);
  }
  await assertChargePrice(
    context,
    { id: room.id, name: room.name, price: room.dailyRate },
    dailyRate,
  );
  await refuseOrFlagFullRoom(context, room, visit.petId);
}

async function assertNotAdmitted(context: MutationContext, petId: string): Promise<void> {
  const admissionCount = await Visit.count({
    where: { petId, status: 'admitted' },
    transaction: context.transaction,
  });
  if (admissionCount > 0) {
    throw new ConflictError('pet_already_admitted', `pet ${petId} has an admitted visit`);
  }
}

function resolveAdmissionTime(context: MutationContext, admittedAt: string): string {
  const admissionTime = min([admittedAt, context.occurredAt]);
  if (admissionTime < subDays(context.occurredAt, MAX_ADMISSION_BACKDATE_DAYS + 1)) {
    throw new ValidationError(
      'admission_too_early',
      `admittedAt ${admittedAt} is more than ${MAX_ADMISSION_BACKDATE_DAYS} days ago`,
      { maxDays: MAX_ADMISSION_BACKDATE_DAYS },
    );
  }
  return admissionTime.toISOString();
}

export async function admitPet(
  context: MutationContext,
  payload: PayloadOf<'visit.admit'>,
): Promise<void> {
  const visit = await getVisit(context, payload.id);
  if (visit.mode === 'inpatient') return;
  assertVisitStatus(visit, 'open');
  if (!context.offlineCreated) await assertNotAdmitted(context, visit.petId);
  await checkRoom(context, visit, payload);

  const { timeZone } = await getBranch(context, visit.branchId);
  const admittedAt = resolveAdmissionTime(context, payload.admittedAt);
  await saveVisit(context, admitVisit(visit, { ...payload, admittedAt }, timeZone));
  await creditServiceCharge(context, visit);
  await updateVisitBooking(context, visit, 'done');
}

export async function changeRoom(
  context: MutationContext,
  payload: PayloadOf<'visit.changeRoom'>,
): Promise<void> {
  const visit = await getVisit(context, payload.id);
  if (visit.roomId === payload.roomId) return;
  assertVisitStatus(visit, 'admitted');
  await checkRoom(context, visit, payload);

  const fromDate = await getBusinessDate(context, visit.branchId, context.occurredAt);
  await saveVisit(context, changeVisitRoom(visit, payload, fromDate));
  await clearResolvedConflicts(context);
}

export async function dischargePet(
  context: MutationContext,
  { id }: PayloadOf<'visit.discharge'>,
): Promise<void> {
  const admittedVisit = await getVisit(context, id);
  if (admittedVisit.status === 'discharged') return;
  assertVisitStatus(admittedVisit, 'admitted');

  const dischargedAt = context.occurredAt.toISOString();
  const visit = dischargeVisit(admittedVisit, dischargedAt);
  await closeVisit(context, visit);
  await clearResolvedConflicts(context);

  const pet = await getOwnedRow(context, Pet, visit.petId);
  const roomIds = visit.roomAssignments.map((assignment) => assignment.roomId);
  const getRoom = await loadOwnedRows(context, Room, roomIds);
  const lastDate = await getBusinessDate(context, visit.branchId, context.occurredAt);
  const nights = listInpatientNights(visit, lastDate, (roomId) => getRoom(roomId).name);
  const source = buildVisitChargeSource(visit, pet.customerId, dischargedAt);
  for (const charge of buildRoomCharges(source, nights)) await createCharge(context, charge);
}
