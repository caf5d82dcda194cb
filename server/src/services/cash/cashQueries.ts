import { ForbiddenError } from '../../domain/errors';
import { hasPermission } from '../../domain/permissions';
import type { RecordOf } from '../../domain/records';
import { CashEntry } from '../../models/CashEntry';
import { Sale } from '../../models/Sale';
import { Shift } from '../../models/Shift';
import type { CashEntryDetail, ShiftDetail } from '../../schemas/cashSchemas';
import type { Actor, ReadContext } from '../context';
import { loadSaleRecords } from '../sales/saleRecords';
import { getBranch, getOwnedRow } from '../scope';
import { serializeRecord } from '../serialize';

/**
 * Staff without `manageCash` see their own entries, and those of shifts, which they need for the
 * expected cash. The rest would reveal costs, fees and drawings.
 */
export function isEntryVisible(actor: Actor, entry: CashEntry): boolean {
  return (
    hasPermission(actor, 'manageCash') || entry.actorId === actor.staffId || entry.shiftId !== null
  );
}

export function serializeEntry(actor: Actor, entry: CashEntry): RecordOf<'cashEntry'> {
  const record = serializeRecord('cashEntry', entry);
  const showsDetails = hasPermission(actor, 'manageCash') || entry.actorId === actor.staffId;
  return showsDetails ? record : { ...record, doctorId: null, note: '' };
}

export async function getEntryDetail(
  context: ReadContext,
  entryId: string,
): Promise<CashEntryDetail> {
  const { actor, transaction } = context;
  const entry = await getOwnedRow(context, CashEntry, entryId);
  if (!isEntryVisible(actor, entry) && !hasPermission(actor, 'viewSalesReports')) {
    throw new ForbiddenError(
      'permission_denied',
      `cash entry ${entryId} belongs to another staff member`,
    );
  }
  const reversal = await CashEntry.findOne({ where: { originalEntryId: entryId }, transaction });
  return { entry: serializeEntry(actor, entry), reversalId: reversal?.id ?? null };
}

export async function getShiftDetail(context: ReadContext, shiftId: string): Promise<ShiftDetail> {
  const shift = await getOwnedRow(context, Shift, shiftId);
  const options = { where: { shiftId }, transaction: context.transaction };
  const sales = await Sale.findAll({ attributes: ['id'], ...options });
  const entries = await CashEntry.findAll(options);
  return {
    shift: serializeRecord('shift', shift),
    sales: await loadSaleRecords(
      context,
      sales.map((sale) => sale.id),
    ),
    entries: entries.map((entry) => serializeEntry(context.actor, entry)),
  };
}

/** Reversed opening balances net to zero. */
export async function sumOpeningBalances(
  context: ReadContext,
  branchId: string,
): Promise<Record<CashEntry['account'], number>> {
  await getBranch(context, branchId);
  const entries = await CashEntry.findAll({
    where: { businessId: context.business.id, branchId, cashClass: 'opening_balance' },
    transaction: context.transaction,
  });

  const balances = { cash: 0, bank: 0, ewallet: 0 };
  for (const { account, amount } of entries) balances[account] += amount;
  return balances;
}
