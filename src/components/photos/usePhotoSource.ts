import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { useApiConnection } from '@/api/ApiContext';
import { useSyncState } from '@/sync/hooks';
import { getPhotoId } from '@/sync/PhotoQueue';
import { useSyncEngine } from '@/sync/SyncContext';

/** The device's file while the photo awaits upload, and then the server's. Null while loading. */
export function usePhotoSource(photoUrl: string): ImageSource | null {
  const { apiUrl, token } = useApiConnection();
  const { photoStore } = useSyncEngine().options;
  const photoId = getPhotoId(photoUrl);
  const isQueued = useSyncState((state) => state.waitingPhotoIds.includes(photoId));
  const [localFile, setLocalFile] = useState<{ photoId: string; uri: string | null }>();
  const localUri = localFile?.photoId === photoId ? localFile.uri : null;

  useEffect(() => {
    if (isQueued) void photoStore.getUri(photoId).then((uri) => setLocalFile({ photoId, uri }));
  }, [isQueued, photoId, photoStore]);

  return useMemo(() => {
    if (isQueued) return localUri ? { uri: localUri } : null;
    return { uri: apiUrl + photoUrl, headers: { Authorization: `Bearer ${token}` } };
  }, [isQueued, localUri, apiUrl, photoUrl, token]);
}
