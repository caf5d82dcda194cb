import { COMPONENT_TYPES, deriveDepartment } from '../../domain/catalog/itemRules';
import type { ItemType } from '../../domain/enums';
import { ValidationError } from '../../domain/errors';
import { groupBy } from '../../domain/groupBy';
import { Item } from '../../models/Item';
import { ItemComponent } from '../../models/ItemComponent';
import type { WriteContext } from '../context';
import { loadOwnedRows } from '../scope';
import { trackChange } from '../sync/changeLog';

interface ParentItem {
  id: string;
  type: ItemType;
  /** Omitted to keep the stored ones. */
  components?: { itemId: string; qty: number }[];
}

function assertValidComponent(parent: ParentItem, component: Item, qty: number): void {
  const expectedType = COMPONENT_TYPES[parent.type];
  if (component.type !== expectedType) {
    throw new ValidationError(
      'invalid_component',
      `component ${component.id} has type ${component.type}; a ${parent.type} takes ${expectedType}`,
      { name: component.name },
    );
  }
  if (parent.type === 'package' && !Number.isInteger(qty)) {
    throw new ValidationError(
      'fractional_service_qty',
      `qty ${qty} of service ${component.id} must be an integer`,
      { name: component.name },
    );
  }
}

export async function replaceComponents(
  context: WriteContext,
  items: readonly ParentItem[],
): Promise<void> {
  const { business, transaction } = context;
  const parents = items.filter((item) => item.components);
  if (parents.length === 0) return;

  const entries = parents.flatMap((parent) =>
    (parent.components ?? []).map((component) => ({ ...component, parent })),
  );
  const getItem = await loadOwnedRows(
    context,
    Item,
    entries.map((entry) => entry.itemId),
  );
  for (const { parent, itemId, qty } of entries) assertValidComponent(parent, getItem(itemId), qty);

  await ItemComponent.destroy({ where: { parentId: parents.map(({ id }) => id) }, transaction });
  await ItemComponent.bulkCreate(
    entries.map(({ parent, itemId, qty }) => {
      return { businessId: business.id, parentId: parent.id, itemId, qty };
    }),
    { transaction },
  );
}

/** A package's department follows its services, so it is derived again when either changes. */
export async function refreshPackageDepartments(
  context: WriteContext,
  changedItems: readonly { type: ItemType }[],
): Promise<void> {
  if (!changedItems.some(({ type }) => type === 'service' || type === 'package')) return;

  const { business, transaction } = context;
  const packages = await Item.findAll({
    where: { businessId: business.id, type: 'package' },
    transaction,
  });
  const components = await ItemComponent.findAll({
    where: { parentId: packages.map(({ id }) => id) },
    order: ['itemId'],
    transaction,
  });
  const getService = await loadOwnedRows(
    context,
    Item,
    components.map((component) => component.itemId),
  );
  const componentsByParent = groupBy(components, (component) => component.parentId);

  for (const item of packages) {
    const services = (componentsByParent.get(item.id) ?? []).map(({ itemId }) =>
      getService(itemId),
    );
    const department = deriveDepartment(item, services);
    if (department === item.department) continue;

    await item.update({ department }, { transaction });
    trackChange(context, { type: 'item', id: item.id });
  }
}
