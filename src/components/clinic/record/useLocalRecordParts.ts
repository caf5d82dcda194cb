import { useMemo } from 'react';

import { useRecordsBy, useTable } from '@/sync/hooks';

import type { LocalRecordParts } from './timeline';

export function useLocalRecordParts(petId: string | undefined): LocalRecordParts {
  const visits = useRecordsBy('visit', 'petId', petId);
  const charges = useRecordsBy('charge', 'petId', petId);
  const prescriptions = useRecordsBy('prescription', 'petId', petId);
  const notes = useRecordsBy('visitNote', 'petId', petId);
  const attachments = useRecordsBy('attachment', 'petId', petId);
  const branches = useTable('branch');

  return useMemo(
    () => ({
      visits: visits.map((visit) => ({
        ...visit,
        branchName: branches.get(visit.branchId)?.name ?? '',
      })),
      charges,
      prescriptions,
      notes,
      attachments,
    }),
    [visits, charges, prescriptions, notes, attachments, branches],
  );
}
