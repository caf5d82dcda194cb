import { isDeepStrictEqual } from 'node:util';

import { ValidationError } from '../../../domain/errors';
import {
  ITEM_FIELDS,
  REQUIRED_FIELDS,
  type DecimalSeparator,
} from '../../../domain/imports/importFields';
import type { ItemImport, ItemImportQuery } from '../../../schemas/importSchemas';
import type { CellSource } from '../CellReader';
import type { ProblemList } from '../ProblemList';
import { resolveColumns } from '../resolveColumns';
import { describeColumns, normalizeHeader } from '../sheet/columns';
import type { Table } from '../sheet/table';
import { convertVendorTable, type SourceField } from './convertVendorTable';
import { ITEM_HEADERS } from './itemHeaders';
import { findVendorFormat, listLocations, type VendorFormat } from './vendorFormats';

/** Each comparison converts the whole file, so with more locations the user is asked. */
const MAX_COMPARED_LOCATIONS = 10;

export interface ItemSource {
  cells: CellSource<SourceField>;
  description: Pick<ItemImport, 'vendor' | 'locations' | 'location' | 'columns'>;
}

interface SourceRequest {
  table: Table;
  query: ItemImportQuery;
  branchName: string;
  currencyExponent: number;
  problems: ProblemList;
}

/** The one asked for, the one named like the branch, or any if they all hold the same values. */
function chooseLocation(
  { table, query, branchName, problems }: SourceRequest,
  format: VendorFormat,
  locations: string[],
): string | null {
  const name = normalizeHeader(query.location ?? branchName);
  const namedLocation = locations.find((location) => normalizeHeader(location) === name);
  if (namedLocation) return namedLocation;
  if (query.location) {
    const message = `location ${query.location} is not one of [${locations.join(', ')}]`;
    throw new ValidationError('invalid_input', message);
  }

  const [firstLocation = null, ...otherLocations] = locations;
  if (firstLocation === null || otherLocations.length === 0) return firstLocation;
  const firstRows = convertVendorTable(table, format, firstLocation).table.rows;
  const isSameEverywhere =
    locations.length <= MAX_COMPARED_LOCATIONS &&
    otherLocations.every((location) =>
      isDeepStrictEqual(convertVendorTable(table, format, location).table.rows, firstRows),
    );
  if (isSameEverywhere) return firstLocation;

  problems.addQuestion(
    { rowNumber: table.headerRowNumber, code: 'ambiguous_location', value: locations.join(', ') },
    { parameter: 'location', choices: locations.map((value) => ({ value, reading: value })) },
  );
  return null;
}

/**
 * Vendors write a decimal point and never group digits. A number that only fits with grouping, or
 * a comma in a file that semicolons do not explain, came from a later edit and is asked about.
 */
function getVendorSeparators(
  { table, indexes }: CellSource<SourceField>,
  currencyExponent: number,
): CellSource<SourceField>['defaultSeparators'] {
  const fields: SourceField[] =
    currencyExponent === 3 ? ['qty', 'minQty', 'price', 'cost'] : ['qty', 'minQty'];
  const separators: Partial<Record<SourceField, DecimalSeparator>> = {};
  for (const field of fields) {
    const index = indexes.get(field) ?? -1;
    const hasComma = table.rows.some((row) => String(row.cells[index]).includes(','));
    if (!hasComma) separators[field] = '.';
    else if (table.delimiter === ';') separators[field] = ',';
  }
  return separators;
}

/** Decides where each field's cells are: in a vendor's layout, by header, or as the user chose. */
export function resolveItemSource(request: SourceRequest): ItemSource {
  const { table, query, problems } = request;
  const { decimalSeparator } = query;
  const format = query.columns ? undefined : findVendorFormat(table.headers);

  if (!format) {
    const rules = {
      fields: ITEM_FIELDS,
      requiredFields: REQUIRED_FIELDS.items,
      headerNames: ITEM_HEADERS,
    };
    const indexes = resolveColumns(table, rules, query, problems);
    const columns = describeColumns(table, indexes);
    return {
      cells: { table, indexes, decimalSeparator },
      description: { vendor: null, locations: [], location: null, columns },
    };
  }

  const locations = listLocations(format, table.headers);
  const location = chooseLocation(request, format, locations);
  const converted = convertVendorTable(table, format, location ?? '');
  const defaultSeparators = getVendorSeparators(converted, request.currencyExponent);
  return {
    cells: { ...converted, decimalSeparator, defaultSeparators },
    description: { vendor: format.vendor, locations, location, columns: [] },
  };
}
