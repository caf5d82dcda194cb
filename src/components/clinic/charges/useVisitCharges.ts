import { compareStrings } from '@domain/compare';

import type { Charge } from '@/api/types';
import { useRecordsBy } from '@/sync/hooks';

/** Returns the charges that were not removed, oldest first. */
export function useVisitCharges(visitId: string): Charge[] {
  return useRecordsBy('charge', 'visitId', visitId)
    .filter((charge) => charge.reversal !== 'cancelled')
    .sort(
      (a, b) =>
        compareStrings(a.createdAt, b.createdAt) || compareStrings(a.businessDate, b.businessDate),
    );
}
