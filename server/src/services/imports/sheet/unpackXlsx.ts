import { setImmediate } from 'node:timers/promises';

import { Unzip, UnzipInflate } from 'fflate';

import {
  createFormatError,
  createRowLimitError,
  createSizeError,
  MAX_COLUMNS,
  MAX_SHEET_ROWS,
} from './sheetRows';

const MAX_UNPACKED_MEGABYTES = 100;
const MAX_PARTS = 2_000;
/** Deflate expands at most about 1,000 times, which bounds the memory that one chunk takes. */
const CHUNK_BYTES = 8 * 1024;
const MAX_ROW_NUMBER = 1_048_576;
const MAX_GRID_CELLS = 10_000_000;

const ROW_OR_CELL_TAG = /<(?:[^\s<>:]+:)?(?:row|c)(\s[^<]*)/g;
const REFERENCE_ATTRIBUTE = /[\s:]r\s*=\s*["']([^"']*)/g;
const REFERENCE = /^([A-Z]{0,3})(\d{1,7})$/;

function toColumnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The reader allocates a full grid up to the last cell, however few cells lie before it. */
function assertGridSize(xml: string): void {
  const filledRowNumbers = new Set<number>();
  let lastRowNumber = 0;
  let lastColumnNumber = 0;

  for (const [, attributes = ''] of xml.matchAll(ROW_OR_CELL_TAG)) {
    for (const [, reference = ''] of attributes.matchAll(REFERENCE_ATTRIBUTE)) {
      const [, letters = '', digits] = REFERENCE.exec(reference) ?? [];
      const rowNumber = Number(digits);
      if (!(rowNumber <= MAX_ROW_NUMBER)) throw createFormatError('a cell reference is invalid');
      const isFilledCell = letters !== '' && !attributes.trimEnd().endsWith('/>');
      if (!isFilledCell) continue;

      if (filledRowNumbers.add(rowNumber).size > MAX_SHEET_ROWS) throw createRowLimitError();
      lastRowNumber = Math.max(lastRowNumber, rowNumber);
      lastColumnNumber = Math.max(lastColumnNumber, toColumnNumber(letters));
    }
  }
  if (lastColumnNumber > MAX_COLUMNS) throw createSizeError(`${MAX_COLUMNS} columns`);
  if (lastRowNumber * lastColumnNumber > MAX_GRID_CELLS) {
    throw createSizeError(`${MAX_GRID_CELLS} cells`);
  }
}

/** Returns the XML parts by path. It counts inflated bytes, because declared sizes can be false. */
export async function unpackXlsx(bytes: Buffer): Promise<Record<string, Buffer>> {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let partCount = 0;
  let unpackedByteCount = 0;

  const unzip = new Unzip((file) => {
    partCount += 1;
    if (!/\.xml(\.rels)?$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    chunksByPath.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedByteCount += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, end), end >= bytes.length);
    if (partCount > MAX_PARTS) throw createSizeError(`${MAX_PARTS} parts`);
    if (unpackedByteCount > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
      throw createSizeError(`${MAX_UNPACKED_MEGABYTES} MB unpacked`);
    }
    await setImmediate();
  }

  const parts = [...chunksByPath].map(([path, chunks]) => [path, Buffer.concat(chunks)] as const);
  for (const [, content] of parts) {
    if (content.includes('sheetData')) assertGridSize(content.toString('latin1'));
  }
  return Object.fromEntries(parts);
}
