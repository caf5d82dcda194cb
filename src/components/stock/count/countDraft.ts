import { subtractQty } from '@domain/stock/costing';
import { levelQtyField, type CountInput } from '@domain/stock/stockInputs';

export interface CountEntry {
  itemId: string;
  /** Null while the typed text is malformed. */
  countedQty: number | null;
  /** The level that the device knew at `countedAt`. */
  expectedQty: number;
  countedAt: string;
}

/** By item id. */
export type CountDraft = Record<string, CountEntry>;

export function isValidEntry(entry: CountEntry): entry is CountEntry & { countedQty: number } {
  return levelQtyField.safeParse(entry.countedQty).success;
}

export function getDifference(entry: CountEntry): number {
  return isValidEntry(entry) ? subtractQty(entry.countedQty, entry.expectedQty) : 0;
}

export function toCountLines(entries: readonly CountEntry[]): CountInput['lines'] {
  return entries
    .filter(isValidEntry)
    .map(({ itemId, countedQty, countedAt }) => ({ itemId, countedQty, countedAt }));
}
