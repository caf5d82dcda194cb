import { z } from 'zod';

import { visitEditSchema } from '../clinic/visitEdits';
import { NOTE_KINDS } from '../enums';
import {
  amountField,
  dateField,
  idField,
  instantField,
  noteField,
  qtyField,
  shortTextField,
} from '../fields';
import { photoUrlField } from './customerMutations';
import type { MutationDefinitions } from './mutationDefinition';

const idPayload = z.object({ id: idField });
const roomPayload = idPayload.extend({ roomId: idField, dailyRate: amountField });
const chargePayload = idPayload.extend({
  visitId: idField,
  itemId: idField,
  qty: qtyField,
  price: amountField,
});
const recordEntryPayload = idPayload.extend({ petId: idField, visitId: idField.nullable() });

export const clinicMutations = {
  /** A walk-in. A booking's visit is opened by its check-in. */
  'visit.open': {
    permission: 'manageBookings',
    payload: idPayload.extend({
      branchId: idField,
      petId: idField,
      doctorId: idField.nullable(),
      serviceId: idField.nullable(),
      servicePrice: amountField.optional(),
    }),
  },
  /** The pet left before its examination began. */
  'visit.dismiss': { permission: 'manageBookings', payload: idPayload },
  /** Also hands an examination over to another doctor. */
  'visit.start': {
    permission: 'examinePets',
    payload: idPayload.extend({ doctorId: idField.nullable() }),
  },
  'visit.update': { permission: 'examinePets', payload: visitEditSchema.extend(idPayload.shape) },
  'visit.finish': { permission: 'examinePets', payload: idPayload },
  'visit.admit': {
    permission: 'examinePets',
    payload: roomPayload.extend({ admittedAt: instantField }),
  },
  'visit.changeRoom': { permission: 'examinePets', payload: roomPayload },
  'visit.discharge': { permission: 'examinePets', payload: idPayload },
  /** A treatment. Before an admission it also needs `examinePets`. */
  'charge.add': {
    permission: 'useMedicalRecords',
    payload: chargePayload.extend({ doctorId: idField.nullable() }),
  },
  /** Also removes the charge's prescription. */
  'charge.remove': { permission: 'examinePets', payload: idPayload },
  'prescription.add': {
    permission: 'examinePets',
    payload: chargePayload.extend({ dosage: noteField.min(1) }),
  },
  'note.add': {
    permission: 'useMedicalRecords',
    payload: recordEntryPayload.extend({
      kind: z.enum(NOTE_KINDS),
      date: dateField,
      text: noteField.min(1),
    }),
  },
  'attachment.add': {
    permission: 'useMedicalRecords',
    payload: recordEntryPayload.extend({ photoUrl: photoUrlField, caption: shortTextField }),
  },
} satisfies MutationDefinitions;
