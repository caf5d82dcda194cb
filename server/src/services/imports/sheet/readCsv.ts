import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';

import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import iconv from 'iconv-lite';

import { ValidationError } from '../../../domain/errors';
import type { ImportQuery } from '../../../schemas/importSchemas';
import {
  countFilledCells,
  createFormatError,
  createRowLimitError,
  createSizeError,
  HEADER_SEARCH_ROWS,
  MAX_COLUMNS,
  MAX_SHEET_ROWS,
  type Cell,
  type SheetRow,
} from './sheetRows';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 64 * 1024;
/** The most that a spreadsheet program holds, blank rows included. */
const MAX_RECORDS = 1_048_576;
const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // Allows an inch mark, as in: Bowl 8" steel.
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
};

export type HeaderCounter = (cells: readonly Cell[]) => number;

function decodeText(bytes: Buffer, encoding: ImportQuery['encoding'] = 'utf-8'): string {
  if (bytes.includes(0)) throw createFormatError('it holds binary data or UTF-16 text');
  if (encoding === 'utf-8' && !isUtf8(bytes)) {
    throw new ValidationError(
      'not_utf8',
      'file encoding is not UTF-8; save it as CSV UTF-8, or pass encoding=windows-1252',
    );
  }
  return iconv.decode(bytes, encoding);
}

/** Prefers the delimiter that reveals the most known headers, and then the most even rows. */
function chooseDelimiter(text: string, countHeaders: HeaderCounter): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const records = parseSync(text.slice(0, CHUNK_BYTES), {
      ...PARSER_OPTIONS,
      delimiter,
      to: HEADER_SEARCH_ROWS,
      skip_records_with_error: true,
    });
    const width = records.find((cells) => cells.length > 1)?.length;
    return {
      delimiter,
      headerCount: Math.max(0, ...records.map(countHeaders)),
      evenRowCount: records.filter((cells) => cells.length === width).length,
    };
  });
  candidates.sort((a, b) => b.headerCount - a.headerCount || b.evenRowCount - a.evenRowCount);
  return candidates[0]?.delimiter ?? ',';
}

/** Lets other requests run between chunks. */
async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

export async function readCsv(
  bytes: Buffer,
  countHeaders: HeaderCounter,
  encoding: ImportQuery['encoding'],
): Promise<{ rows: SheetRow[]; delimiter: string }> {
  const text = decodeText(bytes, encoding);
  const delimiter = chooseDelimiter(text, countHeaders);
  const rows: SheetRow[] = [];
  const parser = parse({
    ...PARSER_OPTIONS,
    delimiter,
    on_record: (record, { records, empty_lines }) => {
      if (record.length > MAX_COLUMNS) throw createSizeError(`${MAX_COLUMNS} columns`);
      const row = { rowNumber: records + empty_lines, cells: record.map((cell) => cell.trim()) };
      if (countFilledCells(row.cells) > 0) rows.push(row);
      if (rows.length > MAX_SHEET_ROWS || row.rowNumber > MAX_RECORDS) throw createRowLimitError();
      return null;
    },
  });

  try {
    await pipeline(splitIntoChunks(Buffer.from(text)), parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = parser.info.records + parser.info.empty_lines + 1;
    const message = `row ${rowNumber} has unbalanced quotation marks (${error.code})`;
    throw new ValidationError('malformed_csv', message, { rowNumber });
  }
  return { rows, delimiter };
}
