import { WALL_CLOCK_LENGTH } from '../dates';

// Arithmetic on wall-clock times. None of it involves a time zone, so a change of the clocks
// moves no booking.

export interface Period {
  start: string;
  end: string;
}

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const TIME_OF_DAY_LENGTH = 'HH:mm'.length;
const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns the `HH:mm` of a wall-clock time. */
export function getTimePart(wallClockTime: string): string {
  return wallClockTime.slice(-TIME_OF_DAY_LENGTH);
}

export function joinDateAndTime(date: string, timeOfDay: string): string {
  return `${date}T${timeOfDay}`;
}

/** Takes `HH:mm` or a whole wall-clock time. */
export function toMinuteOfDay(time: string): number {
  const timeOfDay = getTimePart(time);
  return Number(timeOfDay.slice(0, 2)) * MINUTES_PER_HOUR + Number(timeOfDay.slice(3));
}

export function toTimeOfDay(minuteOfDay: number): string {
  const hours = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minutes = minuteOfDay % MINUTES_PER_HOUR;
  return `${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;
}

export function addMinutesToTime(wallClockTime: string, minuteCount: number): string {
  const timestamp = Date.parse(`${wallClockTime}Z`) + minuteCount * MILLISECONDS_PER_MINUTE;
  return new Date(timestamp).toISOString().slice(0, WALL_CLOCK_LENGTH);
}

export function countMinutes(period: Period): number {
  return (Date.parse(`${period.end}Z`) - Date.parse(`${period.start}Z`)) / MILLISECONDS_PER_MINUTE;
}
