import { groupBy } from '../../../domain/groupBy';
import type { ProblemList } from '../ProblemList';
import { getNameKey } from '../recordChanges';
import type { ItemRow } from './readItemRows';
import type { StoredItem } from './storedItems';

type Identity = Pick<ItemRow['values'], 'name' | 'sku' | 'price'> & { id?: string };

interface MatchRule {
  /** A row and an item match if their keys are equal and not empty. */
  getKey(identity: Identity): string | undefined;
  /** Whether it applies to rows, and to items, that have a SKU. */
  allowsRowSku: boolean;
  allowsItemSku: boolean;
}

const getName = ({ name }: Identity): string => getNameKey(name);

/** In order of precedence. Two different SKUs are two items, whatever their names. */
const MATCH_RULES: MatchRule[] = [
  { getKey: ({ id }) => id, allowsRowSku: true, allowsItemSku: true },
  { getKey: ({ sku }) => sku, allowsRowSku: true, allowsItemSku: true },
  {
    getKey: (identity) => `${identity.price}/${getName(identity)}`,
    allowsRowSku: false,
    allowsItemSku: false,
  },
  { getKey: getName, allowsRowSku: false, allowsItemSku: false },
  { getKey: getName, allowsRowSku: false, allowsItemSku: true },
  { getKey: getName, allowsRowSku: true, allowsItemSku: false },
];

function listIdentityKeys({ id, handle = '', values }: ItemRow): string[] {
  const keys = [id && `id/${id}`, values.sku && `sku/${values.sku}`].filter((key) => key);
  return keys.length > 0 ? keys.map(String) : [`name/${handle}/${getName(values)}`];
}

export function reportDuplicateRows(rows: readonly ItemRow[], problems: ProblemList): void {
  const rowNumbersByKey = new Map<string, number>();
  for (const row of rows) {
    const { rowNumber } = row;
    const keys = listIdentityKeys(row);
    const earlierRowNumber = keys.map((key) => rowNumbersByKey.get(key)).find(Boolean);
    if (earlierRowNumber) {
      problems.add({ rowNumber, code: 'duplicate_row', value: String(earlierRowNumber) });
    } else {
      keys.forEach((key) => rowNumbersByKey.set(key, rowNumber));
    }
  }
}

/** Pairs each row with at most one stored item. Rows of one key pair only with as many items. */
export function matchItems(
  rows: readonly ItemRow[],
  storedItems: readonly StoredItem[],
  problems: ProblemList,
): Map<ItemRow, StoredItem> {
  const matches = new Map<ItemRow, StoredItem>();
  const matchedItems = new Set<StoredItem>();

  for (const { getKey, allowsRowSku, allowsItemSku } of MATCH_RULES) {
    const openItems = storedItems.filter(
      (item) => !matchedItems.has(item) && (allowsItemSku || !item.sku),
    );
    const openRows = rows.filter(
      (row) => !matches.has(row) && problems.isValidRow(row) && (allowsRowSku || !row.values.sku),
    );
    const itemsByKey = groupBy(openItems, getKey);

    for (const [key, keyRows] of groupBy(openRows, ({ id, values }) => getKey({ ...values, id }))) {
      const candidates = (key && itemsByKey.get(key)) || [];
      keyRows.forEach((row, index) => {
        const item = candidates[index];
        if (candidates.length > keyRows.length) {
          problems.add({
            rowNumber: row.rowNumber,
            code: 'ambiguous_match',
            value: row.values.name,
          });
        } else if (item) {
          matches.set(row, item);
          matchedItems.add(item);
        }
      });
    }
  }
  return matches;
}
