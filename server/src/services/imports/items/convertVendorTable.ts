import { ITEM_FIELDS, type ItemField } from '../../../domain/imports/importFields';
import { normalizeHeader, type ColumnIndexes } from '../sheet/columns';
import type { Cell, SheetRow } from '../sheet/sheetRows';
import type { Table } from '../sheet/table';
import type { VendorFormat } from './vendorFormats';

const ARCHIVED_VALUE = /^(?:y|yes|true|archived)$/i;
/** Shopify marks a code as text with an apostrophe. */
const TEXT_MARK = /^'/;

/** `handle` tells apart a vendor's products that have the same name and no SKU. */
export type SourceField = ItemField | 'handle';
const SOURCE_FIELDS: readonly SourceField[] = [...ITEM_FIELDS, 'handle'];

/** Rewrites one location of a vendor's file as a table with a column for each field. */
export function convertVendorTable(
  table: Table,
  format: VendorFormat,
  location: string,
): { table: Table; indexes: ColumnIndexes<SourceField> } {
  const keys = table.headers.map(normalizeHeader);
  const findIndexes = (headers: string[] = []): number[] =>
    headers.map((header) => keys.indexOf(normalizeHeader(header))).filter((index) => index >= 0);

  const headersByField: Partial<Record<SourceField, string[]>> = {
    ...format.getHeaders(location),
    handle: format.handleHeaders,
  };
  const indexesByField = new Map(
    SOURCE_FIELDS.map((field) => [field, findIndexes(headersByField[field])]),
  );
  const optionIndexes = findIndexes(format.optionHeaders);
  const getCell = (row: SheetRow, field: SourceField): Cell =>
    indexesByField
      .get(field)
      ?.map((index) => row.cells[index] ?? '')
      .find((cell) => cell !== '') ?? '';

  const namedRows = table.rows.filter((row) => getCell(row, 'name') && getCell(row, 'handle'));
  const namedRowsByHandle = new Map(namedRows.map((row) => [getCell(row, 'handle'), row]));

  function convertCell(row: SheetRow, field: SourceField): Cell {
    const productRow = getCell(row, 'name') ? row : namedRowsByHandle.get(getCell(row, 'handle'));
    const getProductText = (): string => String(getCell(productRow ?? row, field));
    switch (field) {
      case 'name':
        return getProductText();
      case 'category':
        return format.cleanCategory?.(getProductText()) ?? getProductText();
      case 'archived':
        return ARCHIVED_VALUE.test(getProductText()) ? 'yes' : '';
      case 'variant':
        return optionIndexes
          .map((index) => row.cells[index] ?? '')
          .filter((option) => option !== '' && option !== format.defaultOption)
          .join(' / ');
      case 'sku':
      case 'barcode':
        return String(getCell(row, field)).replace(TEXT_MARK, '');
      default:
        return getCell(row, field);
    }
  }

  // Other rows hold only a further image, or a component of the item above.
  const isItemRow = (row: SheetRow): boolean =>
    (['name', 'sku', 'price'] as const).some((field) => getCell(row, field) !== '') ||
    convertCell(row, 'variant') !== '';
  const rows = table.rows.filter(isItemRow).map((row) => ({
    rowNumber: row.rowNumber,
    cells: [
      ...SOURCE_FIELDS.map((field) => convertCell(row, field)),
      ...row.cells.slice(table.headers.length),
    ],
  }));
  const headers = SOURCE_FIELDS.map(
    (field) => table.headers[indexesByField.get(field)?.at(-1) ?? -1] ?? '',
  );
  return {
    table: { ...table, headers, rows },
    indexes: new Map(SOURCE_FIELDS.map((field, index) => [field, index])),
  };
}
