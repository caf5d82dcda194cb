import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';

import { addDaysToDate, countDaysBetween, toDateString } from '../dates';
import { ValidationError } from '../errors';
import { LIMITS } from '../limits';

/** Business dates; both ends are included. */
export interface Period {
  from: string;
  to: string;
}

export const PERIOD_PRESETS = [
  'today',
  'yesterday',
  'thisWeek',
  'thisMonth',
  'lastMonth',
  'last30Days',
  'last90Days',
  'thisYear',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export const COMPARISONS = ['previousPeriod', 'lastYear'] as const;
export type Comparison = (typeof COMPARISONS)[number];

export const INTERVALS = ['day', 'week', 'month'] as const;
export type Interval = (typeof INTERVALS)[number];

/** Monday, as in PostgreSQL's `date_trunc`. */
const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

function getMonthStart(date: string): string {
  return toDateString(startOfMonth(parseISO(date)));
}

function getMonthEnd(date: string): string {
  return toDateString(endOfMonth(parseISO(date)));
}

/** A preset that names the current week, month or year ends at `today`. */
export function getPresetPeriod(preset: PeriodPreset, today: string): Period {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return shiftByDays({ from: today, to: today }, -1);
    case 'thisWeek':
      return { from: toDateString(startOfWeek(parseISO(today), WEEK_OPTIONS)), to: today };
    case 'thisMonth':
      return { from: getMonthStart(today), to: today };
    case 'lastMonth':
      return shiftByMonths({ from: getMonthStart(today), to: getMonthEnd(today) }, -1);
    case 'last30Days':
      return { from: addDaysToDate(today, -29), to: today };
    case 'last90Days':
      return { from: addDaysToDate(today, -89), to: today };
    case 'thisYear':
      return { from: toDateString(startOfYear(parseISO(today))), to: today };
  }
}

export function countDays({ from, to }: Period): number {
  return countDaysBetween(from, to) + 1;
}

export function startsWithMonth({ from }: Period): boolean {
  return from === getMonthStart(from);
}

export function isWholeMonths(period: Period): boolean {
  return startsWithMonth(period) && period.to === getMonthEnd(period.to);
}

export function shiftByDays({ from, to }: Period, dayCount: number): Period {
  return { from: addDaysToDate(from, dayCount), to: addDaysToDate(to, dayCount) };
}

/** Whole months stay whole; any other day that the target month lacks becomes its last day. */
function shiftByMonths(period: Period, monthCount: number): Period {
  const from = toDateString(addMonths(parseISO(period.from), monthCount));
  const to = toDateString(addMonths(parseISO(period.to), monthCount));
  return { from, to: isWholeMonths(period) ? getMonthEnd(to) : to };
}

export function getComparisonPeriod(period: Period, comparison: Comparison): Period {
  if (comparison === 'lastYear') return shiftByMonths(period, -12);

  const monthCount = differenceInCalendarMonths(parseISO(period.to), parseISO(period.from)) + 1;
  const isMonthSoFar = startsWithMonth(period) && monthCount === 1;
  if (isMonthSoFar || isWholeMonths(period)) return shiftByMonths(period, -monthCount);
  return shiftByDays(period, -countDays(period));
}

/** Returns the last date of the day, week or month that holds `date`. */
export function getIntervalEnd(date: string, interval: Interval): string {
  if (interval === 'month') return getMonthEnd(date);
  if (interval === 'week') return toDateString(endOfWeek(parseISO(date), WEEK_OPTIONS));
  return date;
}

export function findPeriodError({ from, to }: Period): ValidationError | null {
  if (from > to) {
    return new ValidationError('reversed_range', `from ${from} is after to ${to}`, { from, to });
  }
  const limit = LIMITS.reportRangeYears;
  if (parseISO(to) >= addYears(parseISO(from), limit)) {
    const message = `range from ${from} to ${to} exceeds the limit of ${limit} years`;
    return new ValidationError('range_too_long', message, { limit });
  }
  return null;
}
