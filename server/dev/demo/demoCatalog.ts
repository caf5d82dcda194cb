import type { ItemInput } from '../../src/domain/catalog/itemInputs';
import { isStockedType } from '../../src/domain/catalog/itemRules';
import { createItems } from '../../src/services/catalog/createItems';
import { BUNDLES, DRUGS, PRODUCTS, SERVICES } from './data/catalog';
import type { DemoItem } from './demoTypes';
import type { DemoUser, Simulation } from './Simulation';

export function getItem(items: DemoItem[], name: string): DemoItem {
  const item = items.find((candidate) => candidate.name === name);
  if (!item) throw new Error(`the demo catalog has no item named ${name}`);
  return item;
}

/** The quantity that a delivery restores. Cheap items sell several at a time. */
export function getTargetQty({
  type,
  price,
  weight,
}: Pick<DemoItem, 'type' | 'price' | 'weight'>): number {
  if (type === 'drug') return price < 20_000 ? 120 : 15;
  return (6 + 2 * weight) * (price < 40_000 ? 3 : 1);
}

export function getMinimumQty(item: Pick<DemoItem, 'type' | 'price' | 'weight'>): number {
  return Math.ceil(getTargetQty(item) / 4);
}

type ItemDefinition = ItemInput & { weight: number };

function listBasicItems(): ItemDefinition[] {
  return [
    ...PRODUCTS.map(([name, category, price, cost, weight], index) => ({
      type: 'product' as const,
      name,
      category,
      price,
      cost,
      weight,
      unit: 'pcs',
      sku: `P-${1001 + index}`,
      barcode: `2000000${10_001 + index}`,
    })),
    ...DRUGS.map(([name, unit, price, cost], index) => ({
      type: 'drug' as const,
      name,
      category: 'Medicine',
      unit,
      price,
      cost,
      weight: 0,
      sku: `D-${2001 + index}`,
    })),
    ...SERVICES.map(([name, serviceCategory, price, durationMin]) => ({
      type: 'service' as const,
      name,
      serviceCategory,
      price,
      durationMin,
      weight: 0,
    })),
  ];
}

export async function createCatalog(simulation: Simulation, owner: DemoUser): Promise<DemoItem[]> {
  const branchIds = owner.actor.branches.map(({ id }) => id);

  async function createAll(definitions: ItemDefinition[]): Promise<DemoItem[]> {
    const inputs = definitions.map((definition) => ({
      ...definition,
      id: simulation.random.nextId(),
    }));
    await createItems(simulation.getContext(owner), inputs.map(addStock));
    return inputs.map((input) => ({ cost: 0, durationMin: 0, ...input }));
  }

  function addStock(item: ItemDefinition): ItemInput {
    if (!isStockedType(item.type)) return item;
    return {
      ...item,
      openingStock: branchIds.map((branchId) => ({ branchId, qty: getTargetQty(item) })),
      minimumStock: branchIds.map((branchId) => ({ branchId, minQty: getMinimumQty(item) })),
    };
  }

  const basicItems = await createAll(listBasicItems());
  const bundles = await createAll(
    BUNDLES.map((bundle) => ({
      ...bundle,
      weight: 0,
      components: Object.entries(bundle.components).map(([name, qty]) => ({
        itemId: getItem(basicItems, name).id,
        qty,
      })),
    })),
  );
  return [...basicItems, ...bundles];
}
