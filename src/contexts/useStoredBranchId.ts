import { useCallback, useEffect, useState } from 'react';

import { storage } from '@/platform/storage';

interface StoredBranchId {
  /** Undefined while it is being read, and null when the user has not chosen yet. */
  branchId: string | null | undefined;
  selectBranch: (branchId: string) => void;
}

export function getBranchKey(userId: string): string {
  return `activeBranch/${userId}`;
}

export function useStoredBranchId(userId: string): StoredBranchId {
  const [branchId, setBranchId] = useState<string | null>();

  useEffect(() => {
    void storage.get(getBranchKey(userId)).then(setBranchId);
  }, [userId]);

  const selectBranch = useCallback(
    (selectedId: string) => {
      setBranchId(selectedId);
      // If this write fails, the user only has to choose again at the next start.
      void Promise.allSettled([storage.set(getBranchKey(userId), selectedId)]);
    },
    [userId],
  );

  return { branchId, selectBranch };
}
