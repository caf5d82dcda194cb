import { z } from 'zod';

import { BODY_SYSTEMS, VISIT_FIELDS } from '../clinic/examination';
import { MEDICINE_TYPES, NOTE_KINDS, VISIT_MODES, VISIT_STATUSES } from '../enums';

const vitalsSchema = z.object({
  weightKg: z.number().nullable(),
  tempC: z.number().nullable(),
  heartRate: z.number().nullable(),
  respRate: z.number().nullable(),
});

/** An empty `finding` means normal. A system that was not examined has no entry. */
const examFindingSchema = z.object({ system: z.enum(BODY_SYSTEMS), finding: z.string() });

/** The room that an inpatient occupies from the night of `fromDate`. */
const roomAssignmentSchema = z.object({
  roomId: z.string(),
  fromDate: z.string(),
  dailyRate: z.number(),
});

export const visitRecord = z
  .object({
    id: z.string(),
    branchId: z.string(),
    businessDate: z.string(),
    petId: z.string(),
    doctorId: z.string().nullable(),
    bookingId: z.string().nullable(),
    serviceId: z.string().nullable(),
    anamnesis: z.string(),
    vitals: vitalsSchema,
    exam: z.array(examFindingSchema),
    diagnosis: z.string(),
    treatment: z.string(),
    mode: z.enum(VISIT_MODES),
    status: z.enum(VISIT_STATUSES),
    roomId: z.string().nullable(),
    roomAssignments: z.array(roomAssignmentSchema),
    createdAt: z.string(),
    /** Null while the pet is waiting for the examination. */
    startedAt: z.string().nullable(),
    finishedAt: z.string().nullable(),
    admittedAt: z.string().nullable(),
    dischargedAt: z.string().nullable(),
  })
  .meta({ id: 'Visit' });

export const visitNoteRecord = z
  .object({
    id: z.string(),
    petId: z.string(),
    visitId: z.string().nullable(),
    kind: z.enum(NOTE_KINDS),
    /** The visit's field, when the text reached the server after the visit had ended. */
    field: z.enum(VISIT_FIELDS).nullable(),
    date: z.string(),
    text: z.string(),
    authorId: z.string(),
    createdAt: z.string(),
  })
  .meta({ id: 'VisitNote' });

export const prescriptionRecord = z
  .object({
    id: z.string(),
    visitId: z.string(),
    petId: z.string(),
    itemType: z.enum(MEDICINE_TYPES),
    itemId: z.string(),
    name: z.string(),
    unit: z.string(),
    qty: z.number(),
    dosage: z.string(),
    createdAt: z.string(),
  })
  .meta({ id: 'Prescription' });

export const attachmentRecord = z
  .object({
    id: z.string(),
    petId: z.string(),
    visitId: z.string().nullable(),
    photoUrl: z.string(),
    caption: z.string(),
    authorId: z.string(),
    createdAt: z.string(),
  })
  .meta({ id: 'MedicalAttachment' });
