import type { BookingStatus } from '../../domain/enums';
import { setBookingStatus } from '../bookings/bookingState';
import type { WriteContext } from '../context';
import type { VisitRecord } from './visitStore';

/** A clinic booking follows its visit; a walk-in has none. */
export async function updateVisitBooking(
  context: WriteContext,
  visit: VisitRecord,
  status: BookingStatus,
): Promise<void> {
  if (visit.bookingId) await setBookingStatus(context, visit.bookingId, status);
}
