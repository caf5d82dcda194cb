import { z } from 'zod';

import type { RecordOf } from '../records';
import { chargeRecord } from '../records/chargeRecords';
import {
  attachmentRecord,
  prescriptionRecord,
  visitNoteRecord,
  visitRecord,
} from '../records/clinicRecords';

// The medical record is shared between branches, so it holds no price, room or booking.

const clinicalVisitSchema = z
  .object(visitRecord.shape)
  .omit({ bookingId: true, serviceId: true, roomId: true, roomAssignments: true })
  .extend({ branchName: z.string() })
  .meta({ id: 'ClinicalVisit' });

const treatmentSchema = z
  .object(chargeRecord.shape)
  .pick({ id: true, visitId: true, name: true, qty: true, createdAt: true })
  .meta({ id: 'Treatment' });

export const medicalRecordPartsSchema = z.object({
  visits: z.array(clinicalVisitSchema),
  treatments: z.array(treatmentSchema),
  prescriptions: z.array(prescriptionRecord),
  notes: z.array(visitNoteRecord),
  attachments: z.array(attachmentRecord),
});

export type MedicalRecordParts = z.infer<typeof medicalRecordPartsSchema>;
export type ClinicalVisit = z.infer<typeof clinicalVisitSchema>;
export type Treatment = z.infer<typeof treatmentSchema>;

/** Returns the services and medicines given in the clinic, whether or not they were paid. */
export function listTreatments<Charge extends Pick<RecordOf<'charge'>, 'id' | 'kind' | 'reversal'>>(
  charges: readonly Charge[],
  prescriptions: readonly { id: string }[],
): Charge[] {
  const prescriptionIds = new Set(prescriptions.map((prescription) => prescription.id));
  return charges.filter(
    (charge) =>
      charge.kind !== 'room' && charge.reversal !== 'cancelled' && !prescriptionIds.has(charge.id),
  );
}
