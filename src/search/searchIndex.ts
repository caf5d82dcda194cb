import { compareStrings } from '@domain/compare';

/** Records sorted by name, with the normalised text that a query is matched against. */
export type SearchIndex<Row> = readonly { row: Row; text: string }[];

const COMBINING_MARKS = /[\u0300-\u036f]/g;

export function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** `getFields` returns the searchable fields of a row; they also set the order, name first. */
export function buildSearchIndex<Row>(
  rows: readonly Row[],
  getFields: (row: Row) => readonly string[],
): SearchIndex<Row> {
  const entries = rows.map((row) => ({
    row,
    text: normalizeSearchText(getFields(row).join('\n')),
  }));
  return entries.sort((first, second) => compareStrings(first.text, second.text));
}

/** Returns the rows that contain every word of `query`, ignoring case and accents. */
export function searchRows<Row>(index: SearchIndex<Row>, query: string): Row[] {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  let entries = index;
  for (const term of terms) {
    entries = entries.filter((entry) => entry.text.includes(term));
  }
  return entries.map((entry) => entry.row);
}
