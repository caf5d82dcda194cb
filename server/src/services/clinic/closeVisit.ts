import { Charge } from '../../models/Charge';
import { MedicalAttachment } from '../../models/MedicalAttachment';
import { Prescription } from '../../models/Prescription';
import { VisitNote } from '../../models/VisitNote';
import { trackCharge } from '../charges/chargeService';
import type { WriteContext } from '../context';
import { saveVisit, trackRecordEntry, type VisitRecord } from './visitStore';

/** Saves an ended visit, offers its charges to the POS and shares its entries with every branch. */
export async function closeVisit(context: WriteContext, visit: VisitRecord): Promise<void> {
  await saveVisit(context, visit);

  const { transaction } = context;
  const where = { visitId: visit.id };
  const [, charges] = await Charge.update(
    { billable: true },
    { where, returning: true, transaction },
  );
  for (const charge of charges) trackCharge(context, charge);

  const idQuery = { where, attributes: ['id'], transaction };
  for (const { id } of await VisitNote.findAll(idQuery)) {
    trackRecordEntry(context, { type: 'visitNote', id }, visit);
  }
  for (const { id } of await Prescription.findAll(idQuery)) {
    trackRecordEntry(context, { type: 'prescription', id }, visit);
  }
  for (const { id } of await MedicalAttachment.findAll(idQuery)) {
    trackRecordEntry(context, { type: 'attachment', id }, visit);
  }
}
