import { randomUUID } from 'node:crypto';

import {
  COMPONENT_TYPES,
  getItemPermission,
  isStockedType,
} from '../../../domain/catalog/itemRules';
import type { ItemType } from '../../../domain/enums';
import { LIMITS } from '../../../domain/limits';
import { hasPermission, type PermissionHolder } from '../../../domain/permissions';
import type { ImportAction } from '../../../schemas/importSchemas';
import type { CellReader } from '../CellReader';
import { hasChanges, pickChanges } from '../recordChanges';
import type { SourceField } from './convertVendorTable';
import type { ItemRow } from './readItemRows';
import type { StoredItem } from './storedItems';

const NEW_ITEM = { sku: '', barcode: '', price: 0, cost: 0, qty: 0, minQty: 0, isTracked: false };

export interface ItemPlan {
  row: ItemRow;
  action: ImportAction;
  /** The stored item, or the defaults of a new one. */
  before: typeof NEW_ITEM & { id: string; type: ItemType };
  changes: Partial<ItemRow['values'] & ItemRow['serviceValues']>;
  stockChanges: Pick<ItemRow, 'qty' | 'minQty'>;
  /** The file's quantity differs from a level that the branch already tracks. */
  hasStockConflict: boolean;
}

export function planItem(row: ItemRow, item: StoredItem | undefined, keepStock: boolean): ItemPlan {
  const before = item ?? { ...NEW_ITEM, id: randomUUID(), type: row.type ?? 'product' };
  const values = before.type === 'service' ? { ...row.values, ...row.serviceValues } : row.values;
  const changes = pickChanges(item ?? {}, values);

  const { qty, minQty } = isStockedType(before.type) ? row : { qty: undefined, minQty: undefined };
  const hasStockConflict = before.isTracked && qty !== undefined && qty !== before.qty;
  const stockChanges = pickChanges(before, {
    qty: hasStockConflict && keepStock ? undefined : qty,
    minQty,
  });

  const storedAction = hasChanges(changes) || hasChanges(stockChanges) ? 'update' : 'unchanged';
  const action = item ? storedAction : 'create';
  return { row, action, before, changes, stockChanges, hasStockConflict };
}

/** Reports on its row whatever the catalog or the stock ledger would refuse. */
export function checkItemPlan(
  { row, action, before, changes, stockChanges }: ItemPlan,
  { actor, reader, storedSkus }: PlanChecks,
): void {
  const stockValue = Math.abs(stockChanges.qty ?? 0) * (changes.cost ?? before.cost);

  if (row.type && row.type !== before.type) reader.report(row, 'type', 'type_differs');
  if (changes.sku && storedSkus.has(changes.sku)) reader.report(row, 'sku', 'sku_taken');
  if (stockValue > LIMITS.amount) reader.report(row, 'qty', 'out_of_range');
  if (action !== 'unchanged' && !hasPermission(actor, getItemPermission(before.type))) {
    reader.report(row, 'name', 'owner_only');
  }
  if (action !== 'create') return;

  if (COMPONENT_TYPES[before.type]) reader.report(row, 'type', 'needs_components');
  if (changes.price === undefined) reader.report(row, 'price', 'required');
}

interface PlanChecks {
  actor: PermissionHolder;
  reader: CellReader<SourceField>;
  storedSkus: ReadonlySet<string>;
}
