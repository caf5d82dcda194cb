import type { CashReversalInput, PayoutInput } from '../../domain/cash/cashInputs';
import { ConflictError, ValidationError } from '../../domain/errors';
import { deriveId } from '../../domain/ids';
import { isPractisingDoctor } from '../../domain/permissions';
import { CashEntry } from '../../models/CashEntry';
import { FeeEntry } from '../../models/FeeEntry';
import { Staff } from '../../models/Staff';
import type { WriteContext } from '../context';
import { claimOperation } from '../idempotency';
import { getOwnedRow } from '../scope';
import { postCashEntry } from './postCashEntry';
import { assertShiftIsOpen } from './shiftService';

export async function recordPayout(context: WriteContext, input: PayoutInput): Promise<void> {
  if (!(await claimOperation(context, input.id, 'payout'))) return;

  const doctor = await getOwnedRow(context, Staff, input.doctorId);
  // A former doctor can still be owed fees.
  const isPayable =
    isPractisingDoctor(doctor) ||
    (await FeeEntry.findOne({
      where: { businessId: doctor.businessId, doctorId: doctor.id },
      transaction: context.transaction,
    }));
  if (!isPayable)
    throw new ValidationError('not_a_doctor', `doctorId ${doctor.id} is not a doctor`);

  await assertShiftIsOpen(context, input.branchId, input.shiftId);
  await postCashEntry(context, { ...input, cashClass: 'doctor_payout', amount: -input.amount });
}

/** Posts the opposite entry, dated today. Both halves of a transfer are reversed together. */
export async function reverseCashEntry(
  context: WriteContext,
  entryId: string,
  input: CashReversalInput,
): Promise<void> {
  const { transaction } = context;
  const entry = await getOwnedRow(context, CashEntry, entryId);
  if (!(await claimOperation(context, input.id, 'cashEntry.reverse'))) return;

  if (entry.originalEntryId) {
    throw new ValidationError('entry_is_reversal', `cash entry ${entryId} is itself a reversal`);
  }
  if ((await CashEntry.count({ where: { originalEntryId: entryId }, transaction })) > 0) {
    throw new ConflictError('entry_already_reversed', `cash entry ${entryId} is already reversed`);
  }
  await assertShiftIsOpen(context, entry.branchId, input.shiftId);

  const { businessId, businessDate, transferId } = entry;
  const originals = transferId
    ? await CashEntry.findAll({ where: { businessId, businessDate, transferId }, transaction })
    : [entry];
  for (const original of originals) {
    await postCashEntry(context, {
      id: original.id === entryId ? input.id : deriveId(input.id, 'counterpart'),
      branchId: original.branchId,
      account: original.account,
      cashClass: original.cashClass,
      category: { id: original.categoryId, name: original.category },
      amount: -original.amount,
      note: input.reason,
      shiftId: original.cashClass === 'opening_balance' ? null : input.shiftId,
      doctorId: original.doctorId,
      transferId: transferId && input.id,
      originalEntryId: original.id,
    });
  }
}
