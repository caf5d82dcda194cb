import type { BookingStatus, BookingType } from '../enums';
import { ConflictError } from '../errors';
import { hasPermission, type PermissionHolder } from '../permissions';

interface BookingState {
  type: BookingType;
  status: BookingStatus;
}

export const ACTIVE_STATUSES: readonly BookingStatus[] = ['booked', 'checked_in', 'in_service'];
const ARRIVED_STATUSES: readonly BookingStatus[] = ['checked_in', 'in_service'];

const SERVICE_SEQUENCE: readonly BookingStatus[] = ['booked', 'checked_in', 'in_service', 'done'];

const TRANSITIONS: Record<BookingStatus, readonly BookingStatus[]> = {
  booked: ['checked_in', 'no_show', 'cancelled'],
  checked_in: ['in_service'],
  in_service: ['done'],
  done: [],
  cancelled: [],
  no_show: [],
};

export function isActiveBooking(booking: { status: BookingStatus }): boolean {
  return ACTIVE_STATUSES.includes(booking.status);
}

/** True while the pet is on the premises. */
export function hasArrived(booking: { status: BookingStatus }): boolean {
  return ARRIVED_STATUSES.includes(booking.status);
}

export function isCancelledOrNoShow(booking: { status: BookingStatus }): boolean {
  return booking.status === 'cancelled' || booking.status === 'no_show';
}

/** Returns the statuses that staff can choose. After check-in, a clinic booking follows its visit. */
export function listNextStatuses(booking: BookingState): readonly BookingStatus[] {
  if (booking.type === 'clinic' && booking.status !== 'booked') return [];
  return TRANSITIONS[booking.status];
}

/** True when `booking` is in `status` or past it, so that requesting `status` changes nothing. */
export function hasReachedStatus(booking: BookingState, status: BookingStatus): boolean {
  if (booking.status === status) return true;
  const index = SERVICE_SEQUENCE.indexOf(status);
  return index >= 0 && index < SERVICE_SEQUENCE.indexOf(booking.status);
}

export function assertTransition(booking: BookingState, status: BookingStatus): void {
  if (listNextStatuses(booking).includes(status)) return;
  throw new ConflictError(
    'invalid_booking_transition',
    `a ${booking.type} booking cannot change from status ${booking.status} to ${status}`,
    { from: booking.status, to: status },
  );
}

/** Staff who cannot manage bookings work only with their own and with hotel stays. */
export function canAccessBooking(
  holder: PermissionHolder,
  staffId: string,
  booking: { type: BookingType; staffId: string | null },
): boolean {
  return (
    hasPermission(holder, 'manageBookings') ||
    booking.type === 'hotel' ||
    booking.staffId === staffId
  );
}
