import { useEffect, useState } from 'react';

import { useToast } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { storage } from '@/platform/storage';
import { readJson, writeJson } from '@/sync/jsonStorage';

import type { CountDraft } from './countDraft';

interface StoredCountDraft {
  /** Null until it has been read. */
  draft: CountDraft | null;
  saveDraft: (draft: CountDraft) => void;
}

/** A count takes hours, so it is kept on the device until it is posted or discarded. */
export function useCountDraft(branchId: string): StoredCountDraft {
  const { showError } = useToast();
  const key = `countDraft/${useSession().user.id}/${branchId}`;
  const [draft, setDraft] = useState<CountDraft | null>(null);

  useEffect(() => {
    readJson<CountDraft>(storage, key).then(
      (storedDraft) => setDraft(storedDraft ?? {}),
      (error: unknown) => {
        showError(error);
        setDraft({});
      },
    );
  }, [key, showError]);

  function saveDraft(nextDraft: CountDraft): void {
    setDraft(nextDraft);
    writeJson(storage, key, nextDraft).catch(showError);
  }

  return { draft, saveDraft };
}
