import { useMemo } from 'react';

import { useFirstRecordPage, useOlderRecordPages } from '@/api/clinic';
import { isConnectionError } from '@/api/client';

import { buildTimeline, mergeRecordParts, type TimelineEntry } from './timeline';
import { useLocalRecordParts } from './useLocalRecordParts';

export interface Timeline {
  entries: TimelineEntry[];
  isLoading: boolean;
  /** True when only what this device holds can be shown. */
  isOffline: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
  isLoadingOlder: boolean;
  olderError: unknown;
  loadOlder: () => void;
}

export function useTimeline(petId: string): Timeline {
  const local = useLocalRecordParts(petId);
  const firstPage = useFirstRecordPage(petId);
  const olderPages = useOlderRecordPages(petId, firstPage.data?.nextCursor ?? undefined);

  const pages = useMemo(
    () => (firstPage.data ? [firstPage.data, ...(olderPages.data?.pages ?? [])] : []),
    [firstPage.data, olderPages.data],
  );
  const entries = useMemo(() => buildTimeline(mergeRecordParts(pages, local)), [pages, local]);
  const hasOlder = Boolean(pages[pages.length - 1]?.nextCursor);
  const isOffline = firstPage.savedAt !== null || isConnectionError(firstPage.error);

  return {
    entries,
    isLoading: firstPage.isLoading,
    isOffline,
    error: isOffline ? null : firstPage.error,
    refetch: firstPage.refetch,
    isLoadingOlder: olderPages.isFetching,
    olderError: olderPages.error,
    loadOlder: () => {
      if (hasOlder && !olderPages.isFetching) void olderPages.fetchNextPage();
    },
  };
}
