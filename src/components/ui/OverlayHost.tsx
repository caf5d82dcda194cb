import { useEffect, useId, type ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { OverlayActionsContext, OverlayStateContext, useOverlayContext } from './OverlayContext';
import { ToastView } from './ToastView';

/**
 * Draws the confirmation and the toast if it is the most recently mounted host. Every Sheet has a
 * host, because iOS presents a second Modal only when it is nested in the first.
 */
export function OverlayHost(): ReactElement | null {
  const hostId = useId();
  const { registerHost } = useOverlayContext(OverlayActionsContext);
  const { activeHostId, confirmation, toastContent } = useOverlayContext(OverlayStateContext);

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  if (activeHostId !== hostId) {
    return null;
  }
  return (
    <>
      {toastContent && <ToastView content={toastContent} />}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}
