import { ApiError } from '@domain/errors';
import { useMemo } from 'react';

import { useErrorMessage } from '@/i18n';

import { OverlayActionsContext, useOverlayContext } from './OverlayContext';

export interface Toast {
  show(message: string): void;
  /** Words a thrown value through its error code, in the caller's currency and time zone. */
  showError(error: unknown): void;
}

export function useToast(): Toast {
  const { showToast } = useOverlayContext(OverlayActionsContext);
  const getErrorMessage = useErrorMessage();

  return useMemo(
    () => ({
      show: (message) => showToast({ message, isError: false }),
      showError: (error) => {
        // Anything else is a defect, whose cause the generic wording would hide.
        if (!(error instanceof ApiError)) {
          console.error(error);
        }
        showToast({ message: getErrorMessage(error), isError: true });
      },
    }),
    [showToast, getErrorMessage],
  );
}
