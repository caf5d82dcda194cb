import { ValidationError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import type { ImportQuery } from '../../../schemas/importSchemas';
import { countKnownHeaders, normalizeHeader, type HeaderNames } from './columns';
import { readCsv, type HeaderCounter } from './readCsv';
import { isZipFile, readXlsx } from './readXlsx';
import {
  countFilledCells,
  createRowLimitError,
  HEADER_SEARCH_ROWS,
  type SheetRow,
} from './sheetRows';

export interface Table {
  headers: string[];
  headerRowNumber: number;
  rows: SheetRow[];
  /** Null for an XLSX file. */
  delimiter: string | null;
}

/** Skips title rows: the header has the most known names, or else is the first wide row. */
function findHeaderRow(rows: SheetRow[], countHeaders: HeaderCounter): SheetRow | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS);
  const knownCounts = candidates.map((row) => countHeaders(row.cells));
  const bestCount = Math.max(...knownCounts);
  if (bestCount > 1) return candidates[knownCounts.indexOf(bestCount)];

  const maxWidth = Math.max(...candidates.map((row) => countFilledCells(row.cells)));
  return candidates.find((row) => countFilledCells(row.cells) > maxWidth / 2);
}

/** A row of dashes or other ruling. */
function isSeparator({ cells }: SheetRow): boolean {
  return cells.every((cell) => /^[-=_*`~]*$/.test(String(cell)));
}

/** Reads a CSV or XLSX file, or throws an ApiError that names why it cannot be read. */
export async function readTable(
  bytes: Buffer,
  headerNames: HeaderNames<string>,
  encoding: ImportQuery['encoding'],
): Promise<Table> {
  const countHeaders: HeaderCounter = (cells) => countKnownHeaders(cells, headerNames);
  const sheet = isZipFile(bytes)
    ? { rows: await readXlsx(bytes), delimiter: null }
    : await readCsv(bytes, countHeaders, encoding);

  const headerRow = findHeaderRow(sheet.rows, countHeaders);
  const headers = headerRow?.cells.map(String) ?? [];
  const headerRowNumber = headerRow?.rowNumber ?? 0;
  // Joined files and printed pages repeat the header.
  const isRepeatedHeader = ({ cells }: SheetRow): boolean =>
    headers.every((header, index) => normalizeHeader(cells[index]) === normalizeHeader(header));
  const rows = sheet.rows.filter(
    (row) => row.rowNumber > headerRowNumber && !isRepeatedHeader(row) && !isSeparator(row),
  );

  if (rows.length === 0) throw new ValidationError('empty_file', 'file has no rows below a header');
  if (rows.length > LIMITS.importRows) throw createRowLimitError();
  return { headers, headerRowNumber, rows, delimiter: sheet.delimiter };
}
