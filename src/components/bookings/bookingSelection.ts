import { hasArrived } from '@domain/bookings/bookingStatus';
import { joinDateAndTime, type Period } from '@domain/bookings/wallClock';
import type { RecordOf } from '@domain/records';

type Booking = RecordOf<'booking'>;

/** Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

export function compareByStart(first: Period, second: Period): number {
  if (first.start === second.start) return 0;
  return first.start < second.start ? -1 : 1;
}

/** Returns the bookings that touch `range`, by start. A guest who overstays touches it until today. */
export function selectBookingsInRange(
  bookings: readonly Booking[],
  { from, to }: DateRange,
  today: string,
): Booking[] {
  const rangeStart = joinDateAndTime(from, '00:00');
  const rangeEnd = joinDateAndTime(to, '23:59');
  const isOverstaying = (booking: Booking): boolean =>
    booking.type === 'hotel' && from <= today && hasArrived(booking);

  return bookings
    .filter((booking) => booking.end >= rangeStart || isOverstaying(booking))
    .filter((booking) => booking.start <= rangeEnd)
    .sort(compareByStart);
}
