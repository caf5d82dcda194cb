import { hasArrived } from '@domain/bookings/bookingStatus';
import {
  findNextFreePeriod,
  findNextFreeStay,
  type AppointmentSearch,
} from '@domain/bookings/freeTimes';
import { joinDateAndTime, type Period } from '@domain/bookings/wallClock';
import { getDatePart } from '@domain/dates';
import type { ApiError } from '@domain/errors';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useErrorMessage } from '@/i18n';

import { AlternativeButton } from './AlternativeButton';
import { useAppointmentSearch } from './useAppointmentSearch';
import type { BookingForm } from './useBookingForm';

function findAlternative(refusal: ApiError, search: AppointmentSearch): Period | null {
  const { booking, schedule } = search;
  if (hasArrived(booking)) return null;
  if (refusal.code === 'room_full') return findNextFreeStay(booking, schedule);
  if (refusal.code === 'outside_doctor_slots') return findNextFreePeriod(search);
  if (!refusal.code.startsWith('booking_conflict')) return null;

  // The conflicting booking may belong to another branch, and so be missing from the local copy.
  const toTime = (time: unknown): string =>
    joinDateAndTime(getDatePart(booking.start), String(time));
  const { startTime, endTime } = refusal.details;
  const conflictingBooking = {
    ...booking,
    id: 'conflicting',
    start: toTime(startTime),
    end: toTime(endTime),
  };
  const bookings = [...schedule.bookings, conflictingBooking];
  return findNextFreePeriod({ ...search, schedule: { ...schedule, bookings } });
}

export function RefusalNotice({ bookingForm }: { bookingForm: BookingForm }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  const search = useAppointmentSearch(bookingForm.booking);
  const { refusal } = bookingForm;
  if (!refusal) return null;

  const alternative = findAlternative(refusal, search);
  return (
    <>
      <Banner tone="error" message={getErrorMessage(refusal)} />
      {alternative && <AlternativeButton period={alternative} bookingForm={bookingForm} />}
    </>
  );
}
