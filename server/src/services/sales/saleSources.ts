import type { Model, ModelStatic, WhereOptions } from 'sequelize';

import { selectRow } from '../../database/queries';
import type { SaleInput } from '../../domain/mutations/saleMutations';
import type { SaleSources } from '../../domain/sales/resolveLines';
import { Charge } from '../../models/Charge';
import { Item } from '../../models/Item';
import { PackageCredit } from '../../models/PackageCredit';
import { Room } from '../../models/Room';
import type { ReadContext } from '../context';

export interface SaleReferences {
  isStored: boolean;
  isNumberTaken: boolean;
  /** Null when the business has no such customer or pet, or the branch no such shift. */
  customerId: string | null;
  petId: string | null;
  shiftId: string | null;
}

export function findSaleReferences(context: ReadContext, sale: SaleInput): Promise<SaleReferences> {
  return selectRow<SaleReferences>(
    context,
    `SELECT
       EXISTS (SELECT FROM sales WHERE business_id = $businessId AND id = $id) AS "isStored",
       EXISTS (SELECT FROM sales WHERE business_id = $businessId AND upper(number) = upper($number))
         AS "isNumberTaken",
       (SELECT id FROM customers WHERE business_id = $businessId AND id = $customerId)
         AS "customerId",
       (SELECT id FROM pets WHERE business_id = $businessId AND id = $petId) AS "petId",
       (SELECT id FROM shifts WHERE branch_id = $branchId AND id = $shiftId) AS "shiftId"`,
    {
      businessId: context.business.id,
      id: sale.id,
      number: sale.number,
      customerId: sale.customerId ?? null,
      petId: sale.petId ?? null,
      branchId: sale.branchId,
      shiftId: sale.shiftId ?? null,
    },
  );
}

/** Unlike `loadOwnedRows`, tolerates unknown ids: a missing record must not lose the sale. */
async function findRowsById<Row extends Model & { id: string }>(
  { business, transaction }: ReadContext,
  model: ModelStatic<Row>,
  ids: string[],
): Promise<(id: string) => Row | undefined> {
  const where: WhereOptions = { id: ids, businessId: business.id };
  const rows = ids.length > 0 ? await model.findAll({ where, raw: true, transaction }) : [];
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return (id) => rowsById.get(id);
}

export async function loadSaleSources(
  context: ReadContext,
  { lines }: SaleInput,
): Promise<SaleSources> {
  const itemIds = lines.filter((line) => line.itemType !== 'room').map((line) => line.itemId);
  const roomIds = lines.filter((line) => line.itemType === 'room').map((line) => line.itemId);
  const chargeIds = lines.flatMap((line) => line.chargeId ?? []);
  const creditIds = lines.flatMap((line) => line.packageCreditId ?? []);
  return {
    getItem: await findRowsById(context, Item, itemIds),
    getRoom: await findRowsById(context, Room, roomIds),
    getCharge: await findRowsById(context, Charge, chargeIds),
    getCredit: await findRowsById(context, PackageCredit, creditIds),
  };
}
