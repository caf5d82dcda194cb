import {
  draftCategoryEntry,
  draftOpeningBalanceEntry,
  draftTransferEntries,
} from '../../domain/cash/cashEntries';
import type { cashMutations } from '../../domain/mutations/cashMutations';
import { CashCategory } from '../../models/CashCategory';
import { getOwnedRow } from '../scope';
import type { MutationHandlers } from '../sync/mutationHandler';
import { postCashEntry } from './postCashEntry';
import { closeShift, openShift, resolveShiftId } from './shiftService';

export const cashHandlers: MutationHandlers<keyof typeof cashMutations> = {
  'shift.open': openShift,
  'shift.close': closeShift,

  async 'cashEntry.create'(context, payload) {
    const category = await getOwnedRow(context, CashCategory, payload.categoryId);
    const shiftId = await resolveShiftId(context, payload.branchId, payload.shiftId);
    const draft = draftCategoryEntry(context.actor, { ...payload, shiftId }, category);
    await postCashEntry(context, draft, context.occurredAt);
  },

  async 'cashEntry.transfer'(context, payload) {
    const shiftId = await resolveShiftId(context, payload.branchId, payload.shiftId);
    for (const draft of draftTransferEntries(context.actor, { ...payload, shiftId })) {
      await postCashEntry(context, draft, context.occurredAt);
    }
  },

  async 'cashEntry.addOpeningBalance'(context, payload) {
    await postCashEntry(context, draftOpeningBalanceEntry(payload), context.occurredAt);
  },
};
