import { selectRows } from '../../database/queries';
import { isStockedType } from '../../domain/catalog/itemRules';
import type { LineType } from '../../domain/enums';
import { groupBy } from '../../domain/groupBy';
import { prorateAmount, sumAmounts, sumQuantities } from '../../domain/money';
import { scaleQty, subtractQty } from '../../domain/stock/costing';
import { StockMovement } from '../../models/StockMovement';
import type { ReadContext, WriteContext } from '../context';
import { MovementBatch, type MovementSource } from './MovementBatch';

export interface IssueLine {
  itemType: LineType;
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
async function listConsumptions(
  context: ReadContext,
  lines: readonly IssueLine[],
): Promise<Consumption[]> {
  const listItemIds = (matches: (type: LineType) => boolean): string[] => [
    ...new Set(lines.filter((line) => matches(line.itemType)).map((line) => line.itemId)),
  ];
  const ownStock = listItemIds(isStockedType).map((itemId) => ({
    soldItemId: itemId,
    itemId,
    qtyPerUnit: 1,
  }));
  const compoundIds = listItemIds((type) => type === 'compound');
  if (compoundIds.length === 0) return ownStock;

  const ingredients = await selectRows<Consumption>(
    context,
    `SELECT parent_id AS "soldItemId", item_id AS "itemId", qty AS "qtyPerUnit"
     FROM item_components
     WHERE parent_id = ANY($compoundIds::uuid[]) AND business_id = $businessId
     ORDER BY item_id`,
    { compoundIds, businessId: context.business.id },
  );
  return [...ownStock, ...ingredients];
}

/** Takes the stock that `lines` consume, and returns the cost of each line. */
export async function issueItems(
  context: WriteContext,
  source: MovementSource & { reason: 'sale' | 'write_off' },
  lines: readonly IssueLine[],
): Promise<{ costs: number[]; hasNegativeStock: boolean }> {
  const consumptions = await listConsumptions(context, lines);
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
