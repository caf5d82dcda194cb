import { selectRow } from '../../database/queries';
import type { BusinessChanges } from '../../domain/accountInputs';
import { getCurrencyExponent } from '../../domain/currencies';
import { ConflictError } from '../../domain/errors';
import { ReplacedTaxSettings } from '../../models/ReplacedTaxSettings';
import { recordAuditEntry } from '../audit/auditLog';
import type { ReadContext, WriteContext } from '../context';
import { trackChange } from '../sync/changeLog';

const TAX_SETTINGS = ['taxRate', 'pricesIncludeTax', 'roundingIncrement'] as const;

/** Every other amount refers to a row of one of these tables. */
async function assertNoAmountExists(context: ReadContext): Promise<void> {
  const { hasAmount } = await selectRow<{ hasAmount: boolean }>(
    context,
    `SELECT EXISTS (SELECT FROM items WHERE business_id = $businessId)
         OR EXISTS (SELECT FROM rooms WHERE business_id = $businessId)
         OR EXISTS (SELECT FROM shifts WHERE business_id = $businessId)
         OR EXISTS (SELECT FROM cash_entries WHERE business_id = $businessId) AS "hasAmount"`,
    { businessId: context.business.id },
  );
  if (hasAmount)
    throw new ConflictError('currency_fixed', 'currency cannot change once an amount exists');
}

export async function updateBusiness(
  context: WriteContext,
  changes: BusinessChanges,
): Promise<void> {
  const { business, transaction } = context;
  const previous = business.toJSON();

  business.set(changes);
  if (business.changed('currency')) {
    await assertNoAmountExists(context);
    business.currencyExponent = getCurrencyExponent(business.currency);
  }
  if (TAX_SETTINGS.some((setting) => business.changed(setting))) {
    // Devices that are offline keep selling with the previous settings.
    const { taxRate, pricesIncludeTax, roundingIncrement } = previous;
    await ReplacedTaxSettings.create(
      {
        businessId: business.id,
        taxRate,
        pricesIncludeTax,
        roundingIncrement,
        replacedAt: context.now,
      },
      { transaction },
    );
  }

  await business.save({ transaction });
  await recordAuditEntry(
    context,
    { type: 'business', id: business.id, name: business.name },
    previous,
    changes,
  );
  trackChange(context, { type: 'business', id: business.id });
}
