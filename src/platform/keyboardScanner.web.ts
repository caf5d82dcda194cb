import type { Unsubscribe } from './types';

/** A scanner sends its keys faster than this; a person does not. */
const MAX_KEY_INTERVAL_MS = 80;
const MIN_CODE_LENGTH = 3;

/** Reports each code that a scanner types while no text field has focus and no dialog is open. */
export function subscribeToKeyboardScans(onScan: (code: string) => void): Unsubscribe {
  let code = '';
  let lastKeyTime = 0;

  function handleKey(event: KeyboardEvent): void {
    const isForOtherControl =
      event.target instanceof Element && event.target.closest('input, textarea, [role="dialog"]');
    if (isForOtherControl) return;

    if (event.timeStamp - lastKeyTime > MAX_KEY_INTERVAL_MS) code = '';
    lastKeyTime = event.timeStamp;
    if (event.key.length === 1) code += event.key;
    if (event.key !== 'Enter') return;

    if (code.length >= MIN_CODE_LENGTH) {
      // The scanner's Enter would otherwise also press the focused button.
      event.preventDefault();
      event.stopPropagation();
      onScan(code);
    }
    code = '';
  }

  window.addEventListener('keydown', handleKey, { capture: true });
  return () => window.removeEventListener('keydown', handleKey, { capture: true });
}
