import { zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';

import { ApiError } from '../../../domain/errors';
import { countFilledCells, createFormatError, type Cell, type SheetRow } from './sheetRows';
import { unpackXlsx } from './unpackXlsx';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** What a spreadsheet program shows; further digits are floating-point error. */
const SIGNIFICANT_DIGITS = 15;

export function isZipFile(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'number' && Number.isFinite(value)) {
    return Number(value.toPrecision(SIGNIFICANT_DIGITS));
  }
  return String(value ?? '');
}

/** Reads the first sheet. */
export async function readXlsx(bytes: Buffer): Promise<SheetRow[]> {
  try {
    // The reader takes only an archive, so it gets one that holds just the checked parts.
    const archive = zipSync(await unpackXlsx(bytes), { level: 0 });
    const sheet = await readSheet(Buffer.from(archive));
    return sheet
      .map((values, index) => ({ rowNumber: index + 1, cells: values.map(toCell) }))
      .filter((row) => countFilledCells(row.cells) > 0);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw createFormatError(`the archive is damaged or holds no workbook (${error})`);
  }
}
