import { toBusinessDate } from '../../domain/dates';
import type { Visit } from '../../models/Visit';
import type { WriteContext } from '../context';
import { trackChange } from '../sync/changeLog';

export function trackVisit(context: WriteContext, visit: Visit): void {
  const endedAt = visit.dischargedAt ?? visit.finishedAt;
  trackChange(context, {
    type: 'visit',
    id: visit.id,
    branchId: visit.branchId,
    closedOn: endedAt && toBusinessDate(endedAt, 'UTC'),
  });
}
