import type { Visit } from '@/api/types';
import { useRecordsBy, useTable } from '@/sync/hooks';

import { useBranchToday } from '../branchTime';
import { summarizeStay, type StaySummary } from './staySummary';

export function useStaySummary(visit: Visit): StaySummary {
  const rooms = useTable('room');
  return summarizeStay(visit, {
    charges: useRecordsBy('charge', 'visitId', visit.id),
    notes: useRecordsBy('visitNote', 'visitId', visit.id),
    today: useBranchToday(visit.branchId),
    getRoomName: (roomId) => rooms.get(roomId)?.name ?? '',
  });
}
