import type { clinicMutations } from '../../domain/mutations/clinicMutations';
import type { MutationHandlers } from '../sync/mutationHandler';
import {
  dismissWaitingPet,
  editExamination,
  finishExamination,
  openWalkIn,
  startExamination,
} from './examinationService';
import { admitPet, changeRoom, dischargePet } from './inpatientService';
import { addAttachment, addNote } from './recordEntryService';
import { addPrescription, addTreatment, removeCharge } from './visitChargeService';

export const clinicHandlers: MutationHandlers<keyof typeof clinicMutations> = {
  'visit.open': openWalkIn,
  'visit.dismiss': dismissWaitingPet,
  'visit.start': startExamination,
  'visit.update': editExamination,
  'visit.finish': finishExamination,
  'visit.admit': admitPet,
  'visit.changeRoom': changeRoom,
  'visit.discharge': dischargePet,
  'charge.add': addTreatment,
  'charge.remove': removeCharge,
  'prescription.add': addPrescription,
  'note.add': addNote,
  'attachment.add': addAttachment,
};
