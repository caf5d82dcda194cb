import { isWholeMonths, type Interval, type Period } from '@domain/reports/periods';

import type { DateFormat } from '@/i18n/dateFormat';

function isInOneMonth({ from, to }: Period): boolean {
  return from.slice(0, 7) === to.slice(0, 7);
}

function isOneWholeMonth(period: Period): boolean {
  return isInOneMonth(period) && isWholeMonths(period);
}

/** "December 2026", or the dates. */
export function formatPeriod(format: DateFormat, period: Period): string {
  if (isOneWholeMonth(period)) return format.date(period.from, 'monthYear');
  if (period.from === period.to || !isInOneMonth(period)) {
    return format.dateRange(period.from, period.to);
  }
  return `${format.date(period.from, 'day')}–${format.date(period.to)}`;
}

/** The shortest name of the comparison period that cannot be mistaken for `period`. */
export function formatComparisonPeriod(
  format: DateFormat,
  { period, comparisonPeriod }: { period: Period; comparisonPeriod: Period },
): string {
  const { from, to } = comparisonPeriod;
  const needsYear =
    from.slice(5, 7) === period.from.slice(5, 7) && from.slice(0, 4) !== period.from.slice(0, 4);
  if (needsYear) return formatPeriod(format, comparisonPeriod);
  if (isOneWholeMonth(comparisonPeriod)) return format.date(from, 'month');
  if (from === to) return format.date(from, 'dayMonth');
  return isInOneMonth(comparisonPeriod)
    ? `${format.date(from, 'day')}–${format.date(to, 'dayMonth')}`
    : `${format.date(from, 'dayMonth')} – ${format.date(to, 'dayMonth')}`;
}

/** Names one bucket of a trend or of a breakdown by time. */
export function formatBucket(format: DateFormat, bucket: Period, interval: Interval): string {
  return interval === 'day'
    ? format.date(bucket.from, 'weekdayDayMonth')
    : formatPeriod(format, bucket);
}
