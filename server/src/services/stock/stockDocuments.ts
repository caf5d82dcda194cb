import { ValidationError } from '../../domain/errors';
import { multiplyAmount, sumAmounts } from '../../domain/money';
import { assertPermission } from '../../domain/permissions';
import type {
  CountInput,
  DeliveryInput,
  RevaluationInput,
  TransferInput,
  WriteOffInput,
} from '../../domain/stock/stockInputs';
import { postCashEntry } from '../cash/postCashEntry';
import { assertShiftIsOpen } from '../cash/shiftService';
import type { WriteContext } from '../context';
import { getActiveBranch } from '../scope';
import { MovementBatch, type MovementSource } from './MovementBatch';
import { countStock } from './stockCounts';
import { receiveItems } from './stockLedger';

// Stock enters only an active branch, but can still be cleared out of a deactivated one.

export function toMovementSource(document: {
  id: string;
  branchId: string;
  note?: string;
}): MovementSource {
  return { documentId: document.id, branchId: document.branchId, note: document.note };
}

async function postDeliveryPayment(context: WriteContext, input: DeliveryInput): Promise<void> {
  const { id, branchId, payment } = input;
  const totalCost = sumAmounts(input.lines.map((line) => line.totalCost));
  if (!payment || totalCost === 0) return;

  if (payment.shiftId) assertPermission(context.actor, 'manageCash');
  await assertShiftIsOpen(context, branchId, payment.shiftId);
  await postCashEntry(context, {
    ...payment,
    id,
    branchId,
    cashClass: 'stock_purchase',
    amount: -totalCost,
    note: [input.supplier, input.note].filter(Boolean).join(' · '),
  });
}

export async function postDelivery(context: WriteContext, input: DeliveryInput): Promise<void> {
  await getActiveBranch(context, input.branchId);
  const source = { ...toMovementSource(input), supplier: input.supplier };
  await receiveItems(context, { ...source, reason: 'receipt' }, input.lines);
  await postDeliveryPayment(context, input);
}

export function postCount(context: WriteContext, input: CountInput): Promise<void> {
  return countStock(context, toMovementSource(input), input.lines);
}

export async function postWriteOff(context: WriteContext, input: WriteOffInput): Promise<void> {
  const batch = await MovementBatch.open(context, toMovementSource(input), input.lines);
  for (const { itemId, qty } of input.lines) batch.issue({ itemId, reason: 'write_off' }, qty);
  await batch.save();
}

export async function postTransfer(context: WriteContext, input: TransferInput): Promise<void> {
  const { toBranchId, lines } = input;
  if (toBranchId === input.branchId) {
    throw new ValidationError('same_branch', `toBranchId ${toBranchId} equals branchId`);
  }
  await getActiveBranch(context, toBranchId);

  const source = toMovementSource(input);
  const outbound = await MovementBatch.open(context, source, lines);
  const inbound = await MovementBatch.open(context, { ...source, branchId: toBranchId }, lines);
  for (const { itemId, qty } of lines) {
    const cost = outbound.issue({ itemId, reason: 'transfer' }, qty);
    inbound.receive({ itemId, reason: 'transfer' }, qty, cost);
  }
  await outbound.save();
  await inbound.save();
}

export async function postRevaluation(
  context: WriteContext,
  input: RevaluationInput,
): Promise<void> {
  const batch = await MovementBatch.open(context, toMovementSource(input), input.lines);
  for (const { itemId, unitCost } of input.lines) {
    batch.revalue(itemId, multiplyAmount(unitCost, batch.getBalance(itemId).qty));
  }
  await batch.save();
}
