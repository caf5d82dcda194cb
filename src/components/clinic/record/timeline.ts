import {
  listTreatments,
  type ClinicalVisit,
  type MedicalRecordParts,
} from '@domain/clinic/medicalRecord';
import { groupBy } from '@domain/groupBy';
import type { RecordOf } from '@domain/records';

export interface VisitContent extends Omit<MedicalRecordParts, 'visits'> {
  visit: ClinicalVisit;
}

/** What the local copy holds about one pet. */
export interface LocalRecordParts {
  visits: readonly ClinicalVisit[];
  charges: readonly RecordOf<'charge'>[];
  prescriptions: readonly RecordOf<'prescription'>[];
  notes: readonly RecordOf<'visitNote'>[];
  attachments: readonly RecordOf<'attachment'>[];
}

interface DatedRow {
  id: string;
  createdAt: string;
}

export type TimelineEntry = DatedRow &
  (
    | { type: 'visit'; content: VisitContent }
    | { type: 'note'; note: RecordOf<'visitNote'> }
    | { type: 'photo'; attachment: RecordOf<'attachment'> }
    | { type: 'prescription'; prescription: RecordOf<'prescription'> }
  );

/** Sorts oldest first, and keeps the last of the rows that share an id. */
export function mergeRows<Row extends DatedRow>(rows: readonly Row[]): Row[] {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return [...rowsById.values()].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** The local copy wins over the server's pages: it includes what has not been sent yet. */
export function mergeRecordParts(
  pages: readonly MedicalRecordParts[],
  local: LocalRecordParts,
): MedicalRecordParts {
  const cancelledCharges = local.charges.filter((charge) => charge.reversal === 'cancelled');
  const cancelledIds = new Set(cancelledCharges.map((charge) => charge.id));
  const isKept = (row: DatedRow): boolean => !cancelledIds.has(row.id);

  const prescriptions = mergeRows([
    ...pages.flatMap((page) => page.prescriptions),
    ...local.prescriptions,
  ]);
  const treatments = mergeRows([
    ...pages.flatMap((page) => page.treatments),
    ...listTreatments(local.charges, prescriptions),
  ]);
  return {
    visits: mergeRows([...pages.flatMap((page) => page.visits), ...local.visits]),
    treatments: treatments.filter(isKept),
    prescriptions: prescriptions.filter(isKept),
    notes: mergeRows([...pages.flatMap((page) => page.notes), ...local.notes]),
    attachments: mergeRows([...pages.flatMap((page) => page.attachments), ...local.attachments]),
  };
}

export function listVisitContents(parts: MedicalRecordParts): VisitContent[] {
  const treatments = groupBy(parts.treatments, (row) => row.visitId);
  const prescriptions = groupBy(parts.prescriptions, (row) => row.visitId);
  const notes = groupBy(parts.notes, (row) => row.visitId);
  const attachments = groupBy(parts.attachments, (row) => row.visitId);
  return parts.visits.map((visit) => ({
    visit,
    treatments: treatments.get(visit.id) ?? [],
    prescriptions: prescriptions.get(visit.id) ?? [],
    notes: notes.get(visit.id) ?? [],
    attachments: attachments.get(visit.id) ?? [],
  }));
}

/**
 * Newest first. An entry whose visit is not loaded stands alone, so that a drug given at another
 * branch still shows offline.
 */
export function buildTimeline(parts: MedicalRecordParts): TimelineEntry[] {
  const visitIds = new Set<string | null>(parts.visits.map((visit) => visit.id));
  const hasNoLoadedVisit = (row: { visitId: string | null }): boolean => !visitIds.has(row.visitId);
  const getKey = ({ id, createdAt }: DatedRow): DatedRow => ({ id, createdAt });

  const entries: TimelineEntry[] = [];
  for (const content of listVisitContents(parts)) {
    entries.push({ ...getKey(content.visit), type: 'visit', content });
  }
  for (const note of parts.notes.filter(hasNoLoadedVisit)) {
    entries.push({ ...getKey(note), type: 'note', note });
  }
  for (const attachment of parts.attachments.filter(hasNoLoadedVisit)) {
    entries.push({ ...getKey(attachment), type: 'photo', attachment });
  }
  for (const prescription of parts.prescriptions.filter(hasNoLoadedVisit)) {
    entries.push({ ...getKey(prescription), type: 'prescription', prescription });
  }
  return mergeRows(entries).reverse();
}
