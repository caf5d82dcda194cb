import { isPractisingDoctor, worksInBranch } from '@domain/permissions';
import { useMemo } from 'react';

import type { Option } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecords } from '@/sync/hooks';

/** The doctors who work in the active branch, by name. */
export function useDoctorOptions(): Option<string>[] {
  const branchId = useSession().branch.id;
  const staff = useRecords('staff');

  return useMemo(
    () =>
      staff
        .filter((member) => member.active && isPractisingDoctor(member))
        .filter((doctor) => worksInBranch(doctor, branchId))
        .map((doctor) => ({ value: doctor.id, label: doctor.name }))
        .sort((a, b) => a.label.localeCompare(b.label)),
    [staff, branchId],
  );
}
