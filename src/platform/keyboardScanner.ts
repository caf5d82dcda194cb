import type { Unsubscribe } from './types';

/** A phone delivers a scanner's keys only to the focused text field, which handles them itself. */
export function subscribeToKeyboardScans(_onScan: (code: string) => void): Unsubscribe {
  return () => undefined;
}
