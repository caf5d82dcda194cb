import {
  buildCashEntry,
  draftCategoryEntry,
  draftOpeningBalanceEntry,
  draftTransferEntries,
  type CashEntryDraft,
} from '@domain/cash/cashEntries';
import { toBusinessDate } from '@domain/dates';

import {
  upsertRecord,
  type RecordChange,
  type RecordView,
  type ReducerContext,
  type Reducers,
} from './reducer';

function addEntries(
  view: RecordView,
  drafts: CashEntryDraft[],
  { createdAt, staffId }: ReducerContext,
): RecordChange[] {
  return drafts.flatMap((draft) => {
    const branch = view.get('branch', draft.branchId);
    if (!branch || view.get('cashEntry', draft.id)) return [];
    const businessDate = toBusinessDate(new Date(createdAt), branch.timeZone);
    return upsertRecord(
      'cashEntry',
      buildCashEntry(draft, { businessDate, createdAt, actorId: staffId }),
    );
  });
}

export const cashReducers = {
  'shift.open': (view, payload, { createdAt, staffId, deviceId }) => {
    if (view.get('shift', payload.id)) return [];
    return [
      upsertRecord('shift', {
        ...payload,
        staffId,
        deviceId,
        openedAt: createdAt,
        closedAt: null,
        closedDate: null,
        countedCash: null,
        note: '',
        reviewedAt: null,
      }),
    ];
  },

  'shift.close': (view, { id, countedCash, note = '' }, { createdAt }) => {
    const shift = view.get('shift', id);
    const branch = shift && view.get('branch', shift.branchId);
    if (!shift || !branch || shift.closedAt) return [];
    const closedDate = toBusinessDate(new Date(createdAt), branch.timeZone);
    return [
      upsertRecord('shift', { ...shift, countedCash, note, closedDate, closedAt: createdAt }),
    ];
  },

  'cashEntry.create': (view, payload, context) => {
    const author = view.get('staff', context.staffId);
    const category = view.get('cashCategory', payload.categoryId);
    if (!author || !category) return [];
    return addEntries(view, [draftCategoryEntry(author, payload, category)], context);
  },

  'cashEntry.transfer': (view, payload, context) => {
    const author = view.get('staff', context.staffId);
    return author ? addEntries(view, draftTransferEntries(author, payload), context) : [];
  },

  'cashEntry.addOpeningBalance': (view, payload, context) =>
    addEntries(view, [draftOpeningBalanceEntry(payload)], context),
} satisfies Partial<Reducers>;
