import { ValidationError } from '../../../domain/errors';
import type { ImportOutcome } from '../../../schemas/importSchemas';
import type { Cell } from './sheetRows';
import type { Table } from './table';

const SAMPLE_COUNT = 3;
const SAMPLE_SEARCH_ROWS = 50;
const MAX_QUOTED_LENGTH = 80;

/** The normalised headers that mean each field, the most specific first. */
export type HeaderNames<Field extends string> = Record<Field, readonly string[]>;

/** The column index of each field that the file has. */
export type ColumnIndexes<Field extends string> = Map<Field, number>;

export function normalizeHeader(header: Cell | undefined): string {
  return String(header ?? '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Shortens a cell for a message or a preview. */
export function abbreviateCell(cell: Cell | undefined): string {
  return String(cell ?? '').slice(0, MAX_QUOTED_LENGTH);
}

/** `Price (Rp)` also counts as `Price`. A unit that would change the figure does not. */
function listHeaderKeys(header: Cell): string[] {
  const text = abbreviateCell(header);
  return [text, text.replace(/\((?:[A-Z]{3}|Rp\.?|\p{Sc}|pcs)\)$/u, '')].map(normalizeHeader);
}

export function countKnownHeaders(cells: readonly Cell[], names: HeaderNames<string>): number {
  const keys = new Set(cells.flatMap(listHeaderKeys));
  return Object.values(names).filter((aliases) => aliases.some((alias) => keys.has(alias))).length;
}

/** Also returns the fields that two columns claim, about which the user must be asked. */
export function matchColumns<Field extends string>(
  headers: readonly string[],
  fields: readonly Field[],
  names: HeaderNames<Field>,
): { indexes: ColumnIndexes<Field>; ambiguousFields: Field[] } {
  let unused = headers.map((header, index) => ({ index, keys: listHeaderKeys(header) }));
  const indexes: ColumnIndexes<Field> = new Map();
  const ambiguousFields: Field[] = [];

  for (const field of fields) {
    const [match, rival] =
      names[field]
        .map((name) => unused.filter(({ keys }) => keys.includes(name)))
        .find((matches) => matches.length > 0) ?? [];
    if (rival) ambiguousFields.push(field);
    else if (match) {
      indexes.set(field, match.index);
      unused = unused.filter((column) => column !== match);
    }
  }
  return { indexes, ambiguousFields };
}

/** Parses the `columns` query parameter. */
export function parseColumns<Field extends string>(
  text: string,
  fields: readonly Field[],
  columnCount: number,
): ColumnIndexes<Field> {
  const entries = text.split(',').map((entry): [Field, number] => {
    const [name, index] = entry.split(':');
    const field = fields.find((candidate) => candidate === name);
    if (!field || Number(index) >= columnCount) {
      const message = `columns entry ${entry} must have one of ${fields.join(', ')} and an index below ${columnCount}`;
      throw new ValidationError('invalid_input', message);
    }
    return [field, Number(index)];
  });
  return new Map(entries);
}

export function describeColumns(
  table: Table,
  indexes: ColumnIndexes<string>,
): ImportOutcome['columns'] {
  const fieldsByIndex = new Map([...indexes].map(([field, index]) => [index, field]));
  const sampleRows = table.rows.slice(0, SAMPLE_SEARCH_ROWS);
  return table.headers.map((header, index) => ({
    header: abbreviateCell(header),
    samples: sampleRows
      .map((row) => abbreviateCell(row.cells[index]))
      .filter((sample) => sample !== '')
      .slice(0, SAMPLE_COUNT),
    field: fieldsByIndex.get(index) ?? null,
  }));
}
