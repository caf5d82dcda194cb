import { getBookedNights } from '@domain/bookings/roomCapacity';
import { addDaysToDate, countDaysBetween, getDatePart, getWeekday } from '@domain/dates';
import { groupBy } from '@domain/groupBy';

import type { DateRange } from '../bookingSelection';
import type { CalendarEntry } from './calendarEntries';
import type { CalendarResource } from './calendarResources';
import { assignLanes, type LanePosition, type Span } from './lanes';

export const DAYS_PER_WEEK = 7;

export interface WeekCell {
  resource: CalendarResource;
  entries: CalendarEntry[];
  isWorking: boolean;
}

export interface WeekRow {
  date: string;
  cells: WeekCell[];
}

/** `from` and `to` count nights from the week's first date. */
export interface StayBar extends Span, LanePosition {
  entry: CalendarEntry;
  startsEarlier: boolean;
  endsLater: boolean;
}

export interface RoomTrack {
  resource: CalendarResource;
  bars: StayBar[];
  laneCount: number;
  /** The dates on whose night the room has a free place. */
  freeDates: string[];
}

/** Weeks start on Monday. */
export function getWeekRange(date: string): DateRange {
  const from = addDaysToDate(date, -((getWeekday(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK));
  return { from, to: addDaysToDate(from, DAYS_PER_WEEK - 1) };
}

/** One row per date and one cell per staff member. `entries` are in order of their start. */
export function layOutStaffWeek(
  resources: readonly CalendarResource[],
  entries: readonly CalendarEntry[],
  dates: readonly string[],
): WeekRow[] {
  const entriesByCell = groupBy(
    entries,
    (entry) => `${entry.resourceId}:${getDatePart(entry.start)}`,
  );
  return dates.map((date) => {
    const weekday = getWeekday(date);
    const cells = resources.map((resource) => ({
      resource,
      entries: entriesByCell.get(`${resource.id}:${date}`) ?? [],
      isWorking: resource.hours.some((hours) => hours.weekday === weekday),
    }));
    return { date, cells };
  });
}

function listStayBars(entries: readonly CalendarEntry[], firstDate: string): StayBar[] {
  const spans = entries.map((entry) => {
    const { firstNight, endDate } = getBookedNights(entry);
    const from = countDaysBetween(firstDate, firstNight);
    const to = countDaysBetween(firstDate, endDate);
    return {
      entry,
      from: Math.max(from, 0),
      to: Math.min(to, DAYS_PER_WEEK),
      startsEarlier: from < 0,
      endsLater: to > DAYS_PER_WEEK,
    };
  });
  return assignLanes(spans.filter(({ from, to }) => from < to));
}

/** One track per room, with each stay as a bar across its nights. */
export function layOutRoomWeek(
  resources: readonly CalendarResource[],
  entries: readonly CalendarEntry[],
  dates: readonly string[],
): RoomTrack[] {
  const [firstDate] = dates;
  if (!firstDate) return [];

  const entriesByRoomId = groupBy(entries, (entry) => entry.resourceId);
  return resources.map((resource) => {
    const bars = listStayBars(entriesByRoomId.get(resource.id) ?? [], firstDate);
    const usedLaneCount = Math.max(0, ...bars.map((bar) => bar.laneCount));
    const hasOpenLane = usedLaneCount === 0 || usedLaneCount < resource.capacity;
    const freeDates = dates.filter(
      (_, index) =>
        bars.filter((bar) => bar.from <= index && index < bar.to).length < resource.capacity,
    );
    return { resource, bars, laneCount: usedLaneCount + Number(hasOpenLane), freeDates };
  });
}
