import { isAwaitingPayment } from '../../domain/charges/chargeAmounts';
import type { WriteOffInput } from '../../domain/charges/writeOffInput';
import { ConflictError } from '../../domain/errors';
import { Charge } from '../../models/Charge';
import type { WriteContext } from '../context';
import { getOwnedRow } from '../scope';
import { issueItems } from '../stock/stockLedger';
import { reverseCharge } from './chargeService';

export async function writeOffCharge(
  context: WriteContext,
  chargeId: string,
  { reason }: WriteOffInput,
): Promise<void> {
  const charge = await getOwnedRow(context, Charge, chargeId);
  if (charge.reversal === 'written_off') return;
  if (!isAwaitingPayment(charge)) {
    throw new ConflictError(
      'charge_not_awaiting_payment',
      `charge ${chargeId} is paid, cancelled or part of a visit in progress`,
    );
  }

  await reverseCharge(context, charge, {
    reversal: 'written_off',
    reason,
    occurredAt: context.now,
  });
  // A medicine leaves the stock when it is sold, which this one never will be.
  if (charge.kind === 'drug' || charge.kind === 'compound') {
    await issueItems(context, { branchId: charge.branchId, reason: 'write_off', note: reason }, [
      { itemType: charge.kind, itemId: charge.refId, qty: charge.qty, chargeId },
    ]);
  }
}
