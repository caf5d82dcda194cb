import { addDaysToDate } from '@domain/dates';

import { useFormat } from '@/i18n';

/** In display order. The values are those of `Date.getDay()`. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const REFERENCE_SUNDAY = '2023-01-01';

export function useWeekdayFormatter(
  style: 'weekday' | 'shortWeekday' = 'weekday',
): (weekday: number) => string {
  const format = useFormat();
  return (weekday) => format.date(addDaysToDate(REFERENCE_SUNDAY, weekday), style);
}
