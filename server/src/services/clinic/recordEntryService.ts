import { listUnrecordedEdits, type VisitEdit } from '../../domain/clinic/visitEdits';
import { ValidationError } from '../../domain/errors';
import type { PayloadOf } from '../../domain/mutations';
import { MedicalAttachment } from '../../models/MedicalAttachment';
import { Pet } from '../../models/Pet';
import type { Visit } from '../../models/Visit';
import { VisitNote } from '../../models/VisitNote';
import { getBusinessDate, getOwnedRow } from '../scope';
import type { MutationContext } from '../sync/mutationHandler';
import { getRecordedVisit } from './visitAccess';
import { trackRecordEntry, type VisitRecord } from './visitStore';

async function findEntryVisit(
  context: MutationContext,
  { petId, visitId }: { petId: string; visitId: string | null },
): Promise<Visit | null> {
  await getOwnedRow(context, Pet, petId);
  if (!visitId) return null;

  const visit = await getRecordedVisit(context, visitId);
  if (visit.petId !== petId) {
    throw new ValidationError('invalid_input', `visit ${visitId} is not a visit of pet ${petId}`);
  }
  return visit;
}

function getAuthorship(
  context: MutationContext,
): Pick<VisitNote, 'businessId' | 'authorId' | 'createdAt'> {
  return {
    businessId: context.business.id,
    authorId: context.actor.staffId,
    createdAt: context.occurredAt,
  };
}

export async function addNote(
  context: MutationContext,
  payload: PayloadOf<'note.add'>,
): Promise<void> {
  const visit = await findEntryVisit(context, payload);
  await VisitNote.create(
    { ...payload, ...getAuthorship(context) },
    { transaction: context.transaction },
  );
  trackRecordEntry(context, { type: 'visitNote', id: payload.id }, visit);
}

export async function addAttachment(
  context: MutationContext,
  payload: PayloadOf<'attachment.add'>,
): Promise<void> {
  const visit = await findEntryVisit(context, payload);
  await MedicalAttachment.create(
    { ...payload, ...getAuthorship(context) },
    { transaction: context.transaction },
  );
  trackRecordEntry(context, { type: 'attachment', id: payload.id }, visit);
}

/** Keeps, as one correction per field, what a device wrote into a visit that had already ended. */
export async function appendLateEdit(
  context: MutationContext,
  visit: VisitRecord,
  edit: VisitEdit,
): Promise<void> {
  const { transaction } = context;
  const authorship = getAuthorship(context);
  const date = await getBusinessDate(context, visit.branchId, context.occurredAt);

  for (const { field, base, text } of listUnrecordedEdits(visit, edit)) {
    // A text is saved many times while it is typed. Each save that only continues the previous
    // one extends its note, so nothing that was recorded is ever altered.
    const continuedNote = text.startsWith(base)
      ? await VisitNote.findOne({
          where: { visitId: visit.id, authorId: authorship.authorId, field, text: base },
          transaction,
        })
      : null;
    const note = continuedNote
      ? await continuedNote.update({ text }, { transaction })
      : await VisitNote.create(
          {
            ...authorship,
            petId: visit.petId,
            visitId: visit.id,
            kind: 'correction',
            field,
            date,
            text,
          },
          { transaction },
        );
    trackRecordEntry(context, { type: 'visitNote', id: note.id }, visit);
  }
}
