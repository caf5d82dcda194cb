import { useMemo } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { useRecordsBy } from '@/sync/hooks';

import { buildClinicQueue, type ClinicQueue } from './clinicQueue';

export function useClinicQueue(): ClinicQueue {
  const { branch } = useSession();
  const visits = useRecordsBy('visit', 'branchId', branch.id);
  const charges = useRecordsBy('charge', 'branchId', branch.id);
  return useMemo(() => buildClinicQueue(visits, charges), [visits, charges]);
}
