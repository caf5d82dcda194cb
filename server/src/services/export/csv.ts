import { stringify } from 'csv-stringify/sync';

export type CsvValue = string | number | boolean | Date | null | undefined;

export interface CsvColumn<Row> {
  header: string;
  getValue(row: Row): CsvValue;
  /** Marks strings such as `-12.50` as numbers, which the formula guard leaves alone. */
  isNumeric?: boolean;
}

export type RowBatches<Row> = AsyncIterable<readonly Row[]> | Iterable<readonly Row[]>;

/** Makes spreadsheets read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

// Text whose apostrophes already look like a guard is guarded too, so that removal is exact.
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
function addFormulaGuard(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** The inverse of `addFormulaGuard`, for importers. */
export function removeFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

function formatCell<Row>(column: CsvColumn<Row>, row: Row): string {
  const value = column.getValue(row) ?? '';
  if (value instanceof Date) return value.toISOString();
  return typeof value === 'string' && !column.isNumeric ? addFormulaGuard(value) : String(value);
}

function encodeLines(lines: string[][]): string {
  return stringify(lines, { record_delimiter: 'windows', quoted_match: /[\r\n]/ });
}

/** Yields an RFC 4180 file: its header, then one chunk for each batch of rows. */
export async function* encodeCsv<Row>(
  columns: readonly CsvColumn<Row>[],
  batches: RowBatches<Row>,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + encodeLines([columns.map((column) => addFormulaGuard(column.header))]);
  for await (const rows of batches) {
    yield encodeLines(rows.map((row) => columns.map((column) => formatCell(column, row))));
  }
}
