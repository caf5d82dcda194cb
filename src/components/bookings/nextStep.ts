import { listNextStatuses } from '@domain/bookings/bookingStatus';

import type { Booking } from '@/api/types';

export type BookingStep = 'checkIn' | 'start' | 'finish' | 'checkOut';

/** Returns the step towards `done` that staff can take now, if any. */
export function getNextStep(booking: Booking): BookingStep | null {
  const nextStatuses = listNextStatuses(booking);
  if (nextStatuses.includes('checked_in')) return 'checkIn';
  if (nextStatuses.includes('in_service')) return 'start';
  if (!nextStatuses.includes('done')) return null;
  return booking.type === 'hotel' ? 'checkOut' : 'finish';
}
