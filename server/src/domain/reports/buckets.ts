import { addDaysToDate, countDaysBetween } from '../dates';
import {
  countDays,
  getIntervalEnd,
  shiftByDays,
  startsWithMonth,
  type Interval,
  type Period,
} from './periods';

const MAX_DAILY_DAYS = 62;
const MAX_WEEKLY_DAYS = 184;

/** A day, week or month of a period, and the dates that it is compared with. */
export interface Bucket extends Period {
  /** Null where the comparison period is shorter, as for 30 March against February. */
  comparisonPeriod: Period | null;
}

/** Returns the finest interval whose bars fit a phone's chart. */
export function chooseInterval(period: Period): Interval {
  const dayCount = countDays(period);
  if (dayCount <= MAX_DAILY_DAYS) return 'day';
  return dayCount <= MAX_WEEKLY_DAYS ? 'week' : 'month';
}

function limitEnd({ from, to }: Period, lastDate: string): Period | null {
  if (from > lastDate) return null;
  return { from, to: to < lastDate ? to : lastDate };
}

/** The first and last part are shorter where `period` cuts their week or month. */
function splitPeriod(period: Period, interval: Interval): Period[] {
  const parts: Period[] = [];
  let from = period.from;
  while (from <= period.to) {
    const intervalEnd = getIntervalEnd(from, interval);
    parts.push({ from, to: intervalEnd < period.to ? intervalEnd : period.to });
    from = addDaysToDate(intervalEnd, 1);
  }
  return parts;
}

export function listBuckets(
  period: Period,
  comparisonPeriod: Period,
  interval: Interval,
): Bucket[] {
  const parts = splitPeriod(period, interval);
  if (interval === 'month' && startsWithMonth(period) && startsWithMonth(comparisonPeriod)) {
    const comparisonMonths = splitPeriod(comparisonPeriod, interval);
    return parts.map((part, index) => ({
      ...part,
      comparisonPeriod: comparisonMonths[index] ?? null,
    }));
  }

  const dayOffset = countDaysBetween(period.from, comparisonPeriod.from);
  return parts.map((part) => ({
    ...part,
    comparisonPeriod: limitEnd(shiftByDays(part, dayOffset), comparisonPeriod.to),
  }));
}
