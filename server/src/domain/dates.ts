import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A date is `yyyy-MM-dd`. A wall-clock time is `yyyy-MM-ddTHH:mm` in the branch's time zone.
// Both sort correctly as strings.

const DATE_PATTERN = 'yyyy-MM-dd';
export const WALL_CLOCK_LENGTH = 'yyyy-MM-ddTHH:mm'.length;

/** Returns the calendar date in `timeZone` at `instant`. */
export function toBusinessDate(instant: Date, timeZone: string): string {
  return getDatePart(toWallClockTime(instant, timeZone));
}

export function toWallClockTime(instant: Date, timeZone: string): string {
  // One time zone lookup; formatting a TZDate takes four.
  const shiftedInstant = addMinutes(instant, tzOffset(timeZone, instant));
  return shiftedInstant.toISOString().slice(0, WALL_CLOCK_LENGTH);
}

/** Returns the instant at which clocks in `timeZone` show `wallClockTime`. */
export function fromWallClockTime(wallClockTime: string, timeZone: string): Date {
  const fields = new Date(`${wallClockTime}Z`);
  const zonedDate = new TZDate(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    timeZone,
  );
  return new Date(zonedDate.getTime());
}

export function getDatePart(wallClockTime: string): string {
  return wallClockTime.slice(0, DATE_PATTERN.length);
}

/** Formats a Date that was built from calendar fields, such as the result of `parseISO(date)`. */
export function toDateString(calendarDate: Date): string {
  return lightFormat(calendarDate, DATE_PATTERN);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toDateString(addDays(parseISO(date), dayCount));
}

/** Returns `to` − `from` in days. */
export function countDaysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Returns every date from `from` to `to`, both included. */
export function listDates(from: string, to: string): string[] {
  const dateCount = Math.max(0, countDaysBetween(from, to) + 1);
  return Array.from({ length: dateCount }, (_, index) => addDaysToDate(from, index));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return parseISO(date).getDay();
}

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions();
    return true;
  } catch {
    return false;
  }
}
