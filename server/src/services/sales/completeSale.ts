import type { SaleInput } from '../../domain/mutations/saleMutations';
import { buildSale } from '../../domain/sales/buildSale';
import { resolveLines } from '../../domain/sales/resolveLines';
import { getBranch } from '../scope';
import type { MutationContext } from '../sync/mutationHandler';
import { payCharges } from './saleCharges';
import { checkSale, listFlags } from './saleChecks';
import { consumeCredits, grantCredits } from './saleCredits';
import { findSaleReferences, loadSaleSources } from './saleSources';
import { issueSaleStock } from './saleStock';
import { insertSale } from './saleStorage';

/** Records money that was taken: what changed since the device last synced is flagged, not refused. */
export async function completeSale(context: MutationContext, input: SaleInput): Promise<void> {
  const { timeZone } = await getBranch(context, input.branchId);
  const references = await findSaleReferences(context, input);
  if (references.isStored) return;

  const lines = resolveLines(input, await loadSaleSources(context, input));
  const findings = await checkSale(context, input, lines, references);
  const { customerId, petId, shiftId } = references;
  const sale = buildSale({ ...input, customerId, petId, shiftId }, lines, {
    cashierId: context.actor.staffId,
    timeZone,
    createdAt: context.occurredAt,
    offlineCreated: context.offlineCreated,
  });

  await payCharges(context, sale, lines);
  await consumeCredits(context, lines);
  await grantCredits(context, sale);
  const { costsByLineId, hasNegativeStock } = await issueSaleStock(context, sale, lines);

  const flags = listFlags({ ...findings, negative_stock: hasNegativeStock });
  const details = { timeZone, deviceId: context.device.id, costsByLineId };
  await insertSale(context, { ...sale, flags }, details);
}
