import { differenceInMinutes } from 'date-fns';

import { SALE_FLAGS, type SaleFlag } from '../../domain/enums';
import { ForbiddenError } from '../../domain/errors';
import type { SaleInput } from '../../domain/mutations/saleMutations';
import { assertPermission, hasPermission } from '../../domain/permissions';
import { getRemainingQty, redeemCredits } from '../../domain/sales/packageCredits';
import type { ResolvedLine } from '../../domain/sales/resolveLines';
import type { MutationContext } from '../sync/mutationHandler';
import { isRecentlyReplacedPrice, isRecentlyReplacedTaxSettings } from './replacedValues';
import type { SaleReferences } from './saleSources';

/** A sale can be made while a pull that reports an empty queue is in flight. */
const BACKDATING_TOLERANCE_MINUTES = 2;

export type SaleFindings = Partial<Record<SaleFlag, boolean>>;

export function listFlags(findings: SaleFindings): SaleFlag[] {
  return SALE_FLAGS.filter((flag) => findings[flag]);
}

/** Returns true when the sale uses settings that were replaced recently. */
async function checkTaxSettings(context: MutationContext, sale: SaleInput): Promise<boolean> {
  const { business, actor } = context;
  const isCurrent =
    sale.taxRate === business.taxRate &&
    sale.pricesIncludeTax === business.pricesIncludeTax &&
    sale.roundingIncrement === business.roundingIncrement;
  if (isCurrent) return false;
  if (await isRecentlyReplacedTaxSettings(context, sale)) return true;
  if (hasPermission(actor, 'overridePrices')) return false;
  throw new ForbiddenError(
    'tax_settings_denied',
    "taxRate, pricesIncludeTax or roundingIncrement differs from the business's setting",
  );
}

/** Returns true when the line uses a catalog price that was replaced recently. */
async function checkPrice(context: MutationContext, line: ResolvedLine): Promise<boolean> {
  const { input, charge, credit } = line;
  const expectedPrice = credit ? 0 : (charge?.price ?? line.catalogPrice);
  const expectedQty = charge?.qty ?? input.qty;
  if (input.price === expectedPrice && input.qty === expectedQty) return false;

  const isFromCatalog = !charge && !credit;
  if (isFromCatalog && (await isRecentlyReplacedPrice(context, input.itemId, input.price))) {
    return true;
  }
  if (hasPermission(context.actor, 'overridePrices')) return false;
  throw new ForbiddenError(
    'sale_price_denied',
    `qty ${input.qty} at price ${input.price} of ${input.itemId} differs from qty ${expectedQty} at price ${expectedPrice}`,
    { name: line.name },
  );
}

function isChargePaidTwice(lines: readonly ResolvedLine[]): boolean {
  const charges = lines.flatMap((line) => line.charge ?? []);
  const distinctIds = new Set(charges.map((charge) => charge.id));
  return (
    distinctIds.size < charges.length || charges.some(({ paid, reversal }) => paid || reversal)
  );
}

function isBackdated({ device, occurredAt }: MutationContext): boolean {
  if (!device.lastSyncedAt) return false;
  return differenceInMinutes(device.lastSyncedAt, occurredAt) >= BACKDATING_TOLERANCE_MINUTES;
}

/** Refuses what the actor may not do, and returns what is accepted but needs an Owner's review. */
export async function checkSale(
  context: MutationContext,
  sale: SaleInput,
  lines: readonly ResolvedLine[],
  references: SaleReferences,
): Promise<SaleFindings> {
  if (sale.orderDiscount > 0 || sale.lines.some((line) => line.discount > 0)) {
    assertPermission(context.actor, 'giveDiscounts');
  }
  let hasReplacedPrice = false;
  for (const line of lines) {
    if (await checkPrice(context, line)) hasReplacedPrice = true;
  }

  return {
    replaced_price: hasReplacedPrice,
    replaced_tax_settings: await checkTaxSettings(context, sale),
    // A charge stays payable after its item is archived.
    archived_item: lines.some((line) => line.archived && !line.charge),
    charge_paid_twice: isChargePaidTwice(lines),
    missing_charge: lines.some((line) => line.input.chargeId && !line.charge),
    credit_used_up: redeemCredits(lines).some((credit) => getRemainingQty(credit) < 0),
    missing_customer: Boolean(sale.customerId) && !references.customerId,
    duplicate_number: references.isNumberTaken,
    backdated: isBackdated(context),
    future_time: context.hadFutureTime,
  };
}
