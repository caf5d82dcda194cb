import { groupBy } from '../../domain/groupBy';
import { hasPermission } from '../../domain/permissions';
import type { RecordOf } from '../../domain/records';
import { DoctorFee } from '../../models/DoctorFee';
import { Item } from '../../models/Item';
import { ItemComponent } from '../../models/ItemComponent';
import type { ReadContext } from '../context';
import { serializeRecord } from '../serialize';

export async function loadItemRecords(
  context: ReadContext,
  ids: string[],
): Promise<RecordOf<'item'>[]> {
  const options = { raw: true, transaction: context.transaction };
  const items = await Item.findAll({
    where: { id: ids, businessId: context.business.id },
    ...options,
  });
  const components = await ItemComponent.findAll({ where: { parentId: ids }, ...options });
  const fees = await DoctorFee.findAll({ where: { serviceId: ids }, ...options });

  const componentsByParent = groupBy(components, (component) => component.parentId);
  const feeServiceIds = new Set(fees.map((fee) => fee.serviceId));
  const canViewCosts = hasPermission(context.actor, 'viewCosts');
  return items.map((item) =>
    serializeRecord('item', {
      ...item,
      cost: canViewCosts ? item.cost : undefined,
      components: componentsByParent.get(item.id) ?? [],
      hasDoctorFee: feeServiceIds.has(item.id),
    }),
  );
}
