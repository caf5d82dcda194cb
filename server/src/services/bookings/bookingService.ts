import { applyBookingChanges, buildBooking } from '../../domain/bookings/bookingChanges';
import {
  assertResourcesAvailable,
  assertValidBooking,
  isPlacementChanged,
  type BookingPlan,
  type BookingResources,
} from '../../domain/bookings/bookingRules';
import type { PayloadOf } from '../../domain/mutations';
import { Booking } from '../../models/Booking';
import { DoctorSlot } from '../../models/DoctorSlot';
import { Item } from '../../models/Item';
import { Pet } from '../../models/Pet';
import { Room } from '../../models/Room';
import { Staff } from '../../models/Staff';
import type { ReadContext } from '../context';
import { findOwnedRow, getActiveBranch, getBranch, getBusinessDate, getOwnedRow } from '../scope';
import { serializeRecord } from '../serialize';
import type { MutationContext } from '../sync/mutationHandler';
import { getBooking } from './bookingQueries';
import { clearResolvedConflicts, refuseOrFlagConflict, trackBooking } from './bookingState';

async function loadResources(
  context: ReadContext,
  { serviceId, roomId, staffId }: BookingPlan,
): Promise<BookingResources> {
  const { transaction } = context;
  return {
    service: serviceId ? await getOwnedRow(context, Item, serviceId) : null,
    room: roomId ? await getOwnedRow(context, Room, roomId) : null,
    staff: staffId ? await getOwnedRow(context, Staff, staffId) : null,
    slots: staffId ? await DoctorSlot.findAll({ where: { staffId }, transaction }) : [],
  };
}

async function validateBooking(
  context: MutationContext,
  booking: BookingPlan,
  previous: BookingPlan | null,
): Promise<void> {
  const resources = await loadResources(context, booking);
  assertValidBooking(booking, resources);
  // A booking that was saved offline is kept, like one made just before an archive or a slot edit.
  if (!context.offlineCreated) assertResourcesAvailable(booking, previous, resources);
}

export async function createBooking(
  context: MutationContext,
  payload: PayloadOf<'booking.create'>,
): Promise<void> {
  const { business, offlineCreated, occurredAt, transaction } = context;
  if (await findOwnedRow(context, Booking, payload.id)) return;

  if (offlineCreated) await getBranch(context, payload.branchId);
  else await getActiveBranch(context, payload.branchId);
  await getOwnedRow(context, Pet, payload.petId);
  const record = buildBooking(payload, offlineCreated);
  await validateBooking(context, record, null);

  const booking = await Booking.create(
    { ...record, businessId: business.id, createdAt: occurredAt },
    { transaction },
  );
  trackBooking(context, booking);
  await refuseOrFlagConflict(context, booking);
}

export async function updateBooking(
  context: MutationContext,
  changes: PayloadOf<'booking.update'>,
): Promise<void> {
  const booking = await getBooking(context, changes.id);
  const previous = serializeRecord('booking', booking);
  const changeDate = await getBusinessDate(context, booking.branchId, context.occurredAt);
  const edited = applyBookingChanges(previous, changes, changeDate);
  await validateBooking(context, edited, previous);

  await booking.update(edited, { transaction: context.transaction });
  trackBooking(context, booking);
  if (isPlacementChanged(previous, edited)) {
    await refuseOrFlagConflict(context, booking);
    await clearResolvedConflicts(context);
  }
}
