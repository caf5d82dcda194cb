import type { ImportQuery } from '../../schemas/importSchemas';
import type { ProblemList } from './ProblemList';
import { matchColumns, parseColumns, type ColumnIndexes, type HeaderNames } from './sheet/columns';
import type { Table } from './sheet/table';

interface ColumnRules<Field extends string> {
  fields: readonly Field[];
  requiredFields: readonly Field[];
  headerNames: HeaderNames<Field>;
}

/** Takes the user's columns or else matches the headers, and asks about those that are unclear. */
export function resolveColumns<Field extends string>(
  table: Table,
  { fields, requiredFields, headerNames }: ColumnRules<Field>,
  query: ImportQuery,
  problems: ProblemList,
): ColumnIndexes<Field> {
  const { indexes, ambiguousFields } = query.columns
    ? { indexes: parseColumns(query.columns, fields, table.headers.length), ambiguousFields: [] }
    : matchColumns(table.headers, fields, headerNames);

  const missingFields = requiredFields.filter((field) => !indexes.has(field));
  for (const field of new Set([...missingFields, ...ambiguousFields])) {
    problems.addQuestion(
      { rowNumber: table.headerRowNumber, code: 'missing_column', value: field },
      { parameter: 'columns', choices: [] },
    );
  }
  return indexes;
}
