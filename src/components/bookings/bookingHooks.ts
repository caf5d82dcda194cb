import { hasArrived, isActiveBooking } from '@domain/bookings/bookingStatus';
import { getDatePart, toWallClockTime } from '@domain/dates';
import { useMemo } from 'react';

import type { Booking } from '@/api/types';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useToday';
import { useNow, useRecordsBy } from '@/sync/hooks';

import { compareByStart, selectBookingsInRange } from './bookingSelection';

/** The wall-clock time in the active branch. */
export function useWallClockNow(): string {
  return toWallClockTime(useNow(), useSession().branch.timeZone);
}

/** Today's bookings of any status in the active branch, by start, with the stays that span today. */
export function useTodayBookings(): Booking[] {
  const bookings = useRecordsBy('booking', 'branchId', useSession().branch.id);
  const today = useToday();
  return useMemo(
    () => selectBookingsInRange(bookings, { from: today, to: today }, today),
    [bookings, today],
  );
}

/** The bookings that still need a room, staff member or service, in every branch. */
export function useUpcomingBookings(
  field: 'roomId' | 'staffId' | 'serviceId' | 'petId',
  id: string | null | undefined,
): Booking[] {
  const bookings = useRecordsBy('booking', field, id);
  const today = useToday();
  return useMemo(
    () =>
      bookings
        .filter(isActiveBooking)
        .filter((booking) => hasArrived(booking) || getDatePart(booking.end) >= today)
        .sort(compareByStart),
    [bookings, today],
  );
}
