import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useSession } from '@/contexts/SessionContext';
import { useDeviceShift } from '@/contexts/useOpenShifts';

interface EntryDefaults {
  id: string;
  branchId: string;
  account: 'cash';
  amount: null;
  note: string;
  shiftId: string | null;
}

/** The starting values of a cash form: an empty amount, from this device's drawer. */
export function useEntryDefaults(): EntryDefaults {
  const [id] = useState(() => createUuid());
  const branchId = useSession().branch.id;
  const shiftId = useDeviceShift(branchId)?.id ?? null;
  return { id, branchId, account: 'cash', amount: null, note: '', shiftId };
}
