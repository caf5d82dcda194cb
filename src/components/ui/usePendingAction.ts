import { useRef, useState } from 'react';

import { useToast } from './useToast';

interface PendingAction {
  isPending: boolean;
  run: () => Promise<void>;
}

/** While the promise of `action` is pending, further runs are ignored. A rejection shows a toast. */
export function usePendingAction(action: (() => unknown) | undefined): PendingAction {
  const toast = useToast();
  const [isPending, setIsPending] = useState(false);
  // A ref, because a second tap can arrive before isPending has rendered.
  const isLocked = useRef(false);

  async function run(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    const result = action?.();
    if (!(result instanceof Promise)) {
      return;
    }

    isLocked.current = true;
    setIsPending(true);
    try {
      await result;
    } catch (error) {
      toast.showError(error);
    } finally {
      isLocked.current = false;
      setIsPending(false);
    }
  }

  return { isPending, run };
}
