import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';

import { messages as enCommon } from './en/common';
import { messages as idCommon } from './id/common';
import type { Language } from './languages';

/** A calendar date (`yyyy-MM-dd`), or an instant as an ISO string, epoch milliseconds or a Date. */
export type DateInput = string | number | Date;

const DATE_PATTERNS = {
  medium: 'd MMM yyyy',
  long: 'EEEE, d MMMM yyyy',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE d MMM',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  month: 'MMMM',
  shortMonth: 'MMM',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  day: 'd',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface DateFormat {
  timeZone: string;
  date(value: DateInput, style?: DateStyle): string;
  dateRange(from: DateInput, to: DateInput): string;
  time(instant: DateInput): string;
  dateTime(instant: DateInput): string;
  relativeTime(instant: DateInput, now?: DateInput): string;
}

const LOCALES = { en: enUS, id };
const JUST_NOW = { en: enCommon.justNow, id: idCommon.justNow };
const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;
const MINUTE_MS = 60_000;

export function createDateFormat(language: Language, timeZone: string): DateFormat {
  const locale = LOCALES[language];

  function formatPattern(value: DateInput, pattern: string): string {
    // A calendar date has no time zone, so converting it could shift the day.
    const isCalendarDate = typeof value === 'string' && CALENDAR_DATE.test(value);
    const date = isCalendarDate ? parseISO(value) : new TZDate(new Date(value), timeZone);
    return format(date, pattern, { locale });
  }

  function formatDateRange(from: DateInput, to: DateInput): string {
    const fromText = formatPattern(from, DATE_PATTERNS.medium);
    const toText = formatPattern(to, DATE_PATTERNS.medium);
    if (fromText === toText) {
      return toText;
    }
    const isSameYear = formatPattern(from, 'yyyy') === formatPattern(to, 'yyyy');
    return `${isSameYear ? formatPattern(from, DATE_PATTERNS.dayMonth) : fromText} – ${toText}`;
  }

  function formatRelativeTime(instant: DateInput, now: DateInput = Date.now()): string {
    const distanceMs = Math.abs(new Date(now).getTime() - new Date(instant).getTime());
    if (distanceMs < MINUTE_MS) {
      return JUST_NOW[language];
    }
    return formatDistanceStrict(instant, now, { locale, addSuffix: true, roundingMethod: 'floor' });
  }

  return {
    timeZone,
    date: (value, style = 'medium') => formatPattern(value, DATE_PATTERNS[style]),
    dateRange: formatDateRange,
    time: (instant) => formatPattern(instant, 'HH:mm'),
    dateTime: (instant) => formatPattern(instant, `${DATE_PATTERNS.medium}, HH:mm`),
    relativeTime: formatRelativeTime,
  };
}
