import type { CashAccount, CashClass, CashEntryType } from '../enums';
import { ValidationError } from '../errors';
import { deriveId } from '../ids';
import type { PayloadOf } from '../mutations';
import { assertPermission, type PermissionHolder } from '../permissions';
import type { RecordOf } from '../records';

/** What the author of a cash entry decides. `amount` is negative when money leaves the account. */
export interface CashEntryDraft {
  id: string;
  branchId: string;
  account: CashAccount;
  cashClass: CashClass;
  amount: number;
  category?: { id: string | null; name: string };
  note?: string;
  shiftId?: string | null;
  doctorId?: string | null;
  transferId?: string | null;
  originalEntryId?: string;
}

export interface CashEntryOrigin {
  businessDate: string;
  actorId: string;
  createdAt: string;
}

/** The classes that a category can have. The others come from their own actions. */
export const CATEGORY_CLASSES = [
  'operating_expense',
  'other_income',
  'stock_purchase',
  'tax_payment',
  'equipment',
  'owner_drawing',
  'owner_contribution',
] as const satisfies readonly CashClass[];

const INCOME_CLASSES: readonly CashClass[] = [
  'other_income',
  'owner_contribution',
  'opening_balance',
];

/** The classes that staff without `manageCash` may record, from the drawer only. */
export const DRAWER_CLASSES: readonly CashClass[] = ['operating_expense', 'other_income'];

export function getEntryType(cashClass: CashClass): CashEntryType {
  return INCOME_CLASSES.includes(cashClass) ? 'income' : 'expense';
}

export function buildCashEntry(
  draft: CashEntryDraft,
  origin: CashEntryOrigin,
): RecordOf<'cashEntry'> {
  return {
    ...origin,
    id: draft.id,
    branchId: draft.branchId,
    type: draft.amount > 0 ? 'income' : 'expense',
    account: draft.account,
    cashClass: draft.cashClass,
    categoryId: draft.category?.id ?? null,
    category: draft.category?.name ?? '',
    amount: draft.amount,
    note: draft.note ?? '',
    // Only cash passes through a drawer.
    shiftId: draft.account === 'cash' ? (draft.shiftId ?? null) : null,
    doctorId: draft.doctorId ?? null,
    transferId: draft.transferId ?? null,
    originalEntryId: draft.originalEntryId ?? null,
  };
}

export function draftCategoryEntry(
  author: PermissionHolder,
  payload: PayloadOf<'cashEntry.create'>,
  category: RecordOf<'cashCategory'>,
): CashEntryDraft {
  const { cashClass } = category;
  const isDrawerEntry = payload.account === 'cash' && DRAWER_CLASSES.includes(cashClass);
  if (!isDrawerEntry) assertPermission(author, 'manageCash');

  const amount = getEntryType(cashClass) === 'income' ? payload.amount : -payload.amount;
  return { ...payload, cashClass, category, amount };
}

/** Returns the pair of entries, which sums to zero. */
export function draftTransferEntries(
  author: PermissionHolder,
  payload: PayloadOf<'cashEntry.transfer'>,
): CashEntryDraft[] {
  const { id, account, toAccount, amount } = payload;
  if (account === toAccount) {
    throw new ValidationError('same_account', `toAccount must differ from account ${account}`);
  }
  const isBankDeposit = account === 'cash' && toAccount === 'bank';
  if (!isBankDeposit) assertPermission(author, 'manageCash');

  const transfer = { ...payload, cashClass: 'transfer' as const, transferId: id };
  return [
    { ...transfer, amount: -amount },
    { ...transfer, id: deriveId(id, 'destination'), account: toAccount },
  ];
}

export function draftOpeningBalanceEntry(
  payload: PayloadOf<'cashEntry.addOpeningBalance'>,
): CashEntryDraft {
  return { ...payload, cashClass: 'opening_balance' };
}
