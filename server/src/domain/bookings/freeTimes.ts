import { addDaysToDate, getDatePart, getWeekday } from '../dates';
import type { RecordOf } from '../records';
import { findBookingConflict, type Schedule, type ScheduledBooking } from './bookingConflicts';
import {
  addMinutesToTime,
  countMinutes,
  joinDateAndTime,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  toTimeOfDay,
  type Period,
} from './wallClock';

export type WorkingHours = Pick<RecordOf<'doctorSlot'>, 'weekday' | 'start' | 'end' | 'slotMin'>;

export interface AppointmentSearch {
  /** Its staff member and duration are kept; its start is where a search begins. */
  booking: ScheduledBooking;
  hours: readonly WorkingHours[];
  schedule: Schedule;
  /** The wall-clock time. A period that has ended by then is not offered. */
  now: string;
}

const SEARCH_DAY_COUNT = 60;

/** Groomers have no slots. These times are offered, and any other can be entered. */
export const GROOMING_HOURS: readonly WorkingHours[] = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  start: '08:00',
  end: '18:00',
  slotMin: 30,
}));

/** Returns each period of `durationMin` that starts on a slot boundary and fits in its hours. */
export function listSlotPeriods(
  date: string,
  hours: readonly WorkingHours[],
  durationMin: number,
): Period[] {
  const weekday = getWeekday(date);
  const periods: Period[] = [];
  for (const { start, end, slotMin } of hours.filter((entry) => entry.weekday === weekday)) {
    const lastStartMinute = toMinuteOfDay(end) - durationMin;
    for (let minute = toMinuteOfDay(start); minute <= lastStartMinute; minute += slotMin) {
      periods.push({
        start: joinDateAndTime(date, toTimeOfDay(minute)),
        end: joinDateAndTime(date, toTimeOfDay(minute + durationMin)),
      });
    }
  }
  return periods.sort((first, second) => toMinuteOfDay(first.start) - toMinuteOfDay(second.start));
}

export function listFreePeriods(date: string, search: AppointmentSearch): Period[] {
  const { booking, hours, schedule, now } = search;
  return listSlotPeriods(date, hours, countMinutes(booking)).filter(
    (period) => period.end > now && !findBookingConflict({ ...booking, ...period }, schedule),
  );
}

/** Returns the first free period that starts at or after the booking's start, within 60 days. */
export function findNextFreePeriod(search: AppointmentSearch): Period | null {
  const { booking, now } = search;
  const firstDate = getDatePart(booking.start > now ? booking.start : now);
  for (let dayOffset = 0; dayOffset < SEARCH_DAY_COUNT; dayOffset += 1) {
    const freePeriods = listFreePeriods(addDaysToDate(firstDate, dayOffset), search);
    const period = freePeriods.find(({ start }) => start >= booking.start);
    if (period) return period;
  }
  return null;
}

/** Returns the first later stay of the same length that fits in the same room, within 60 days. */
export function findNextFreeStay(booking: ScheduledBooking, schedule: Schedule): Period | null {
  for (let dayOffset = 1; dayOffset <= SEARCH_DAY_COUNT; dayOffset += 1) {
    const period = {
      start: addMinutesToTime(booking.start, dayOffset * MINUTES_PER_DAY),
      end: addMinutesToTime(booking.end, dayOffset * MINUTES_PER_DAY),
    };
    if (!findBookingConflict({ ...booking, ...period }, schedule)) return period;
  }
  return null;
}
