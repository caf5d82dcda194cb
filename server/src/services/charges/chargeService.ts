import { toBusinessDate } from '../../domain/dates';
import type { ChargeReversal } from '../../domain/enums';
import type { RecordOf } from '../../domain/records';
import { Charge } from '../../models/Charge';
import type { WriteContext } from '../context';
import { findOwnedRow } from '../scope';
import { trackChange } from '../sync/changeLog';
import { accrueFee, reverseFee } from './feeEntries';

export interface ChargeReversalInput {
  reversal: ChargeReversal;
  reason: string;
  occurredAt: Date;
}

/** Devices keep a charge until it is paid or reversed, and for the retention period after that. */
export function trackCharge(context: WriteContext, charge: Charge): void {
  const isSettled = charge.paid || Boolean(charge.reversal);
  trackChange(context, {
    type: 'charge',
    id: charge.id,
    branchId: charge.branchId,
    closedOn: isSettled ? toBusinessDate(context.now, 'UTC') : null,
  });
}

/** Stores a charge and its doctor's fee. An id that is already stored returns that charge. */
export async function createCharge(
  context: WriteContext,
  record: RecordOf<'charge'>,
): Promise<Charge> {
  const storedCharge = await findOwnedRow(context, Charge, record.id);
  if (storedCharge) return storedCharge;

  const charge = await Charge.create(
    { ...record, businessId: context.business.id, createdAt: new Date(record.createdAt) },
    { transaction: context.transaction },
  );
  await accrueFee(context, charge);
  trackCharge(context, charge);
  return charge;
}

export async function setChargesPaid(
  context: WriteContext,
  chargeIds: readonly string[],
  paid: boolean,
): Promise<void> {
  if (chargeIds.length === 0) return;

  const [, charges] = await Charge.update(
    { paid },
    {
      where: { id: [...chargeIds], businessId: context.business.id },
      returning: true,
      transaction: context.transaction,
    },
  );
  for (const charge of charges) trackCharge(context, charge);
}

/** Ends a charge without payment and reverses its fee. A reversed charge stays as it is. */
export async function reverseCharge(
  context: WriteContext,
  charge: Charge,
  { reversal, reason, occurredAt }: ChargeReversalInput,
): Promise<void> {
  if (charge.reversal) return;

  await charge.update(
    { reversal, reversalReason: reason, paid: false },
    { transaction: context.transaction },
  );
  await reverseFee(context, charge, occurredAt);
  trackCharge(context, charge);
}
