import type { AppointmentSearch } from '@domain/bookings/freeTimes';
import { getDatePart } from '@domain/dates';

import type { Booking } from '@/api/types';
import { readSchedule } from '@/sync/localSchedule';

import { useWallClockNow } from '../bookingHooks';
import { getWorkingHours } from '../calendar/calendarResources';
import { useScheduleView } from '../useScheduleView';

/** Gathers the hours and bookings of the staff member or room of `booking`. */
export function useAppointmentSearch(booking: Booking): AppointmentSearch {
  const view = useScheduleView();
  const now = useWallClockNow();
  const { type, staffId, branchId } = booking;
  const branchSlots = view.listBy('doctorSlot', 'branchId', branchId);
  return {
    booking,
    hours: staffId ? getWorkingHours(type, staffId, branchSlots) : [],
    schedule: readSchedule(view, booking, getDatePart(now)),
    now,
  };
}
