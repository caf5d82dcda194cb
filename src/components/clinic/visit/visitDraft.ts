import {
  BODY_SYSTEMS,
  TEXT_FIELDS,
  VITAL_SIGNS,
  type BodySystem,
  type TextField,
} from '@domain/clinic/examination';
import type { Examination, VisitEdit } from '@domain/clinic/visitEdits';

export type DraftField = TextField | BodySystem;

/** Null is a body system that was not examined. */
interface TextDraft {
  base: string | null;
  text: string | null;
}

/** What the user has typed on top of the stored visit. */
export interface VisitDraft {
  texts: Partial<Record<DraftField, TextDraft>>;
  vitals: Partial<Examination['vitals']>;
}

export const EMPTY_DRAFT: VisitDraft = { texts: {}, vitals: {} };

function readStoredText(visit: Examination, field: DraftField): string | null {
  const textField = TEXT_FIELDS.find((candidate) => candidate === field);
  if (textField) return visit[textField];
  return visit.exam.find((entry) => entry.system === field)?.finding ?? null;
}

function toStoredText(textDraft: TextDraft): string | null {
  return textDraft.text?.trim() ?? null;
}

function isUnsaved(textDraft: TextDraft | undefined): textDraft is TextDraft {
  return textDraft !== undefined && toStoredText(textDraft) !== textDraft.base;
}

/** A saved draft stays in use, with its trailing space, until another device changes the text. */
export function readText(draft: VisitDraft, visit: Examination, field: DraftField): TextDraft {
  const textDraft = draft.texts[field];
  const storedText = readStoredText(visit, field);
  const isCurrent = textDraft?.base === storedText;
  return textDraft && (isCurrent || isUnsaved(textDraft))
    ? textDraft
    : { base: storedText, text: storedText };
}

export function changeText(
  draft: VisitDraft,
  visit: Examination,
  field: DraftField,
  text: string | null,
): VisitDraft {
  const { base } = readText(draft, visit, field);
  return { ...draft, texts: { ...draft.texts, [field]: { base, text } } };
}

/** Returns the fields that are not saved yet, or null when there is none. */
export function buildVisitEdit(draft: VisitDraft): VisitEdit | null {
  const edit: VisitEdit = {};
  for (const field of TEXT_FIELDS) {
    const textDraft = draft.texts[field];
    if (!isUnsaved(textDraft)) continue;
    const textEdit = { base: textDraft.base ?? '', text: textDraft.text ?? '' };
    edit.texts = { ...edit.texts, [field]: textEdit };
  }
  for (const system of BODY_SYSTEMS) {
    const textDraft = draft.texts[system];
    if (!isUnsaved(textDraft)) continue;
    edit.exam = { ...edit.exam, [system]: { base: textDraft.base ?? '', text: textDraft.text } };
  }
  if (Object.keys(draft.vitals).length > 0) edit.vitals = draft.vitals;
  return Object.keys(edit).length > 0 ? edit : null;
}

/** Takes what `savedDraft` held as saved, and keeps what was typed during the save. */
export function markSaved(draft: VisitDraft, savedDraft: VisitDraft): VisitDraft {
  const nextDraft: VisitDraft = { texts: { ...draft.texts }, vitals: { ...draft.vitals } };
  for (const field of [...TEXT_FIELDS, ...BODY_SYSTEMS]) {
    const savedText = savedDraft.texts[field];
    const textDraft = draft.texts[field];
    if (textDraft && isUnsaved(savedText)) {
      nextDraft.texts[field] = { ...textDraft, base: toStoredText(savedText) };
    }
  }
  for (const sign of VITAL_SIGNS) {
    if (draft.vitals[sign] === savedDraft.vitals[sign]) delete nextDraft.vitals[sign];
  }
  return nextDraft;
}
