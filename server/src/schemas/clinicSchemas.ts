import { z } from 'zod';

import { medicalRecordPartsSchema } from '../domain/clinic/medicalRecord';
import { idField, instantField } from '../domain/fields';
import { visitRecord } from '../domain/records/clinicRecords';

export const medicalRecordQuery = z.object({
  /** The `nextCursor` of the previous page. */
  cursor: z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([instantField.transform((instant) => new Date(instant)), idField]))
    .optional(),
});
export type MedicalRecordQuery = z.infer<typeof medicalRecordQuery>;

export const medicalRecordResponse = medicalRecordPartsSchema
  .extend({ nextCursor: z.string().nullable() })
  .meta({ id: 'MedicalRecordPage' });
export type MedicalRecordResponse = z.infer<typeof medicalRecordResponse>;

export const visitResponse = medicalRecordPartsSchema.meta({ id: 'VisitContent' });

export const vitalsResponse = z
  .object({
    readings: z.array(
      z.object(visitRecord.shape).pick({ id: true, createdAt: true, vitals: true }),
    ),
  })
  .meta({ id: 'VitalsHistory' });
export type VitalsResponse = z.infer<typeof vitalsResponse>;
