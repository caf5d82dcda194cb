import Big from 'big.js';
import { format, isValid, parse } from 'date-fns';
import { enUS, id as indonesian } from 'date-fns/locale';

import { dateField } from '../../../domain/fields';
import type { DateOrder, DecimalSeparator } from '../../../domain/imports/importFields';

/** What a cell means under each convention that can read it, as a plain decimal or an ISO date. */
export type Readings<Convention extends string> = Map<Convention, string>;

const MAX_CELL_LENGTH = 40;

// Digits are ungrouped, grouped in threes, or grouped the Indian way (1,00,000).
const NUMBER_PATTERNS: [DecimalSeparator, RegExp][] = [
  ['.', /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?(e[+-]\d\d?)?$/],
  [',', /^(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d+))?(e[+-]\d\d?)?$/],
];
const NEGATIVE_FORMS = /^(?:[-−–](.+)|\((.+)\)|(.+)-)$/;

const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST_DATE = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)$/;
const TIME_OF_DAY = /[T\s]\d\d?:\d\d.*$/;
const NAMED_MONTH_FORMATS = ['d MMMM yyyy', 'MMMM d yyyy', 'd MMMM yy'];

/** `units`, such as a currency's symbols, are dropped. Any other unit leaves no reading. */
export function listNumberReadings(
  cell: string,
  units: readonly string[],
): Readings<DecimalSeparator> {
  const readings: Readings<DecimalSeparator> = new Map();
  if (cell.length > MAX_CELL_LENGTH) return readings;

  const signedText = units
    .reduce((text, symbol) => text.replace(symbol.toLowerCase(), ''), cell.toLowerCase())
    .replace(/[.,]-$/, '')
    .replace(/[\s'’]+/g, ' ')
    .trim();
  const negativeText = NEGATIVE_FORMS.exec(signedText)?.slice(1).find(Boolean);
  const text = (negativeText ?? signedText.replace(/^\+/, '')).trim();

  for (const [separator, pattern] of NUMBER_PATTERNS) {
    const [match, whole = '', fraction = '0', exponent = ''] = pattern.exec(text) ?? [];
    if (!match || match === exponent) continue;
    const value = new Big(`0${whole.replace(/\D/g, '')}.${fraction}${exponent}`);
    readings.set(separator, (negativeText ? value.neg() : value).toFixed());
  }
  return readings;
}

/** Writes a number so that the import has one reading of it: 1.125 becomes 1.1250. */
export function formatUnambiguously(decimal: string | number): string {
  return String(decimal).replace(/^-?[1-9]\d{0,2}\.\d{3}$/, '$&0');
}

function toIsoDate(year = '', month = '', day = ''): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function parseNamedMonth(text: string, today: string): string {
  const words = text.replace(/[\s,./-]+/g, ' ');
  const dates = [enUS, indonesian].flatMap((locale) =>
    NAMED_MONTH_FORMATS.map((pattern) => parse(words, pattern, new Date(today), { locale })),
  );
  const date = dates.find((candidate) => isValid(candidate) && candidate.getFullYear() >= 1900);
  return date ? format(date, 'yyyy-MM-dd') : '';
}

/** A two-digit year is the latest such year up to `today`. */
function expandYear(year: string, today: string): string {
  if (year.length === 4) return year;
  return `20${year}` <= today ? `20${year}` : `19${year}`;
}

function listDateCandidates(text: string, today: string): [dayFirst: string, monthFirst: string] {
  const [, first, second, year] = YEAR_LAST_DATE.exec(text) ?? [];
  if (year) {
    const fullYear = expandYear(year, today);
    return [toIsoDate(fullYear, second, first), toIsoDate(fullYear, first, second)];
  }
  const isoParts = YEAR_FIRST_DATE.exec(text)?.slice(1);
  const date = isoParts ? toIsoDate(...isoParts) : parseNamedMonth(text, today);
  return [date, date];
}

export function listDateReadings(cell: string, today: string): Readings<DateOrder> {
  if (cell.length > MAX_CELL_LENGTH) return new Map();

  const [dayFirst, monthFirst] = listDateCandidates(cell.replace(TIME_OF_DAY, ''), today);
  const candidates: [DateOrder, string][] = [
    ['dayFirst', dayFirst],
    ['monthFirst', monthFirst],
  ];
  return new Map(candidates.filter(([, date]) => dateField.safeParse(date).success));
}

/** Returns the convention that a column's cells prove, unless they prove none or both. */
export function inferConvention<Convention extends string>(
  columnReadings: readonly Readings<Convention>[],
): Convention | undefined {
  const unambiguousConventions = columnReadings.flatMap((readings) =>
    readings.size === 1 ? [...readings.keys()] : [],
  );
  return new Set(unambiguousConventions).size === 1 ? unambiguousConventions[0] : undefined;
}
