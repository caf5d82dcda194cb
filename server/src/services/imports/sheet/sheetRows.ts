import { ApiError, ValidationError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';

/** A number is a numeric XLSX cell, which has only one reading. Text is trimmed. */
export type Cell = string | number;

export interface SheetRow {
  /** Counts from 1 and includes blank rows, as a spreadsheet program does. */
  rowNumber: number;
  cells: Cell[];
}

/** The header must be among this many first rows that are not blank. */
export const HEADER_SEARCH_ROWS = 20;
export const MAX_SHEET_ROWS = LIMITS.importRows + HEADER_SEARCH_ROWS;
export const MAX_COLUMNS = 1_000;

export function countFilledCells(cells: readonly Cell[]): number {
  return cells.filter((cell) => cell !== '').length;
}

export function createRowLimitError(): ApiError {
  const limit = LIMITS.importRows;
  return new ApiError(413, 'too_many_rows', `file exceeds the limit of ${limit} rows`, { limit });
}

export function createSizeError(excess: string): ApiError {
  return new ApiError(413, 'sheet_too_large', `file exceeds the limit of ${excess}`);
}

export function createFormatError(cause: string): ApiError {
  return new ValidationError('not_a_spreadsheet', `file is not XLSX or UTF-8 CSV: ${cause}`);
}
