import type { PosLock } from './types';

/** A phone runs one instance of the app, so it always holds the lock. */
export function acquirePosLock(onChange: (isHeld: boolean) => void): PosLock {
  onChange(true);
  return { takeOver: () => undefined, release: () => undefined };
}
