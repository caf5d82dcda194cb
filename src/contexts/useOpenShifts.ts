import { compareStrings } from '@domain/compare';
import { useMemo } from 'react';

import type { Shift } from '@/api/types';
import { useDeviceId, useRecordsBy } from '@/sync/hooks';

/** The branch's open shifts, newest first. */
export function useOpenShifts(branchId: string): Shift[] {
  const shifts = useRecordsBy('shift', 'branchId', branchId);
  return useMemo(
    () =>
      shifts
        .filter((shift) => shift.closedAt === null)
        .sort((a, b) => compareStrings(b.openedAt, a.openedAt)),
    [shifts],
  );
}

/** The shift that this device's sales and drawer entries belong to. */
export function useDeviceShift(branchId: string): Shift | undefined {
  const deviceId = useDeviceId();
  return useOpenShifts(branchId).find((shift) => shift.deviceId === deviceId);
}
