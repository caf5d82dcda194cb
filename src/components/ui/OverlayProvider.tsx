import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { OverlayActionsContext, OverlayStateContext } from './OverlayContext';
import type { OverlayActions, OverlayState, ToastContent } from './OverlayContext';

const MESSAGE_DURATION_MS = 3000;
const ERROR_DURATION_MS = 7000;

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [hostIds, setHostIds] = useState<string[]>([]);
  const [confirmation, setConfirmation] = useState<OverlayState['confirmation']>(null);
  const [toastContent, setToastContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toastContent) {
      return undefined;
    }
    const durationMs = toastContent.isError ? ERROR_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToastContent(null), durationMs);
    return () => clearTimeout(timer);
  }, [toastContent]);

  const actions = useMemo<OverlayActions>(
    () => ({
      confirm: (options) =>
        new Promise((resolve) => {
          function settle(isConfirmed: boolean): void {
            setConfirmation(null);
            resolve(isConfirmed);
          }
          setConfirmation({ ...options, settle });
        }),
      showToast: setToastContent,
      registerHost: (hostId) => {
        setHostIds((ids) => [...ids, hostId]);
        return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
      },
    }),
    [],
  );
  const state = useMemo(
    () => ({ activeHostId: hostIds[hostIds.length - 1], confirmation, toastContent }),
    [hostIds, confirmation, toastContent],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>{children}</OverlayStateContext>
    </OverlayActionsContext>
  );
}
