import {
  createConflictError,
  findBookingConflict,
  type ScheduledBooking,
} from '../../domain/bookings/bookingConflicts';
import { isActiveBooking } from '../../domain/bookings/bookingStatus';
import { getDatePart } from '../../domain/dates';
import type { BookingStatus } from '../../domain/enums';
import { Booking } from '../../models/Booking';
import type { WriteContext } from '../context';
import { getOwnedRow } from '../scope';
import { trackChange } from '../sync/changeLog';
import type { MutationContext } from '../sync/mutationHandler';
import { loadPetNames, loadSchedule } from './scheduleQueries';

export function trackBooking(context: WriteContext, booking: Booking): void {
  trackChange(context, {
    type: 'booking',
    id: booking.id,
    branchId: booking.branchId,
    closedOn: isActiveBooking(booking) ? null : getDatePart(booking.end),
  });
}

export async function flagBookings(context: WriteContext, bookingIds: string[]): Promise<void> {
  const [, bookings] = await Booking.update(
    { hasConflict: true },
    { where: { id: bookingIds }, returning: true, transaction: context.transaction },
  );
  for (const booking of bookings) trackBooking(context, booking);
}

/**
 * Checks the time or room that a saved booking has just taken. A conflict is refused while the
 * user waits for the answer; when the app has shown it as saved, every booking involved is flagged.
 */
export async function refuseOrFlagConflict(
  context: MutationContext,
  booking: ScheduledBooking,
): Promise<void> {
  const schedule = await loadSchedule(context, booking);
  const conflict = findBookingConflict(booking, schedule);
  if (!conflict) return;

  if (!context.offlineCreated) {
    throw createConflictError(booking, conflict, await loadPetNames(context, schedule));
  }
  await flagBookings(context, [booking.id, ...conflict.bookingIds]);
}

/** Call after any write that frees a time or a place in a room. */
export async function clearResolvedConflicts(context: WriteContext): Promise<void> {
  const { business, transaction } = context;
  const flaggedBookings = await Booking.findAll({
    where: { businessId: business.id, hasConflict: true },
    transaction,
  });
  for (const booking of flaggedBookings) {
    if (findBookingConflict(booking, await loadSchedule(context, booking))) continue;
    await booking.update({ hasConflict: false }, { transaction });
    trackBooking(context, booking);
  }
}

/** Sets the status without checking the transition: for a clinic booking that follows its visit. */
export async function setBookingStatus(
  context: WriteContext,
  bookingId: string,
  status: BookingStatus,
): Promise<void> {
  const booking = await getOwnedRow(context, Booking, bookingId);
  if (booking.status === status) return;

  await booking.update({ status }, { transaction: context.transaction });
  trackBooking(context, booking);
  await clearResolvedConflicts(context);
}
