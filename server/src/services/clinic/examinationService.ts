import { Op } from 'sequelize';

import { applyVisitEdit } from '../../domain/clinic/visitEdits';
import {
  assertVisitStatus,
  dismissVisit,
  finishVisit,
  hasVisitEnded,
  startVisit,
} from '../../domain/clinic/visitStatus';
import { ConflictError } from '../../domain/errors';
import type { PayloadOf } from '../../domain/mutations';
import { Charge } from '../../models/Charge';
import { Pet } from '../../models/Pet';
import { Visit } from '../../models/Visit';
import { reverseCharge } from '../charges/chargeService';
import { trackChange } from '../sync/changeLog';
import type { MutationContext } from '../sync/mutationHandler';
import { closeVisit } from './closeVisit';
import { openVisit } from './openVisit';
import { appendLateEdit } from './recordEntryService';
import { getDoctor } from './visitAccess';
import { updateVisitBooking } from './visitBooking';
import { creditServiceCharge } from './visitChargeService';
import { getVisit, saveVisit, type VisitRecord } from './visitStore';

export async function openWalkIn(
  context: MutationContext,
  payload: PayloadOf<'visit.open'>,
): Promise<void> {
  if (payload.doctorId) await getDoctor(context, payload.doctorId);
  await openVisit(context, { ...payload, bookingId: null, occurredAt: context.occurredAt });
}

export async function dismissWaitingPet(
  context: MutationContext,
  { id }: PayloadOf<'visit.dismiss'>,
): Promise<void> {
  const { occurredAt, transaction } = context;
  const visit = await getVisit(context, id);
  if (visit.startedAt) {
    throw new ConflictError('visit_started', `visit ${id} was started at ${visit.startedAt}`);
  }
  if (hasVisitEnded(visit)) return;

  await closeVisit(context, dismissVisit(visit, occurredAt.toISOString()));
  for (const charge of await Charge.findAll({ where: { visitId: id }, transaction })) {
    await reverseCharge(context, charge, { reversal: 'cancelled', reason: '', occurredAt });
  }
  await updateVisitBooking(context, visit, 'cancelled');
}

export async function startExamination(
  context: MutationContext,
  { id, doctorId }: PayloadOf<'visit.start'>,
): Promise<void> {
  const visit = await getVisit(context, id);
  if (visit.status !== 'open') return;

  if (doctorId) await getDoctor(context, doctorId);
  await saveVisit(context, startVisit(visit, doctorId, context.occurredAt.toISOString()));
  await updateVisitBooking(context, visit, 'in_service');
}

async function updatePetWeight(
  context: MutationContext,
  visit: VisitRecord,
  weightKg: number,
): Promise<void> {
  const { transaction } = context;
  const laterWeighingCount = await Visit.count({
    where: {
      petId: visit.petId,
      createdAt: { [Op.gt]: visit.createdAt },
      vitals: { weightKg: { [Op.gt]: 0 } },
    },
    transaction,
  });
  if (laterWeighingCount > 0) return;

  await Pet.update({ weightKg }, { where: { id: visit.petId }, transaction });
  trackChange(context, { type: 'pet', id: visit.petId });
}

export async function editExamination(
  context: MutationContext,
  { id, ...edit }: PayloadOf<'visit.update'>,
): Promise<void> {
  const visit = await getVisit(context, id);
  if (hasVisitEnded(visit)) {
    await appendLateEdit(context, visit, edit);
    return;
  }

  await saveVisit(context, applyVisitEdit(visit, edit));
  if (edit.vitals?.weightKg) await updatePetWeight(context, visit, edit.vitals.weightKg);
}

export async function finishExamination(
  context: MutationContext,
  { id }: PayloadOf<'visit.finish'>,
): Promise<void> {
  const visit = await getVisit(context, id);
  if (visit.status === 'finished') return;
  assertVisitStatus(visit, 'open');

  await creditServiceCharge(context, visit);
  await closeVisit(context, finishVisit(visit, context.occurredAt.toISOString()));
  await updateVisitBooking(context, visit, 'done');
}
