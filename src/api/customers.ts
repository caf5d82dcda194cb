import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';
import { usePersistedQuery, type PersistedQueryResult } from './usePersistedQuery';

const ACTIVITY_TYPES = ['customer', 'pet', 'sale', 'booking', 'visit'] as const;

export interface SegmentFilter {
  lastVisitBefore?: string;
  spendAbove?: number;
  species?: string;
}

export function useCustomerSummary(
  id: string,
  enabled: boolean,
): PersistedQueryResult<Schemas['CustomerSummary']> {
  const api = useApi();
  return usePersistedQuery({
    queryKey: ['customerSummary', id],
    queryFn: ({ signal }) =>
      readData(api.GET('/customers/{id}/summary', { params: { path: { id } }, signal })),
    meta: { refreshOn: ACTIVITY_TYPES },
    enabled,
  });
}

export function useSegment(query: SegmentFilter): UseQueryResult<Schemas['Segment']> {
  const api = useApi();
  return useQuery({
    queryKey: ['segment', query],
    queryFn: ({ signal }) => readData(api.GET('/marketing/segment', { params: { query }, signal })),
    meta: { refreshOn: ACTIVITY_TYPES },
    placeholderData: keepPreviousData,
  });
}

export function getSegmentExportPath(filter: SegmentFilter): string {
  const entries = Object.entries(filter).filter(([, value]) => value !== undefined);
  const query = new URLSearchParams(entries.map(([name, value]) => [name, String(value)]));
  return `/marketing/segment/export?${query}`;
}
