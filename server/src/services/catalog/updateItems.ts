import type { Attributes } from 'sequelize';

import { insertRows } from '../../database/bulkInsert';
import type { ItemChangesInput } from '../../domain/catalog/itemInputs';
import { deriveDepartment } from '../../domain/catalog/itemRules';
import { AuditEntry } from '../../models/AuditEntry';
import { Item } from '../../models/Item';
import { ReplacedPrice } from '../../models/ReplacedPrice';
import type { WriteContext } from '../context';
import { loadOwnedRows } from '../scope';
import { setMinimumStock } from '../stock/minimumStock';
import { trackChange } from '../sync/changeLog';
import { assertItemWritable, assertUniqueSkus } from './itemChecks';
import { refreshPackageDepartments, replaceComponents } from './itemComponents';

export type ItemUpdate = ItemChangesInput & { id: string };

type ItemRow = Attributes<Item>;
type ItemUpdateLists = Pick<ItemUpdate, 'components' | 'minimumStock'>;

const EDITABLE_COLUMNS: (keyof ItemRow)[] = [
  'name',
  'price',
  'cost',
  'sku',
  'barcode',
  'category',
  'unit',
  'serviceCategory',
  'durationMin',
  'department',
  'archived',
];

function applyUpdate(item: ItemRow, update: ItemUpdate): ItemRow & ItemUpdateLists {
  const changes = Object.entries(update).filter(([, value]) => value !== undefined);
  const editedItem = { ...item, ...Object.fromEntries(changes) };
  if (item.type !== 'service') return editedItem;
  return { ...editedItem, department: deriveDepartment(editedItem) };
}

/** Keeps each old price, which an offline device may still charge, and logs the edit. */
async function recordPriceChanges(
  context: WriteContext,
  edits: readonly { before: ItemRow; after: ItemRow }[],
): Promise<void> {
  const { business, actor, now, transaction } = context;
  const priceEdits = edits.filter(({ before, after }) => before.price !== after.price);
  await ReplacedPrice.bulkCreate(
    priceEdits.map(({ before }) => {
      return { businessId: business.id, itemId: before.id, price: before.price, replacedAt: now };
    }),
    { returning: false, transaction },
  );
  await AuditEntry.bulkCreate(
    priceEdits.map(({ before, after }) => ({
      businessId: business.id,
      actorId: actor.staffId,
      subjectType: 'item',
      subjectId: after.id,
      subjectName: after.name,
      changes: [{ field: 'price', before: before.price, after: after.price }],
      createdAt: now,
    })),
    { returning: false, transaction },
  );
}

/** Each id may appear once. The query count does not grow with `updates`. */
export async function updateItems(
  context: WriteContext,
  updates: readonly ItemUpdate[],
): Promise<void> {
  const getItem = await loadOwnedRows(
    context,
    Item,
    updates.map((update) => update.id),
  );
  const edits = updates.map((update) => {
    const before = getItem(update.id).get();
    assertItemWritable(context, before.type, update);
    return { before, after: applyUpdate(before, update) };
  });
  await assertUniqueSkus(context, updates);

  const items = edits.map((edit) => edit.after);
  await insertRows(context, Item, items, EDITABLE_COLUMNS);
  items.forEach(({ id }) => trackChange(context, { type: 'item', id }));

  await recordPriceChanges(context, edits);
  await replaceComponents(context, items);
  await refreshPackageDepartments(context, items);
  await setMinimumStock(context, items);
}
