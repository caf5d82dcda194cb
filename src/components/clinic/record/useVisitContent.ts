import { useMemo } from 'react';

import { useStoredVisit } from '@/api/clinic';
import { useRecord } from '@/sync/hooks';

import { listVisitContents, mergeRecordParts, type VisitContent } from './timeline';
import { useLocalRecordParts } from './useLocalRecordParts';

export interface VisitContentQuery {
  data: VisitContent | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Asks the server only for a visit that the local copy lacks: an old one, or another branch's. */
export function useVisitContent(visitId: string): VisitContentQuery {
  const localVisit = useRecord('visit', visitId);
  const stored = useStoredVisit(visitId, !localVisit);
  const local = useLocalRecordParts(localVisit?.petId ?? stored.data?.visits[0]?.petId);

  const data = useMemo(() => {
    const parts = mergeRecordParts(stored.data ? [stored.data] : [], local);
    return listVisitContents(parts).find((content) => content.visit.id === visitId);
  }, [stored.data, local, visitId]);
  return { data, error: stored.error, refetch: stored.refetch };
}
