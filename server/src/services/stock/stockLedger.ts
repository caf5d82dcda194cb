import { selectRows } from '../../database/queries';
import { groupBy } from '../../domain/groupBy';
import { prorateAmount, sumAmounts, sumQuantities } from '../../domain/money';
import { scaleQty, subtractQty } from '../../domain/stock/costing';
import { StockMovement } from '../../models/StockMovement';
import type { ReadContext, WriteContext } from '../context';
import { MovementBatch, type MovementSource } from './MovementBatch';

export interface IssueLine {
  itemId: string;
  qty: number;
  saleLineId?: string;
  chargeId?: string;
}

export interface ReturnLine {
  originalLineId: string;
  /** The line of the reversal. */
  saleLineId: string;
  soldQty: number;
  /** The quantity that earlier refunds reversed. */
  previousQty: number;
  qty: number;
}

interface Consumption {
  soldItemId: string;
  itemId: string;
  qtyPerUnit: number;
}

/** Lists the stock that one unit of each item consumes: itself, its ingredients or nothing. */
function selectConsumptions(context: ReadContext, itemIds: string[]): Promise<Consumption[]> {
  return selectRows(
    context,
    `SELECT items.id AS "soldItemId", COALESCE(components.item_id, items.id) AS "itemId",
            COALESCE(components.qty, 1) AS "qtyPerUnit"
     FROM items
     LEFT JOIN item_components components
       ON components.parent_id = items.id AND items.type = 'compound'
     WHERE items.id = ANY($itemIds::uuid[]) AND items.business_id = $businessId
       AND (items.type IN ('product', 'drug') OR components.item_id IS NOT NULL)
     ORDER BY components.item_id`,
    { itemIds, businessId: context.business.id },
  );
}

/** Takes the stock that `lines` consume, and returns the cost of each line. */
export async function issueItems(
  context: WriteContext,
  source: MovementSource & { reason: 'sale' | 'write_off' },
  lines: readonly IssueLine[],
): Promise<{ costs: number[]; hasNegativeStock: boolean }> {
  const consumptions = await selectConsumptions(
    context,
    lines.map((line) => line.itemId),
  );
  const consumptionsByItem = groupBy(consumptions, (consumption) => consumption.soldItemId);
  const batch = await MovementBatch.open(context, source, consumptions);

  const issueConsumption = (line: IssueLine, { itemId, qtyPerUnit }: Consumption): number => {
    const entry = { itemId, saleLineId: line.saleLineId, chargeId: line.chargeId };
    const qty = scaleQty(qtyPerUnit, line.qty);
    const cost = batch.issue({ ...entry, reason: source.reason }, qty);

    // A count that followed this issue, but was posted before it, already saw these units gone.
    const { nextCountAt } = batch.getBalance(itemId);
    if (nextCountAt) {
      batch.receive({ ...entry, reason: 'count', occurredAt: nextCountAt }, qty, cost);
    }
    return cost;
  };
  const costs = lines.map((line) => {
    const lineConsumptions = consumptionsByItem.get(line.itemId) ?? [];
    return sumAmounts(lineConsumptions.map((consumption) => issueConsumption(line, consumption)));
  });

  await batch.save();
  const hasNegativeStock = consumptions.some(({ itemId }) => batch.getBalance(itemId).qty < 0);
  return { costs, hasNegativeStock };
}

/** Restores sold stock at the cost that it left with, and returns the cost of each line. */
export async function returnItems(
  context: WriteContext,
  source: MovementSource,
  lines: readonly ReturnLine[],
): Promise<number[]> {
  const issues = await StockMovement.findAll({
    where: { saleLineId: lines.map((line) => line.originalLineId), reason: 'sale' },
    order: ['id'],
    raw: true,
    transaction: context.transaction,
  });
  const issuesByLine = groupBy(issues, (issue) => issue.saleLineId);
  const batch = await MovementBatch.open(context, source, issues);

  const returnIssue = (line: ReturnLine, issue: StockMovement): number => {
    // Differences of cumulative shares add up to the issue exactly, however they round.
    const { soldQty, previousQty, saleLineId } = line;
    const cumulativeQty = sumQuantities([previousQty, line.qty]);
    const qty = subtractQty(
      scaleQty(-issue.qty, cumulativeQty, soldQty),
      scaleQty(-issue.qty, previousQty, soldQty),
    );
    const cost =
      prorateAmount(-issue.value, cumulativeQty, soldQty) -
      prorateAmount(-issue.value, previousQty, soldQty);
    batch.receive({ itemId: issue.itemId, reason: 'return', saleLineId }, qty, cost);
    return cost;
  };
  const costs = lines.map((line) => {
    const lineIssues = issuesByLine.get(line.originalLineId) ?? [];
    return sumAmounts(lineIssues.map((issue) => returnIssue(line, issue)));
  });

  await batch.save();
  return costs;
}

/** `totalCost` defaults to `qty` × the item's cost. An imported opening `qty` may be negative. */
export async function receiveItems(
  context: WriteContext,
  source: MovementSource & { reason: 'opening' | 'receipt' },
  lines: readonly { itemId: string; qty: number; totalCost?: number }[],
): Promise<void> {
  const batch = await MovementBatch.open(context, source, lines);
  for (const { itemId, qty, totalCost } of lines) {
    const entry = { itemId, reason: source.reason };
    if (qty > 0) batch.receive(entry, qty, totalCost);
    if (qty < 0) batch.issue(entry, -qty);
  }
  await batch.save();
}
