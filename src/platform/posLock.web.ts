import type { PosLock } from './types';

const LOCK_NAME = 'pawtally.pos';

/**
 * Lets one tab at a time number sales. A tab that does not hold the lock queues for it, and so
 * receives it when the holder closes.
 */
export function acquirePosLock(onChange: (isHeld: boolean) => void): PosLock {
  // Web Locks exist only on HTTPS and localhost, not on a LAN address during development.
  if (!window.isSecureContext) {
    onChange(true);
    return { takeOver: () => undefined, release: () => undefined };
  }

  let currentRequest = new AbortController();

  async function requestLock(mode: 'ifAvailable' | 'queue' | 'steal'): Promise<void> {
    currentRequest.abort();
    currentRequest = new AbortController();
    const { signal } = currentRequest;
    const options = mode === 'queue' ? { signal } : { [mode]: true };

    try {
      await navigator.locks.request(LOCK_NAME, options, async (lock) => {
        if (lock && !signal.aborted) {
          const released = new Promise((resolve) => signal.addEventListener('abort', resolve));
          onChange(true);
          await released;
        }
      });
    } catch (error) {
      // An AbortError means that another tab took the lock, or that this request was replaced.
      if (!(error instanceof DOMException && error.name === 'AbortError')) {
        throw error;
      }
    }

    if (!signal.aborted) {
      onChange(false);
      await requestLock('queue');
    }
  }

  void requestLock('ifAvailable');
  return { takeOver: () => void requestLock('steal'), release: () => currentRequest.abort() };
}
