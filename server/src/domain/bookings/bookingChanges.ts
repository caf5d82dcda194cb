import { getDatePart } from '../dates';
import { ConflictError, ValidationError } from '../errors';
import type { PayloadOf } from '../mutations';
import type { RecordOf } from '../records';
import { isPlacementChanged } from './bookingRules';
import {
  assertTransition,
  hasArrived,
  hasReachedStatus,
  isActiveBooking,
  isCancelledOrNoShow,
} from './bookingStatus';
import { addMinutesToTime, getTimePart, joinDateAndTime } from './wallClock';

type Booking = RecordOf<'booking'>;

export function buildBooking(
  payload: PayloadOf<'booking.create'>,
  offlineCreated: boolean,
): Booking {
  return { ...payload, status: 'booked', formerRooms: [], hasConflict: false, offlineCreated };
}

/** After check-in, a clinic booking is edited through its visit. */
export function isEditableBooking(booking: Pick<Booking, 'type' | 'status'>): boolean {
  return booking.type === 'clinic' ? booking.status === 'booked' : isActiveBooking(booking);
}

export function listFormerRooms(
  before: Booking,
  after: Booking,
  today: string,
): Booking['formerRooms'] {
  const { roomId, formerRooms } = before;
  if (!roomId || roomId === after.roomId || !hasArrived(before)) return formerRooms;

  const moveInDate = formerRooms[formerRooms.length - 1]?.untilDate ?? getDatePart(before.start);
  return moveInDate < today ? [...formerRooms, { roomId, untilDate: today }] : formerRooms;
}

/** Returns the edited booking. The note can always change; the start only before check-in. */
export function applyBookingChanges(
  booking: Booking,
  changes: PayloadOf<'booking.update'>,
  today: string,
): Booking {
  const {
    serviceId = booking.serviceId,
    staffId = booking.staffId,
    roomId = booking.roomId,
    start = booking.start,
    end = booking.end,
    note = booking.note,
  } = changes;
  const edited = { ...booking, serviceId, staffId, roomId, start, end, note };

  const isPlanChanged = isPlacementChanged(booking, edited) || serviceId !== booking.serviceId;
  const isStartLocked = hasArrived(booking) && start !== booking.start;
  if (isStartLocked || (isPlanChanged && !isEditableBooking(booking))) {
    throw new ConflictError(
      'booking_locked',
      `booking ${booking.id} cannot be changed in this way in status ${booking.status}`,
      { status: booking.status },
    );
  }
  return { ...edited, formerRooms: listFormerRooms(booking, edited, today) };
}

/** A stay ends between its first date and the later of today and its planned end. */
export function getCheckOutDateRange(
  booking: Pick<Booking, 'start' | 'end'>,
  today: string,
): { min: string; max: string } {
  const plannedDate = getDatePart(booking.end);
  return { min: getDatePart(booking.start), max: plannedDate > today ? plannedDate : today };
}

export function getCheckOutTime(booking: Booking, now: string, checkOutDate?: string): string {
  const { min, max } = getCheckOutDateRange(booking, getDatePart(now));
  if (checkOutDate && (checkOutDate < min || checkOutDate > max)) {
    throw new ValidationError(
      'check_out_date_out_of_range',
      `checkOutDate ${checkOutDate} must be from ${min} to ${max}`,
      { min, max },
    );
  }
  const end = checkOutDate ? joinDateAndTime(checkOutDate, getTimePart(now)) : now;
  return end > booking.start ? end : addMinutesToTime(booking.start, 1);
}

/** Returns the booking after a status change at the wall-clock time `now`, or null for a repeat. */
export function applyStatusChange(
  booking: Booking,
  { status, checkOutDate }: PayloadOf<'booking.setStatus'>,
  { now, offlineCreated }: { now: string; offlineCreated: boolean },
): Booking | null {
  if (hasReachedStatus(booking, status)) return null;

  // A pet that was checked in offline is on the premises, whatever another desk recorded.
  const isReinstated = offlineCreated && status === 'checked_in' && isCancelledOrNoShow(booking);
  if (!isReinstated) assertTransition(booking, status);

  if (booking.type === 'hotel' && status === 'checked_in') {
    return { ...booking, status: 'in_service', start: now < booking.start ? now : booking.start };
  }
  if (booking.type === 'hotel' && status === 'done') {
    return { ...booking, status, end: getCheckOutTime(booking, now, checkOutDate) };
  }
  return { ...booking, status };
}

/** True when a status change makes the booking hold a time or night that it may not have held. */
export function needsConflictCheck(before: Booking, after: Booking): boolean {
  return hasArrived(after) && (after.type === 'hotel' || isCancelledOrNoShow(before));
}
