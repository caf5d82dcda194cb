import { Op, type WhereOptions } from 'sequelize';

import { canAccessBooking } from '../../domain/bookings/bookingStatus';
import { joinDateAndTime } from '../../domain/bookings/wallClock';
import { ForbiddenError } from '../../domain/errors';
import { hasPermission } from '../../domain/permissions';
import { Booking } from '../../models/Booking';
import type { BookingRangeQuery } from '../../schemas/bookingSchemas';
import type { Actor, ReadContext } from '../context';
import { getBranch, getOwnedRow } from '../scope';

/** The SQL form of `canAccessBooking`. */
export function getBookingAccessFilter(actor: Actor): WhereOptions {
  if (hasPermission(actor, 'manageBookings')) return {};
  return { [Op.or]: [{ staffId: actor.staffId }, { type: 'hotel' }] };
}

export async function getBooking(context: ReadContext, id: string): Promise<Booking> {
  const { actor } = context;
  const booking = await getOwnedRow(context, Booking, id);
  if (!canAccessBooking(actor, actor.staffId, booking)) {
    throw new ForbiddenError(
      'booking_denied',
      `booking ${id} is not assigned to staff ${actor.staffId}`,
    );
  }
  return booking;
}

/** Returns the bookings of any status that touch a date from `from` to `to`. */
export async function listBookings(
  context: ReadContext,
  { branchId, from, to }: BookingRangeQuery,
): Promise<Booking[]> {
  await getBranch(context, branchId);
  return Booking.findAll({
    where: {
      branchId,
      end: { [Op.gte]: joinDateAndTime(from, '00:00') },
      start: { [Op.lte]: joinDateAndTime(to, '23:59') },
      ...getBookingAccessFilter(context.actor),
    },
    order: ['start', 'id'],
    raw: true,
    transaction: context.transaction,
  });
}
