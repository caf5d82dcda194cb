import { randomUUID } from 'node:crypto';

import type { CreationAttributes } from 'sequelize';

import { insertRows } from '../../database/bulkInsert';
import type { ItemInput } from '../../domain/catalog/itemInputs';
import { DEFAULT_DURATION_MIN, deriveDepartment } from '../../domain/catalog/itemRules';
import { groupBy } from '../../domain/groupBy';
import { Item } from '../../models/Item';
import type { WriteContext } from '../context';
import { getActiveBranch } from '../scope';
import { setMinimumStock } from '../stock/minimumStock';
import { receiveItems } from '../stock/stockLedger';
import { trackChange } from '../sync/changeLog';
import { assertItemWritable, assertUniqueSkus } from './itemChecks';
import { refreshPackageDepartments, replaceComponents } from './itemComponents';

type NewItem = ItemInput & { id: string };

function buildItemRow(
  context: WriteContext,
  item: NewItem,
): CreationAttributes<Item> & { id: string } {
  const isService = item.type === 'service';
  const serviceCategory = isService ? (item.serviceCategory ?? 'other') : null;
  return {
    ...item,
    businessId: context.business.id,
    department: deriveDepartment({ type: item.type, serviceCategory }),
    serviceCategory,
    durationMin: isService ? (item.durationMin ?? DEFAULT_DURATION_MIN) : null,
    createdAt: context.now,
  };
}

async function postOpeningStock(context: WriteContext, items: readonly NewItem[]): Promise<void> {
  const lines = items.flatMap(({ id, openingStock = [] }) =>
    openingStock.map((entry) => ({ ...entry, itemId: id })),
  );
  for (const [branchId, branchLines] of groupBy(lines, (line) => line.branchId)) {
    await getActiveBranch(context, branchId);
    await receiveItems(context, { branchId, reason: 'opening' }, branchLines);
  }
}

/** Returns the ids in the order of `inputs`. The query count does not grow with `inputs`. */
export async function createItems(
  context: WriteContext,
  inputs: readonly ItemInput[],
): Promise<string[]> {
  const items = inputs.map((input) => ({ ...input, id: input.id ?? randomUUID() }));
  items.forEach((item) => assertItemWritable(context, item.type, item));
  await assertUniqueSkus(context, items);

  await insertRows(
    context,
    Item,
    items.map((item) => buildItemRow(context, item)),
  );
  items.forEach(({ id }) => trackChange(context, { type: 'item', id }));

  await replaceComponents(context, items);
  await refreshPackageDepartments(context, items);
  await setMinimumStock(context, items);
  await postOpeningStock(context, items);
  return items.map((item) => item.id);
}
