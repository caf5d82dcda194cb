import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';
import { usePersistedQuery, type PersistedQueryResult } from './usePersistedQuery';

export type MedicalRecordPage = Schemas['MedicalRecordPage'];

const RECORD_META = { refreshOn: ['visit', 'visitNote', 'prescription', 'attachment'] } as const;

function usePageRequest(
  petId: string,
): (cursor?: string, signal?: AbortSignal) => Promise<MedicalRecordPage> {
  const api = useApi();
  return (cursor, signal) =>
    readData(
      api.GET('/pets/{id}/medical-record', {
        params: { path: { id: petId }, query: { cursor } },
        signal,
      }),
    );
}

export function useFirstRecordPage(petId: string): PersistedQueryResult<MedicalRecordPage> {
  const requestPage = usePageRequest(petId);
  return usePersistedQuery({
    queryKey: ['medicalRecord', petId],
    queryFn: ({ signal }) => requestPage(undefined, signal),
    meta: RECORD_META,
  });
}

/** Loads nothing until `fetchNextPage` is called. */
export function useOlderRecordPages(
  petId: string,
  firstCursor: string | undefined,
): UseInfiniteQueryResult<InfiniteData<MedicalRecordPage>> {
  const requestPage = usePageRequest(petId);
  return useInfiniteQuery({
    queryKey: ['olderMedicalRecord', petId, firstCursor],
    queryFn: ({ pageParam, signal }) => requestPage(pageParam, signal),
    initialPageParam: firstCursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
  });
}

export function useWholeRecordRequest(petId: string): () => Promise<MedicalRecordPage[]> {
  const requestPage = usePageRequest(petId);
  return async () => {
    let page = await requestPage();
    const pages = [page];
    while (page.nextCursor) {
      page = await requestPage(page.nextCursor);
      pages.push(page);
    }
    return pages;
  };
}

export function useStoredVisit(
  visitId: string,
  enabled: boolean,
): PersistedQueryResult<Schemas['VisitContent']> {
  const api = useApi();
  return usePersistedQuery({
    queryKey: ['visit', visitId],
    queryFn: ({ signal }) =>
      readData(api.GET('/visits/{id}', { params: { path: { id: visitId } }, signal })),
    meta: RECORD_META,
    enabled,
  });
}

export function useStoredVitals(petId: string): PersistedQueryResult<Schemas['VitalsHistory']> {
  const api = useApi();
  return usePersistedQuery({
    queryKey: ['vitals', petId],
    queryFn: ({ signal }) =>
      readData(api.GET('/pets/{id}/vitals', { params: { path: { id: petId } }, signal })),
  });
}
