import { hasArrived, isCancelledOrNoShow } from '@domain/bookings/bookingStatus';
import { joinDateAndTime, type Period } from '@domain/bookings/wallClock';
import { addDaysToDate, getDatePart } from '@domain/dates';
import type { RecordOf } from '@domain/records';

import { CHECK_OUT_TIME } from '../stayTimes';

type Booking = RecordOf<'booking'>;

/** One block of the calendar: an appointment, a stay's time in one room, or an inpatient. */
export interface CalendarEntry extends Period {
  key: string;
  /** The staff member or room in whose column it is drawn. */
  resourceId: string;
  source: { booking: Booking } | { visit: RecordOf<'visit'> };
}

function getEndOfTonight(today: string): string {
  return joinDateAndTime(addDaysToDate(today, 1), CHECK_OUT_TIME);
}

function listStayEntries(booking: Booking, roomId: string, today: string): CalendarEntry[] {
  const isOverstaying = hasArrived(booking) && getDatePart(booking.end) < today;
  const stayEnd = isOverstaying ? getEndOfTonight(today) : booking.end;
  const segments = [
    ...booking.formerRooms.map((room) => ({
      resourceId: room.roomId,
      end: joinDateAndTime(room.untilDate, CHECK_OUT_TIME),
    })),
    { resourceId: roomId, end: stayEnd },
  ];
  return segments
    .map((segment, index) => ({
      ...segment,
      key: `${booking.id}:${index}`,
      start: segments[index - 1]?.end ?? booking.start,
      source: { booking },
    }))
    .filter(({ start, end }) => start < end);
}

/** Leaves out cancelled bookings and no-shows, whose time is free again. */
export function listBookingEntries(bookings: readonly Booking[], today: string): CalendarEntry[] {
  return bookings.flatMap((booking) => {
    const { id, staffId, roomId, start, end } = booking;
    if (isCancelledOrNoShow(booking)) return [];
    if (roomId) return listStayEntries(booking, roomId, today);
    return staffId ? [{ key: id, resourceId: staffId, start, end, source: { booking } }] : [];
  });
}

/** An inpatient is drawn from its move into the current room through tonight. */
export function listInpatientEntries(
  visits: readonly RecordOf<'visit'>[],
  today: string,
): CalendarEntry[] {
  return visits.flatMap((visit) => {
    if (!visit.roomId) return [];
    const assignment = visit.roomAssignments[visit.roomAssignments.length - 1];
    return {
      key: visit.id,
      resourceId: visit.roomId,
      start: joinDateAndTime(assignment?.fromDate ?? today, '00:00'),
      end: getEndOfTonight(today),
      source: { visit },
    };
  });
}
