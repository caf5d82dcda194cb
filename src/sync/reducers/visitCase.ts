import type { RecordOf } from '@domain/records';

import type { RecordView } from './reducer';

export interface VisitCase {
  visit: RecordOf<'visit'>;
  pet: RecordOf<'pet'>;
  timeZone: string;
}

/** Returns a visit with its pet and its branch's time zone, or null when one is missing. */
export function findVisitCase(view: RecordView, visitId: string): VisitCase | null {
  const visit = view.get('visit', visitId);
  if (!visit) return null;

  const pet = view.get('pet', visit.petId);
  const branch = view.get('branch', visit.branchId);
  return pet && branch ? { visit, pet, timeZone: branch.timeZone } : null;
}
