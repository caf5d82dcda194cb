import { sumQuantities } from '../../domain/money';
import type { SaleRecord } from '../../domain/sales/buildSale';
import type { ResolvedLine } from '../../domain/sales/resolveLines';
import { getReversalLineId, type ReversedRange } from '../../domain/sales/reversal';
import type { WriteContext } from '../context';
import { issueItems, returnItems } from '../stock/stockLedger';

export async function issueSaleStock(
  context: WriteContext,
  sale: SaleRecord,
  lines: readonly ResolvedLine[],
): Promise<{ costsByLineId: Map<string, number>; hasNegativeStock: boolean }> {
  // The write-off of a charge has already taken its stock.
  const issuedLines = lines.filter((line) => line.charge?.reversal !== 'written_off');
  const { costs, hasNegativeStock } = await issueItems(
    context,
    {
      branchId: sale.branchId,
      reason: 'sale',
      saleId: sale.id,
      occurredAt: new Date(sale.createdAt),
    },
    issuedLines.map(({ id, input }) => ({
      itemType: input.itemType,
      itemId: input.itemId,
      qty: input.qty,
      saleLineId: id,
    })),
  );
  const costsByLineId = new Map(issuedLines.map((line, index) => [line.id, costs[index] ?? 0]));
  return { costsByLineId, hasNegativeStock };
}

/** Returns the negative cost of each of the reversal's lines, by line id. */
export async function returnSaleStock(
  context: WriteContext,
  reversal: SaleRecord,
  ranges: readonly ReversedRange[],
): Promise<Map<string, number>> {
  const returnedLines = ranges.map(({ line, fromQty, toQty }) => ({
    originalLineId: line.id,
    saleLineId: getReversalLineId(reversal.id, line.id),
    soldQty: line.qty,
    previousQty: fromQty,
    qty: sumQuantities([toQty, -fromQty]),
  }));
  const source = { branchId: reversal.branchId, saleId: reversal.id };
  const costs = await returnItems(context, source, returnedLines);
  return new Map(returnedLines.map((line, index) => [line.saleLineId, -(costs[index] ?? 0)]));
}
