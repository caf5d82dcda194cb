import { buildItemCharge, getServiceChargeId } from '../../domain/charges/chargeBuilders';
import { buildPrescription } from '../../domain/clinic/prescriptions';
import { buildVisitChargeSource } from '../../domain/clinic/visitOpening';
import { assertVisitStatus, hasVisitEnded } from '../../domain/clinic/visitStatus';
import { ValidationError } from '../../domain/errors';
import type { PayloadOf } from '../../domain/mutations';
import { assertPermission } from '../../domain/permissions';
import { Charge } from '../../models/Charge';
import { Item } from '../../models/Item';
import { Pet } from '../../models/Pet';
import { Prescription } from '../../models/Prescription';
import { assertChargePrice } from '../charges/chargePrices';
import { createCharge, reverseCharge, trackCharge } from '../charges/chargeService';
import { accrueFee } from '../charges/feeEntries';
import { findOwnedRow, getBusinessDate, getOwnedRow } from '../scope';
import type { MutationContext } from '../sync/mutationHandler';
import { appendLateEdit } from './recordEntryService';
import { getDoctor } from './visitAccess';
import { getVisit, trackRecordEntry, type VisitRecord } from './visitStore';

async function chargeItem(
  context: MutationContext,
  visit: VisitRecord,
  item: Item,
  { id, qty, price, doctorId }: PayloadOf<'charge.add'>,
): Promise<void> {
  // A device that was offline could not know that the visit had ended, and what it gave is owed.
  if (!context.offlineCreated) assertVisitStatus(visit, 'open', 'admitted');
  await assertChargePrice(context, item, price);

  const pet = await getOwnedRow(context, Pet, visit.petId);
  const source = buildVisitChargeSource(visit, pet.customerId, context.occurredAt.toISOString());
  const businessDate = await getBusinessDate(context, visit.branchId, context.occurredAt);
  await createCharge(
    context,
    buildItemCharge(source, item, { id, businessDate, qty, price, doctorId }),
  );
}

export async function addTreatment(
  context: MutationContext,
  payload: PayloadOf<'charge.add'>,
): Promise<void> {
  const visit = await getVisit(context, payload.visitId);
  if (visit.mode === 'outpatient') assertPermission(context.actor, 'examinePets');
  if (payload.doctorId) await getDoctor(context, payload.doctorId);
  await chargeItem(context, visit, await getOwnedRow(context, Item, payload.itemId), payload);
}

export async function addPrescription(
  context: MutationContext,
  payload: PayloadOf<'prescription.add'>,
): Promise<void> {
  const { business, occurredAt, transaction } = context;
  const visit = await getVisit(context, payload.visitId);
  const item = await getOwnedRow(context, Item, payload.itemId);
  const prescription = buildPrescription(payload, item, {
    petId: visit.petId,
    createdAt: occurredAt.toISOString(),
  });
  await chargeItem(context, visit, item, { ...payload, doctorId: null });

  if (hasVisitEnded(visit)) {
    const text = `${item.name} × ${payload.qty}: ${payload.dosage}`;
    await appendLateEdit(context, visit, { texts: { treatment: { base: '', text } } });
    return;
  }
  await Prescription.create(
    { ...prescription, businessId: business.id, createdAt: occurredAt },
    { transaction },
  );
  trackRecordEntry(context, { type: 'prescription', id: prescription.id }, visit);
}

export async function removeCharge(
  context: MutationContext,
  { id }: PayloadOf<'charge.remove'>,
): Promise<void> {
  const { occurredAt, transaction } = context;
  const charge = await getOwnedRow(context, Charge, id);
  if (!charge.visitId) {
    throw new ValidationError('invalid_input', `charge ${id} does not belong to a visit`);
  }
  if (charge.reversal) return;

  const visit = await getVisit(context, charge.visitId);
  assertVisitStatus(visit, 'open', 'admitted');
  await reverseCharge(context, charge, { reversal: 'cancelled', reason: '', occurredAt });

  const removedCount = await Prescription.destroy({
    where: { id, visitId: visit.id },
    transaction,
  });
  if (removedCount > 0) trackRecordEntry(context, { type: 'prescription', id }, null);
}

/** Gives the visit's own service, and its fee, to the doctor who ended the examination. */
export async function creditServiceCharge(
  context: MutationContext,
  visit: VisitRecord,
): Promise<void> {
  const charge = await findOwnedRow(context, Charge, getServiceChargeId(visit.id));
  if (!charge || charge.reversal) return;

  await charge.update({ doctorId: visit.doctorId }, { transaction: context.transaction });
  await accrueFee(context, charge);
  trackCharge(context, charge);
}
