import { insertRows } from '../../database/bulkInsert';
import { getStockId } from '../../domain/ids';
import { StockLevel } from '../../models/StockLevel';
import type { WriteContext } from '../context';
import { getBranch } from '../scope';
import { trackStock } from './MovementBatch';

export async function setMinimumStock(
  context: WriteContext,
  items: readonly { id: string; minimumStock?: { branchId: string; minQty: number }[] }[],
): Promise<void> {
  const levels = items.flatMap(({ id: itemId, minimumStock = [] }) =>
    minimumStock.map(({ branchId, minQty }) => ({
      id: getStockId(branchId, itemId),
      businessId: context.business.id,
      branchId,
      itemId,
      minQty,
    })),
  );
  for (const { branchId, itemId } of levels) {
    await getBranch(context, branchId);
    trackStock(context, branchId, itemId);
  }
  await insertRows(context, StockLevel, levels, ['minQty']);
}
