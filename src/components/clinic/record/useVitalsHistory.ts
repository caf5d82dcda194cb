import { useMemo } from 'react';

import { useStoredVitals } from '@/api/clinic';
import type { Visit } from '@/api/types';
import { useRecordsBy } from '@/sync/hooks';

import { mergeRows } from './timeline';

export type VitalsReading = Pick<Visit, 'id' | 'createdAt' | 'vitals'>;

/** Oldest first. */
export function useVitalsHistory(petId: string): VitalsReading[] {
  const { data } = useStoredVitals(petId);
  const localVisits = useRecordsBy('visit', 'petId', petId);
  return useMemo(() => mergeRows([...(data?.readings ?? []), ...localVisits]), [data, localVisits]);
}
