import type { ItemChangesInput, ItemInput } from '../../domain/catalog/itemInputs';
import { getItemPermission } from '../../domain/catalog/itemRules';
import type { ItemType } from '../../domain/enums';
import { ConflictError, ValidationError } from '../../domain/errors';
import { assertPermission } from '../../domain/permissions';
import { Item } from '../../models/Item';
import type { ReadContext } from '../context';

/** The fields that only some types have. */
const TYPE_SPECIFIC_FIELDS: { field: keyof ItemInput; types: ItemType[] }[] = [
  { field: 'serviceCategory', types: ['service'] },
  { field: 'durationMin', types: ['service'] },
  { field: 'components', types: ['package', 'compound'] },
  { field: 'openingStock', types: ['product', 'drug'] },
  { field: 'minimumStock', types: ['product', 'drug'] },
];

export function assertItemWritable(
  context: ReadContext,
  type: ItemType,
  input: Partial<ItemInput>,
): void {
  assertPermission(context.actor, getItemPermission(type));
  for (const { field, types } of TYPE_SPECIFIC_FIELDS) {
    if (input[field] !== undefined && !types.includes(type)) {
      throw new ValidationError('invalid_input', `${field} does not apply to type ${type}`, {
        issues: [{ field, message: `applies only to ${types.join(' and ')}` }],
      });
    }
  }
}

/** Checks the SKUs of `items` against the catalog, archived items included, and each other. */
export async function assertUniqueSkus(
  context: ReadContext,
  items: readonly (ItemChangesInput & { id: string })[],
): Promise<void> {
  const skus = items.flatMap((item) => (item.sku ? [item.sku] : []));
  if (skus.length === 0) return;

  const storedItems = await Item.findAll({
    attributes: ['id', 'sku', 'name', 'archived'],
    where: { businessId: context.business.id, sku: skus },
    raw: true,
    transaction: context.transaction,
  });
  const holdersBySku = new Map<string, (typeof items)[number]>(
    storedItems.map(({ id, sku, name, archived }) => [sku, { id, name, archived }]),
  );
  for (const item of items) {
    if (!item.sku) continue;

    const holder = holdersBySku.get(item.sku);
    if (holder && holder.id !== item.id) {
      throw new ConflictError('sku_taken', `sku ${item.sku} belongs to item ${holder.id}`, {
        sku: item.sku,
        name: holder.name,
        archived: holder.archived ?? false,
      });
    }
    holdersBySku.set(item.sku, item);
  }
}
