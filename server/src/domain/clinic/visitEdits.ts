import { z } from 'zod';

import { noteField } from '../fields';
import type { RecordOf } from '../records';
import {
  BODY_SYSTEMS,
  TEXT_FIELDS,
  VITAL_SIGNS,
  vitalSignFields,
  type VisitField,
} from './examination';
import { mergeText, type TextEdit } from './mergeText';

type Visit = RecordOf<'visit'>;

// `base` is only compared, never stored, and a merged text may exceed the limit of a typed one.
const textEditSchema = z.object({ base: z.string(), text: noteField });

/** The fields of a visit that one save changed. */
export const visitEditSchema = z.object({
  texts: z.partialRecord(z.enum(TEXT_FIELDS), textEditSchema).optional(),
  vitals: z
    .object({
      weightKg: vitalSignFields.weightKg.nullable(),
      tempC: vitalSignFields.tempC.nullable(),
      heartRate: vitalSignFields.heartRate.nullable(),
      respRate: vitalSignFields.respRate.nullable(),
    })
    .partial()
    .optional(),
  /** An empty `text` means normal, and null means not examined. */
  exam: z
    .partialRecord(z.enum(BODY_SYSTEMS), textEditSchema.extend({ text: noteField.nullable() }))
    .optional(),
});

export type VisitEdit = z.infer<typeof visitEditSchema>;
export type Examination = Pick<Visit, 'anamnesis' | 'diagnosis' | 'treatment' | 'vitals' | 'exam'>;

export interface FieldEdit extends TextEdit {
  field: VisitField;
}

function applyExamEdits(exam: Visit['exam'], edits: VisitEdit['exam'] = {}): Visit['exam'] {
  return BODY_SYSTEMS.flatMap((system) => {
    const entry = exam.find((candidate) => candidate.system === system);
    const edit = edits[system];
    if (!edit) return entry ? [entry] : [];

    const finding = mergeText(entry?.finding ?? '', { base: edit.base, text: edit.text ?? '' });
    return edit.text === null && finding === '' ? [] : [{ system, finding }];
  });
}

export function applyVisitEdit<Target extends Examination>(visit: Target, edit: VisitEdit): Target {
  const editedVisit = {
    ...visit,
    vitals: { ...visit.vitals, ...edit.vitals },
    exam: applyExamEdits(visit.exam, edit.exam),
  };
  for (const field of TEXT_FIELDS) {
    const textEdit = edit.texts?.[field];
    if (textEdit) editedVisit[field] = mergeText(visit[field], textEdit);
  }
  return editedVisit;
}

/** Lists, as text, what `edit` says that `visit` does not already hold. */
export function listUnrecordedEdits(visit: Examination, edit: VisitEdit): FieldEdit[] {
  const comparisons = [
    ...TEXT_FIELDS.map((field) => ({ field, ...edit.texts?.[field], recorded: visit[field] })),
    ...BODY_SYSTEMS.map((field) => ({
      field,
      ...edit.exam?.[field],
      recorded: visit.exam.find((entry) => entry.system === field)?.finding,
    })),
    ...VITAL_SIGNS.map((field) => ({
      field,
      base: '',
      text: edit.vitals?.[field]?.toString(),
      recorded: visit.vitals[field]?.toString(),
    })),
  ];
  return comparisons.flatMap(({ field, base = '', text, recorded }) =>
    text && text !== recorded ? [{ field, base, text }] : [],
  );
}
