import { hasVisitEnded } from '../../domain/clinic/visitStatus';
import { NotFoundError, ValidationError } from '../../domain/errors';
import { isPractisingDoctor } from '../../domain/permissions';
import { Staff } from '../../models/Staff';
import { Visit } from '../../models/Visit';
import type { ReadContext } from '../context';
import { getBranch, getOwnedRow } from '../scope';

/** An ended visit belongs to the medical record of every branch; one in progress to its own. */
export async function getRecordedVisit(context: ReadContext, id: string): Promise<Visit> {
  const visit = await Visit.findOne({
    where: { id, businessId: context.business.id },
    transaction: context.transaction,
  });
  if (!visit) throw new NotFoundError(Visit.name, id);
  if (!hasVisitEnded(visit)) await getBranch(context, visit.branchId);
  return visit;
}

export async function getDoctor(context: ReadContext, staffId: string): Promise<Staff> {
  const staff = await getOwnedRow(context, Staff, staffId);
  if (!isPractisingDoctor(staff)) {
    throw new ValidationError('staff_not_practising', `staff ${staffId} is not a doctor`, {
      name: staff.name,
    });
  }
  return staff;
}
