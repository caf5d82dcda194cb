import type { CalendarEntry } from './calendarEntries';
import type { CalendarResource } from './calendarResources';

/** What a tap on the calendar does. */
export interface CalendarActions {
  onOpenEntry: (entry: CalendarEntry) => void;
  /** Omitted for staff who cannot book. */
  onBook?: (resource: CalendarResource, date: string, time?: string) => void;
  onOpenDay: (date: string) => void;
  onRefresh: () => unknown;
}
