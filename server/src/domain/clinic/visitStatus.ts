import { ConflictError } from '../errors';
import type { VisitStatus } from '../enums';
import type { RecordOf } from '../records';

type Visit = RecordOf<'visit'>;

/** True once a visit is read-only and its charges can be billed. */
export function hasVisitEnded(visit: Pick<Visit, 'status'>): boolean {
  return visit.status === 'finished' || visit.status === 'discharged';
}

/** True for a pet that left before its examination began. */
export function wasVisitDismissed(visit: Pick<Visit, 'status' | 'startedAt'>): boolean {
  return visit.status === 'finished' && visit.startedAt === null;
}

export function assertVisitStatus(
  visit: Pick<Visit, 'id' | 'status'>,
  ...expectedStatuses: VisitStatus[]
): void {
  if (!expectedStatuses.includes(visit.status)) {
    throw new ConflictError(
      'visit_status_changed',
      `visit ${visit.id} has status ${visit.status}, expected ${expectedStatuses.join(' or ')}`,
      { status: visit.status },
    );
  }
}

export function startVisit(visit: Visit, doctorId: string | null, startedAt: string): Visit {
  return { ...visit, doctorId, startedAt: visit.startedAt ?? startedAt };
}

export function finishVisit(visit: Visit, finishedAt: string): Visit {
  return { ...visit, status: 'finished', startedAt: visit.startedAt ?? finishedAt, finishedAt };
}

export function dismissVisit(visit: Visit, finishedAt: string): Visit {
  return { ...visit, status: 'finished', finishedAt };
}
