import { useMemo } from 'react';

import { listBills, type Bill } from '@/cart/bills';
import { useSession } from '@/contexts/SessionContext';
import { useRecordsBy } from '@/sync/hooks';

/** The active branch's unpaid charges, by customer. */
export function useBills(): Bill[] {
  const charges = useRecordsBy('charge', 'branchId', useSession().branch.id);
  return useMemo(() => listBills(charges), [charges]);
}
