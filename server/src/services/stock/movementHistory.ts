import { selectRows } from '../../database/queries';
import { NotFoundError } from '../../domain/errors';
import { Item } from '../../models/Item';
import { StockMovement } from '../../models/StockMovement';
import type {
  MovementListQuery,
  MovementListResponse,
  MovementResponse,
  MovementSummary,
} from '../../schemas/stockSchemas';
import type { ReadContext } from '../context';
import { getOwnedRow, resolveBranches } from '../scope';

const PAGE_SIZE = 50;

/**
 * Returns the latest movements with an id below `beforeId`, each with its running level. Levels are
 * worked back from the current one, so that older movements are never read.
 */
async function selectMovements(
  context: ReadContext,
  parameters: { itemId: string; branchIds: string[]; beforeId: number; limit: number },
): Promise<MovementSummary[]> {
  const rows = await selectRows<Omit<MovementSummary, 'occurredAt'> & { occurredAt: Date }>(
    context,
    `WITH balances AS MATERIALIZED (
       SELECT branch_id, levels.qty - later.qty AS qty, levels.value - later.value AS value
       FROM stock_levels AS levels, LATERAL (
         SELECT COALESCE(SUM(qty), 0) AS qty, COALESCE(SUM(value), 0) AS value FROM stock_movements
         WHERE item_id = $itemId AND branch_id = levels.branch_id AND id >= $beforeId
       ) AS later
       WHERE item_id = $itemId AND branch_id = ANY($branchIds::uuid[])
     ), page AS (
       SELECT latest.*, balances.qty + latest.qty - SUM(latest.qty) OVER postings AS qty_after,
              balances.value + latest.value - SUM(latest.value) OVER postings AS value_after
       FROM balances, LATERAL (
         SELECT * FROM stock_movements
         WHERE item_id = $itemId AND branch_id = balances.branch_id AND id < $beforeId
         ORDER BY id DESC LIMIT $limit
       ) AS latest
       WINDOW postings AS (PARTITION BY latest.branch_id ORDER BY latest.id DESC)
       ORDER BY latest.id DESC
       LIMIT $limit
     )
     SELECT page.id, page.item_id AS "itemId", page.branch_id AS "branchId",
            branches.name AS "branchName", page.reason, page.qty, page.value,
            page.qty_after AS "qtyAfter", page.value_after AS "valueAfter",
            page.business_date::text AS "businessDate", page.occurred_at AS "occurredAt",
            page.sale_id AS "saleId", sales.number AS "saleNumber", page.supplier, page.note,
            staff.name AS "actorName"
     FROM page
     JOIN branches ON branches.id = page.branch_id
     JOIN staff ON staff.id = page.actor_id
     LEFT JOIN sales ON sales.id = page.sale_id
     ORDER BY page.id DESC`,
    parameters,
  );
  return rows.map((row) => ({ ...row, occurredAt: row.occurredAt.toISOString() }));
}

export async function listMovements(
  context: ReadContext,
  query: MovementListQuery,
): Promise<MovementListResponse> {
  const item = await getOwnedRow(context, Item, query.itemId);
  const branches = await resolveBranches(context, query.branch);
  const rows = await selectMovements(context, {
    itemId: item.id,
    branchIds: branches.map((branch) => branch.id),
    beforeId: query.before ?? Number.MAX_SAFE_INTEGER,
    limit: PAGE_SIZE + 1,
  });
  const movements = rows.slice(0, PAGE_SIZE);
  const lastMovement = rows.length > PAGE_SIZE ? movements.at(-1) : undefined;
  return { movements, nextCursor: lastMovement?.id ?? null };
}

async function findOtherBranchName(
  context: ReadContext,
  movement: StockMovement,
): Promise<string | null> {
  if (movement.reason !== 'transfer') return null;

  const ends = await StockMovement.findAll({
    where: { documentId: movement.documentId, itemId: movement.itemId, reason: 'transfer' },
    transaction: context.transaction,
  });
  const otherEnd = ends.find((end) => end.branchId !== movement.branchId);
  return context.actor.branches.find((branch) => branch.id === otherEnd?.branchId)?.name ?? null;
}

export async function getMovement(context: ReadContext, id: number): Promise<MovementResponse> {
  const movement = await getOwnedRow(context, StockMovement, String(id));
  const item = await getOwnedRow(context, Item, movement.itemId);
  const [summary] = await selectMovements(context, {
    itemId: item.id,
    branchIds: [movement.branchId],
    beforeId: id + 1,
    limit: 1,
  });
  if (!summary) throw new NotFoundError('StockMovement', String(id));

  return {
    ...summary,
    itemName: item.name,
    unit: item.unit,
    chargeId: movement.chargeId,
    otherBranchName: await findOtherBranchName(context, movement),
  };
}
