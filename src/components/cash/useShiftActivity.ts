import type { ShiftActivity } from '@domain/cash/shiftSummary';

import type { Shift } from '@/api/types';
import { useRecordsBy } from '@/sync/hooks';

/** The shift's sales and entries in the local copy, unsent ones included. */
export function useShiftActivity(shift: Shift): ShiftActivity {
  return {
    shift,
    sales: useRecordsBy('sale', 'shiftId', shift.id),
    entries: useRecordsBy('cashEntry', 'shiftId', shift.id),
  };
}
