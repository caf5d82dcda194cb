import type { ImportAction, ImportCounts } from '../../schemas/importSchemas';

/** Names match regardless of case, spacing and Unicode form. */
export function getNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
}

/** The values that differ from `record`. An undefined one is an empty cell, and changes nothing. */
export function pickChanges<Values extends object>(
  record: Partial<Record<keyof Values, unknown>>,
  values: Values,
): Partial<Values> {
  const changes = Object.entries(values).filter(
    ([key, value]) => value !== undefined && value !== record[key as keyof Values],
  );
  return Object.fromEntries(changes) as Partial<Values>;
}

export function hasChanges(changes: object): boolean {
  return Object.keys(changes).length > 0;
}

export function countActions(entries: readonly { action: ImportAction }[]): ImportCounts {
  const counts = { create: 0, update: 0, unchanged: 0 };
  for (const { action } of entries) counts[action] += 1;
  return counts;
}
