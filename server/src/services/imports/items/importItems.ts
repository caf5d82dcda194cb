import { selectRows } from '../../../database/queries';
import type { ItemImport, ItemImportQuery } from '../../../schemas/importSchemas';
import { createItems } from '../../catalog/createItems';
import { updateItems } from '../../catalog/updateItems';
import type { ReadContext, WriteContext } from '../../context';
import { getActiveBranch } from '../../scope';
import { setMinimumStock } from '../../stock/minimumStock';
import { countStock } from '../../stock/stockCounts';
import { receiveItems } from '../../stock/stockLedger';
import { CellReader } from '../CellReader';
import { ProblemList } from '../ProblemList';
import { countActions, hasChanges } from '../recordChanges';
import type { Table } from '../sheet/table';
import { resolveItemSource } from './itemSource';
import { matchItems, reportDuplicateRows } from './matchItems';
import { checkItemPlan, planItem, type ItemPlan } from './planItems';
import { readItemRows } from './readItemRows';
import { STORED_ITEMS_SQL, type StoredItem } from './storedItems';

interface ImportPlan {
  plans: ItemPlan[];
  problems: ProblemList;
  preview: ItemImport;
}

function toPreviewRow({
  row,
  action,
  before,
  changes,
  stockChanges,
}: ItemPlan): ItemImport['rows'][number] {
  return {
    ...before,
    ...row,
    ...changes,
    name: row.values.name,
    qty: stockChanges.qty ?? before.qty,
    action,
  };
}

async function planImport(
  context: ReadContext,
  table: Table,
  query: ItemImportQuery,
): Promise<ImportPlan> {
  const { business, actor } = context;
  const branch = await getActiveBranch(context, query.branch);
  const problems = new ProblemList();
  const { cells, description } = resolveItemSource({
    table,
    query,
    problems,
    branchName: branch.name,
    currencyExponent: business.currencyExponent,
  });
  const reader = new CellReader(cells, problems);
  const rows = readItemRows(reader, problems.hasQuestion ? [] : cells.table.rows, business);
  const isValid = (row: { rowNumber: number }): boolean => problems.isValidRow(row);
  reportDuplicateRows(rows.filter(isValid), problems);

  const storedItems = await selectRows<StoredItem>(context, STORED_ITEMS_SQL, {
    businessId: business.id,
    branchId: branch.id,
  });
  const matches = matchItems(rows, storedItems, problems);
  const storedSkus = new Set(storedItems.map((item) => item.sku));
  const candidates = rows
    .filter(isValid)
    .map((row) => planItem(row, matches.get(row), query.keepStock ?? false));
  candidates.forEach((plan) => checkItemPlan(plan, { actor, reader, storedSkus }));

  const plans = candidates.filter((plan) => isValid(plan.row));
  const preview = {
    ...description,
    ...problems.summarize(query.limit),
    counts: countActions(plans),
    stockChangeCount: plans.filter((plan) => plan.hasStockConflict).length,
    rows: plans.slice(0, query.limit).map(toPreviewRow),
  };
  return { plans, problems, preview };
}

async function saveItems(context: WriteContext, plans: readonly ItemPlan[]): Promise<void> {
  const creations = plans.filter((plan) => plan.action === 'create');
  const updates = plans.filter((plan) => plan.action === 'update' && hasChanges(plan.changes));
  await updateItems(
    context,
    updates.map(({ before, changes }) => ({ ...changes, id: before.id })),
  );
  await createItems(
    context,
    creations.map(({ row, before: { id, type, price }, changes }) => ({
      id,
      type,
      price,
      name: row.values.name,
      ...changes,
    })),
  );
}

/** A first quantity is opening stock. A later one is a count, which posts only the difference. */
async function saveStock(
  context: WriteContext,
  branchId: string,
  plans: readonly ItemPlan[],
): Promise<void> {
  const minimums = plans.flatMap(({ before: { id }, stockChanges: { minQty } }) =>
    minQty === undefined ? [] : [{ id, minimumStock: [{ branchId, minQty }] }],
  );
  const levels = plans.flatMap(({ before: { id, isTracked }, stockChanges: { qty } }) =>
    qty === undefined ? [] : [{ itemId: id, qty, countedQty: qty, isTracked }],
  );
  const openingLevels = levels.filter((level) => !level.isTracked);
  const countedLevels = levels.filter((level) => level.isTracked);

  await setMinimumStock(context, minimums);
  await receiveItems(context, { branchId, reason: 'opening' }, openingLevels);
  await countStock(context, { branchId }, countedLevels);
}

export async function previewItems(
  context: ReadContext,
  table: Table,
  query: ItemImportQuery,
): Promise<ItemImport> {
  const { preview } = await planImport(context, table, query);
  return preview;
}

export async function importItems(
  context: WriteContext,
  table: Table,
  query: ItemImportQuery,
): Promise<ItemImport> {
  const { plans, problems, preview } = await planImport(context, table, query);
  problems.assertImportable(query);
  await saveItems(context, plans);
  await saveStock(context, query.branch, plans);
  return preview;
}
