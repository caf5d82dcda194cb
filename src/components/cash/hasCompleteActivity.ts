import { countDaysBetween, getDatePart } from '@domain/dates';
import { RETENTION_DAYS } from '@domain/limits';

import type { Shift } from '@/api/types';

// `openedAt` is in UTC, which can be a day ahead of the branch's date.
const TIME_ZONE_MARGIN_DAYS = 1;

/** False for a shift so old that the local copy has dropped its first sales. */
export function hasCompleteActivity(shift: Shift, today: string): boolean {
  return (
    countDaysBetween(getDatePart(shift.openedAt), today) < RETENTION_DAYS - TIME_ZONE_MARGIN_DAYS
  );
}
