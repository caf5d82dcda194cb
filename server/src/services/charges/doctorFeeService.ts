import type { DoctorFeesInput, FeeRuleInput } from '../../domain/charges/doctorFeeInputs';
import { ValidationError } from '../../domain/errors';
import { deriveId } from '../../domain/ids';
import { DoctorFee } from '../../models/DoctorFee';
import { Item } from '../../models/Item';
import type { Staff } from '../../models/Staff';
import { recordAuditEntry } from '../audit/auditLog';
import { getDoctor } from '../clinic/visitAccess';
import type { WriteContext } from '../context';
import { findOwnedRow, loadOwnedRows } from '../scope';
import { trackChange } from '../sync/changeLog';

async function setDoctorFee(
  context: WriteContext,
  doctor: Staff,
  service: Item,
  rule: FeeRuleInput | null,
): Promise<void> {
  if (service.type !== 'service') {
    throw new ValidationError('invalid_input', `item ${service.id} is not a service`);
  }
  const { business, transaction } = context;
  const id = deriveId('doctorFee', doctor.id, service.id);
  const previousFee = await findOwnedRow(context, DoctorFee, id);
  await recordAuditEntry(
    context,
    { type: 'doctorFee', id, name: `${doctor.name} · ${service.name}` },
    { fee: previousFee && { feeType: previousFee.feeType, value: previousFee.value } },
    { fee: rule },
  );

  if (rule) {
    await DoctorFee.upsert(
      { ...rule, id, businessId: business.id, staffId: doctor.id, serviceId: service.id },
      { transaction },
    );
  } else {
    await previousFee?.destroy({ transaction });
  }
  trackChange(context, { type: 'doctorFee', id });
  // The item's record carries `hasDoctorFee`.
  trackChange(context, { type: 'item', id: service.id });
}

/** Fees that were already earned keep the rule that they were earned under. */
export async function setDoctorFees(
  context: WriteContext,
  staffId: string,
  { serviceIds, rule }: DoctorFeesInput,
): Promise<void> {
  const doctor = await getDoctor(context, staffId);
  const getService = await loadOwnedRows(context, Item, serviceIds);
  for (const serviceId of serviceIds) {
    await setDoctorFee(context, doctor, getService(serviceId), rule);
  }
}
