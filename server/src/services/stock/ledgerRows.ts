import { executeStatement, selectRows } from '../../database/queries';
import type { ItemType, MovementReason } from '../../domain/enums';
import type { StockBalance } from '../../domain/stock/costing';
import type { ReadContext, WriteContext } from '../context';

export interface BalanceRow extends StockBalance {
  itemId: string;
  type: ItemType;
  name: string;
  defaultUnitCost: number;
  /** The first count after the time that was asked for. */
  nextCountAt: Date | null;
}

export interface MovementRow {
  itemId: string;
  reason: MovementReason;
  qty: number;
  value: number;
  occurredAt: Date;
  businessDate: string;
  saleId?: string;
  saleLineId?: string;
  chargeId?: string;
  documentId?: string;
  supplier: string;
  note: string;
}

export function selectBalances(
  context: ReadContext,
  parameters: { branchId: string; itemIds: readonly string[]; occurredAt: Date },
): Promise<BalanceRow[]> {
  return selectRows(
    context,
    `SELECT items.id AS "itemId", items.type, items.name, items.cost AS "defaultUnitCost",
            COALESCE(levels.qty, 0) AS qty, COALESCE(levels.value, 0) AS value,
            levels.last_unit_cost AS "lastUnitCost",
            (SELECT MIN(occurred_at) FROM stock_movements
             WHERE item_id = items.id AND branch_id = $branchId AND reason = 'count'
               AND occurred_at > $occurredAt) AS "nextCountAt"
     FROM items
     LEFT JOIN stock_levels levels ON levels.item_id = items.id AND levels.branch_id = $branchId
     WHERE items.id = ANY($itemIds::uuid[]) AND items.business_id = $businessId`,
    { ...parameters, businessId: context.business.id },
  );
}

/** Appends the movements in order and stores the balances that they lead to, in one statement. */
export function insertMovements(
  context: WriteContext,
  branchId: string,
  movements: readonly MovementRow[],
  balances: readonly (StockBalance & { id: string; itemId: string })[],
): Promise<void> {
  return executeStatement(
    context,
    `WITH saved_levels AS (
       INSERT INTO stock_levels (id, business_id, branch_id, item_id, qty, value, last_unit_cost)
       SELECT id, $businessId::uuid, $branchId::uuid, "itemId", qty, value, "lastUnitCost"
       FROM json_to_recordset($balances)
         AS (id text, "itemId" uuid, qty numeric, value bigint, "lastUnitCost" numeric)
       ON CONFLICT (id) DO UPDATE
       SET qty = excluded.qty, value = excluded.value, last_unit_cost = excluded.last_unit_cost
     )
     INSERT INTO stock_movements (
       business_id, branch_id, actor_id, item_id, reason, qty, value, occurred_at, business_date,
       sale_id, sale_line_id, charge_id, document_id, supplier, note)
     SELECT $businessId::uuid, $branchId::uuid, $actorId::uuid, movements.*
     FROM json_to_recordset($movements) AS movements (
       "itemId" uuid, reason text, qty numeric, value bigint, "occurredAt" timestamptz,
       "businessDate" date, "saleId" uuid, "saleLineId" uuid, "chargeId" uuid, "documentId" uuid,
       supplier text, note text)`,
    {
      businessId: context.business.id,
      branchId,
      actorId: context.actor.staffId,
      movements: JSON.stringify(movements),
      balances: JSON.stringify(balances),
    },
  );
}
