import { useEffect, useId, type ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { OverlayActionsContext, OverlayStateContext, useOverlayContext } from './OverlayContext';
import { ToastView } from './ToastView';

/**
 * Draws the confirmation and the toast. Every Sheet has a host, because a Sheet covers everything
 * outside it. The latest Sheet's host is active, or else the root host.
 */
export function OverlayHost({ isRoot = false }: { isRoot?: boolean }): ReactElement | null {
  const hostId = useId();
  const { registerHost } = useOverlayContext(OverlayActionsContext);
  const { activeHostId, confirmation, toastContent } = useOverlayContext(OverlayStateContext);

  useEffect(() => (isRoot ? undefined : registerHost(hostId)), [isRoot, registerHost, hostId]);

  const isActive = activeHostId === undefined ? isRoot : activeHostId === hostId;
  if (!isActive) {
    return null;
  }
  return (
    <>
      {toastContent && <ToastView {...toastContent} />}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}
