import { compareNames } from '@domain/compare';

export type SortValue = string | number | null;

export type SortDirection = 'ascending' | 'descending';

/** Rows whose value is null come last in both directions. */
export function sortRows<Row>(
  rows: readonly Row[],
  getValue: (row: Row) => SortValue,
  direction: SortDirection,
): Row[] {
  const sign = direction === 'ascending' ? 1 : -1;

  return [...rows].sort((leftRow, rightRow) => {
    const left = getValue(leftRow);
    const right = getValue(rightRow);
    if (left === null || right === null) {
      return Number(left === null) - Number(right === null);
    }
    if (typeof left === 'number' && typeof right === 'number') {
      return sign * (left - right);
    }
    return sign * compareNames(String(left), String(right));
  });
}
