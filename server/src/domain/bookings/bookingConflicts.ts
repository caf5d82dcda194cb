import { ConflictError } from '../errors';
import type { RecordOf } from '../records';
import { isActiveBooking } from './bookingStatus';
import {
  createRoomFullError,
  getHeldNights,
  listFullNights,
  listRoomStays,
  type FullNight,
  type OccupancySources,
  type RoomCapacity,
  type StayBooking,
} from './roomCapacity';
import { getTimePart, type Period } from './wallClock';

export type ScheduledBooking = StayBooking & Pick<RecordOf<'booking'>, 'branchId' | 'staffId'>;

/** What a booking is checked against. It may hold unrelated records, and the booking itself. */
export interface Schedule extends OccupancySources {
  bookings: readonly ScheduledBooking[];
  rooms: readonly RoomCapacity[];
}

export type BookingConflict = {
  /** Every other booking that takes part in the conflict. */
  bookingIds: string[];
} & (
  | { kind: 'staff'; booking: ScheduledBooking }
  | { kind: 'room'; room: RoomCapacity; firstFullNight: FullNight }
);

/** Intervals are half-open, so one may start when another ends. */
export function isOverlapping(first: Period, second: Period): boolean {
  return first.start < second.end && second.start < first.end;
}

function findStaffConflict(
  candidate: ScheduledBooking,
  schedule: Schedule,
): BookingConflict | null {
  const overlappingBookings = schedule.bookings.filter(
    (booking) =>
      booking.staffId === candidate.staffId &&
      booking.id !== candidate.id &&
      isActiveBooking(booking) &&
      isOverlapping(booking, candidate),
  );
  const [booking] = overlappingBookings;
  if (!booking) return null;
  return { kind: 'staff', booking, bookingIds: overlappingBookings.map(({ id }) => id) };
}

function findRoomConflict(candidate: ScheduledBooking, schedule: Schedule): BookingConflict | null {
  const room = schedule.rooms.find(({ id }) => id === candidate.roomId);
  if (!room) return null;

  const otherStays = listRoomStays(room.id, schedule).filter((stay) => stay.id !== candidate.id);
  const heldNights = getHeldNights(candidate, schedule.today);
  const fullNights = listFullNights(otherStays, room.capacity, heldNights);
  const [firstFullNight] = fullNights;
  if (!firstFullNight) return null;

  const bookingIds = fullNights
    .flatMap((fullNight) => fullNight.stays)
    .filter((stay) => stay.source === 'booking')
    .map((stay) => stay.id);
  return { kind: 'room', room, firstFullNight, bookingIds: [...new Set(bookingIds)] };
}

/** Returns what keeps `candidate` from its doctor, groomer or room, or null when nothing does. */
export function findBookingConflict(
  candidate: ScheduledBooking,
  schedule: Schedule,
): BookingConflict | null {
  if (!isActiveBooking(candidate)) return null;
  return candidate.staffId
    ? findStaffConflict(candidate, schedule)
    : findRoomConflict(candidate, schedule);
}

/** Names the booking in the way, unless it belongs to another branch. */
export function createConflictError(
  candidate: ScheduledBooking,
  conflict: BookingConflict,
  getPetName: (petId: string) => string,
): ConflictError {
  if (conflict.kind === 'room') {
    return createRoomFullError(conflict.room, conflict.firstFullNight, getPetName);
  }

  const { id, branchId, petId, start, end } = conflict.booking;
  const message = `staff ${candidate.staffId} has an active booking from ${start} to ${end}`;
  const times = { startTime: getTimePart(start), endTime: getTimePart(end) };
  if (branchId !== candidate.branchId) {
    return new ConflictError('booking_conflict_other_branch', message, times);
  }
  const details = { ...times, bookingId: id, petName: getPetName(petId) };
  return new ConflictError('booking_conflict', message, details);
}
