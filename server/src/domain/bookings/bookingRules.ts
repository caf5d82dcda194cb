import { getDatePart, getWeekday } from '../dates';
import type { BookingType } from '../enums';
import { ConflictError, ValidationError } from '../errors';
import { isPractisingDoctor, worksInBranch } from '../permissions';
import type { RecordOf } from '../records';
import { countNights } from './roomCapacity';
import { getTimePart } from './wallClock';

export const MAX_STAY_NIGHTS = 365;

export type BookingPlan = Pick<
  RecordOf<'booking'>,
  'branchId' | 'type' | 'serviceId' | 'staffId' | 'roomId' | 'start' | 'end'
>;

type BookableStaff = Pick<
  RecordOf<'staff'>,
  'id' | 'name' | 'role' | 'practising' | 'branchIds' | 'active'
>;
type SlotHours = Pick<RecordOf<'doctorSlot'>, 'branchId' | 'weekday' | 'start' | 'end'>;

/** The records that a booking's ids refer to. `slots` are those of `staff`. */
export interface BookingResources {
  service: Pick<RecordOf<'item'>, 'id' | 'name' | 'type' | 'serviceCategory' | 'archived'> | null;
  room: Pick<RecordOf<'room'>, 'id' | 'name' | 'branchId' | 'archived'> | null;
  staff: BookableStaff | null;
  slots: readonly SlotHours[];
}

/** An Owner can take grooming bookings, as many work in their own salon. */
export function canTakeBookings(
  staff: BookableStaff,
  type: BookingType,
  branchId: string,
): boolean {
  if (!staff.active || !worksInBranch(staff, branchId)) return false;
  if (type === 'clinic') return isPractisingDoctor(staff);
  return type === 'groom' && (staff.role === 'groomer' || staff.role === 'owner');
}

export function isInsideSlot(booking: BookingPlan, slots: readonly SlotHours[]): boolean {
  const weekday = getWeekday(getDatePart(booking.start));
  return slots.some(
    (slot) =>
      slot.branchId === booking.branchId &&
      slot.weekday === weekday &&
      slot.start <= getTimePart(booking.start) &&
      getTimePart(booking.end) <= slot.end,
  );
}

function assertValidPeriod(booking: BookingPlan): void {
  const { type, start, end } = booking;
  if (end <= start) {
    throw new ValidationError('end_before_start', `end ${end} must be after start ${start}`);
  }
  if (type !== 'hotel' && getDatePart(end) !== getDatePart(start)) {
    throw new ValidationError(
      'booking_past_midnight',
      `start ${start} and end ${end} of a ${type} booking must be on one date`,
    );
  }
  if (countNights(booking) > MAX_STAY_NIGHTS) {
    throw new ValidationError(
      'stay_too_long',
      `a stay from ${start} to ${end} exceeds ${MAX_STAY_NIGHTS} nights`,
      { maxNights: MAX_STAY_NIGHTS },
    );
  }
}

/** Checks the rules that hold for every booking, also one that was saved offline. */
export function assertValidBooking(booking: BookingPlan, resources: BookingResources): void {
  const { service, room, staff } = resources;
  assertValidPeriod(booking);

  if (booking.type === 'hotel' && (!room || staff)) {
    throw new ValidationError('booking_needs_room', 'a hotel booking needs roomId and no staffId');
  }
  if (booking.type !== 'hotel' && (!service || !staff || room)) {
    throw new ValidationError(
      'booking_needs_staff_and_service',
      `a ${booking.type} booking needs serviceId and staffId, and no roomId`,
    );
  }
  if (room && room.branchId !== booking.branchId) {
    throw new ValidationError(
      'room_of_other_branch',
      `room ${room.id} does not belong to branch ${booking.branchId}`,
      { name: room.name },
    );
  }
  if (service && service.type !== 'service') {
    throw new ValidationError('service_not_bookable', `item ${service.id} is not a service`, {
      name: service.name,
    });
  }
}

function assertServiceAvailable(type: BookingType, service: BookingResources['service']): void {
  if (service?.archived) {
    throw new ValidationError('service_archived', `service ${service.id} is archived`, {
      name: service.name,
    });
  }
  if (service && service.serviceCategory !== type) {
    throw new ValidationError(
      'service_not_bookable',
      `serviceCategory ${service.serviceCategory} of service ${service.id} is not ${type}`,
      { name: service.name },
    );
  }
}

export function isPlacementChanged(before: BookingPlan, after: BookingPlan): boolean {
  return (
    before.start !== after.start ||
    before.end !== after.end ||
    before.staffId !== after.staffId ||
    before.roomId !== after.roomId
  );
}

/**
 * Checks that what `booking` newly asks for is on offer. What it had as `previous` is kept even
 * when it has been archived since.
 */
export function assertResourcesAvailable(
  booking: BookingPlan,
  previous: BookingPlan | null,
  { service, room, staff, slots }: BookingResources,
): void {
  if (booking.serviceId !== previous?.serviceId) assertServiceAvailable(booking.type, service);
  if (room?.archived && booking.roomId !== previous?.roomId) {
    throw new ValidationError('room_archived', `room ${room.id} is archived`, { name: room.name });
  }
  if (!staff || (previous && !isPlacementChanged(previous, booking))) return;

  if (!canTakeBookings(staff, booking.type, booking.branchId)) {
    throw new ValidationError(
      'staff_not_bookable',
      `staff ${staff.id} cannot take ${booking.type} bookings in branch ${booking.branchId}`,
      { name: staff.name },
    );
  }
  if (booking.type === 'clinic' && !isInsideSlot(booking, slots)) {
    throw new ConflictError(
      'outside_doctor_slots',
      `${booking.start} to ${booking.end} is not inside a slot of doctor ${staff.id}`,
      { name: staff.name },
    );
  }
}
