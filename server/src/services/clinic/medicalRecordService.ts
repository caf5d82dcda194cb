import { Op, type WhereOptions } from 'sequelize';

import { selectRows } from '../../database/queries';
import { listTreatments, type MedicalRecordParts } from '../../domain/clinic/medicalRecord';
import { Branch } from '../../models/Branch';
import { Charge } from '../../models/Charge';
import { MedicalAttachment } from '../../models/MedicalAttachment';
import { Pet } from '../../models/Pet';
import { Prescription } from '../../models/Prescription';
import { Visit } from '../../models/Visit';
import { VisitNote } from '../../models/VisitNote';
import type {
  MedicalRecordQuery,
  MedicalRecordResponse,
  VitalsResponse,
} from '../../schemas/clinicSchemas';
import type { ReadContext } from '../context';
import { getBranchIds, getOwnedRow } from '../scope';
import { serializeRecord } from '../serialize';
import { getRecordedVisit } from './visitAccess';

const PAGE_SIZE = 20;
const VITALS_READING_COUNT = 60;

/** A visit, or a note or photo that belongs to no visit. */
interface TimelineKey {
  id: string;
  createdAt: Date;
}

const VISIBLE_VISIT = `(status IN ('finished', 'discharged') OR branch_id = ANY($branchIds))`;

function selectTimelineKeys(
  context: ReadContext,
  petId: string,
  cursor: MedicalRecordQuery['cursor'],
): Promise<TimelineKey[]> {
  // Each table reads one page from its index, so the cost does not grow with the record.
  const selectNewest = (table: string, condition: string): string =>
    `(SELECT id, created_at FROM ${table}
      WHERE pet_id = $petId AND ${condition} AND (created_at, id) < ($cursorTime, $cursorId)
      ORDER BY created_at DESC, id DESC LIMIT $rowCount)`;
  const [cursorTime, cursorId] = cursor ?? ['infinity', petId];

  return selectRows<TimelineKey>(
    context,
    `SELECT id, created_at AS "createdAt"
     FROM (${selectNewest('visits', VISIBLE_VISIT)}
       UNION ALL ${selectNewest('visit_notes', 'visit_id IS NULL')}
       UNION ALL ${selectNewest('medical_attachments', 'visit_id IS NULL')}) AS entries
     ORDER BY created_at DESC, id DESC LIMIT $rowCount`,
    {
      petId,
      cursorTime,
      cursorId,
      branchIds: getBranchIds(context.actor),
      rowCount: PAGE_SIZE + 1,
    },
  );
}

async function loadParts(
  context: ReadContext,
  petId: string,
  entryIds: string[],
): Promise<MedicalRecordParts> {
  const options = { raw: true, transaction: context.transaction };
  const visits = await Visit.findAll({ where: { id: entryIds, petId }, ...options });
  const ofVisits = { visitId: visits.map((visit) => visit.id) };
  const ofPage: WhereOptions = { [Op.or]: [ofVisits, { id: entryIds }], petId };

  const branches = await Branch.findAll({ where: { businessId: context.business.id }, ...options });
  const charges = await Charge.findAll({ where: ofVisits, ...options });
  const prescriptions = await Prescription.findAll({ where: ofVisits, ...options });
  const notes = await VisitNote.findAll({ where: ofPage, ...options });
  const attachments = await MedicalAttachment.findAll({ where: ofPage, ...options });

  return {
    visits: visits.map((visit) => ({
      ...serializeRecord('visit', visit),
      branchName: branches.find((branch) => branch.id === visit.branchId)?.name ?? '',
    })),
    treatments: listTreatments(charges, prescriptions).map((row) => serializeRecord('charge', row)),
    prescriptions: prescriptions.map((row) => serializeRecord('prescription', row)),
    notes: notes.map((row) => serializeRecord('visitNote', row)),
    attachments: attachments.map((row) => serializeRecord('attachment', row)),
  };
}

/** Returns one page of a pet's timeline, newest first, from every branch. */
export async function getMedicalRecordPage(
  context: ReadContext,
  petId: string,
  { cursor }: MedicalRecordQuery,
): Promise<MedicalRecordResponse> {
  await getOwnedRow(context, Pet, petId);
  const keys = await selectTimelineKeys(context, petId, cursor);
  const entryIds = keys.slice(0, PAGE_SIZE).map((key) => key.id);
  const lastKey = keys.length > PAGE_SIZE ? keys[PAGE_SIZE - 1] : undefined;
  return {
    ...(await loadParts(context, petId, entryIds)),
    nextCursor: lastKey ? `${lastKey.createdAt.toISOString()}_${lastKey.id}` : null,
  };
}

export async function getVisitContent(
  context: ReadContext,
  visitId: string,
): Promise<MedicalRecordParts> {
  const visit = await getRecordedVisit(context, visitId);
  return loadParts(context, visit.petId, [visit.id]);
}

/** Returns the pet's latest measurements, newest first. */
export async function getVitalsHistory(
  context: ReadContext,
  petId: string,
): Promise<VitalsResponse> {
  await getOwnedRow(context, Pet, petId);
  const rows = await selectRows<TimelineKey & Pick<Visit, 'vitals'>>(
    context,
    `SELECT id, created_at AS "createdAt", vitals FROM visits
     WHERE pet_id = $petId AND ${VISIBLE_VISIT} AND jsonb_strip_nulls(vitals) <> '{}'
     ORDER BY created_at DESC LIMIT ${VITALS_READING_COUNT}`,
    { petId, branchIds: getBranchIds(context.actor) },
  );
  return { readings: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })) };
}
