import { listSlotPeriods } from '@domain/bookings/freeTimes';
import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toMinuteOfDay,
  type Period,
} from '@domain/bookings/wallClock';
import { getDatePart, getWeekday } from '@domain/dates';
import { groupBy } from '@domain/groupBy';

import type { CalendarEntry } from './calendarEntries';
import type { CalendarResource } from './calendarResources';
import { assignLanes, type LanePosition, type Span } from './lanes';

// Every span in this file is in minutes of the day.

export interface DayColumn {
  resource: CalendarResource;
  blocks: (Span & LanePosition & { entry: CalendarEntry })[];
  offSpans: Span[];
  freeSpans: Span[];
}

export interface DayLayout {
  /** Whole hours that hold all working hours and appointments. */
  visibleSpan: Span;
  columns: DayColumn[];
}

const DEFAULT_SPAN: Span = { from: 8 * MINUTES_PER_HOUR, to: 18 * MINUTES_PER_HOUR };

function toSpan({ start, end }: Period): Span {
  return { from: toMinuteOfDay(start), to: toMinuteOfDay(end) };
}

function listWorkingSpans(resource: CalendarResource, date: string): Span[] {
  const weekday = getWeekday(date);
  return resource.hours.filter((hours) => hours.weekday === weekday).map(toSpan);
}

function getVisibleSpan(spans: readonly Span[]): Span {
  if (spans.length === 0) return DEFAULT_SPAN;

  const from = Math.min(...spans.map((span) => span.from));
  const to = Math.max(DEFAULT_SPAN.to, ...spans.map((span) => span.to));
  return {
    from: Math.floor(from / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    to: Math.ceil(to / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
  };
}

/** Returns the parts of `whole` that none of `spans` covers. */
function subtractSpans(whole: Span, spans: readonly Span[]): Span[] {
  const gaps: Span[] = [];
  let from = whole.from;
  for (const span of [...spans].sort((first, second) => first.from - second.from)) {
    gaps.push({ from, to: span.from });
    from = Math.max(from, span.to);
  }
  return [...gaps, { from, to: whole.to }].filter((gap) => gap.from < gap.to);
}

function layOutStaffColumn(
  resource: CalendarResource,
  entries: readonly CalendarEntry[],
  date: string,
  visibleSpan: Span,
): DayColumn {
  const blocks = assignLanes(entries.map((entry) => ({ ...toSpan(entry), entry })));
  const slotSpans = resource.hours
    .flatMap((hours) => listSlotPeriods(date, [hours], hours.slotMin))
    .map(toSpan);
  return {
    resource,
    blocks,
    offSpans: subtractSpans(visibleSpan, listWorkingSpans(resource, date)),
    freeSpans: slotSpans.filter(
      (slot) => !blocks.some((block) => block.from < slot.to && slot.from < block.to),
    ),
  };
}

/** A stay is cut to the visible hours, and keeps at least one of them so that it can be tapped. */
function clipStay(entry: CalendarEntry, date: string, visibleSpan: Span): Span {
  const from = getDatePart(entry.start) < date ? 0 : toMinuteOfDay(entry.start);
  const to = getDatePart(entry.end) > date ? MINUTES_PER_DAY : toMinuteOfDay(entry.end);
  const clippedFrom = Math.min(Math.max(from, visibleSpan.from), visibleSpan.to - MINUTES_PER_HOUR);
  return {
    from: clippedFrom,
    to: Math.max(Math.min(to, visibleSpan.to), clippedFrom + MINUTES_PER_HOUR),
  };
}

function layOutRoomColumn(
  resource: CalendarResource,
  entries: readonly CalendarEntry[],
  date: string,
  visibleSpan: Span,
): DayColumn {
  const stays = entries.map((entry) => ({ ...clipStay(entry, date, visibleSpan), entry }));
  const overnightCount = entries.filter((entry) => getDatePart(entry.end) > date).length;
  const hasFreePlace = overnightCount < resource.capacity;
  // A shared room keeps one lane open beside its guests, for the place that can still be booked.
  const openLaneCount = hasFreePlace ? overnightCount + 1 : 0;
  return {
    resource,
    blocks: assignLanes(stays).map((block) => ({
      ...block,
      laneCount: Math.max(block.laneCount, openLaneCount),
    })),
    offSpans: resource.capacity === 0 ? [visibleSpan] : [],
    freeSpans: hasFreePlace ? [visibleSpan] : [],
  };
}

export function layOutDay(
  resources: readonly CalendarResource[],
  entries: readonly CalendarEntry[],
  date: string,
): DayLayout {
  const entriesByResourceId = groupBy(
    entries.filter(({ start, end }) => getDatePart(start) <= date && date <= getDatePart(end)),
    (entry) => entry.resourceId,
  );
  const getEntries = ({ id }: CalendarResource): CalendarEntry[] =>
    entriesByResourceId.get(id) ?? [];
  const visibleSpan = getVisibleSpan(
    resources
      .filter((resource) => resource.type !== 'hotel')
      .flatMap((resource) => [
        ...listWorkingSpans(resource, date),
        ...getEntries(resource).map(toSpan),
      ]),
  );

  const columns = resources.map((resource) => {
    const layOutColumn = resource.type === 'hotel' ? layOutRoomColumn : layOutStaffColumn;
    return layOutColumn(resource, getEntries(resource), date, visibleSpan);
  });
  return { visibleSpan, columns };
}
