import { addDaysToDate } from '@domain/dates';
import { RETENTION_DAYS } from '@domain/limits';
import { useMemo } from 'react';

import { useBookingRangeQuery } from '@/api/bookings';
import type { Booking } from '@/api/types';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useToday';
import { useRecords, useRecordsBy } from '@/sync/hooks';

import { selectBookingsInRange, type DateRange } from '../bookingSelection';
import { listBookingEntries, listInpatientEntries, type CalendarEntry } from './calendarEntries';
import { listRoomResources, listStaffResources, type CalendarResource } from './calendarResources';

export type CalendarView = 'everyone' | 'doctors' | 'groomers' | 'rooms' | 'list';

const STAFF_TYPES = {
  everyone: ['clinic', 'groom'],
  doctors: ['clinic'],
  groomers: ['groom'],
  list: [],
} as const;

interface RangeBookings {
  bookings: Booking[];
  isLoading: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Reads the local copy, and asks the server for dates that it no longer holds in full. */
export function useRangeBookings({ from, to }: DateRange): RangeBookings {
  const branchId = useSession().branch.id;
  const today = useToday();
  const localBookings = useRecordsBy('booking', 'branchId', branchId);
  const isBeyondLocalCopy = from <= addDaysToDate(today, -RETENTION_DAYS);
  const query = useBookingRangeQuery({ branchId, from, to }, isBeyondLocalCopy);
  const fetchedBookings = query.data?.bookings;

  const bookings = useMemo(() => {
    if (!fetchedBookings) return selectBookingsInRange(localBookings, { from, to }, today);
    // The local version is the newer one: it includes queued changes.
    const bookingsById = new Map(
      [...fetchedBookings, ...localBookings].map((booking) => [booking.id, booking]),
    );
    return selectBookingsInRange([...bookingsById.values()], { from, to }, today);
  }, [fetchedBookings, localBookings, from, to, today]);

  return {
    bookings,
    isLoading: query.isLoading,
    error: query.data ? null : query.error,
    refetch: query.refetch,
  };
}

export function useCalendarColumns(
  view: CalendarView,
  bookings: readonly Booking[],
): { resources: CalendarResource[]; entries: CalendarEntry[] } {
  const { branch, staff: currentStaff, can } = useSession();
  const today = useToday();
  const allStaff = useRecords('staff');
  const slots = useRecordsBy('doctorSlot', 'branchId', branch.id);
  const rooms = useRecordsBy('room', 'branchId', branch.id);
  const inpatients = useRecordsBy('visit', 'status', 'admitted');
  const canSeeColleagues = can('manageBookings');

  return useMemo(() => {
    const entries = listBookingEntries(bookings, today);
    if (view === 'rooms') {
      entries.push(...listInpatientEntries(inpatients, today));
      const occupiedIds = new Set(entries.map((entry) => entry.resourceId));
      return { entries, resources: listRoomResources(rooms, occupiedIds) };
    }
    const staff = canSeeColleagues ? allStaff : [currentStaff];
    const sources = { branchId: branch.id, staff, slots, bookings };
    return { entries, resources: listStaffResources(STAFF_TYPES[view], sources) };
  }, [
    view,
    bookings,
    today,
    inpatients,
    rooms,
    canSeeColleagues,
    allStaff,
    currentStaff,
    branch.id,
    slots,
  ]);
}
