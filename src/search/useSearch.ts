import { useMemo } from 'react';

import { buildSearchIndex, searchRows } from './searchIndex';

/**
 * Returns the rows that match `query`, sorted by their first field. The index is rebuilt when
 * `rows` or `getFields` changes identity, so declare `getFields` outside the component.
 */
export function useSearch<Row>(
  rows: readonly Row[],
  getFields: (row: Row) => readonly string[],
  query: string,
): Row[] {
  const index = useMemo(() => buildSearchIndex(rows, getFields), [rows, getFields]);
  return useMemo(() => searchRows(index, query), [index, query]);
}
