import { compareNames } from '@domain/compare';
import { isPractisingDoctor, worksInBranch } from '@domain/permissions';

import type { Option } from '@/components/ui';
import { useRecords } from '@/sync/hooks';

/** Lists the active doctors of one branch, or of all when `branchId` is omitted. */
export function useDoctorOptions(branchId?: string): Option<string>[] {
  return useRecords('staff')
    .filter((staff) => staff.active && isPractisingDoctor(staff))
    .filter((staff) => !branchId || worksInBranch(staff, branchId))
    .map((staff) => ({ value: staff.id, label: staff.name }))
    .sort((a, b) => compareNames(a.label, b.label));
}
