import { calculateDoctorFee } from '../../domain/charges/chargeAmounts';
import { assertAmountWithinLimit } from '../../domain/money';
import type { Charge } from '../../models/Charge';
import { DoctorFee } from '../../models/DoctorFee';
import { FeeEntry } from '../../models/FeeEntry';
import type { WriteContext } from '../context';
import { getBusinessDate } from '../scope';

/** Freezes the doctor's current fee for `charge`, if they have one for its service. */
export async function accrueFee(context: WriteContext, charge: Charge): Promise<void> {
  if (charge.kind !== 'service' || !charge.doctorId) return;

  const { transaction } = context;
  const rule = await DoctorFee.findOne({
    where: { serviceId: charge.refId, staffId: charge.doctorId },
    transaction,
  });
  if (!rule) return;

  const amount = calculateDoctorFee(rule, charge);
  assertAmountWithinLimit('fee', amount);
  await FeeEntry.create(
    {
      businessId: charge.businessId,
      branchId: charge.branchId,
      businessDate: charge.businessDate,
      kind: 'accrual',
      doctorId: charge.doctorId,
      chargeId: charge.id,
      serviceId: charge.refId,
      serviceName: charge.name,
      feeType: rule.feeType,
      feeValue: rule.value,
      amount,
      actorId: context.actor.staffId,
      createdAt: charge.createdAt,
    },
    { transaction },
  );
}

/** Negates the charge's accrual, if it has one, on the day of `occurredAt`. */
export async function reverseFee(
  context: WriteContext,
  charge: Charge,
  occurredAt: Date,
): Promise<void> {
  const { transaction } = context;
  const accrual = await FeeEntry.findOne({
    where: { chargeId: charge.id, kind: 'accrual' },
    attributes: { exclude: ['id'] },
    raw: true,
    transaction,
  });
  if (!accrual) return;

  await FeeEntry.create(
    {
      ...accrual,
      kind: 'reversal',
      amount: -accrual.amount,
      businessDate: await getBusinessDate(context, charge.branchId, occurredAt),
      actorId: context.actor.staffId,
      createdAt: occurredAt,
    },
    { transaction },
  );
}
