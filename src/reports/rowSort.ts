import type { BreakdownDefinition } from './definition';

export interface RowSort {
  /** A figure, `label` or the breakdown's `timeField`. */
  field: string;
  direction: 'asc' | 'desc';
}

export function getDefaultSort(breakdown: BreakdownDefinition): RowSort {
  return {
    field: breakdown.timeField ?? breakdown.mainFigure,
    direction: breakdown.defaultDirection ?? 'desc',
  };
}

/** The field that sorts the first column. The server cannot sort labels that the app words. */
export function getLabelSortField(breakdown: BreakdownDefinition): string | undefined {
  return breakdown.timeField ?? (breakdown.isSearchable ? 'label' : undefined);
}
