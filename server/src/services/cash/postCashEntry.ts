import { buildCashEntry, type CashEntryDraft } from '../../domain/cash/cashEntries';
import { CashEntry } from '../../models/CashEntry';
import type { WriteContext } from '../context';
import { getBusinessDate } from '../scope';
import { trackChange } from '../sync/changeLog';

/** The caller has checked that the draft's shift, category and doctor belong to the business. */
export async function postCashEntry(
  context: WriteContext,
  draft: CashEntryDraft,
  occurredAt: Date = context.now,
): Promise<void> {
  const businessDate = await getBusinessDate(context, draft.branchId, occurredAt);
  const entry = buildCashEntry(draft, {
    businessDate,
    actorId: context.actor.staffId,
    createdAt: occurredAt.toISOString(),
  });

  await CashEntry.create(
    { ...entry, businessId: context.business.id, createdAt: occurredAt },
    { transaction: context.transaction },
  );
  trackChange(context, {
    type: 'cashEntry',
    id: entry.id,
    branchId: entry.branchId,
    closedOn: businessDate,
  });
}
