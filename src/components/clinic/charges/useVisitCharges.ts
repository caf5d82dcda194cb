import type { Charge } from '@/api/types';
import { useRecordsBy } from '@/sync/hooks';

/** Returns the charges that were not removed, oldest first. */
export function useVisitCharges(visitId: string): Charge[] {
  return useRecordsBy('charge', 'visitId', visitId)
    .filter((charge) => charge.reversal !== 'cancelled')
    .sort(
      (a, b) =>
        a.createdAt.localeCompare(b.createdAt) || a.businessDate.localeCompare(b.businessDate),
    );
}
