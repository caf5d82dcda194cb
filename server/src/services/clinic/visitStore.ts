import type { InferAttributes } from 'sequelize';

import { hasVisitEnded } from '../../domain/clinic/visitStatus';
import { toBusinessDate } from '../../domain/dates';
import type { RecordOf } from '../../domain/records';
import { Visit } from '../../models/Visit';
import type { ReadContext, WriteContext } from '../context';
import { getOwnedRow } from '../scope';
import { serializeRecord } from '../serialize';
import { trackChange } from '../sync/changeLog';

export type VisitRecord = RecordOf<'visit'>;

function toNullableDate(instant: string | null): Date | null {
  return instant === null ? null : new Date(instant);
}

export function toVisitColumns(visit: VisitRecord): Omit<InferAttributes<Visit>, 'businessId'> {
  return {
    ...visit,
    createdAt: new Date(visit.createdAt),
    startedAt: toNullableDate(visit.startedAt),
    finishedAt: toNullableDate(visit.finishedAt),
    admittedAt: toNullableDate(visit.admittedAt),
    dischargedAt: toNullableDate(visit.dischargedAt),
  };
}

export async function getVisit(context: ReadContext, id: string): Promise<VisitRecord> {
  return serializeRecord('visit', await getOwnedRow(context, Visit, id));
}

export async function saveVisit(context: WriteContext, visit: VisitRecord): Promise<void> {
  await Visit.update(toVisitColumns(visit), {
    where: { id: visit.id },
    transaction: context.transaction,
  });
  trackVisit(context, visit);
}

export function trackVisit(
  context: WriteContext,
  visit: Pick<VisitRecord, 'id' | 'branchId' | 'status'>,
): void {
  trackChange(context, {
    type: 'visit',
    id: visit.id,
    branchId: visit.branchId,
    closedOn: hasVisitEnded(visit) ? toBusinessDate(context.now, 'UTC') : null,
  });
}

/**
 * While a visit is in progress its entries stay in its branch, however long it lasts. Afterwards,
 * like entries without a visit, they reach every branch and expire with the retention period.
 */
export function trackRecordEntry(
  context: WriteContext,
  entry: { type: 'visitNote' | 'prescription' | 'attachment'; id: string },
  visit: Pick<VisitRecord, 'branchId' | 'status'> | null,
): void {
  if (visit && !hasVisitEnded(visit)) trackChange(context, { ...entry, branchId: visit.branchId });
  else trackChange(context, { ...entry, closedOn: toBusinessDate(context.now, 'UTC') });
}
