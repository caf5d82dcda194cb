import { countDaysBetween } from '../../src/domain/dates';
import { StockLevel } from '../../src/models/StockLevel';
import { countStock } from '../../src/services/stock/stockCounts';
import { postDelivery, postTransfer, postWriteOff } from '../../src/services/stock/stockDocuments';
import { SUPPLIERS } from './data/catalog';
import { getTargetQty } from './demoCatalog';
import type { Demo, DemoBranch, DemoItem } from './demoTypes';

/** These stop being reordered some weeks before today, so that they run low. */
const LOW_STOCK_ITEMS = [
  'Clumping litter 10 L',
  'Flea spot-on, cat',
  'Salmon oil 150 ml',
  'Puppy kibble 3 kg',
  'Dental sticks, 7 pack',
  'Oatmeal shampoo 250 ml',
];

async function listLevels(
  { simulation, inventory, items }: Demo,
  branch: DemoBranch,
): Promise<{ item: DemoItem; qty: number }[]> {
  const { transaction } = simulation.getContext(inventory);
  const levels = await StockLevel.findAll({
    where: { branchId: branch.id },
    raw: true,
    transaction,
  });
  return items.flatMap((item) =>
    levels.filter(({ itemId }) => itemId === item.id).map(({ qty }) => ({ item, qty })),
  );
}

export async function refreshShelf(demo: Demo, branch: DemoBranch): Promise<void> {
  for (const { item, qty } of await listLevels(demo, branch)) branch.shelfQtys.set(item.id, qty);
}

export async function reorderStock(demo: Demo, branch: DemoBranch): Promise<void> {
  const { simulation } = demo;
  const { random } = simulation;
  const isRecent = countDaysBetween(simulation.getDate(), simulation.today) < 45;
  const lines = (await listLevels(demo, branch))
    .filter(({ item }) => !(isRecent && LOW_STOCK_ITEMS.includes(item.name)))
    .filter(({ item, qty }) => qty < getTargetQty(item) * 0.7)
    .map(({ item, qty }) => {
      const orderedQty = Math.ceil(getTargetQty(item) - qty);
      const unitCost = Math.round((item.cost * random.nextInteger(97, 104)) / 100);
      return { itemId: item.id, qty: orderedQty, totalCost: orderedQty * unitCost };
    });
  if (lines.length === 0) return;

  await postDelivery(simulation.getContext(demo.owner), {
    id: random.nextId(),
    branchId: branch.id,
    supplier: random.pickOne(SUPPLIERS),
    lines,
    payment: { account: 'bank' },
  });
  await refreshShelf(demo, branch);
}

/** A monthly count that finds one unit missing, an expired item, and a transfer to another branch. */
export async function auditStock(demo: Demo, branch: DemoBranch): Promise<void> {
  const { random } = demo.simulation;
  const context = demo.simulation.getContext(demo.inventory);
  const branchId = branch.id;
  const levels = (await listLevels(demo, branch)).filter(
    ({ item, qty }) => item.weight > 0 && qty > 8,
  );

  const { item, qty } = random.pickOne(levels);
  await countStock(context, { branchId, note: 'Monthly count' }, [
    { itemId: item.id, countedQty: qty - 1 },
  ]);
  await postWriteOff(context, {
    id: random.nextId(),
    branchId,
    note: 'Past its expiry date',
    lines: [
      {
        itemId: random.pickOne(levels.filter((level) => level.item.category?.endsWith('food'))).item
          .id,
        qty: 1,
      },
    ],
  });

  const toBranchId = random.pickOne(demo.branches.filter(({ id }) => id !== branchId)).id;
  await postTransfer(context, {
    id: random.nextId(),
    branchId,
    toBranchId,
    lines: [{ itemId: random.pickOne(levels).item.id, qty: 2 }],
  });
  await refreshShelf(demo, branch);
}
